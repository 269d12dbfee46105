package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
)

func TestEditKeepsThePreviousRevision(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	question := createQuestion(team, api.QuestionRequest{Statement: "First."})

	team.UpdateQuestion(question, func(request *api.QuestionRequest) { request.Statement = "Second." }).RequireOK()

	var statements []string
	require.NoError(t, server.DB.Model(&model.QuestionRevision{}).Order("revision").Pluck("statement", &statements).Error)
	assert.Equal(t, []string{"First.", "Second."}, statements)
}

func TestEditToAnotherQuestionsStatementIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	first, second := team.CreateQuestion("Closing"), team.CreateQuestion("Closing")

	response := team.UpdateQuestion(second, func(request *api.QuestionRequest) { request.Statement = first.Statement })

	response.RequireFieldError("statement", "duplicate_statement")
}

func TestEditOfPunctuationIsNotADuplicateOfItself(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	question := createQuestion(team, api.QuestionRequest{Statement: "ice is food"})

	team.UpdateQuestion(question, func(request *api.QuestionRequest) { request.Statement = "Ice is food." }).RequireOK()

	assert.Equal(t, "Ice is food.", team.GetQuestion(question.ID).Statement)
}

func TestSaveClearsNeedsReview(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	question := team.CreateQuestion("Closing")
	require.NoError(t, server.DB.Model(&model.Question{ID: question.ID}).Update("needs_review", true).Error)

	team.UpdateQuestion(question, func(*api.QuestionRequest) {}).RequireOK()

	assert.False(t, team.GetQuestion(question.ID).NeedsReview)
}

func TestOnlyAFlipOrRelearnReturnsAKnownQuestionToLearning(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		change             func(*api.QuestionRequest)
		expectedKnownCount int
	}{
		"reworded":       {func(request *api.QuestionRequest) { request.Statement = "Reworded." }, 5},
		"flipped answer": {func(request *api.QuestionRequest) { request.Answer = false }, 4},
		"relearn":        {func(request *api.QuestionRequest) { request.Relearn = true }, 4},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, team := startTeam(t)
			ana, quiz := team.AddStaff("Ana"), team.CreateActiveQuiz("Closing", 5)
			for range model.KnownStreak {
				team.TakeQuiz(ana, quiz.ID, 0)
			}

			team.UpdateQuestion(team.GetQuestion(quiz.QuestionIDs[0]), testCase.change).RequireOK()

			assert.Equal(t, testCase.expectedKnownCount, server.CountRows("question_states", "streak >= ?", model.KnownStreak))
		})
	}
}
