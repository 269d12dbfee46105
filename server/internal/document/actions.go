package document

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

var (
	errNotReady            = apperror.New(apperror.KindConflict, "document_not_ready", "the document's status is not ready")
	errNotFailed           = apperror.New(apperror.KindConflict, "document_not_failed", "the document's status is not failed")
	errNotFailedGeneration = apperror.New(apperror.KindConflict, "document_not_failed", "the document's failure reason is not generation_failed")
)

// Generate queues the drafting of questions. A request made while one is running joins it.
func (s *Service) Generate(ctx context.Context, teamID, documentID uuid.UUID) error {
	return s.updateDocument(ctx, teamID, documentID, func(tx *gorm.DB, document *model.Document) error {
		switch {
		case document.Status != model.DocumentReady:
			return errNotReady
		case document.IsGenerating:
			return nil
		default:
			return s.startGeneration(tx, document)
		}
	})
}

// Retry repeats the step that failed.
func (s *Service) Retry(ctx context.Context, teamID, documentID uuid.UUID) error {
	return s.updateDocument(ctx, teamID, documentID, func(tx *gorm.DB, document *model.Document) error {
		switch {
		case document.Status != model.DocumentFailed:
			return errNotFailed
		case hasFailedGeneration(*document):
			return s.startGeneration(tx, document)
		default:
			return s.startExtraction(tx, document)
		}
	})
}

// Keep returns a document whose generation failed to ready, without questions.
func (s *Service) Keep(ctx context.Context, teamID, documentID uuid.UUID) error {
	return s.updateDocument(ctx, teamID, documentID, func(_ *gorm.DB, document *model.Document) error {
		if !hasFailedGeneration(*document) {
			return errNotFailedGeneration
		}
		document.Status, document.FailureReason = model.DocumentReady, nil
		return nil
	})
}

func hasFailedGeneration(document model.Document) bool {
	return document.FailureReason != nil && *document.FailureReason == ReasonGenerationFailed
}
