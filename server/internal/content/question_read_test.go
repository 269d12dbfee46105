package content_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestSearchMatchesEveryWordIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	createQuestion(team, api.QuestionRequest{Statement: "Sesame is an allergen.", TranslatedStatement: "El AJONJOLÍ es un alérgeno."})
	createQuestion(team, api.QuestionRequest{Statement: "Corn is an allergen.", Explanation: "Wheat is."})

	assert.Equal(t, []string{"Sesame is an allergen."}, listStatements(team, "search=alergeno+ajonjoli"))
	assert.Equal(t, []string{"Corn is an allergen."}, listStatements(team, "search=wheat+ALLERG"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	createQuestion(team, api.QuestionRequest{Statement: "The tip is 20%."})
	createQuestion(team, api.QuestionRequest{Statement: "Wash for 20 seconds."})

	assert.Equal(t, []string{"The tip is 20%."}, listStatements(team, "search="+url.QueryEscape("20%")))
	assert.Empty(t, listStatements(team, "search=_"))
}

func TestFiltersSelectTheirQuestions(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	document := model.Document{TeamID: team.ID, FileName: "Closing.pdf", Status: model.DocumentReady}
	require.NoError(t, server.DB.Create(&document).Error)
	bar := createQuestion(team, api.QuestionRequest{Statement: "bar", TopicName: "Bar"})
	draft := createQuestion(team, api.QuestionRequest{Statement: "draft", Status: model.QuestionDraft})
	createQuestion(team, api.QuestionRequest{Statement: "withheld", TranslatedStatement: "retenida"})
	sourced := createQuestion(team, api.QuestionRequest{Statement: "sourced"})
	require.NoError(t, server.DB.Model(&model.Question{ID: sourced.ID}).Updates(model.Question{SourceDocumentID: &document.ID, NeedsReview: true}).Error)

	for query, expected := range map[string][]string{
		"status=draft":                                 {"draft"},
		"topicId=" + bar.TopicID.String():              {"bar"},
		"sourceDocumentId=" + document.ID.String():     {"sourced"},
		"needsReview=true":                             {"sourced", "withheld"},
		fmt.Sprintf("ids=%s&ids=%s", bar.ID, draft.ID): {"draft", "bar"},
	} {
		assert.Equal(t, expected, listStatements(team, query), query)
	}
}

func TestDiscardedDraftIsNotListed(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	draft := createQuestion(team, api.QuestionRequest{Statement: "a", Status: model.QuestionDraft})

	team.SetQuestionStatus(draft.ID, "discarded").RequireOK()

	assert.Empty(t, listStatements(team, ""))
}

func TestQuestionsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	for _, statement := range []string{"first", "second", "third"} {
		createQuestion(team, api.QuestionRequest{Statement: statement})
	}

	assert.Equal(t, []string{"third", "second"}, listStatements(team, "limit=2"))
	assert.Equal(t, api.PageInfo{TotalCount: 3, NextOffset: 2}, listQuestions(team, "limit=2").PageInfo)
	assert.Equal(t, []string{"first"}, listStatements(team, "limit=2&offset=2"))
	assert.Equal(t, api.PageInfo{TotalCount: 3}, listQuestions(team, "limit=2&offset=2").PageInfo)
}

func TestAnotherTeamsQuestionIsNotFound(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	foreign := server.CreateTeam().CreateQuestion("Closing")

	team.Admin.Get(team.BuildPath("/questions/%s", foreign.ID)).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listStatements(team, "ids="+foreign.ID.String()))
}

func TestSummaryCountsWhatNeedsAttention(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	createQuestion(team, api.QuestionRequest{Statement: "draft", Status: model.QuestionDraft})
	createQuestion(team, api.QuestionRequest{Statement: "withheld", TranslatedStatement: "retenida"})
	reportQuestion(team, team.AddStaff("Ana"), team.CreateQuestion("Closing").ID, "").RequireOK()

	summary := apitest.Decode[api.ContentSummary](team.Admin.Get(team.BuildPath("/content-summary")))

	assert.Equal(t, api.ContentSummary{ApprovedCount: 2, DraftCount: 1, NeedsReviewCount: 1, OpenReportCount: 1}, summary)
}
