// Package document stores a team's manuals, extracts their text and drafts questions from them.
package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/textmodel"
)

// Service manages documents.
type Service struct {
	infra.Resources
	// textModel is nil when no model is configured.
	textModel     textmodel.TextModel
	content       *content.Service
	notifications *notification.Service
}

// NewService returns the service and registers its workers.
func NewService(resources infra.Resources, textModel textmodel.TextModel, contentService *content.Service, notifications *notification.Service) *Service {
	s := &Service{Resources: resources, textModel: textModel, content: contentService, notifications: notifications}
	river.AddWorker[extractionArgs](resources.Jobs.Workers, &extractionWorker{service: s})
	river.AddWorker[generationArgs](resources.Jobs.Workers, &generationWorker{service: s})
	return s
}

// Summary is a document with the numbers of questions drawn from it.
type Summary struct {
	model.Document
	DraftCount    int
	ApprovedCount int
	// FlaggedCount counts the approved questions that were drawn from an earlier file.
	FlaggedCount int
}

// CanGenerate reports whether a text model is configured.
func (s *Service) CanGenerate() bool {
	return s.textModel != nil
}

// List returns the team's documents, newest first.
func (s *Service) List(ctx context.Context, teamID uuid.UUID) ([]Summary, error) {
	var summaries []Summary
	if err := s.selectSummaries(ctx, teamID).Order("documents.created_at DESC, documents.id").Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}
	return summaries, nil
}

// Get returns one document.
func (s *Service) Get(ctx context.Context, teamID, documentID uuid.UUID) (Summary, error) {
	var summary Summary
	if err := s.selectSummaries(ctx, teamID).Take(&summary, "documents.id = ?", documentID).Error; err != nil {
		return Summary{}, fmt.Errorf("get document %s: %w", documentID, err)
	}
	return summary, nil
}

func (s *Service) selectSummaries(ctx context.Context, teamID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("documents").
		Select(`documents.*,
			count(*) FILTER (WHERE questions.status = 'draft') AS draft_count,
			count(*) FILTER (WHERE questions.status = 'approved') AS approved_count,
			count(*) FILTER (WHERE questions.status = 'approved' AND questions.needs_review) AS flagged_count`).
		Joins("LEFT JOIN questions ON questions.source_document_id = documents.id").
		Where("documents.team_id = ?", teamID).
		Group("documents.id")
}

// updateDocument locks a document, applies change and saves the result.
func (s *Service) updateDocument(ctx context.Context, teamID, documentID uuid.UUID, change func(*gorm.DB, *model.Document) error) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		document, err := lockDocument(tx, teamID, documentID)
		if err != nil {
			return err
		}
		if err := change(tx, &document); err != nil {
			return err
		}
		s.Events.Publish(tx, teamID, realtime.ResourceDocuments)
		return tx.Save(&document).Error
	})
}

func lockDocument(tx *gorm.DB, teamID, documentID uuid.UUID) (model.Document, error) {
	var document model.Document
	if err := tx.Clauses(database.ForUpdate).Take(&document, "id = ? AND team_id = ?", documentID, teamID).Error; err != nil {
		return model.Document{}, fmt.Errorf("lock document %s: %w", documentID, err)
	}
	return document, nil
}
