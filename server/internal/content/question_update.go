package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/attempt"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// UpdateQuestion saves an edit. A change to the text or answer creates a revision,
// and any change that staff can see closes the question's open reports as fixed.
func (s *Service) UpdateQuestion(ctx context.Context, teamID, questionID uuid.UUID, input QuestionInput) (QuestionDetail, error) {
	if err := input.Validate(); err != nil {
		return QuestionDetail{}, err
	}
	err := s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		previous, err := findRecord[model.Question](tx.Clauses(database.ForUpdate), teamID, questionID)
		if err != nil {
			return err
		}
		edited := applyEdit(previous, input)
		edited.UpdatedAt = s.Clock.Now()
		if edited.Statement != previous.Statement {
			if err := checkStatementIsUnique(tx, edited); err != nil {
				return err
			}
		}
		topics, err := loadTopicResolver(tx, teamID, edited.UpdatedAt)
		if err != nil {
			return err
		}
		if edited.TopicID, err = topics.resolveTopic(input, edited.Language); err != nil {
			return err
		}
		return saveEdit(tx, previous, edited)
	})
	if err != nil {
		return QuestionDetail{}, err
	}
	return s.GetQuestion(ctx, teamID, questionID)
}

func saveEdit(tx *gorm.DB, previous, edited model.Question) error {
	if err := tx.Save(&edited).Error; err != nil {
		return fmt.Errorf("update question %s: %w", edited.ID, err)
	}
	isRevised := edited.Revision != previous.Revision
	if isRevised {
		if err := tx.Create(new(buildRevision(edited))).Error; err != nil {
			return fmt.Errorf("insert revision %d of question %s: %w", edited.Revision, edited.ID, err)
		}
	}
	if edited.RelearnRevision != previous.RelearnRevision {
		if err := attempt.ResetStreaks(tx, edited.TeamID, edited.ID); err != nil {
			return err
		}
	}
	if isRevised || !hasSameTranslation(previous, edited) {
		return closeReports(tx, edited.ID, model.ReportFixed)
	}
	return nil
}
