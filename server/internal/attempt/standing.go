package attempt

import (
	"fmt"

	"gorm.io/gorm"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

const addToStandingStatement = `
INSERT INTO standings AS s (cycle_id, membership_id, quiz_count, correct_count, answer_count, duration_ms, last_finished_at)
VALUES (?, ?, 1, ?, ?, ?, ?)
ON CONFLICT (cycle_id, membership_id) DO UPDATE
SET quiz_count = s.quiz_count + 1, correct_count = s.correct_count + excluded.correct_count,
    answer_count = s.answer_count + excluded.answer_count, duration_ms = s.duration_ms + excluded.duration_ms,
    last_finished_at = GREATEST(s.last_finished_at, excluded.last_finished_at)
RETURNING *`

// addToStanding adds a counted attempt to its member's totals and returns
// the member's rank before and after. A rank is nil while the member is unranked.
func addToStanding(tx *gorm.DB, cycle model.Cycle, attempt model.Attempt) (rankBefore, rankAfter *int, err error) {
	entries, err := leaderboard.LoadEntries(tx, cycle)
	if err != nil {
		return nil, nil, err
	}
	var standing model.Standing
	err = tx.Raw(addToStandingStatement, cycle.ID, attempt.MembershipID,
		attempt.CorrectCount, attempt.AnswerCount, attempt.DurationMs, attempt.FinishedAt).Scan(&standing).Error
	if err != nil {
		return nil, nil, fmt.Errorf("update standing of membership %s: %w", attempt.MembershipID, err)
	}
	if !leaderboard.IsComplete(cycle, standing) {
		return nil, nil, nil
	}
	rank := 1
	for _, entry := range entries {
		if *entry.MembershipID == attempt.MembershipID {
			rankBefore = entry.Rank
		} else if entry.Rank != nil && leaderboard.CompareStandings(entry.Standing, standing) < 0 {
			rank++
		}
	}
	return rankBefore, &rank, nil
}
