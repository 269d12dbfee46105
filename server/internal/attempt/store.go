package attempt

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// computeStates returns the member's state of each answered question. A record
// that is older than the stored state is replayed with the question's history.
func computeStates(
	tx *gorm.DB, membershipID uuid.UUID, questions map[uuid.UUID]servedQuestion, records []model.AnswerRecord,
) ([]model.QuestionState, error) {
	var replayIDs model.IDList
	for _, record := range records {
		if record.AnsweredAt.Before(questions[record.QuestionID].LastAnsweredAt) {
			replayIDs = append(replayIDs, record.QuestionID)
		}
	}
	var histories map[uuid.UUID][]model.AnswerRecord
	if len(replayIDs) > 0 {
		var err error
		if histories, err = loadAnswerHistories(tx, membershipID, replayIDs); err != nil {
			return nil, err
		}
	}
	states := make([]model.QuestionState, len(records))
	for index, record := range records {
		question := questions[record.QuestionID]
		if slices.Contains(replayIDs, record.QuestionID) {
			states[index] = replayAnswers(append(histories[record.QuestionID], record), question.RelearnRevision)
		} else {
			states[index] = applyAnswer(question.QuestionState, record, question.RelearnRevision)
		}
	}
	return states, nil
}

// One statement with constant text writes all rows in one round trip and is prepared once per connection.
const insertAttemptStatement = `
WITH attempt AS (
    INSERT INTO attempts (id, membership_id, client_id, cycle_id, quiz_id, kind, correct_count, answer_count,
                          duration_ms, started_at, finished_at, received_at, rank_before, rank_after)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    RETURNING id, membership_id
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

// answerRow is one answer with the question state after it, as insertAttemptStatement reads it.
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

// insertAttempt writes attempt, its records and the question states. states[i] belongs to records[i].
func insertAttempt(tx *gorm.DB, attempt model.Attempt, records []model.AnswerRecord, states []model.QuestionState) error {
	rows := make([]answerRow, len(records))
	for index, record := range records {
		state := states[index]
		rows[index] = answerRow{
			QuestionID: record.QuestionID, AnsweredAt: record.AnsweredAt.UTC(), Revision: record.Revision,
			Given: record.Given, Correct: record.Correct,
			LastAnsweredAt: state.LastAnsweredAt.UTC(), Streak: state.Streak, WrongCount: state.WrongCount, AnswerCount: state.AnswerCount,
		}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode answers of attempt %s: %w", attempt.ID, err)
	}
	err = tx.Exec(insertAttemptStatement,
		attempt.ID, attempt.MembershipID, attempt.ClientID, attempt.CycleID, attempt.QuizID, attempt.Kind,
		attempt.CorrectCount, attempt.AnswerCount, attempt.DurationMs, attempt.StartedAt, attempt.FinishedAt,
		attempt.ReceivedAt, attempt.RankBefore, attempt.RankAfter, string(encodedRows)).Error
	if err != nil {
		return fmt.Errorf("insert attempt %s: %w", attempt.ID, err)
	}
	return nil
}
