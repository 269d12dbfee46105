package overview_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestChecklistOfNewTeamIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.SetupChecklist{}, getOverview(apitest.Start(t).CreateTeam()).Setup)
}

func TestChecklistIsCompleteAfterFirstAttempt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	assert.Equal(t, api.SetupChecklist{HasQuestions: true, HasActiveQuiz: true, HasStaff: true, HasAttempt: true}, getOverview(f.Team).Setup)
}

func TestMembersAreActiveStaffWithTheirStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	removed := f.AddStaff("Dee")
	f.TakeQuiz(f.ana, f.quiz.ID, 1)
	f.TakeQuiz(f.AddStaff("Ben"), f.quiz.ID, 2)
	f.AddStaff("Cam")
	f.TakeQuiz(removed, f.quiz.ID, 0)
	f.Admin.Delete(f.BuildPath("/members/%s", removed.MembershipID)).RequireOK()

	statuses := map[string]model.MemberStatus{}
	for _, member := range getOverview(f.Team).Members {
		statuses[member.DisplayName] = member.Status
	}
	assert.Equal(t, map[string]model.MemberStatus{
		"Ana": model.MemberMetGoal, "Ben": model.MemberBelowGoal, "Cam": model.MemberIncomplete,
	}, statuses)
}

func TestSharedGapsAreAskedTopicsBelowGoalWeakestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateQuestion("Unasked")
	for title, wrongCount := range map[string]int{"Bar": 2, "Closing": 4, "Known": 0} {
		quiz := f.CreateActiveQuiz(title, 5)
		f.TakeQuiz(f.ana, quiz.ID, wrongCount)
		f.TakeQuiz(f.ana, quiz.ID, wrongCount)
	}

	var names []string
	for _, gap := range getOverview(f.Team).SharedGaps {
		names = append(names, gap.Name)
	}
	assert.Equal(t, []string{"Closing", "Bar"}, names)
}

func TestTrendTotalsCountedAnswersPerCycle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 2)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)
	f.closeCycle()
	f.closeCycle()
	f.TakeQuiz(f.ana, f.quiz.ID, 1)

	var totals [][2]int
	for _, point := range getOverview(f.Team).Trend {
		totals = append(totals, [2]int{point.CorrectCount, point.AnswerCount})
	}
	assert.Equal(t, [][2]int{{3, 5}, {0, 0}, {4, 5}}, totals)
}

func TestTrendHoldsSixCycles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 7 {
		f.closeCycle()
	}

	assert.Len(t, getOverview(f.Team).Trend, 6)
}

func TestBriefingHoldsThreeMostMissedQuestions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for wrongCount := 1; wrongCount <= 4; wrongCount++ {
		f.TakeQuiz(f.AddStaff("Staff"), f.quiz.ID, wrongCount)
	}

	var questionIDs []uuid.UUID
	for _, mistake := range getOverview(f.Team).Briefing {
		questionIDs = append(questionIDs, mistake.QuestionID)
	}
	assert.Equal(t, f.quiz.QuestionIDs[:3], questionIDs)
}

func TestBriefingKeepsMistakesForSevenDaysAfterTheirCycle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 1)

	f.closeCycle()
	require.Len(t, getOverview(f.Team).Briefing, 1)
	f.closeCycle()
	assert.Empty(t, getOverview(f.Team).Briefing)
}

func TestOpenReportsAreCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.Post(f.BuildPath("/questions/%s/reports", f.quiz.QuestionIDs[0]), api.QuestionReportRequest{Reason: "unclear"}).RequireOK()

	assert.Equal(t, 1, getOverview(f.Team).OpenReportCount)
}

func TestOpenGapsAreCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantPro()
	f.ana.Post(f.BuildPath("/assistant/messages"), apitest.Object{"question": "Where do I park?"}).RequireOK()

	assert.Equal(t, 1, getOverview(f.Team).OpenGapCount)
}
