package cycle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func (f fixture) enableAutoPilot(activePerCycle int, restInterval *int) {
	f.GrantPro()
	f.UpdateAutoPilot(api.AutoPilotSettings{Enabled: true, ActivePerCycle: activePerCycle, RestInterval: restInterval}).RequireOK()
}

// startRotation returns cycle 2 of a team with three active quizzes. Only Allergens is due, and Ben rests.
func startRotation(t *testing.T) (f fixture, allergens api.Quiz) {
	t.Helper()
	f = startFixture(t)
	allergens = f.CreateActiveQuiz("Allergens", 5)
	f.TakeQuiz(f.ana, allergens.ID, 3)
	f.TakeQuiz(f.ana, f.CreateActiveQuiz("Wine", 5).ID, 1)
	f.enableAutoPilot(1, new(2))
	f.CloseCycle()
	return f, allergens
}

func (f fixture) lapsePro(t *testing.T) {
	t.Helper()
	require.NoError(t, f.server.DB.Exec("UPDATE entitlements SET expires_at = ?", f.server.Clock.Now()).Error)
}

func (f fixture) mapStatuses() map[string]model.MemberStatus {
	statuses := map[string]model.MemberStatus{}
	for _, entry := range f.GetLeaderboard().Entries {
		statuses[entry.DisplayName] = entry.Status
	}
	return statuses
}

func TestAutoPilotRequiresPro(t *testing.T) {
	f := startFixture(t)

	f.UpdateAutoPilot(api.AutoPilotSettings{Enabled: true, ActivePerCycle: 1}).RequireError(http.StatusPaymentRequired, "pro_required")
	f.Admin.Get(f.BuildPath("/auto-pilot/preview?activePerCycle=1")).RequireError(http.StatusPaymentRequired, "pro_required")
}

func TestAutoPilotLeavesAnOpenCycleWithDueQuizzesAlone(t *testing.T) {
	f := startFixture(t)
	f.CreateActiveQuiz("Allergens", 5)

	f.enableAutoPilot(1, new(2))

	assert.Len(t, f.listDueTitles(), 2)
	assert.Equal(t, model.MemberIncomplete, f.mapStatuses()["Ana"])
}

func TestAutoPilotStartsAtOnceWhenNothingIsDue(t *testing.T) {
	f := startFixture(t)
	f.SetQuizStatus(f.quiz, "archived").RequireOK()
	f.enableAutoPilot(2, nil)

	for _, title := range []string{"First", "Second", "Third"} {
		f.CreateActiveQuiz(title, 5)
	}

	assert.ElementsMatch(t, []string{"First", "Second"}, f.listDueTitles())
}

func TestAutoPilotRotatesByRecencyThenMistakes(t *testing.T) {
	f, _ := startRotation(t)
	assert.Equal(t, []string{"Allergens"}, f.listDueTitles())

	f.CloseCycle()

	assert.Equal(t, []string{"Wine"}, f.listDueTitles())
}

func TestAutoPilotReplacesAWithdrawnQuiz(t *testing.T) {
	f, allergens := startRotation(t)

	f.SetQuizStatus(allergens, "archived").RequireOK()

	assert.Equal(t, []string{"Wine"}, f.listDueTitles())
}

func TestMembersRestInTurn(t *testing.T) {
	f, _ := startRotation(t)
	assert.Equal(t, map[string]model.MemberStatus{"Ana": model.MemberIncomplete, "Ben": model.MemberResting}, f.mapStatuses())

	f.CloseCycle()

	assert.Equal(t, map[string]model.MemberStatus{"Ana": model.MemberResting, "Ben": model.MemberIncomplete}, f.mapStatuses())
}

func TestPreviewMatchesTheNextCycle(t *testing.T) {
	f, _ := startRotation(t)

	preview := apitest.Decode[api.AutoPilotPreview](f.Admin.Get(f.BuildPath("/auto-pilot/preview?activePerCycle=1&restInterval=2")))
	f.CloseCycle()

	require.Len(t, preview.Quizzes, 1)
	assert.Equal(t, f.listDueTitles(), []string{preview.Quizzes[0].Title})
	assert.Equal(t, []string{"Ana"}, preview.RestingNames)
	assert.WithinDuration(t, f.GetLeaderboard().Cycle.EndsAt, preview.EndsAt, 0)
}

func TestTurningAutoPilotOffMakesEveryActiveQuizDue(t *testing.T) {
	f, _ := startRotation(t)

	f.UpdateAutoPilot(api.AutoPilotSettings{ActivePerCycle: 1}).RequireOK()

	assert.Len(t, f.listDueTitles(), 3)
}

func TestLapseKeepsTheOpenCyclesQuizzesAndRests(t *testing.T) {
	f, _ := startRotation(t)

	f.lapsePro(t)
	f.server.RunScheduledTasks()
	f.SetQuizStatus(f.quiz, "archived").RequireOK()

	assert.Equal(t, []string{"Allergens"}, f.listDueTitles())
	assert.Equal(t, model.MemberResting, f.mapStatuses()["Ben"])
}

func TestCycleAfterALapseHasNoRotationOrRests(t *testing.T) {
	f, _ := startRotation(t)

	f.lapsePro(t)
	f.CloseCycle()

	assert.Len(t, f.listDueTitles(), 3)
	assert.Equal(t, model.MemberIncomplete, f.mapStatuses()["Ana"])
}

func TestActivePerCycleCannotBeBelowRequiredPerCycle(t *testing.T) {
	f := startFixture(t)
	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.RequiredPerCycle = 4 }).RequireOK()
	f.enableAutoPilot(4, nil)

	f.UpdateAutoPilot(api.AutoPilotSettings{Enabled: true, ActivePerCycle: 3}).RequireFieldError("activePerCycle", "active_below_required")
	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.RequiredPerCycle = 5 }).RequireFieldError("requiredPerCycle", "required_exceeds_active")
}

func TestRestIntervalIsAtLeastTwo(t *testing.T) {
	f := startFixture(t)
	f.GrantPro()

	f.UpdateAutoPilot(api.AutoPilotSettings{Enabled: true, ActivePerCycle: 1, RestInterval: new(1)}).RequireFieldError("restInterval", "out_of_range")
}
