package document

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// The failure reasons of a document besides those of textextract.Reason.
const (
	ReasonProcessingFailed = "processing_failed"
	ReasonGenerationFailed = "generation_failed"
)

// maxJobAttempts counts runs that an outage or a restart interrupted. River allows
// more, so that a later run can mark the document as failed instead of leaving it waiting.
const maxJobAttempts = 4

var errJobSuperseded = errors.New("the document has a newer job")

// jobTarget identifies the document that a job works on, as it was when the job was queued.
type jobTarget struct {
	TeamID     uuid.UUID `json:"teamId"`
	DocumentID uuid.UUID `json:"documentId"`
	JobNumber  int       `json:"jobNumber"`
}

// supersedeJobs gives document a new job number, which invalidates its queued and running jobs.
func supersedeJobs(document *model.Document) jobTarget {
	document.JobNumber++
	return jobTarget{TeamID: document.TeamID, DocumentID: document.ID, JobNumber: document.JobNumber}
}

// runJob calls work with the target's document. It succeeds without effect when
// the document has been deleted or replaced, or the job has already stored its result.
func (s *Service) runJob(ctx context.Context, target jobTarget, work func(model.Document) error) error {
	var document model.Document
	err := s.DB.WithContext(ctx).
		Take(&document, "id = ? AND team_id = ? AND job_number = ?", target.DocumentID, target.TeamID, target.JobNumber).Error
	if err == nil {
		err = work(document)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, errJobSuperseded) {
		return nil
	}
	return err
}

// finishJob applies a job's result exactly once, and only if the job is still the document's latest.
func (s *Service) finishJob(ctx context.Context, target jobTarget, apply func(*gorm.DB, *model.Document) error) error {
	return s.updateDocument(ctx, target.TeamID, target.DocumentID, func(tx *gorm.DB, document *model.Document) error {
		if document.JobNumber != target.JobNumber {
			return errJobSuperseded
		}
		supersedeJobs(document)
		return apply(tx, document)
	})
}

// failJob marks the document as failed and tells the team's admins.
func (s *Service) failJob(ctx context.Context, target jobTarget, reason string) error {
	return s.finishJob(ctx, target, func(tx *gorm.DB, document *model.Document) error {
		document.Status, document.FailureReason, document.IsGenerating = model.DocumentFailed, &reason, false
		return s.notifications.NotifyAdmins(tx, notification.Event{
			TeamID:   target.TeamID,
			Kind:     model.KindDocumentFailed,
			Key:      fmt.Sprintf("document_failed:%s:%d", target.DocumentID, target.JobNumber),
			Subject:  document.FileName,
			TargetID: &target.DocumentID,
		})
	})
}
