package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/document"
	"truebite.app/server/internal/model"
)

// uploadTimeout covers storing a file that has already been received.
const uploadTimeout = 30 * time.Second

// Document is an uploaded manual.
type Document struct {
	ID             uuid.UUID            `json:"id"`
	FileName       string               `json:"fileName"`
	SizeBytes      int                  `json:"sizeBytes" maximum:"10485760"`
	Mime           string               `json:"mime"`
	Status         model.DocumentStatus `json:"status" enum:"processing,ready,failed"`
	FailureReason  *string              `json:"failureReason,omitempty" enum:"no_readable_text,password_protected,legacy_word_format,unsupported_file_type,damaged_file,content_too_large,processing_failed,generation_failed"`
	PageCount      int                  `json:"pageCount" doc:"0 when the file does not record pages"`
	ChunkCount     int                  `json:"chunkCount"`
	UsedChunkCount int                  `json:"usedChunkCount" doc:"The chunks that generation has covered"`
	IsGenerating   bool                 `json:"isGenerating"`
	LastDraftCount *int                 `json:"lastDraftCount,omitempty" doc:"The drafts that the latest generation created"`
	DraftCount     int                  `json:"draftCount"`
	ApprovedCount  int                  `json:"approvedCount"`
	FlaggedCount   int                  `json:"flaggedCount" doc:"The approved questions drawn from an earlier file"`
	CreatedAt      time.Time            `json:"createdAt"`
}

// DocumentList holds a team's documents; a team has at most 200.
type DocumentList struct {
	Items       []Document `json:"items"`
	CanGenerate bool       `json:"canGenerate" doc:"False when the server has no text model"`
}

type documentInput struct {
	DocumentID uuid.UUID `path:"documentId" format:"uuid"`
}

type replaceDocumentInput struct {
	DocumentID uuid.UUID `path:"documentId" format:"uuid"`
	RawBody    uploadForm
}

type uploadDocumentInput struct {
	RawBody uploadForm
}

func (r *router) registerDocumentRoutes() {
	register(r, route{ID: "listDocuments", Pattern: "GET /teams/{teamId}/documents", Summary: "List the documents", Access: accessAdmin, RequiresPro: true}, r.listDocuments)
	register(r, route{ID: "uploadDocument", Pattern: "POST /teams/{teamId}/documents", Summary: "Upload a PDF, DOCX or TXT file", Access: accessAdmin, RequiresPro: true, IsUpload: true, Timeout: uploadTimeout}, r.uploadDocument)
	register(r, route{ID: "replaceDocument", Pattern: "POST /teams/{teamId}/documents/{documentId}/replace", Summary: "Replace a document's file", Access: accessAdmin, RequiresPro: true, IsUpload: true, Timeout: uploadTimeout}, r.replaceDocument)
	registerEmpty(r, route{ID: "deleteDocument", Pattern: "DELETE /teams/{teamId}/documents/{documentId}", Summary: "Delete a document", Access: accessAdmin, RequiresPro: true}, r.deleteDocument)
	register(r, route{ID: "generateDrafts", Pattern: "POST /teams/{teamId}/documents/{documentId}/generate", Summary: "Start drafting questions from a document", Access: accessAdmin, RequiresPro: true}, r.generateDrafts)
	register(r, route{ID: "retryDocument", Pattern: "POST /teams/{teamId}/documents/{documentId}/retry", Summary: "Repeat the step that failed", Access: accessAdmin, RequiresPro: true}, r.retryDocument)
	register(r, route{ID: "keepDocument", Pattern: "POST /teams/{teamId}/documents/{documentId}/keep", Summary: "Keep a document whose generation failed", Access: accessAdmin, RequiresPro: true}, r.keepDocument)
	register(r, route{ID: "listDrafts", Pattern: "GET /teams/{teamId}/drafts", Summary: "List draft questions with their sources", Access: accessAdmin}, r.listDrafts)
}

func (r *router) listDocuments(ctx context.Context, c caller, _ *noInput) (DocumentList, error) {
	summaries, err := r.services.Documents.List(ctx, c.TeamID)
	return DocumentList{Items: mapSlice(summaries, toDocument), CanGenerate: r.services.Documents.CanGenerate()}, err
}

func (r *router) uploadDocument(ctx context.Context, c caller, input *uploadDocumentInput) (Document, error) {
	name, fileContent, err := readUpload(&input.RawBody)
	if err != nil {
		return Document{}, err
	}
	documentID, err := r.services.Documents.Upload(ctx, c.TeamID, c.UserID, document.File{Name: name, Content: fileContent})
	if err != nil {
		return Document{}, err
	}
	return r.getDocument(ctx, c, documentID)
}

func (r *router) replaceDocument(ctx context.Context, c caller, input *replaceDocumentInput) (Document, error) {
	name, fileContent, err := readUpload(&input.RawBody)
	if err != nil {
		return Document{}, err
	}
	if err := r.services.Documents.Replace(ctx, c.TeamID, c.UserID, input.DocumentID, document.File{Name: name, Content: fileContent}); err != nil {
		return Document{}, err
	}
	return r.getDocument(ctx, c, input.DocumentID)
}

func (r *router) deleteDocument(ctx context.Context, c caller, input *documentInput) error {
	return r.services.Documents.Delete(ctx, c.TeamID, input.DocumentID)
}

func (r *router) generateDrafts(ctx context.Context, c caller, input *documentInput) (Document, error) {
	if err := r.services.Documents.Generate(ctx, c.TeamID, input.DocumentID); err != nil {
		return Document{}, err
	}
	return r.getDocument(ctx, c, input.DocumentID)
}

func (r *router) retryDocument(ctx context.Context, c caller, input *documentInput) (Document, error) {
	if err := r.services.Documents.Retry(ctx, c.TeamID, input.DocumentID); err != nil {
		return Document{}, err
	}
	return r.getDocument(ctx, c, input.DocumentID)
}

func (r *router) keepDocument(ctx context.Context, c caller, input *documentInput) (Document, error) {
	if err := r.services.Documents.Keep(ctx, c.TeamID, input.DocumentID); err != nil {
		return Document{}, err
	}
	return r.getDocument(ctx, c, input.DocumentID)
}

func (r *router) getDocument(ctx context.Context, c caller, documentID uuid.UUID) (Document, error) {
	summary, err := r.services.Documents.Get(ctx, c.TeamID, documentID)
	return toDocument(summary), err
}

func toDocument(summary document.Summary) Document {
	return Document{
		ID: summary.ID, FileName: summary.FileName, SizeBytes: summary.SizeBytes, Mime: summary.Mime,
		Status: summary.Status, FailureReason: summary.FailureReason,
		PageCount: summary.PageCount, ChunkCount: summary.ChunkCount, UsedChunkCount: len(summary.UsedChunkIndexes),
		IsGenerating: summary.IsGenerating, LastDraftCount: summary.LastDraftCount,
		DraftCount: summary.DraftCount, ApprovedCount: summary.ApprovedCount, FlaggedCount: summary.FlaggedCount,
		CreatedAt: summary.CreatedAt,
	}
}
