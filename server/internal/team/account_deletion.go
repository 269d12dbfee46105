package team

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// accountLockStatements follow the order of every other writer: closing a cycle and joining lock
// a team before they notify its users, and an attempt locks its membership before its standing.
// The lock on the user keeps them from creating or joining a team after the last-admin check.
var accountLockStatements = []string{
	"SELECT FROM teams WHERE id IN (SELECT team_id FROM memberships WHERE user_id = ?) ORDER BY id FOR NO KEY UPDATE",
	"SELECT FROM memberships WHERE user_id = ? ORDER BY id FOR UPDATE",
	"SELECT FROM users WHERE id = ? FOR UPDATE",
}

// PrepareAccountDeletion locks the user and fails when they are a team's last admin.
// Otherwise it deletes their totals in open cycles; closed cycles keep an anonymous row.
func (s *Service) PrepareAccountDeletion(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range accountLockStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("lock rows of user %s: %w", userID, err)
		}
	}
	teamIDs, err := listTeamIDs(tx, userID)
	if err != nil {
		return err
	}
	for _, teamID := range teamIDs {
		// A team that the user created or joined during the first statement is not locked yet.
		if _, err := lockTeam(tx, teamID); err != nil {
			return err
		}
		if err := requireAdmin(tx.Where("user_id <> ?", userID), teamID); err != nil {
			return err
		}
		s.publishRosterChange(tx, teamID)
	}
	return tx.Exec(`
		DELETE FROM standings USING cycles, memberships
		WHERE cycles.id = standings.cycle_id AND cycles.status = 'open'
			AND memberships.id = standings.membership_id AND memberships.user_id = ?`, userID).Error
}
