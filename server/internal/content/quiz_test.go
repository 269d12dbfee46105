package content_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestActivationNeedsFiveToTenQuestions(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	questionIDs := team.CreateQuestions("Closing", 11)

	postQuiz(team, questionIDs[:0], "active").RequireFieldError("questionIds", "too_few_questions")
	postQuiz(team, questionIDs[:4], "active").RequireFieldError("questionIds", "too_few_questions")
	postQuiz(team, questionIDs[:5], "active").RequireOK()
	postQuiz(team, questionIDs[:10], "active").RequireOK()
	postQuiz(team, questionIDs, "active").RequireFieldError("questionIds", "too_long")
}

func TestDraftQuizMayBeEmpty(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	quiz := apitest.Decode[api.Quiz](postQuiz(team, []uuid.UUID{}, "draft"))

	assert.Equal(t, []uuid.UUID{}, quiz.QuestionIDs)
}

func TestRepeatedQuestionIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	questionIDs := team.CreateQuestions("Closing", 4)

	postQuiz(team, append(questionIDs, questionIDs[0]), "active").RequireFieldError("questionIds", "invalid")
}

func TestQuizTakesOnlyTheTeamsApprovedQuestions(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	draft := createQuestion(team, api.QuestionRequest{Statement: "a", Status: model.QuestionDraft})
	foreign := server.CreateTeam().CreateQuestion("Closing")

	for _, questionID := range []uuid.UUID{draft.ID, foreign.ID, uuid.New()} {
		postQuiz(team, []uuid.UUID{questionID}, "draft").RequireFieldError("questionIds", "question_not_approved")
	}
}

func TestActivatedQuizIsDueAtOnce(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	draft := apitest.Decode[api.Quiz](postQuiz(team, team.CreateQuestions("Closing", 5), "draft"))
	require.False(t, draft.IsDue)

	assert.True(t, apitest.Decode[api.Quiz](team.SetQuizStatus(draft, "active")).IsDue)
}

func TestArchivedQuizIsNoLongerDue(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	quiz := team.CreateActiveQuiz("Closing", 5)
	require.True(t, quiz.IsDue)

	assert.False(t, apitest.Decode[api.Quiz](team.SetQuizStatus(quiz, "archived")).IsDue)
}

func TestOnlyANewQuestionListCreatesAVersion(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	quiz := team.CreateActiveQuiz("Closing", 6)

	quiz.Title = "Renamed"
	team.SetQuizStatus(quiz, "active").RequireOK()
	quiz.QuestionIDs = quiz.QuestionIDs[:5]
	team.SetQuizStatus(quiz, "active").RequireOK()

	var sizes []int
	require.NoError(t, server.DB.Model(&model.QuizVersion{}).Order("version").Pluck("cardinality(question_ids)", &sizes).Error)
	assert.Equal(t, []int{6, 5}, sizes)
}

func TestQuizzesAreListedByStatus(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	questionIDs := team.CreateQuestions("Closing", 5)
	for _, status := range []string{"draft", "active", "archived"} {
		postQuiz(team, questionIDs, status).RequireOK()
	}

	var statuses []model.QuizStatus
	for _, quiz := range apitest.Decode[api.QuizPage](team.Admin.Get(team.BuildPath("/quizzes"))).Items {
		statuses = append(statuses, quiz.Status)
	}

	assert.Equal(t, []model.QuizStatus{model.QuizActive, model.QuizDraft, model.QuizArchived}, statuses)
}
