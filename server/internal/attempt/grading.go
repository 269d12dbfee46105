package attempt

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

// The bounds of the time that one card adds to an attempt's duration.
const (
	minCardDurationMs = 300
	maxCardDurationMs = 60_000
)

// servedQuestion is a question at the revision that the phone showed, with the member's current state.
type servedQuestion struct {
	model.QuestionState
	Answer          bool
	RelearnRevision int
}

func newMismatchError(format string, arguments ...any) error {
	return apperror.New(apperror.KindInvalid, "attempt_mismatch", fmt.Sprintf(format, arguments...))
}

// validateQuestionIDs checks that submission answers no question twice and,
// unless it is a review, that it answers exactly servedIDs.
func validateQuestionIDs(submission Submission, servedIDs model.IDList) error {
	questionIDs := submission.listQuestionIDs()
	for index, questionID := range questionIDs {
		if slices.Contains(questionIDs[:index], questionID) {
			return newMismatchError("answers contains question %s more than once", questionID)
		}
		if submission.QuizID != nil && !slices.Contains(servedIDs, questionID) {
			return newMismatchError("question %s is not in version %d of the quiz", questionID, submission.QuizVersion)
		}
	}
	if submission.QuizID != nil && len(questionIDs) != len(servedIDs) {
		return newMismatchError("answers has %d items, expected %d", len(questionIDs), len(servedIDs))
	}
	return nil
}

// gradeSubmission returns the attempt's totals and one record per answer. The phone's clock may
// be wrong, so times are clamped to be non-decreasing and between notBefore and receivedAt.
func gradeSubmission(
	submission Submission, questions map[uuid.UUID]servedQuestion, notBefore, receivedAt time.Time,
) (model.Attempt, []model.AnswerRecord, error) {
	startedAt := clampTime(submission.StartedAt, notBefore, receivedAt)
	attempt := model.Attempt{
		ClientID:    submission.ClientID,
		QuizID:      submission.QuizID,
		AnswerCount: len(submission.Answers),
		StartedAt:   startedAt,
		FinishedAt:  startedAt,
		ReceivedAt:  receivedAt,
	}
	records := make([]model.AnswerRecord, len(submission.Answers))
	for index, answer := range submission.Answers {
		question, found := questions[answer.QuestionID]
		if !found {
			return model.Attempt{}, nil, newMismatchError("question %s has no revision %d", answer.QuestionID, answer.Revision)
		}
		attempt.FinishedAt = clampTime(answer.AnsweredAt, attempt.FinishedAt, receivedAt)
		attempt.DurationMs += min(max(answer.DurationMs, minCardDurationMs), maxCardDurationMs)
		records[index] = model.AnswerRecord{
			QuestionID: answer.QuestionID,
			AnsweredAt: attempt.FinishedAt,
			Revision:   answer.Revision,
			Given:      answer.Given,
			Correct:    answer.Given == question.Answer,
		}
		if records[index].Correct {
			attempt.CorrectCount++
		}
	}
	return attempt, records, nil
}

// clampTime limits value to [earliest, latest] at PostgreSQL's precision. latest wins when the bounds cross.
func clampTime(value, earliest, latest time.Time) time.Time {
	if value.Before(earliest) {
		value = earliest
	}
	if value.After(latest) {
		value = latest
	}
	return value.Truncate(time.Microsecond)
}

// classifyAttempt returns the kind of an attempt that started in cycle.
// isRetake tells whether the member already has a counted attempt at the quiz in that cycle.
func classifyAttempt(attempt model.Attempt, cycle model.Cycle, role model.Role, isRetake bool) model.AttemptKind {
	switch {
	case attempt.QuizID == nil:
		return model.AttemptReview
	case isRetake || role != model.RoleStaff || !cycle.WasDue(*attempt.QuizID):
		return model.AttemptPractice
	case cycle.Status == model.CycleClosed || !attempt.ReceivedAt.Before(cycle.EndsAt):
		return model.AttemptLate
	default:
		return model.AttemptCounted
	}
}
