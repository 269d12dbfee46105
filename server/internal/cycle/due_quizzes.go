package cycle

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

// ANY(ARRAY(...)) reads each page of question_states once, where a join reads it once per member.
const candidatesQuery = `
WITH mistakes AS (
    SELECT question_id, sum(wrong_count) AS wrong_count
    FROM question_states
    WHERE wrong_count > 0
      AND membership_id = ANY(ARRAY(SELECT id FROM memberships WHERE team_id = @team AND role = 'staff' AND status = 'active'))
    GROUP BY question_id
), history AS (
    SELECT quiz_id, max(index) AS last_due_index
    FROM cycles, unnest(due_quiz_ids) AS quiz_id
    WHERE team_id = @team AND index < @index
    GROUP BY quiz_id
)
SELECT q.id AS quiz_id, q.created_at, history.last_due_index, sum(mistakes.wrong_count) AS mistake_count
FROM quizzes q
CROSS JOIN unnest(q.question_ids) AS listed (question_id)
LEFT JOIN mistakes USING (question_id)
LEFT JOIN history ON history.quiz_id = q.id
WHERE q.team_id = @team AND q.status = 'active'
GROUP BY q.id, history.last_due_index`

// SyncDueQuizzes updates the open cycle's due quizzes after the team's set of active quizzes changed in tx.
func (s *Service) SyncDueQuizzes(tx *gorm.DB, teamID uuid.UUID) error {
	current, err := s.lockState(tx, teamID)
	if err != nil || s.hasEnded(current.cycle) {
		return err
	}
	return s.saveWithDueQuizzes(tx, current)
}

// saveWithDueQuizzes stores the cycle with its due quizzes, and sends the due notice when it gets its first ones.
func (s *Service) saveWithDueQuizzes(tx *gorm.DB, current state) error {
	cycle, err := assignDueQuizzes(tx, current)
	if err != nil {
		return err
	}
	cycle.WithdrawnQuizIDs = slices.DeleteFunc(slices.Concat(current.cycle.WithdrawnQuizIDs, current.cycle.DueQuizIDs),
		func(id uuid.UUID) bool { return slices.Contains(cycle.DueQuizIDs, id) })
	if err := tx.Save(&cycle).Error; err != nil {
		return fmt.Errorf("save cycle %d of team %s: %w", cycle.Index, cycle.TeamID, err)
	}
	s.Events.Publish(tx, cycle.TeamID, realtime.ResourceProgress)
	if len(current.cycle.DueQuizIDs) > 0 || len(cycle.DueQuizIDs) == 0 {
		return nil
	}
	return s.announceDueQuizzes(tx, cycle)
}

// assignDueQuizzes returns current.cycle with every active quiz due or, under Auto-Pilot, with
// its remaining due quizzes filled up to ActivePerCycle. Auto-Pilot takes over when nothing is due.
func assignDueQuizzes(db *gorm.DB, current state) (model.Cycle, error) {
	cycle := current.cycle
	activeIDs, err := listActiveQuizIDs(db, cycle.TeamID)
	if err != nil {
		return model.Cycle{}, err
	}
	keptIDs := slices.DeleteFunc(slices.Clone(cycle.DueQuizIDs), func(id uuid.UUID) bool { return !slices.Contains(activeIDs, id) })
	if current.isAutoPilotOn && len(keptIDs) == 0 {
		cycle.ActivePerCycle, cycle.RestInterval = &current.team.ActivePerCycle, current.team.RestInterval
	}
	if cycle.ActivePerCycle == nil {
		cycle.DueQuizIDs = activeIDs
		return cycle, nil
	}

	cycle.DueQuizIDs = keptIDs
	if missingCount := min(*cycle.ActivePerCycle, len(activeIDs)) - len(keptIDs); missingCount > 0 {
		candidates, err := loadCandidates(db, cycle.TeamID, cycle.Index)
		if err != nil {
			return model.Cycle{}, err
		}
		candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return slices.Contains(keptIDs, c.QuizID) })
		cycle.DueQuizIDs = append(cycle.DueQuizIDs, listQuizIDs(selectCandidates(candidates, cycle.Index, missingCount))...)
	}
	return cycle, nil
}

func listActiveQuizIDs(db *gorm.DB, teamID uuid.UUID) ([]uuid.UUID, error) {
	var quizIDs []uuid.UUID
	err := db.Model(&model.Quiz{}).Where("team_id = ? AND status = ?", teamID, model.QuizActive).
		Order("created_at, title, id").Pluck("id", &quizIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list active quizzes of team %s: %w", teamID, err)
	}
	return quizIDs, nil
}

// loadCandidates returns the team's active quizzes with their history before the cycle with cycleIndex.
func loadCandidates(db *gorm.DB, teamID uuid.UUID, cycleIndex int) ([]candidate, error) {
	var candidates []candidate
	if err := db.Raw(candidatesQuery, map[string]any{"team": teamID, "index": cycleIndex}).Scan(&candidates).Error; err != nil {
		return nil, fmt.Errorf("load rotation candidates of team %s: %w", teamID, err)
	}
	return candidates, nil
}
