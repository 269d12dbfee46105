package content_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func startTeamAtActiveQuizLimit(t *testing.T) (*apitest.Team, []uuid.UUID) {
	t.Helper()
	server, team := startTeam(t)
	input := content.QuizInput{
		Title: "Closing", Language: model.English, Status: model.QuizActive, QuestionIDs: team.CreateQuestions("Closing", content.MinQuizSize),
	}
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		_, err := server.Services.Content.CreateQuizzes(tx, team.ID, slices.Repeat([]content.QuizInput{input}, content.MaxActiveQuizCount))
		return err
	}))
	return team, input.QuestionIDs
}

func TestQuestionCountIsLimited(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	inputs := make([]content.QuestionInput, content.MaxQuestionCount)
	for index := range inputs {
		inputs[index] = buildInput(fmt.Sprintf("Statement %d", index))
	}
	_, err := createInBulk(t, server, team, inputs...)
	require.NoError(t, err)

	postQuestion(team, api.QuestionRequest{Statement: "a"}).RequireError(http.StatusConflict, "team_question_limit")
}

func TestActiveQuizCannotBeCreatedPastTheLimit(t *testing.T) {
	t.Parallel()
	team, questionIDs := startTeamAtActiveQuizLimit(t)

	postQuiz(team, questionIDs, "active").RequireError(http.StatusConflict, "active_quiz_limit")
}

func TestDraftQuizCannotBeActivatedPastTheLimit(t *testing.T) {
	t.Parallel()
	team, questionIDs := startTeamAtActiveQuizLimit(t)
	draft := apitest.Decode[api.Quiz](postQuiz(team, questionIDs, "draft"))

	team.SetQuizStatus(draft, "active").RequireError(http.StatusConflict, "active_quiz_limit")
}
