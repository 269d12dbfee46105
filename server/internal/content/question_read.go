package content

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// QuestionDetail is a question with the names of its topic and source document.
type QuestionDetail struct {
	model.Question
	TopicName          string
	SourceDocumentName *string
}

// QuestionFilter narrows a list of questions. A zero field does not filter.
type QuestionFilter struct {
	// Search holds words that must all occur in the statement, the explanation or their translations.
	Search string
	// Status defaults to every status but discarded.
	Status           model.QuestionStatus
	TopicID          uuid.UUID
	SourceDocumentID uuid.UUID
	NeedsReview      bool
	IDs              model.IDList
}

// GetQuestion returns one of the team's questions.
func (s *Service) GetQuestion(ctx context.Context, teamID, questionID uuid.UUID) (QuestionDetail, error) {
	var detail QuestionDetail
	err := selectQuestionDetails(queryQuestions(s.DB.WithContext(ctx), teamID)).Where("questions.id = ?", questionID).Take(&detail).Error
	if err != nil {
		return QuestionDetail{}, fmt.Errorf("find question %s: %w", questionID, err)
	}
	return detail, nil
}

// ListQuestions returns one page of the questions that match filter, newest first.
func (s *Service) ListQuestions(ctx context.Context, teamID uuid.UUID, filter QuestionFilter, pageRange PageRange) (Page[QuestionDetail], error) {
	query := applyFilter(queryQuestions(s.DB.WithContext(ctx), teamID), filter)
	return loadPage[QuestionDetail](query, pageRange, selectQuestionDetails)
}

func queryQuestions(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Question{}).Where("questions.team_id = ?", teamID)
}

func selectQuestionDetails(query *gorm.DB) *gorm.DB {
	return query.Select("questions.*, topics.name AS topic_name, documents.file_name AS source_document_name").
		Joins("JOIN topics ON topics.id = questions.topic_id").
		Joins("LEFT JOIN documents ON documents.id = questions.source_document_id").
		Order("questions.created_at DESC, questions.id DESC")
}

func applyFilter(query *gorm.DB, filter QuestionFilter) *gorm.DB {
	// GORM leaves the zero fields of a struct out of the condition.
	query = query.Where(model.Question{Status: filter.Status, TopicID: filter.TopicID})
	if filter.Status == "" {
		query = query.Where("questions.status <> ?", model.QuestionDiscarded)
	}
	if filter.SourceDocumentID != uuid.Nil {
		query = query.Where("questions.source_document_id = ?", filter.SourceDocumentID)
	}
	if filter.NeedsReview {
		query = query.Where(needsReviewCondition)
	}
	if len(filter.IDs) > 0 {
		query = query.Where("questions.id = ANY(?)", filter.IDs)
	}
	// strpos, unlike LIKE, gives no character of the search a special meaning.
	for word := range strings.FieldsSeq(filter.Search) {
		query = query.Where("strpos(questions.search_text, fold_search_text(?)) > 0", word)
	}
	return query
}
