package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// maxListedDrafts is more than an admin reviews in one sitting.
const maxListedDrafts = 100

// Draft is a draft question with what an admin needs to judge it.
// The source fields are empty when the question has no such source.
type Draft struct {
	model.Question
	TopicName    string
	DocumentName string
	TextBefore   string
	TextAfter    string
}

// ListDrafts returns the team's oldest drafts, only those of documentID unless it is uuid.Nil.
func (s *Service) ListDrafts(ctx context.Context, teamID, documentID uuid.UUID) ([]Draft, error) {
	query := s.DB.WithContext(ctx).Table("questions").
		Select("questions.*, topics.name AS topic_name, documents.file_name AS document_name, text_before, text_after").
		Joins("JOIN topics ON topics.id = questions.topic_id").
		Joins("LEFT JOIN documents ON documents.id = questions.source_document_id").
		Joins("LEFT JOIN excerpt_contexts ON excerpt_contexts.question_id = questions.id").
		Where("questions.team_id = ? AND questions.status = ?", teamID, model.QuestionDraft)
	if documentID != uuid.Nil {
		query = query.Where("questions.source_document_id = ?", documentID)
	}
	var drafts []Draft
	if err := query.Order("questions.created_at, questions.source_page, questions.id").Limit(maxListedDrafts).Find(&drafts).Error; err != nil {
		return nil, fmt.Errorf("list drafts: %w", err)
	}
	return drafts, nil
}
