package cycle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
)

func TestRequiredCountAppliesAtOnce(t *testing.T) {
	f := startFixture(t)
	f.CreateActiveQuiz("Allergens", 5)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.RequiredPerCycle = 2 }).RequireOK()

	assert.Equal(t, model.MemberIncomplete, f.GetLeaderboard().Entries[0].Status)
}

func TestGoalAppliesAtOnce(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 1)

	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.AccuracyGoal = 85 }).RequireOK()

	assert.Equal(t, model.MemberBelowGoal, f.GetLeaderboard().Entries[0].Status)
}

func TestScheduleAppliesAtOnceWithoutACountedAttempt(t *testing.T) {
	cases := map[string]struct {
		change      func(*api.CycleRules)
		expectedEnd string
	}{
		"length":   {setDaily, "2027-01-12 04:00"},
		"timezone": {func(rules *api.CycleRules) { rules.Timezone = "America/Los_Angeles" }, "2027-01-18 07:00"},
		"weekday":  {func(rules *api.CycleRules) { rules.BoundaryWeekday = time.Sunday }, "2027-01-17 04:00"},
		"hour":     {func(rules *api.CycleRules) { rules.BoundaryHour = 0 }, "2027-01-18 00:00"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)

			f.UpdateCycleRules(testCase.change).RequireOK()

			assert.Equal(t, testCase.expectedEnd, formatTeamTime(t, f.GetLeaderboard().Cycle.EndsAt))
		})
	}
}

func TestScheduleAppliesFromTheNextCycleAfterACountedAttempt(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	f.UpdateCycleRules(setDaily).RequireOK()
	closed := f.CloseCycle()

	assert.Equal(t, "2027-01-18 04:00", formatTeamTime(t, closed.EndsAt))
	assert.Equal(t, "2027-01-19 04:00", formatTeamTime(t, f.GetLeaderboard().Cycle.EndsAt))
}

func TestSettingsReportACountedAttempt(t *testing.T) {
	f := startFixture(t)
	assert.False(t, f.GetCycleSettings().HasCountedAttempts)

	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	assert.True(t, f.GetCycleSettings().HasCountedAttempts)
}

func TestChangesDoNotAffectACycleThatAwaitsClosing(t *testing.T) {
	f := startFixture(t)
	ended := f.GetLeaderboard().Cycle
	f.server.SetTime(ended.EndsAt)

	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.CycleLength, rules.AccuracyGoal = model.Daily, 100 }).RequireOK()
	f.SetQuizStatus(f.quiz, "archived").RequireOK()

	assert.Equal(t, ended, f.GetLeaderboard().Cycle)
}

func TestInvalidRulesGetAFieldError(t *testing.T) {
	f := startFixture(t)

	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.Timezone = "Local" }).RequireFieldError("timezone", "invalid_timezone")
	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.RequiredPerCycle = 15 }).RequireFieldError("requiredPerCycle", "out_of_range")
	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.AccuracyGoal = 49 }).RequireFieldError("accuracyGoal", "out_of_range")
}

func TestDueQuizzesMatchTheActiveOnesWithoutAutoPilot(t *testing.T) {
	f := startFixture(t)

	f.CreateActiveQuiz("Allergens", 5)
	f.SetQuizStatus(f.quiz, "archived").RequireOK()

	assert.Equal(t, []string{"Allergens"}, f.listDueTitles())
}
