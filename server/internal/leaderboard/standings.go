package leaderboard

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// The join on users hides the identity of a removed member.
const openEntriesQuery = `
SELECT m.id AS membership_id, m.join_order, u.id AS user_id, u.display_name, u.id IS NULL AS is_former,
       s.quiz_count, s.correct_count, s.answer_count, s.duration_ms, s.last_finished_at
FROM memberships m
LEFT JOIN users u ON u.id = m.user_id AND m.status = 'active'
LEFT JOIN standings s ON s.cycle_id = ? AND s.membership_id = m.id
WHERE m.team_id = ? AND m.role = 'staff' AND (m.status = 'active' OR s.id IS NOT NULL)`

const frozenEntriesQuery = `
SELECT s.*, s.final_rank AS rank, s.final_status AS status,
       m.join_order, u.id AS user_id, u.display_name, u.id IS NULL AS is_former
FROM standings s
LEFT JOIN memberships m ON m.id = s.membership_id
LEFT JOIN users u ON u.id = m.user_id AND m.status = 'active'`

// The row of a member who has become an admin is not part of the result, so it is deleted.
const freezeStatement = `
WITH frozen AS (
    INSERT INTO standings (cycle_id, membership_id, quiz_count, correct_count, answer_count, duration_ms, final_rank, final_status)
    SELECT @cycle, membership_id, 0, 0, 0, 0, rank, status
    FROM jsonb_to_recordset(CAST(@results AS jsonb)) AS result (membership_id uuid, rank integer, status text)
    ON CONFLICT (cycle_id, membership_id) DO UPDATE SET final_rank = excluded.final_rank, final_status = excluded.final_status
    RETURNING id
)
DELETE FROM standings WHERE cycle_id = @cycle AND id NOT IN (SELECT id FROM frozen)`

// LoadOpenCycle returns the team's open cycle.
func LoadOpenCycle(db *gorm.DB, teamID uuid.UUID) (model.Cycle, error) {
	var cycle model.Cycle
	// The status is a literal so that a prepared statement can use the partial index.
	if err := db.Where("team_id = ? AND status = 'open'", teamID).Take(&cycle).Error; err != nil {
		return model.Cycle{}, fmt.Errorf("load open cycle of team %s: %w", teamID, err)
	}
	return cycle, nil
}

// LoadEntries returns the cycle's leaderboard in display order with one query: the ranked
// members, then the others. An open cycle is ranked now; a closed one is read as frozen.
func LoadEntries(db *gorm.DB, cycle model.Cycle) ([]Entry, error) {
	var entries []Entry
	if cycle.Status == model.CycleOpen {
		if err := db.Raw(openEntriesQuery, cycle.ID, cycle.TeamID).Scan(&entries).Error; err != nil {
			return nil, fmt.Errorf("load standings of cycle %s: %w", cycle.ID, err)
		}
		return rankEntries(cycle, entries), nil
	}
	if err := db.Raw(frozenEntriesQuery+" WHERE s.cycle_id = ? ORDER BY s.final_rank NULLS LAST", cycle.ID).Scan(&entries).Error; err != nil {
		return nil, fmt.Errorf("load frozen standings of cycle %s: %w", cycle.ID, err)
	}
	if index := slices.IndexFunc(entries, func(entry Entry) bool { return entry.Rank == nil }); index >= 0 {
		slices.SortFunc(entries[index:], compareUnranked)
	}
	return entries, nil
}

// loadWinners returns rank 1 of each closed cycle that has one, by cycle id.
func loadWinners(db *gorm.DB, cycles []model.Cycle) (map[uuid.UUID]*Entry, error) {
	cycleIDs := make(model.IDList, len(cycles))
	for index, cycle := range cycles {
		cycleIDs[index] = cycle.ID
	}
	var entries []*Entry
	if err := db.Raw(frozenEntriesQuery+" WHERE s.cycle_id = ANY(?) AND s.final_rank = 1", cycleIDs).Scan(&entries).Error; err != nil {
		return nil, fmt.Errorf("load winners: %w", err)
	}
	winners := make(map[uuid.UUID]*Entry, len(entries))
	for _, entry := range entries {
		winners[entry.CycleID] = entry
	}
	return winners, nil
}

// FreezeEntries stores the final rank and status of every entry, adding
// a standing for each member without attempts. The caller holds the cycle's row lock.
func FreezeEntries(tx *gorm.DB, cycleID uuid.UUID, entries []Entry) error {
	type result struct {
		MembershipID *uuid.UUID         `json:"membership_id"`
		Rank         *int               `json:"rank"`
		Status       model.MemberStatus `json:"status"`
	}
	results := make([]result, len(entries))
	for index, entry := range entries {
		results[index] = result{MembershipID: entry.MembershipID, Rank: entry.Rank, Status: entry.Status}
	}
	encoded, err := json.Marshal(results)
	if err != nil {
		return fmt.Errorf("encode results of cycle %s: %w", cycleID, err)
	}
	if err := tx.Exec(freezeStatement, map[string]any{"cycle": cycleID, "results": string(encoded)}).Error; err != nil {
		return fmt.Errorf("freeze standings of cycle %s: %w", cycleID, err)
	}
	return nil
}
