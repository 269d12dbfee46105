package attempt

import (
	"fmt"

	"gorm.io/gorm"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

// Unlike leaderboard.LoadEntries, this reads no names and no members without attempts.
// The subselects hide the ids from the planner, which would otherwise replan every call for a small team.
const standingsQuery = `
SELECT s.membership_id, s.quiz_count, s.correct_count, s.answer_count, s.duration_ms, s.last_finished_at
FROM standings s JOIN memberships m ON m.id = s.membership_id
WHERE s.cycle_id = (SELECT CAST(? AS uuid)) AND m.team_id = (SELECT CAST(? AS uuid))
  AND m.role = 'staff' AND m.status = 'active'`

// loadStandings returns the member's standing, which is empty before
// their first counted attempt, and those of the other active staff.
func loadStandings(tx *gorm.DB, scope scope) (own model.Standing, others []model.Standing, err error) {
	rows, err := tx.Raw(standingsQuery, scope.Cycle.ID, scope.Cycle.TeamID).Rows()
	if err != nil {
		return model.Standing{}, nil, fmt.Errorf("load standings of cycle %s: %w", scope.Cycle.ID, err)
	}
	defer func() { _ = rows.Close() }()
	own.MembershipID = &scope.MembershipID
	// Scanning by position takes half the time of GORM's reflection, on a row for each member.
	for rows.Next() {
		var s model.Standing
		if err := rows.Scan(&s.MembershipID, &s.QuizCount, &s.CorrectCount, &s.AnswerCount, &s.DurationMs, &s.LastFinishedAt); err != nil {
			return model.Standing{}, nil, fmt.Errorf("scan standing of cycle %s: %w", scope.Cycle.ID, err)
		}
		if *s.MembershipID == scope.MembershipID {
			own = s
		} else {
			others = append(others, s)
		}
	}
	return own, others, rows.Err()
}

// addAttempt returns standing with a counted attempt added to its totals.
func addAttempt(standing model.Standing, attempt model.Attempt) model.Standing {
	standing.QuizCount++
	standing.CorrectCount += attempt.CorrectCount
	standing.AnswerCount += attempt.AnswerCount
	standing.DurationMs += attempt.DurationMs
	if standing.LastFinishedAt == nil || attempt.FinishedAt.After(*standing.LastFinishedAt) {
		standing.LastFinishedAt = &attempt.FinishedAt
	}
	return standing
}

// computeRank returns the rank of standing among others, or nil when it is unranked.
func computeRank(cycle model.Cycle, standing model.Standing, others []model.Standing) *int {
	if !leaderboard.IsComplete(cycle, standing) {
		return nil
	}
	rank := 1
	for _, other := range others {
		if leaderboard.IsComplete(cycle, other) && leaderboard.CompareStandings(other, standing) < 0 {
			rank++
		}
	}
	return &rank
}
