package attempt

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"

	"truebite.app/server/internal/model"
)

var baseTime = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

// buildHistory returns answers to revision 1, one minute apart.
func buildHistory(verdicts ...bool) []model.AnswerRecord {
	answers := make([]model.AnswerRecord, len(verdicts))
	for index, correct := range verdicts {
		answers[index] = model.AnswerRecord{
			AnsweredAt: baseTime.Add(time.Duration(index) * time.Minute), Revision: 1, Correct: correct,
		}
	}
	return answers
}

func TestReplayAnswers(t *testing.T) {
	cases := map[string]struct {
		verdicts                           []bool
		expectedStreak, expectedWrongCount int
	}{
		"one correct answer is learning":            {[]bool{true}, 1, 0},
		"two correct answers are known":             {[]bool{true, true}, model.KnownStreak, 0},
		"a wrong answer returns known to learning":  {[]bool{true, true, false}, 0, 1},
		"the streak restarts after a wrong answer":  {[]bool{true, false, true}, 1, 1},
		"each wrong answer adds to the wrong count": {[]bool{false, false, false}, 0, 3},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			state := replayAnswers(buildHistory(testCase.verdicts...), 1)

			assert.Equal(t, testCase.expectedStreak, state.Streak)
			assert.Equal(t, testCase.expectedWrongCount, state.WrongCount)
		})
	}
}

func TestStreakIsTheNumberOfTrailingCorrectAnswers(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		prefix := rapid.SliceOf(rapid.Bool()).Draw(t, "prefix")
		expectedStreak := rapid.IntRange(0, 10).Draw(t, "expectedStreak")
		verdicts := slices.Concat(prefix, []bool{false}, slices.Repeat([]bool{true}, expectedStreak))

		assert.Equal(t, expectedStreak, replayAnswers(buildHistory(verdicts...), 1).Streak)
	})
}

func TestReplayIgnoresArrivalOrder(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		history := buildHistory(rapid.SliceOf(rapid.Bool()).Draw(t, "verdicts")...)
		arrivalOrder := rapid.Permutation(history).Draw(t, "arrivalOrder")

		assert.Equal(t, replayAnswers(history, 1), replayAnswers(arrivalOrder, 1))
	})
}

func TestAnswersBeforeTheRelearnRevisionBuildNoStreak(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		history := buildHistory(rapid.SliceOf(rapid.Bool()).Draw(t, "verdicts")...)

		state := replayAnswers(history, 2)

		assert.Zero(t, state.Streak)
		assert.Equal(t, len(history), state.AnswerCount)
	})
}
