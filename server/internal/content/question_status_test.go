package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestRetiredQuestionLeavesItsQuiz(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	quiz := team.CreateActiveQuiz("Closing", 6)

	team.SetQuestionStatus(quiz.QuestionIDs[0], "retired").RequireOK()

	expected := quiz
	expected.QuestionIDs, expected.Version = quiz.QuestionIDs[1:], 2
	assert.Equal(t, expected, getQuiz(team, quiz.ID))
}

func TestActiveQuizBelowFiveQuestionsReturnsToDraft(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	quiz := team.CreateActiveQuiz("Closing", 5)

	team.SetQuestionStatus(quiz.QuestionIDs[0], "retired").RequireOK()

	quiz = getQuiz(team, quiz.ID)
	assert.Equal(t, model.QuizDraft, quiz.Status)
	assert.False(t, quiz.IsDue)
}

func TestArchivedQuizBelowFiveQuestionsStaysArchived(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	quiz := apitest.Decode[api.Quiz](postQuiz(team, team.CreateQuestions("Closing", 5), "archived"))

	team.SetQuestionStatus(quiz.QuestionIDs[0], "retired").RequireOK()

	assert.Equal(t, model.QuizArchived, getQuiz(team, quiz.ID).Status)
}

func TestEveryStatusChangeCanBeUndone(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	question := createQuestion(team, api.QuestionRequest{Statement: "a", Status: model.QuestionDraft})

	for _, expected := range []string{"discarded", "draft", "approved", "retired", "approved", "draft"} {
		changed := apitest.Decode[api.Question](team.SetQuestionStatus(question.ID, expected))
		assert.EqualValues(t, expected, changed.Status)
	}
}

func TestDiscardCannotBeUndoneOnceAnotherQuestionHasTheStatement(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	discarded := createQuestion(team, api.QuestionRequest{Statement: "a", Status: model.QuestionDraft})
	team.SetQuestionStatus(discarded.ID, "discarded").RequireOK()
	createQuestion(team, api.QuestionRequest{Statement: "a"})

	team.SetQuestionStatus(discarded.ID, "draft").RequireFieldError("statement", "duplicate_statement")
}

func TestSettingTheCurrentStatusSucceeds(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	team.SetQuestionStatus(team.CreateQuestion("Closing").ID, "approved").RequireOK()
}

func TestApprovedQuestionCannotBeDiscarded(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	team.SetQuestionStatus(team.CreateQuestion("Closing").ID, "discarded").RequireError(http.StatusConflict, "question_status_conflict")
}

func TestQuestionOfAQuizCannotReturnToDraft(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	quiz := team.CreateActiveQuiz("Closing", 5)

	team.SetQuestionStatus(quiz.QuestionIDs[0], "draft").RequireError(http.StatusConflict, "question_in_quiz")
}
