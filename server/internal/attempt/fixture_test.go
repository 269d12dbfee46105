package attempt_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

const cardCount = 10

// fixture is a team with one due quiz and one staff member.
type fixture struct {
	t      *testing.T
	server *apitest.Server
	team   *apitest.Team
	ana    *apitest.Member
	quizID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	return fixture{t: t, server: server, team: team, ana: team.AddStaff("Ana"), quizID: team.CreateActiveQuiz("Allergens", cardCount).ID}
}

// buildAttempt moves the clock forward a minute and answers the quiz as Ana.
func (f fixture) buildAttempt(wrongCount int) api.SubmitAttemptRequest {
	f.server.Clock.Advance(time.Minute)
	return f.team.BuildAttempt(f.ana, f.quizID, wrongCount)
}

func (f fixture) takeQuiz(wrongCount int) api.AttemptResult {
	return f.ana.SubmitAttempt(f.buildAttempt(wrongCount))
}

func (f fixture) getProgress() api.CycleProgress {
	return f.team.GetHome(f.ana).Progress
}

// getFirstCardState returns Ana's state of the question that request answers first.
func (f fixture) getFirstCardState(request api.SubmitAttemptRequest) model.QuestionState {
	var state model.QuestionState
	require.NoError(f.t, f.server.DB.
		Where("membership_id = ? AND question_id = ?", f.ana.MembershipID, request.Answers[0].QuestionID).Take(&state).Error)
	return state
}

func (f fixture) advanceToCycleEnd() {
	f.server.Clock.Advance(f.server.Clock.Until(f.team.GetHome(f.ana).Cycle.EndsAt))
}

func (f fixture) closeCycle() {
	f.advanceToCycleEnd()
	f.server.RunScheduledTasks()
}

// shiftTimes makes request look as if the phone's clock were off by offset.
func shiftTimes(request api.SubmitAttemptRequest, offset time.Duration) api.SubmitAttemptRequest {
	request.StartedAt = request.StartedAt.Add(offset)
	for index := range request.Answers {
		request.Answers[index].AnsweredAt = request.Answers[index].AnsweredAt.Add(offset)
	}
	return request
}

// submitConcurrently sends all requests at once and returns their results in the same order.
func (f fixture) submitConcurrently(requests ...api.SubmitAttemptRequest) []api.AttemptResult {
	responses := make([]apitest.Response, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { responses[index] = f.ana.Post("/attempts", request) })
	}
	group.Wait()
	results := make([]api.AttemptResult, len(requests))
	for index, response := range responses {
		results[index] = apitest.Decode[api.AttemptResult](response)
	}
	return results
}
