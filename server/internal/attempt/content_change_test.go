package attempt_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

// editFirstCard edits the question that request answers first.
func (f fixture) editFirstCard(request api.SubmitAttemptRequest, change func(*api.QuestionRequest)) {
	f.team.UpdateQuestion(f.team.GetQuestion(request.Answers[0].QuestionID), change).RequireOK()
}

func (f fixture) archiveQuiz() {
	quiz := apitest.Decode[api.Quiz](f.team.Admin.Get(f.team.BuildPath("/quizzes/%s", f.quizID)))
	f.team.SetQuizStatus(quiz, "archived").RequireOK()
}

func flipAnswer(question *api.QuestionRequest) { question.Answer = !question.Answer }

func TestAnswerIsGradedAgainstTheServedRevision(t *testing.T) {
	f := newFixture(t)
	queued := f.buildAttempt(0)
	f.editFirstCard(queued, flipAnswer)

	assert.Equal(t, cardCount, f.ana.SubmitAttempt(queued).CorrectCount)
}

func TestAnswersToAnOlderRevisionDoNotRestoreKnown(t *testing.T) {
	f := newFixture(t)
	f.takeQuiz(0)
	f.takeQuiz(0)
	first, second := f.buildAttempt(0), f.buildAttempt(0)
	f.editFirstCard(first, flipAnswer)

	f.submitConcurrently(first, second)

	assert.Zero(t, f.getFirstCardState(first).Streak)
}

func TestAnswersToTheRelearnRevisionRestoreKnown(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.ana.SubmitAttempt(request)
	f.editFirstCard(request, func(question *api.QuestionRequest) { question.Relearn = true })

	f.takeQuiz(0)
	f.takeQuiz(0)

	assert.Equal(t, model.KnownStreak, f.getFirstCardState(request).Streak)
}

func TestRewordingKeepsTheStreak(t *testing.T) {
	f := newFixture(t)
	f.takeQuiz(0)
	queued := f.buildAttempt(0)
	f.editFirstCard(queued, func(question *api.QuestionRequest) { question.Statement = "Reworded." })

	f.ana.SubmitAttempt(queued)

	assert.Equal(t, model.KnownStreak, f.getFirstCardState(queued).Streak)
}

func TestQueuedAttemptCountsAfterAQuestionIsRetired(t *testing.T) {
	f := newFixture(t)
	queued := f.buildAttempt(0)
	f.team.SetQuestionStatus(queued.Answers[0].QuestionID, "retired").RequireOK()

	assert.Equal(t, model.AttemptCounted, f.ana.SubmitAttempt(queued).Kind)
}

func TestQueuedAttemptCountsAfterItsQuizIsWithdrawn(t *testing.T) {
	f := newFixture(t)
	queued := f.buildAttempt(0)
	f.archiveQuiz()

	assert.Equal(t, model.AttemptCounted, f.ana.SubmitAttempt(queued).Kind)
}

func TestQuizWithdrawnInAnEarlierCycleIsPractice(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.archiveQuiz()
	f.team.CloseCycle()
	request.StartedAt = f.server.Clock.Now()

	assert.Equal(t, model.AttemptPractice, f.ana.SubmitAttempt(request).Kind)
}

func TestWithdrawingAQuizKeepsItsCountedAttempt(t *testing.T) {
	f := newFixture(t)
	f.takeQuiz(0)

	f.archiveQuiz()

	assert.Equal(t, new(1), f.getProgress().Rank)
}
