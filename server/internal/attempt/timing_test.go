package attempt_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

const year = 365 * 24 * time.Hour

func TestAttemptIsLateBeforeTheClosingJobHasRun(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.advanceToCycleEnd()

	assert.Equal(t, model.AttemptLate, f.ana.SubmitAttempt(request).Kind)
	assert.Zero(t, f.getProgress().CompletedCount)
}

func TestLateAttemptUpdatesStates(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(1)
	f.closeCycle()

	assert.Equal(t, model.AttemptLate, f.ana.SubmitAttempt(request).Kind)
	assert.Equal(t, 1, f.getFirstCardState(request).WrongCount)
}

func TestLateAttemptLeavesTheNextCyclesFirstAttempt(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.closeCycle()
	f.ana.SubmitAttempt(request)

	assert.Equal(t, model.AttemptCounted, f.takeQuiz(0).Kind)
}

func TestQuizDownloadedInOneCycleCountsInTheCycleItStartedIn(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.closeCycle()

	result := f.ana.SubmitAttempt(shiftTimes(request, f.server.Clock.Since(request.StartedAt)))

	assert.Equal(t, model.AttemptCounted, result.Kind)
	assert.Equal(t, 1, f.getProgress().CompletedCount)
}

func TestAttemptCountsWithAWrongPhoneClock(t *testing.T) {
	for name, offset := range map[string]time.Duration{"a year behind": -year, "a year ahead": year} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.closeCycle()

			assert.Equal(t, model.AttemptCounted, f.ana.SubmitAttempt(shiftTimes(f.buildAttempt(0), offset)).Kind)
		})
	}
}

func TestAttemptThatWaitsForClosingIsLate(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	closing := f.server.BeginTransaction("SELECT FROM cycles FOR UPDATE")
	response := f.server.StartBlockedRequest(func() apitest.Response { return f.ana.Post("/attempts", request) })

	require.NoError(t, closing.Exec("UPDATE cycles SET status = 'closed'").Error)
	require.NoError(t, closing.Commit().Error)

	assert.Equal(t, model.AttemptLate, apitest.Decode[api.AttemptResult](<-response).Kind)
}

func TestOldQueuedAnswerDoesNotUndoNewerOnes(t *testing.T) {
	f := newFixture(t)
	queued := f.buildAttempt(1)
	f.takeQuiz(0)
	f.takeQuiz(0)

	f.ana.SubmitAttempt(queued)

	state := f.getFirstCardState(queued)
	assert.Equal(t, model.KnownStreak, state.Streak)
	assert.Equal(t, 1, state.WrongCount)
}

func TestAnswerDatedInTheFutureDoesNotOutrankLaterOnes(t *testing.T) {
	f := newFixture(t)
	request := shiftTimes(f.buildAttempt(1), year)
	f.ana.SubmitAttempt(request)

	f.takeQuiz(0)

	assert.Equal(t, 1, f.getFirstCardState(request).Streak)
}

func TestStatesEqualAReplayAfterConcurrentSubmissions(t *testing.T) {
	f := newFixture(t)
	var requests []api.SubmitAttemptRequest
	for wrongCount := cardCount; wrongCount > 0; wrongCount-- {
		requests = append(requests, f.buildAttempt(wrongCount))
	}

	f.submitConcurrently(requests...)

	// The card at index i is wrong in the first cardCount-i attempts and correct in the last i.
	for index, answer := range requests[0].Answers {
		assert.Equal(t, 1, f.server.CountRows("question_states", "question_id = ? AND streak = ? AND wrong_count = ?",
			answer.QuestionID, index, cardCount-index), "card %d", index)
	}
}
