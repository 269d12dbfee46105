package document_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
)

// pausedModel lets a test act while a generation job waits for the model.
type pausedModel struct{ started, resumed chan struct{} }

func newPausedModel() pausedModel {
	return pausedModel{started: make(chan struct{}, 1), resumed: make(chan struct{})}
}

func (m pausedModel) draft(ctx context.Context, _ textmodel.DraftRequest) ([]textmodel.Draft, error) {
	m.started <- struct{}{}
	select {
	case <-m.resumed:
		return []textmodel.Draft{buildDraft("Fryers are drained while hot.", false)}, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (s scenario) uploadWithQueueStopped(t *testing.T) api.Document {
	t.Helper()
	require.NoError(t, s.server.Resources.Jobs.Stop(t.Context()))
	return apitest.Decode[api.Document](s.sendUpload("Closing.txt", []byte(checklist)))
}

func TestQueuedExtractionSurvivesARestart(t *testing.T) {
	s := startScenario(t)
	s.uploadWithQueueStopped(t)
	s.server.Stop()

	restarted := s.server.StartReplica()
	restarted.WaitForJobs()

	assert.Equal(t, 1, restarted.CountRows("documents", "status = 'ready' AND chunk_count = 1"))
}

func TestRunningGenerationSurvivesARestart(t *testing.T) {
	textModel := newPausedModel()
	s := startScenario(t, withDraftFunc(textModel.draft))
	s.sendAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate").RequireOK()
	<-textModel.started
	s.server.Stop()

	restarted := s.server.StartReplica()
	restarted.ReleaseDelayedJobs()

	assert.Equal(t, 1, restarted.CountRows("documents", "status = 'ready' AND NOT is_generating AND last_draft_count > 0"))
}

func TestRepeatedlyInterruptedExtractionFailsAndCanBeRetried(t *testing.T) {
	s := startScenario(t)
	document := s.uploadWithQueueStopped(t)
	require.NoError(t, s.server.DB.Exec("UPDATE river_job SET attempt = 4").Error)

	s.server.StartReplica().WaitForJobs()

	assert.Equal(t, new("processing_failed"), s.GetDocument(document.ID).FailureReason)
	assert.Equal(t, model.DocumentReady, s.runAction(document.ID, "retry").Status)
}

func TestDraftsOfAReplacedFileAreDropped(t *testing.T) {
	textModel := newPausedModel()
	s := startScenario(t, withDraftFunc(textModel.draft))
	document := s.UploadDocument("Closing.txt", []byte(checklist))
	s.sendAction(document.ID, "generate").RequireOK()
	<-textModel.started

	s.sendReplacement(document.ID, "Opening.txt", []byte("Unlock the patio gate at nine.")).RequireOK()
	close(textModel.resumed)
	s.server.WaitForJobs()

	assert.Empty(t, s.listDrafts())
	assert.Equal(t, model.DocumentReady, s.GetDocument(document.ID).Status)
}

func TestJobOfADeletedDocumentEndsWithoutEffect(t *testing.T) {
	textModel := newPausedModel()
	s := startScenario(t, withDraftFunc(textModel.draft))
	document := s.UploadDocument("Closing.txt", []byte(checklist))
	s.sendAction(document.ID, "generate").RequireOK()
	<-textModel.started

	s.Admin.Delete(s.BuildPath("/documents/%s", document.ID)).RequireOK()
	close(textModel.resumed)
	s.server.WaitForJobs()

	assert.Empty(t, s.listDrafts())
	assert.Zero(t, s.server.CountRows("river_job", "state <> 'completed'"))
}

func TestSecondRequestJoinsTheRunningGeneration(t *testing.T) {
	textModel := newPausedModel()
	s := startScenario(t, withDraftFunc(textModel.draft))
	document := s.UploadDocument("Closing.txt", []byte(checklist))
	s.sendAction(document.ID, "generate").RequireOK()

	joined := apitest.Decode[api.Document](s.sendAction(document.ID, "generate"))
	close(textModel.resumed)

	assert.True(t, joined.IsGenerating)
	assert.Equal(t, model.DocumentReady, joined.Status)
	assert.Equal(t, 1, s.server.CountRows("river_job", "kind = 'generate_drafts'"))
}

func TestOnlyAFailedDocumentCanBeRetried(t *testing.T) {
	s := startScenario(t)
	document := s.UploadDocument("Closing.txt", []byte(checklist))

	s.sendAction(document.ID, "retry").RequireError(http.StatusConflict, "document_not_failed")
}
