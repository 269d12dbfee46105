package overview

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

const (
	maxHistoryCycleCount   = 12
	maxHistoryAttemptCount = 20
)

// History is one active member's latest cycles and attempts, newest first.
type History struct {
	DisplayName string
	JoinedAt    time.Time
	// Current is the member's progress in the open cycle. It is nil for an admin.
	Current  *Member       `gorm:"-"`
	Cycles   []CycleResult `gorm:"-"`
	Attempts []Attempt     `gorm:"-"`
}

// CycleResult is a member's frozen standing in a closed cycle.
type CycleResult struct {
	model.Standing
	Cycle model.Cycle `gorm:"embedded;embeddedPrefix:c_"`
}

// Attempt is an attempt with its quiz, whose fields are empty for a review.
type Attempt struct {
	model.Attempt
	Quiz model.Quiz `gorm:"embedded;embeddedPrefix:z_"`
}

const cycleResultsQuery = `
SELECT s.*, c.starts_at AS c_starts_at, c.ends_at AS c_ends_at,
       c.required_per_cycle AS c_required_per_cycle, c.due_quiz_ids AS c_due_quiz_ids
FROM standings s
JOIN cycles c ON c.id = s.cycle_id
WHERE s.membership_id = ? AND c.team_id = ? AND s.final_status IS NOT NULL
ORDER BY c.index DESC
LIMIT ?`

const attemptsQuery = `
SELECT a.*, z.title AS z_title, z.language AS z_language, z.translated_title AS z_translated_title
FROM (SELECT * FROM attempts WHERE membership_id = ? ORDER BY finished_at DESC, id LIMIT ?) a
LEFT JOIN quizzes z ON z.id = a.quiz_id
ORDER BY a.finished_at DESC, a.id`

// GetHistory returns the history of the team's active member memberID.
func (s *Service) GetHistory(ctx context.Context, teamID, memberID uuid.UUID) (History, error) {
	db := s.DB.WithContext(ctx)
	var history History
	err := db.Table("memberships").Select("users.display_name, memberships.created_at AS joined_at").
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("memberships.id = ? AND team_id = ? AND status = ?", memberID, teamID, model.MembershipActive).Take(&history).Error
	if err != nil {
		return History{}, fmt.Errorf("load member %s: %w", memberID, err)
	}
	staff, err := s.loadRoster(db, teamID)
	if err != nil {
		return History{}, err
	}
	if index := findMember(staff.members, memberID); index >= 0 {
		history.Current = &staff.members[index]
	}
	if err := db.Raw(cycleResultsQuery, memberID, teamID, maxHistoryCycleCount).Scan(&history.Cycles).Error; err != nil {
		return History{}, fmt.Errorf("load cycles of member %s: %w", memberID, err)
	}
	if err := db.Raw(attemptsQuery, memberID, maxHistoryAttemptCount).Scan(&history.Attempts).Error; err != nil {
		return History{}, fmt.Errorf("load attempts of member %s: %w", memberID, err)
	}
	return history, nil
}
