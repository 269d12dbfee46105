package attempt

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"

	"truebite.app/server/internal/model"
)

// buildSubmission assigns each answer its own question, whose correct answer is true.
func buildSubmission(answers ...Answer) (Submission, map[uuid.UUID]servedQuestion) {
	questions := map[uuid.UUID]servedQuestion{}
	for index := range answers {
		answers[index].QuestionID = uuid.New()
		questions[answers[index].QuestionID] = servedQuestion{Answer: true}
	}
	return Submission{QuizID: new(uuid.New()), StartedAt: baseTime, Answers: answers}, questions
}

func TestGradingCountsCorrectAnswers(t *testing.T) {
	submission, questions := buildSubmission(Answer{Given: true}, Answer{Given: false}, Answer{Given: true})

	attempt, _, err := gradeSubmission(submission, questions, baseTime, baseTime)

	require.NoError(t, err)
	assert.Equal(t, 2, attempt.CorrectCount)
	assert.Equal(t, 3, attempt.AnswerCount)
}

func TestGradingClampsEachCardDuration(t *testing.T) {
	submission, questions := buildSubmission(Answer{DurationMs: 0}, Answer{DurationMs: 4_000}, Answer{DurationMs: 600_000})

	attempt, _, err := gradeSubmission(submission, questions, baseTime, baseTime)

	require.NoError(t, err)
	assert.Equal(t, 300+4_000+60_000, attempt.DurationMs)
}

func TestGradingOrdersTimesFromAnyPhoneClock(t *testing.T) {
	phoneTime := rapid.Map(rapid.IntRange(-200, 200), func(minutes int) time.Time {
		return baseTime.Add(time.Duration(minutes) * time.Minute)
	})
	answer := rapid.Map(phoneTime, func(answeredAt time.Time) Answer { return Answer{AnsweredAt: answeredAt} })
	receivedAt := baseTime.Add(time.Hour)
	propertytest.Check(t, func(t *rapid.T) {
		submission, questions := buildSubmission(rapid.SliceOfN(answer, 1, 10).Draw(t, "answers")...)
		submission.StartedAt = phoneTime.Draw(t, "startedAt")

		attempt, records, err := gradeSubmission(submission, questions, baseTime, receivedAt)

		require.NoError(t, err)
		times := []time.Time{baseTime, attempt.StartedAt}
		for _, record := range records {
			times = append(times, record.AnsweredAt)
		}
		assert.True(t, slices.IsSortedFunc(append(times, attempt.FinishedAt, receivedAt), time.Time.Compare))
	})
}

func TestValidateQuestionIDs(t *testing.T) {
	first, second, other := uuid.New(), uuid.New(), uuid.New()
	cases := map[string]struct {
		answeredIDs []uuid.UUID
		isValid     bool
	}{
		"any order is accepted":             {[]uuid.UUID{second, first}, true},
		"a missing question is refused":     {[]uuid.UUID{first}, false},
		"a repeated question is refused":    {[]uuid.UUID{first, first}, false},
		"a substituted question is refused": {[]uuid.UUID{first, other}, false},
		"an additional question is refused": {[]uuid.UUID{first, second, other}, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			submission := Submission{QuizID: new(uuid.New())}
			for _, questionID := range testCase.answeredIDs {
				submission.Answers = append(submission.Answers, Answer{QuestionID: questionID})
			}

			err := validateQuestionIDs(submission, model.IDList{first, second})

			assert.Equal(t, testCase.isValid, err == nil, "error: %v", err)
		})
	}
}

func TestCycleEndIsExclusive(t *testing.T) {
	quizID := uuid.New()
	cycle := model.Cycle{Status: model.CycleOpen, EndsAt: baseTime, DueQuizIDs: model.IDList{quizID}}
	classifyAt := func(receivedAt time.Time) model.AttemptKind {
		return classifyAttempt(model.Attempt{QuizID: &quizID, ReceivedAt: receivedAt}, cycle, model.RoleStaff, false)
	}

	assert.Equal(t, model.AttemptCounted, classifyAt(baseTime.Add(-time.Microsecond)))
	assert.Equal(t, model.AttemptLate, classifyAt(baseTime))
}
