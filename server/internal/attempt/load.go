package attempt

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

// scope is what a submission belongs to.
type scope struct {
	MembershipID uuid.UUID
	Role         model.Role
	// Cycle is the cycle that the attempt started in.
	Cycle model.Cycle `gorm:"embedded"`
	// ServedQuestionIDs is empty for a review and for an unknown quiz version.
	ServedQuestionIDs model.IDList `gorm:"column:served_question_ids"`
}

// The attempt cannot have started before the served cycle, whatever the phone's clock says.
// The membership lock serialises one member's submissions; the cycle lock excludes closing.
const lockScopeQuery = `
SELECT m.id AS membership_id, m.role, c.*,
       (SELECT v.question_ids FROM quiz_versions v JOIN quizzes q ON q.id = v.quiz_id
        WHERE q.team_id = m.team_id AND v.quiz_id = ? AND v.version = ?) AS served_question_ids
FROM memberships m
JOIN cycles c ON c.id = (
    SELECT candidate.id
    FROM cycles served JOIN cycles candidate ON candidate.team_id = served.team_id AND candidate.index >= served.index
    WHERE served.id = ? AND served.team_id = m.team_id
      AND (candidate.id = served.id OR candidate.starts_at <= LEAST(CAST(? AS timestamptz), ?))
    ORDER BY candidate.index DESC LIMIT 1)
WHERE m.team_id = ? AND m.user_id = ? AND m.status = 'active'
FOR NO KEY UPDATE OF m FOR KEY SHARE OF c`

func lockScope(tx *gorm.DB, submission Submission, receivedAt time.Time) (scope, error) {
	var locked scope
	result := tx.Raw(lockScopeQuery, submission.QuizID, submission.QuizVersion, submission.ServedCycleID,
		submission.StartedAt, receivedAt, submission.TeamID, submission.UserID).Scan(&locked)
	if result.Error != nil {
		return scope{}, fmt.Errorf("lock membership and cycle in team %s: %w", submission.TeamID, result.Error)
	}
	if result.RowsAffected == 0 {
		return scope{}, apperror.ErrNotFound
	}
	return locked, nil
}

type priorAttempts struct {
	// original is the stored attempt with the submission's client id, if any.
	original *model.Attempt
	// hasCounted tells whether the member has a counted attempt at the quiz in the cycle.
	hasCounted bool
}

const priorAttemptsQuery = `
SELECT * FROM attempts WHERE membership_id = ? AND client_id = ?
UNION ALL
SELECT * FROM attempts WHERE membership_id = ? AND cycle_id = ? AND quiz_id = ? AND kind = 'counted'`

func loadPriorAttempts(tx *gorm.DB, scope scope, submission Submission) (priorAttempts, error) {
	var attempts []model.Attempt
	err := tx.Raw(priorAttemptsQuery, scope.MembershipID, submission.ClientID,
		scope.MembershipID, scope.Cycle.ID, submission.QuizID).Scan(&attempts).Error
	if err != nil {
		return priorAttempts{}, fmt.Errorf("load attempts of membership %s: %w", scope.MembershipID, err)
	}
	var prior priorAttempts
	for _, attempt := range attempts {
		if attempt.ClientID == submission.ClientID {
			prior.original = &attempt
		} else {
			prior.hasCounted = true
		}
	}
	return prior, nil
}

const servedQuestionsQuery = `
SELECT q.id AS question_id, q.relearn_revision, r.answer, s.last_answered_at, s.streak, s.wrong_count, s.answer_count
FROM unnest(CAST(? AS uuid[]), CAST(string_to_array(?, ',') AS integer[])) AS served (question_id, revision)
JOIN question_revisions r USING (question_id, revision)
JOIN questions q ON q.id = r.question_id AND q.team_id = ?
LEFT JOIN question_states s ON s.membership_id = ? AND s.question_id = q.id`

// loadServedQuestions omits a question that is not the team's or lacks the answered revision.
func loadServedQuestions(tx *gorm.DB, membershipID uuid.UUID, submission Submission) (map[uuid.UUID]servedQuestion, error) {
	revisions := make([]string, len(submission.Answers))
	for index, answer := range submission.Answers {
		revisions[index] = strconv.Itoa(answer.Revision)
	}
	var rows []servedQuestion
	err := tx.Raw(servedQuestionsQuery, submission.listQuestionIDs(), strings.Join(revisions, ","),
		submission.TeamID, membershipID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load answered questions of team %s: %w", submission.TeamID, err)
	}
	questions := make(map[uuid.UUID]servedQuestion, len(rows))
	for _, row := range rows {
		questions[row.QuestionID] = row
	}
	return questions, nil
}

const answerHistoryQuery = `
SELECT r.* FROM attempts a JOIN answer_records r ON r.attempt_id = a.id
WHERE a.membership_id = ? AND r.question_id = ANY(?)
ORDER BY a.id`

// loadAnswerHistories returns the member's stored answers by question id, in arrival order.
func loadAnswerHistories(tx *gorm.DB, membershipID uuid.UUID, questionIDs model.IDList) (map[uuid.UUID][]model.AnswerRecord, error) {
	var records []model.AnswerRecord
	if err := tx.Raw(answerHistoryQuery, membershipID, questionIDs).Scan(&records).Error; err != nil {
		return nil, fmt.Errorf("load answers of membership %s: %w", membershipID, err)
	}
	histories := make(map[uuid.UUID][]model.AnswerRecord, len(questionIDs))
	for _, record := range records {
		histories[record.QuestionID] = append(histories[record.QuestionID], record)
	}
	return histories, nil
}
