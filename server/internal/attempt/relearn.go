package attempt

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// ResetStreaks returns a question from known to learning for every member of the team.
// Call it in the transaction that raises the question's relearn revision.
func ResetStreaks(tx *gorm.DB, teamID, questionID uuid.UUID) error {
	// Submit holds its membership's row lock, so this waits for submissions
	// that read the previous relearn revision and delays new ones until commit.
	var membershipIDs []uuid.UUID
	err := tx.Raw(`SELECT id FROM memberships WHERE team_id = ? ORDER BY id FOR SHARE`, teamID).Scan(&membershipIDs).Error
	if err != nil {
		return fmt.Errorf("lock memberships of team %s: %w", teamID, err)
	}
	err = tx.Model(&model.QuestionState{}).
		Where("membership_id = ANY(?) AND question_id = ?", model.IDList(membershipIDs), questionID).
		Update("streak", 0).Error
	if err != nil {
		return fmt.Errorf("reset streaks of question %s: %w", questionID, err)
	}
	return nil
}
