package document_test

import (
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/textextract"
	"truebite.app/server/test/apitest"
	"truebite.app/server/test/samplefile"
)

func TestUploadIsProcessingThenReady(t *testing.T) {
	s := startScenario(t)

	uploaded := apitest.Decode[api.Document](s.sendUpload("Closing.txt", []byte(checklist)))
	s.server.WaitForJobs()

	assert.Equal(t, model.DocumentProcessing, uploaded.Status)
	processed := s.GetDocument(uploaded.ID)
	assert.Equal(t, model.DocumentReady, processed.Status)
	assert.Equal(t, 1, processed.ChunkCount)
	assert.Equal(t, 1, s.server.CountRows("keywords", "word = 'fryers'"))
}

func TestUploadIsAnnouncedOnTheSocket(t *testing.T) {
	s := startScenario(t)
	socket := s.OpenSocket(s.Admin.Client)

	s.UploadDocument("Closing.txt", []byte(checklist))

	message := socket.WaitForMessage(func(message realtime.SocketMessage) bool {
		return slices.Contains(message.Resources, realtime.ResourceDocuments)
	})
	assert.Equal(t, s.ID, message.TeamID)
}

func TestTypeComesFromTheContent(t *testing.T) {
	s := startScenario(t)

	document := s.UploadDocument("Closing.pdf", samplefile.BuildDOCX(t, "<w:p><w:r><w:t>Lock up.</w:t></w:r></w:p>"))

	assert.Equal(t, textextract.MediaTypeDOCX, document.Mime)
	assert.Equal(t, model.DocumentReady, document.Status)
}

func TestUnacceptableFileIsNotStored(t *testing.T) {
	s := startScenario(t)

	s.sendUpload("Photo.pdf", []byte("\x89PNG\r\n\x1a\n\x00")).RequireFieldError("file", "unsupported_file_type")
	s.sendUpload("Old.docx", samplefile.BuildLegacyWordFile()).RequireFieldError("file", "legacy_word_format")
	s.sendUpload("Big.txt", make([]byte, textextract.MaxFileBytes+1)).RequireFieldError("file", "document_too_large")

	assert.Zero(t, s.server.CountRows("documents", "true"))
}

func TestFileOfExactlyTheLimitIsAccepted(t *testing.T) {
	s := startScenario(t)
	docx := samplefile.BuildDOCX(t, "<w:p><w:r><w:t>Lock up.</w:t></w:r></w:p>")
	padded := slices.Concat(docx[:60], bytes.Repeat([]byte{0}, textextract.MaxFileBytes-60))

	uploaded := apitest.Decode[api.Document](s.sendUpload("Big.docx", padded))

	assert.Equal(t, textextract.MaxFileBytes, uploaded.SizeBytes)
}

func TestFileNameIsDecodedAndBounded(t *testing.T) {
	s := startScenario(t)

	for sent, expected := range map[string]string{
		"Men%C3%BA%20d%C3%ADa.txt": "Menú día.txt",
		"50% off + tips.txt":       "50% off + tips.txt",
		"a%00b.txt":                "ab.txt",
		strings.Repeat("ñ", 300):   strings.Repeat("ñ", 200),
	} {
		assert.Equal(t, expected, apitest.Decode[api.Document](s.sendUpload(sent, []byte(checklist))).FileName)
	}
}

func TestTeamHasAtMost200Documents(t *testing.T) {
	s := startScenario(t)
	documents := slices.Repeat([]model.Document{{TeamID: s.ID, FileName: "Menu.txt", Status: model.DocumentReady}}, 200)
	require.NoError(t, s.server.DB.Create(&documents).Error)

	s.sendUpload("Closing.txt", []byte(checklist)).RequireError(http.StatusConflict, "too_many_documents")
}

func TestFileWithoutTextFailsAndTellsTheAdmin(t *testing.T) {
	s := startScenario(t)

	document := s.UploadDocument("Scan.docx", samplefile.BuildDOCX(t, "<w:p/>"))

	assert.Equal(t, model.DocumentFailed, document.Status)
	assert.Equal(t, new("no_readable_text"), document.FailureReason)
	assert.Equal(t, 1, s.countFailureNotifications())
}

func TestUnreadableDocumentCannotBeKeptOrUsed(t *testing.T) {
	s := startScenario(t)
	document := s.UploadDocument("Scan.docx", samplefile.BuildDOCX(t, "<w:p/>"))

	s.sendAction(document.ID, "keep").RequireError(http.StatusConflict, "document_not_failed")
	s.sendAction(document.ID, "generate").RequireError(http.StatusConflict, "document_not_ready")
}

func TestReplaceSwapsTheTextAndFlagsItsQuestions(t *testing.T) {
	s := startScenario(t, withDrafts(buildDraft("Fryers are drained while hot.", false)))
	document := s.runAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate")

	s.sendReplacement(document.ID, "Opening.txt", []byte("Unlock the patio gate at nine.")).RequireOK()

	assert.Zero(t, s.server.CountRows("chunks", "text LIKE '%fryers%'"))
	s.server.WaitForJobs()
	replaced := s.GetDocument(document.ID)
	assert.Equal(t, "Opening.txt", replaced.FileName)
	assert.Zero(t, replaced.UsedChunkCount)
	assert.Equal(t, 1, s.server.CountRows("chunks", "text LIKE '%patio%'"))
	assert.True(t, s.listDrafts()[0].NeedsReview)
}

func TestRefusedReplacementKeepsTheDocument(t *testing.T) {
	s := startScenario(t)
	document := s.UploadDocument("Closing.txt", []byte(checklist))

	s.sendReplacement(document.ID, "Old.doc", samplefile.BuildLegacyWordFile()).RequireFieldError("file", "legacy_word_format")

	assert.Equal(t, document, s.GetDocument(document.ID))
}

func TestDeleteRemovesTheTextAndFlagsItsQuestions(t *testing.T) {
	s := startScenario(t, withDrafts(buildDraft("Fryers are drained while hot.", false)))
	document := s.runAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate")

	s.Admin.Delete(s.BuildPath("/documents/%s", document.ID)).RequireOK()

	for _, table := range []string{"documents", "document_files", "chunks", "keywords", "excerpt_contexts"} {
		assert.Zero(t, s.server.CountRows(table, "true"), table)
	}
	assert.True(t, s.listDrafts()[0].NeedsReview)
}

func TestAnotherTeamCannotReachADocument(t *testing.T) {
	s := startScenario(t)
	document := s.runAction(s.UploadDocument("Closing.txt", []byte(checklist)).ID, "generate")
	other := scenario{Team: s.server.CreateTeam(), server: s.server}
	other.GrantPro()

	other.sendAction(document.ID, "generate").RequireError(http.StatusNotFound, "not_found")
	other.sendReplacement(document.ID, "Other.txt", []byte(checklist)).RequireError(http.StatusNotFound, "not_found")
	other.Admin.Delete(other.BuildPath("/documents/%s", document.ID)).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, apitest.Decode[api.DraftList](other.Admin.Get(other.BuildPath("/drafts?documentId=%s", document.ID))).Items)
}
