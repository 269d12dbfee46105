package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
)

func draftTranslation(team *apitest.Team) apitest.Response {
	return team.Admin.Post(team.BuildPath("/translation-drafts"), api.TranslationDraftRequest{
		Statement: "Ice is food.", Explanation: "Guests drink it.", TargetLanguage: model.Spanish,
	})
}

func TestTranslationIsWithheldFromEditUntilConfirmation(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	ana, questionID := team.AddStaff("Ana"), team.CreateActiveQuiz("Closing", 5).QuestionIDs[0]
	ana.Language = model.Spanish
	getStatementAfter := func(change func(*api.QuestionRequest)) string {
		team.UpdateQuestion(team.GetQuestion(questionID), change).RequireOK()
		return team.GetHome(ana).Quizzes[0].Cards[0].Statement
	}

	require.Equal(t, "El hielo es un alimento.", getStatementAfter(func(request *api.QuestionRequest) {
		request.TranslatedStatement, request.ConfirmTranslation = "El hielo es un alimento.", true
	}))
	assert.Equal(t, "Ice is food.", getStatementAfter(func(request *api.QuestionRequest) { request.Statement = "Ice is food." }))
	assert.Equal(t, "El hielo es un alimento.", getStatementAfter(func(request *api.QuestionRequest) { request.ConfirmTranslation = true }))
}

func TestTranslatedExplanationNeedsATranslatedStatement(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	postQuestion(team, api.QuestionRequest{Statement: "a", TranslatedExplanation: "b"}).RequireFieldError("translatedStatement", "required")
}

func TestNewQuestionTakesTheRequestLanguage(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	team.Admin.Language = model.Spanish

	assert.Equal(t, model.Spanish, team.CreateQuestion("Cierre").Language)
}

func TestTranslationDraftComesFromTheTextModel(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	team.GrantPro()

	draft := apitest.Decode[api.TranslationDraft](draftTranslation(team))

	assert.Equal(t, api.TranslationDraft{Statement: "[es] Ice is food.", Explanation: "[es] Guests drink it."}, draft)
}

func TestTranslationDraftRequiresPro(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	draftTranslation(team).RequireError(http.StatusPaymentRequired, "pro_required")
}

func TestTranslationDraftReportsAModelFailure(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	team.GrantPro()
	server.TextModel.SetError(textmodel.ErrRefused)

	draftTranslation(team).RequireError(http.StatusServiceUnavailable, "model_unavailable")
}

func TestTranslationDraftReportsAMissingModel(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t, func(deps *app.Dependencies) { deps.TextModel = nil }).CreateTeam()
	team.GrantPro()

	draftTranslation(team).RequireError(http.StatusConflict, "model_not_configured")
}
