package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// CreatedQuestion is the outcome of one input of CreateQuestions.
type CreatedQuestion struct {
	ID     uuid.UUID
	Status model.QuestionStatus
	// IsDuplicate means that nothing was inserted; ID and Status are those of the repeated question.
	IsDuplicate bool
}

// CreateQuestion adds one question and refuses a duplicate statement.
func (s *Service) CreateQuestion(ctx context.Context, teamID uuid.UUID, input QuestionInput) (QuestionDetail, error) {
	var created []CreatedQuestion
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		created, err = s.CreateQuestions(tx, teamID, []QuestionInput{input})
		return err
	})
	if err != nil {
		return QuestionDetail{}, err
	}
	if created[0].IsDuplicate {
		return QuestionDetail{}, errDuplicateStatement
	}
	return s.GetQuestion(ctx, teamID, created[0].ID)
}

// CreateQuestions inserts inputs within tx, creating their topics and skipping duplicate
// statements. It returns one outcome per input, in order. One invalid input fails the call.
func (s *Service) CreateQuestions(tx *gorm.DB, teamID uuid.UUID, inputs []QuestionInput) ([]CreatedQuestion, error) {
	if err := s.beginChange(tx, teamID); err != nil {
		return nil, err
	}
	statements, err := loadStatementIndex(tx, teamID)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	topics, err := loadTopicResolver(tx, teamID, now)
	if err != nil {
		return nil, err
	}

	outcomes := make([]CreatedQuestion, len(inputs))
	var questions []model.Question
	for index, input := range inputs {
		if err := input.Validate(); err != nil {
			return nil, err
		}
		if existing := statements.findQuestion(input.Statement); existing != nil {
			outcomes[index] = CreatedQuestion{ID: existing.ID, Status: existing.Status, IsDuplicate: true}
			continue
		}
		question := buildQuestion(input)
		question.TeamID, question.CreatedAt, question.UpdatedAt = teamID, now, now
		if question.TopicID, err = topics.resolveTopic(input, question.Language); err != nil {
			return nil, err
		}
		statements.addQuestion(&question)
		questions = append(questions, question)
		outcomes[index] = CreatedQuestion{ID: question.ID, Status: question.Status}
	}
	if err := insertQuestions(tx, questions); err != nil {
		return nil, err
	}
	return outcomes, checkQuestionLimit(tx, teamID)
}

func insertQuestions(tx *gorm.DB, questions []model.Question) error {
	revisions := make([]model.QuestionRevision, len(questions))
	for index, question := range questions {
		revisions[index] = buildRevision(question)
	}
	if err := tx.CreateInBatches(questions, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert questions: %w", err)
	}
	if err := tx.CreateInBatches(revisions, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert question revisions: %w", err)
	}
	return nil
}
