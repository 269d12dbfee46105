// Package assistant answers members' questions from their team's documents and
// reports the unanswered ones to admins as gaps.
package assistant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textmodel"
)

const pageSize = 30

// Service is the assistant service.
type Service struct {
	infra.Resources
	textModel     textmodel.TextModel
	notifications *notification.Service
}

// NewService returns the service. A nil textModel means that the assistant is not set up.
func NewService(resources infra.Resources, textModel textmodel.TextModel, notifications *notification.Service) *Service {
	return &Service{Resources: resources, textModel: textModel, notifications: notifications}
}

// Status tells whether a member can ask a question now.
type Status struct {
	IsConfigured   bool
	HasDocuments   bool
	RemainingCount int
	// NextQuestionAt is set only while RemainingCount is 0.
	NextQuestionAt *time.Time
}

// GetStatus returns the assistant's status for member.
func (s *Service) GetStatus(ctx context.Context, member model.Membership) (Status, error) {
	db := s.DB.WithContext(ctx)
	chunkCount, err := retrieval.CountChunks(db, member.TeamID)
	if err != nil {
		return Status{}, err
	}
	remainingCount, nextQuestionAt, err := readQuota(db, member.UserID, s.Clock.Now())
	return Status{
		IsConfigured:   s.textModel != nil,
		HasDocuments:   chunkCount > 0,
		RemainingCount: remainingCount,
		NextQuestionAt: nextQuestionAt,
	}, err
}

// Page is a part of a list, newest first. NextCursor is 0 on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor int64
}

// ListMessages returns a page of the user's own messages in the team. A cursor of 0 selects the first page.
func (s *Service) ListMessages(ctx context.Context, teamID, userID uuid.UUID, cursor int64) (Page[model.AssistantMessage], error) {
	query := s.DB.WithContext(ctx).Where("team_id = ? AND user_id = ?", teamID, userID)
	return loadPage(query, cursor, func(message model.AssistantMessage) int64 { return message.Sequence })
}

func loadPage[Item any](query *gorm.DB, cursor int64, getSequence func(Item) int64) (Page[Item], error) {
	if cursor > 0 {
		query = query.Where("sequence < ?", cursor)
	}
	var items []Item
	if err := query.Order("sequence DESC").Limit(pageSize + 1).Find(&items).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("load page before sequence %d: %w", cursor, err)
	}
	if len(items) <= pageSize {
		return Page[Item]{Items: items}, nil
	}
	return Page[Item]{Items: items[:pageSize], NextCursor: getSequence(items[pageSize-1])}, nil
}
