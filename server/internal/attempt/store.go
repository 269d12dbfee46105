package attempt

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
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
    SELECT * FROM attempt, json_to_recordset(CAST(? AS json)) AS answer (
        question_id uuid, answered_at timestamptz, revision integer, given boolean, correct boolean,
        last_answered_at timestamptz, streak integer, wrong_count integer, answer_count integer)
), record AS (
    INSERT INTO answer_records (attempt_id, question_id, answered_at, revision, given, correct)
    SELECT id, question_id, answered_at, revision, given, correct FROM answer
)
INSERT INTO question_states (membership_id, question_id, last_answered_at, streak, wrong_count, answer_count)
SELECT membership_id, question_id, last_answered_at, streak, wrong_count, answer_count FROM answer
ON CONFLICT (membership_id, question_id) DO UPDATE
SET last_answered_at = excluded.last_answered_at, streak = excluded.streak,
    wrong_count = excluded.wrong_count, answer_count = excluded.answer_count`

// answerRow is one answer with the question state after it, as storeStatement reads it.
type answerRow struct {
	QuestionID     uuid.UUID `json:"question_id"`
	AnsweredAt     time.Time `json:"answered_at"`
	Revision       int       `json:"revision"`
	Given          bool      `json:"given"`
	Correct        bool      `json:"correct"`
	LastAnsweredAt time.Time `json:"last_answered_at"`
	Streak         int       `json:"streak"`
	WrongCount     int       `json:"wrong_count"`
	AnswerCount    int       `json:"answer_count"`
}

// storeChanges writes changes. It writes nothing and returns false when the attempt's client id is already stored.
func storeChanges(tx *gorm.DB, changes changeSet) (isNew bool, err error) {
	attempt, standing := changes.attempt, changes.standing
	rows := make([]answerRow, len(changes.records))
	for index, record := range changes.records {
		state := changes.states[index]
		rows[index] = answerRow{
			QuestionID: record.QuestionID, AnsweredAt: record.AnsweredAt.UTC(), Revision: record.Revision,
			Given: record.Given, Correct: record.Correct,
			LastAnsweredAt: state.LastAnsweredAt.UTC(), Streak: state.Streak, WrongCount: state.WrongCount, AnswerCount: state.AnswerCount,
		}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return false, fmt.Errorf("encode answers of attempt %s: %w", attempt.ID, err)
	}
	result := tx.Exec(storeStatement,
		attempt.ID, attempt.MembershipID, attempt.ClientID, attempt.CycleID, attempt.QuizID, attempt.Kind,
		attempt.CorrectCount, attempt.AnswerCount, attempt.DurationMs, attempt.StartedAt, attempt.FinishedAt,
		attempt.ReceivedAt, attempt.RankBefore, attempt.RankAfter,
		standing.QuizCount, standing.CorrectCount, standing.AnswerCount, standing.DurationMs, standing.LastFinishedAt,
		string(encodedRows))
	if result.Error != nil {
		return false, fmt.Errorf("store attempt %s: %w", attempt.ID, result.Error)
	}
	return result.RowsAffected > 0, nil
}
