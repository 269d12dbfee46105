package overview_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func (f fixture) requestHistory(member *apitest.Member) apitest.Response {
	return f.Admin.Get(f.BuildPath("/members/%s/history", member.MembershipID))
}

func TestHistoryHoldsClosedAndOpenCycles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 1)
	f.closeCycle()

	history := apitest.Decode[api.MemberHistory](f.requestHistory(f.ana))
	require.Len(t, history.Cycles, 1)
	assert.Equal(t, api.MemberResult{
		Status: model.MemberMetGoal, Rank: new(1), QuizCount: 1, RequiredCount: 1, CorrectCount: 4, AnswerCount: 5,
	}, history.Cycles[0].MemberResult)
	assert.Equal(t, api.MemberResult{Status: model.MemberIncomplete, RequiredCount: 1}, history.Current.MemberResult)
}

func TestHistoryListsAttemptsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 1)
	f.server.Clock.Advance(time.Minute)
	f.ana.SubmitAttempt(f.BuildReview(f.ana, 0))

	var attempts [][2]string
	for _, attempt := range apitest.Decode[api.MemberHistory](f.requestHistory(f.ana)).Attempts {
		attempts = append(attempts, [2]string{string(attempt.Kind), attempt.QuizTitle})
	}
	assert.Equal(t, [][2]string{{"review", ""}, {"counted", "Allergens"}}, attempts)
}

func TestHistoryOfAdminHasNoOpenCycle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Nil(t, apitest.Decode[api.MemberHistory](f.requestHistory(f.Admin)).Current)
}

func TestHistoryOfAnotherTeamsMemberIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.requestHistory(f.server.CreateTeam().AddStaff("Ben")).RequireError(http.StatusNotFound, "not_found")
}
