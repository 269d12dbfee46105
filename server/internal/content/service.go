// Package content manages a team's topics, questions, quizzes and question reports.
package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/textmodel"
)

// insertBatchSize keeps a bulk insert below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

// Service is the content service.
type Service struct {
	infra.Resources
	cycles        *cycle.Service
	notifications *notification.Service
	textModel     textmodel.TextModel
}

// NewService returns the content service. textModel is nil when no model is configured.
func NewService(resources infra.Resources, cycles *cycle.Service, notifications *notification.Service, textModel textmodel.TextModel) *Service {
	return &Service{Resources: resources, cycles: cycles, notifications: notifications, textModel: textModel}
}

// changeContent runs work in a transaction that has called beginChange.
func (s *Service) changeContent(ctx context.Context, teamID uuid.UUID, work func(tx *gorm.DB) error) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.beginChange(tx, teamID); err != nil {
			return err
		}
		return work(tx)
	})
}

// beginChange locks the team's content and announces a change once tx commits.
func (s *Service) beginChange(tx *gorm.DB, teamID uuid.UUID) error {
	s.Events.Publish(tx, teamID, realtime.ResourceContent, realtime.ResourceProgress, realtime.ResourceKnowledge)
	return lockContent(tx, teamID)
}

// lockContent serializes the writers of one team's content until tx ends. The rules that
// span rows depend on it: unique statements, and quizzes that hold approved questions only.
func lockContent(tx *gorm.DB, teamID uuid.UUID) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "content:"+teamID.String()).Error; err != nil {
		return fmt.Errorf("lock content of team %s: %w", teamID, err)
	}
	return nil
}

// findRecord returns the team's row with the given id, or gorm.ErrRecordNotFound.
func findRecord[Record any](db *gorm.DB, teamID, id uuid.UUID) (Record, error) {
	var record Record
	if err := db.Where("team_id = ? AND id = ?", teamID, id).Take(&record).Error; err != nil {
		return record, fmt.Errorf("find %T %s: %w", record, id, err)
	}
	return record, nil
}
