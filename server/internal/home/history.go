package home

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// pastResult is a member's frozen result in one closed cycle.
type pastResult struct {
	CycleID     uuid.UUID
	CycleIndex  int
	FinalStatus model.MemberStatus
	IsWinner    bool
}

// loadPastResults returns the member's results, newest first.
func loadPastResults(db *gorm.DB, membershipID uuid.UUID) ([]pastResult, error) {
	var results []pastResult
	err := db.Raw(`
		SELECT s.cycle_id, c.index AS cycle_index, s.final_status, c.winner_membership_id = s.membership_id AS is_winner
		FROM standings s JOIN cycles c ON c.id = s.cycle_id
		WHERE s.membership_id = ? AND c.status = 'closed'
		ORDER BY c.index DESC`, membershipID).Scan(&results).Error
	if err != nil {
		return nil, fmt.Errorf("load past results of membership %s: %w", membershipID, err)
	}
	return results, nil
}

// computeStreak counts consecutive cycles with the goal met. A rest or a cycle with nothing
// due neither adds to it nor ends it, and the open cycle can only add. pastResults is newest first.
func computeStreak(openStatus model.MemberStatus, pastResults []pastResult) int {
	streak := 0
	if openStatus == model.MemberMetGoal {
		streak++
	}
	for _, result := range pastResults {
		if result.FinalStatus == model.MemberMetGoal {
			streak++
		} else if result.FinalStatus != model.MemberResting && result.FinalStatus != model.MemberNothingDue {
			break
		}
	}
	return streak
}

// findWonCycleID returns the id of the cycle before openCycle if the member won it.
func findWonCycleID(openCycle model.Cycle, pastResults []pastResult) *uuid.UUID {
	if len(pastResults) == 0 || !pastResults[0].IsWinner || pastResults[0].CycleIndex != openCycle.Index-1 {
		return nil
	}
	return &pastResults[0].CycleID
}
