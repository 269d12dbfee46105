package document_test

import (
	"context"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
	"truebite.app/server/test/textmodelfake"
)

func TestGenerationCreatesAMixedBatchOf20Drafts(t *testing.T) {
	s := startScenario(t)

	document := s.runAction(s.UploadDocument("Stations.txt", buildManual(30)).ID, "generate")

	assert.Equal(t, new(20), document.LastDraftCount)
	assert.Equal(t, 20, document.DraftCount)
	assert.Zero(t, document.ApprovedCount)
	assert.InDelta(t, 10, s.server.CountRows("questions", "answer"), 5)
}

func TestDraftShowsItsExcerptWithinThePassage(t *testing.T) {
	draft := buildDraft("Fryers are drained while hot.", false)
	draft.Excerpt = "let the oil cool\nbefore you drain the fryers."
	s := startScenario(t, withDrafts(draft))

	s.runAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate")

	drafts := s.listDrafts()
	require.Len(t, drafts, 1)
	assert.Equal(t, "Closing", drafts[0].TopicName)
	assert.Equal(t, "Closing.txt", drafts[0].Source.DocumentName)
	assert.Equal(t, "Switch off the grill. ", drafts[0].Source.TextBefore)
	assert.Equal(t, "Let the oil cool before you drain the fryers.", drafts[0].Source.Excerpt)
	assert.True(t, strings.HasPrefix(drafts[0].Source.TextAfter, " Sign the log."))
}

func TestDraftIsStoredInItsOwnLanguage(t *testing.T) {
	draft := buildDraft("Las freidoras se vacían con el aceite caliente.", false)
	draft.Explanation = "El aceite caliente quema."
	s := startScenario(t, withDrafts(draft))

	s.runAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate")

	assert.Equal(t, model.Spanish, s.listDrafts()[0].Language)
}

func TestRepeatedStatementsAreDropped(t *testing.T) {
	s := startScenario(t, withDrafts(
		buildDraft("Fryers are drained while hot.", false),
		buildDraft("FRYERS are  drained while hot", false),
		buildDraft("Oil cools before it is drained.", true),
	))
	document := s.UploadDocument("Closing.txt", []byte(checklist))

	assert.Equal(t, new(2), s.runAction(document.ID, "generate").LastDraftCount)
	assert.Equal(t, new(0), s.runAction(document.ID, "generate").LastDraftCount)
}

func TestAnotherRequestCoversUnusedPassages(t *testing.T) {
	s := startScenario(t)
	document := s.UploadDocument("Stations.txt", buildManual(30))
	generateAndListStations := func() (stations []string) {
		s.runAction(document.ID, "generate")
		for _, draft := range s.listDrafts() {
			_, station, _ := strings.Cut(draft.Source.Excerpt, " of ")
			stations = append(stations, station)
			s.Admin.Put(s.BuildPath("/questions/%s/status", draft.ID), apitest.Object{"status": "approved"}).RequireOK()
		}
		return stations
	}

	firstStations, secondStations := generateAndListStations(), generateAndListStations()

	require.Len(t, secondStations, 20)
	for _, station := range secondStations {
		assert.NotContains(t, firstStations, station)
	}
}

func startFailedGeneration(t *testing.T) (scenario, api.Document) {
	t.Helper()
	s := startScenario(t)
	document := s.UploadDocument("Closing.txt", []byte(checklist))
	s.server.TextModel.SetError(textmodel.ErrUnavailable)
	return s, s.runAction(document.ID, "generate")
}

func TestModelFailureFailsTheDocumentAndTellsTheAdmin(t *testing.T) {
	s, document := startFailedGeneration(t)

	assert.Equal(t, model.DocumentFailed, document.Status)
	assert.Equal(t, new("generation_failed"), document.FailureReason)
	assert.Equal(t, 1, s.countFailureNotifications())
}

func TestDraftsPastAContentLimitFailTheDocumentWithoutARetry(t *testing.T) {
	s := startScenario(t, withDrafts(buildDraft("Drain the fryers cold.", true)))
	require.NoError(t, s.server.DB.Exec(`
		INSERT INTO topics (team_id, name, language, translated_name, created_at)
		SELECT ?, 'Topic ' || number, 'en', '', now() FROM generate_series(1, ?) AS number`, s.ID, content.MaxTopicCount).Error)
	uploaded := s.UploadDocument("Closing.txt", []byte(checklist))

	document := s.runAction(uploaded.ID, "generate")

	assert.Equal(t, new("generation_failed"), document.FailureReason)
	assert.Zero(t, s.server.CountRows("river_job", "kind = 'generate_drafts' AND attempt > 1"))
}

func TestRetryAfterAFailedGenerationCreatesDrafts(t *testing.T) {
	s, document := startFailedGeneration(t)
	s.server.TextModel.SetError(nil)

	retried := s.runAction(document.ID, "retry")

	assert.Equal(t, model.DocumentReady, retried.Status)
	assert.Positive(t, retried.DraftCount)
}

func TestKeepAfterAFailedGenerationIsReadyWithoutQuestions(t *testing.T) {
	s, document := startFailedGeneration(t)

	kept := s.runAction(document.ID, "keep")

	assert.Equal(t, model.DocumentReady, kept.Status)
	assert.Nil(t, kept.FailureReason)
	assert.Zero(t, kept.DraftCount)
}

func TestDraftsBeforeAModelFailureAreKept(t *testing.T) {
	var callCount atomic.Int32
	s := startScenario(t, withDraftFunc(func(ctx context.Context, request textmodel.DraftRequest) ([]textmodel.Draft, error) {
		if callCount.Add(1) > 1 {
			return nil, textmodel.ErrUnavailable
		}
		return textmodelfake.New().DraftQuestions(ctx, request)
	}))

	document := s.runAction(s.UploadDocument("Stations.txt", buildManual(30)).ID, "generate")

	assert.Equal(t, model.DocumentReady, document.Status)
	assert.Equal(t, 10, document.DraftCount)
	assert.Equal(t, 5, document.UsedChunkCount)
}

func TestGenerationWithoutAModelSaysSo(t *testing.T) {
	s := startScenario(t, func(deps *app.Dependencies) { deps.TextModel = nil })
	document := s.UploadDocument("Closing.txt", []byte(checklist))

	s.sendAction(document.ID, "generate").RequireError(http.StatusConflict, "model_not_configured")

	assert.Equal(t, model.DocumentReady, s.GetDocument(document.ID).Status)
	assert.False(t, apitest.Decode[api.DocumentList](s.Admin.Get(s.BuildPath("/documents"))).CanGenerate)
}
