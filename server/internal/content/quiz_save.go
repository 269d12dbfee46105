package content

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// CreateQuiz adds one quiz. With an active Status it is activated in the same step.
func (s *Service) CreateQuiz(ctx context.Context, teamID uuid.UUID, input QuizInput) (QuizDetail, error) {
	var quizzes []model.Quiz
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		quizzes, err = s.CreateQuizzes(tx, teamID, []QuizInput{input})
		return err
	})
	if err != nil {
		return QuizDetail{}, err
	}
	return s.GetQuiz(ctx, teamID, quizzes[0].ID)
}

// CreateQuizzes inserts inputs within tx and updates the open cycle's due quizzes.
// It returns the quizzes in input order. One invalid input fails the call.
func (s *Service) CreateQuizzes(tx *gorm.DB, teamID uuid.UUID, inputs []QuizInput) ([]model.Quiz, error) {
	if err := s.beginChange(tx, teamID); err != nil {
		return nil, err
	}
	if err := validateQuizzes(tx, teamID, inputs...); err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	quizzes := make([]model.Quiz, len(inputs))
	versions := make([]model.QuizVersion, len(inputs))
	for index, input := range inputs {
		quiz := model.Quiz{ID: uuid.Must(uuid.NewV7()), TeamID: teamID, Version: 1, CreatedAt: now, UpdatedAt: now}
		quizzes[index] = applyQuizInput(quiz, input)
		versions[index] = buildQuizVersion(quizzes[index])
	}
	if err := tx.CreateInBatches(quizzes, insertBatchSize).Error; err != nil {
		return nil, fmt.Errorf("insert quizzes: %w", err)
	}
	if err := tx.CreateInBatches(versions, insertBatchSize).Error; err != nil {
		return nil, fmt.Errorf("insert quiz versions: %w", err)
	}
	return quizzes, s.applyActiveQuizzes(tx, teamID)
}

// UpdateQuiz saves a quiz's title, questions and status, and updates the open cycle's due quizzes.
func (s *Service) UpdateQuiz(ctx context.Context, teamID, quizID uuid.UUID, input QuizInput) (QuizDetail, error) {
	err := s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		previous, err := findRecord[model.Quiz](tx, teamID, quizID)
		if err != nil {
			return err
		}
		if err := validateQuizzes(tx, teamID, input); err != nil {
			return err
		}
		if err := saveQuiz(tx, previous, applyQuizInput(previous, input)); err != nil {
			return err
		}
		return s.applyActiveQuizzes(tx, teamID)
	})
	if err != nil {
		return QuizDetail{}, err
	}
	return s.GetQuiz(ctx, teamID, quizID)
}

// applyActiveQuizzes checks the number of active quizzes in tx and updates the open cycle's due quizzes.
func (s *Service) applyActiveQuizzes(tx *gorm.DB, teamID uuid.UUID) error {
	if err := checkActiveQuizLimit(tx, teamID); err != nil {
		return err
	}
	return s.cycles.SyncDueQuizzes(tx, teamID)
}

// validateQuizzes validates inputs and checks that they hold approved questions of the team only.
func validateQuizzes(tx *gorm.DB, teamID uuid.UUID, inputs ...QuizInput) error {
	var questionIDs model.IDList
	for _, input := range inputs {
		if err := input.Validate(); err != nil {
			return err
		}
		questionIDs = append(questionIDs, input.QuestionIDs...)
	}
	var unapprovedCount int
	err := tx.Raw(`
		SELECT count(*) FROM unnest(?::uuid[]) AS requested (id)
		WHERE NOT EXISTS (SELECT FROM questions WHERE id = requested.id AND team_id = ? AND status = ?)`,
		questionIDs, teamID, model.QuestionApproved).Scan(&unapprovedCount).Error
	if err != nil {
		return fmt.Errorf("count unapproved questions: %w", err)
	}
	if unapprovedCount > 0 {
		return errQuestionNotApproved
	}
	return nil
}

// saveQuiz stores edited, with a new version if its question list differs from that of previous.
func saveQuiz(tx *gorm.DB, previous, edited model.Quiz) error {
	if !slices.Equal(previous.QuestionIDs, edited.QuestionIDs) {
		edited.Version++
		if err := tx.Create(new(buildQuizVersion(edited))).Error; err != nil {
			return fmt.Errorf("insert version %d of quiz %s: %w", edited.Version, edited.ID, err)
		}
	}
	if err := tx.Save(&edited).Error; err != nil {
		return fmt.Errorf("update quiz %s: %w", edited.ID, err)
	}
	return nil
}
