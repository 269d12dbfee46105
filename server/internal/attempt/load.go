package attempt

import (
	"fmt"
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

// loadOriginal returns the stored attempt that a resent submission repeats.
func loadOriginal(tx *gorm.DB, membershipID, clientID uuid.UUID) (model.Attempt, error) {
	var original model.Attempt
	if err := tx.Where("membership_id = ? AND client_id = ?", membershipID, clientID).Take(&original).Error; err != nil {
		return model.Attempt{}, fmt.Errorf("load attempt with client id %s: %w", clientID, err)
	}
	return original, nil
}

// is_retake is the same in every row; selecting it here saves a round trip.
const servedQuestionsQuery = `
SELECT q.id AS question_id, q.relearn_revision, s.last_answered_at, s.streak, s.wrong_count, s.answer_count,
       CASE WHEN served.revision = q.revision THEN q.answer
            ELSE (SELECT answer FROM question_revisions WHERE question_id = q.id AND revision = served.revision) END AS answer,
       EXISTS (SELECT FROM attempts WHERE cycle_id = ? AND membership_id = ? AND quiz_id = ? AND kind = 'counted') AS is_retake
FROM unnest(CAST(? AS uuid[]), CAST(? AS integer[])) AS served (question_id, revision)
JOIN questions q ON q.id = served.question_id AND q.team_id = ? AND served.revision BETWEEN 1 AND q.revision
LEFT JOIN question_states s ON s.membership_id = ? AND s.question_id = q.id`

// loadServedQuestions omits a question that is not the team's or lacks the answered revision.
// isRetake tells whether the member already has a counted attempt at the quiz in the cycle.
func loadServedQuestions(tx *gorm.DB, scope scope, submission Submission) (questions map[uuid.UUID]servedQuestion, isRetake bool, err error) {
	revisions := mapToArray(submission.Answers, func(answer Answer) int { return answer.Revision })
	var rows []struct {
		Question servedQuestion `gorm:"embedded"`
		IsRetake bool
	}
	err = tx.Raw(servedQuestionsQuery, scope.Cycle.ID, scope.MembershipID, submission.QuizID,
		submission.listQuestionIDs(), revisions, submission.TeamID, scope.MembershipID).Scan(&rows).Error
	if err != nil {
		return nil, false, fmt.Errorf("load answered questions of team %s: %w", submission.TeamID, err)
	}
	questions = make(map[uuid.UUID]servedQuestion, len(rows))
	for _, row := range rows {
		questions[row.Question.QuestionID], isRetake = row.Question, row.IsRetake
	}
	return questions, isRetake, nil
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
