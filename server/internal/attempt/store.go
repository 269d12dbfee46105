package attempt

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// changeSet holds the rows that one submission writes. states[i] belongs to
// records[i], and standing is written only for a counted attempt.
type changeSet struct {
	attempt  model.Attempt
	records  []model.AnswerRecord
	states   []model.QuestionState
	standing model.Standing
}

// One statement with constant text writes all rows in one round trip and is prepared once per connection.
// A known client id inserts no attempt, which leaves the other inserts without input.
const storeStatement = `
WITH attempt AS (
    INSERT INTO attempts (id, membership_id, client_id, cycle_id, quiz_id, kind, correct_count, answer_count,
                          duration_ms, started_at, finished_at, received_at, rank_before, rank_after)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (membership_id, client_id) DO NOTHING
    RETURNING id, membership_id, cycle_id, kind
), standing AS (
    INSERT INTO standings (cycle_id, membership_id, quiz_count, correct_count, answer_count, duration_ms, last_finished_at)
    SELECT cycle_id, membership_id, ?, ?, ?, ?, ? FROM attempt WHERE kind = 'counted'
    ON CONFLICT (cycle_id, membership_id) DO UPDATE
    SET quiz_count = excluded.quiz_count, correct_count = excluded.correct_count, answer_count = excluded.answer_count,
        duration_ms = excluded.duration_ms, last_finished_at = excluded.last_finished_at
), answer AS (
    SELECT * FROM attempt, unnest(
        ?::uuid[], ?::timestamptz[], ?::integer[], ?::boolean[], ?::boolean[], ?::timestamptz[], ?::integer[], ?::integer[], ?::integer[]
    ) AS answer (question_id, answered_at, revision, given, correct, last_answered_at, streak, wrong_count, answer_count)
), record AS (
    INSERT INTO answer_records (attempt_id, question_id, answered_at, revision, given, correct)
    SELECT id, question_id, answered_at, revision, given, correct FROM answer
)
INSERT INTO question_states (membership_id, question_id, last_answered_at, streak, wrong_count, answer_count)
SELECT membership_id, question_id, last_answered_at, streak, wrong_count, answer_count FROM answer
ON CONFLICT (membership_id, question_id) DO UPDATE
SET last_answered_at = excluded.last_answered_at, streak = excluded.streak,
    wrong_count = excluded.wrong_count, answer_count = excluded.answer_count`

// storeChanges writes changes. It writes nothing and returns false when the attempt's client id is already stored.
func storeChanges(tx *gorm.DB, changes changeSet) (isNew bool, err error) {
	attempt, standing, records, states := changes.attempt, changes.standing, changes.records, changes.states
	result := tx.Exec(storeStatement,
		attempt.ID, attempt.MembershipID, attempt.ClientID, attempt.CycleID, attempt.QuizID, attempt.Kind,
		attempt.CorrectCount, attempt.AnswerCount, attempt.DurationMs, attempt.StartedAt, attempt.FinishedAt,
		attempt.ReceivedAt, attempt.RankBefore, attempt.RankAfter,
		standing.QuizCount, standing.CorrectCount, standing.AnswerCount, standing.DurationMs, standing.LastFinishedAt,
		mapToArray(records, func(r model.AnswerRecord) uuid.UUID { return r.QuestionID }),
		mapToArray(records, func(r model.AnswerRecord) time.Time { return r.AnsweredAt }),
		mapToArray(records, func(r model.AnswerRecord) int { return r.Revision }),
		mapToArray(records, func(r model.AnswerRecord) bool { return r.Given }),
		mapToArray(records, func(r model.AnswerRecord) bool { return r.Correct }),
		mapToArray(states, func(s model.QuestionState) time.Time { return s.LastAnsweredAt }),
		mapToArray(states, func(s model.QuestionState) int { return s.Streak }),
		mapToArray(states, func(s model.QuestionState) int { return s.WrongCount }),
		mapToArray(states, func(s model.QuestionState) int { return s.AnswerCount }))
	if result.Error != nil {
		return false, fmt.Errorf("store attempt %s: %w", attempt.ID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// mapToArray returns one field of each row as a single array parameter, where GORM would expand a slice.
func mapToArray[Row, Field any](rows []Row, getField func(Row) Field) pgtype.Array[Field] {
	elements := make([]Field, len(rows))
	for index, row := range rows {
		elements[index] = getField(row)
	}
	return pgtype.Array[Field]{Elements: elements, Dims: []pgtype.ArrayDimension{{Length: int32(len(rows)), LowerBound: 1}}, Valid: true}
}
