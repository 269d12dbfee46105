package leaderboard

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"

	"truebite.app/server/internal/model"
)

func TestRequiredCountIsTheSmallerOfSettingAndDueQuizzes(t *testing.T) {
	assert.Equal(t, 2, ComputeRequiredCount(buildCycle(3, 2)))
	assert.Equal(t, 3, ComputeRequiredCount(buildCycle(3, 5)))
}

func TestComputeStatus(t *testing.T) {
	restingCycle := buildCycle(2, 2)
	restingCycle.RestInterval = new(2)
	cases := []struct {
		name                                 string
		cycle                                model.Cycle
		quizCount, correctCount, answerCount int
		expected                             model.MemberStatus
	}{
		{"exactly at the goal", buildCycle(2, 2), 2, 16, 20, model.MemberMetGoal},
		{"79.6 % is not rounded up", buildCycle(2, 2), 5, 39, 49, model.MemberBelowGoal},
		{"perfect but one quiz short", buildCycle(2, 2), 1, 10, 10, model.MemberIncomplete},
		{"requirement capped by the due quizzes", buildCycle(3, 1), 1, 10, 10, model.MemberMetGoal},
		{"no due quiz and no attempt", buildCycle(1, 0), 0, 0, 0, model.MemberNothingDue},
		{"attempt at a withdrawn quiz", buildCycle(1, 0), 1, 5, 5, model.MemberMetGoal},
		{"resting without attempts", restingCycle, 0, 0, 0, model.MemberResting},
		{"resting and below the goal", restingCycle, 2, 5, 10, model.MemberResting},
		{"resting and at the goal", restingCycle, 2, 10, 10, model.MemberMetGoal},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			standing := model.Standing{QuizCount: testCase.quizCount, CorrectCount: testCase.correctCount, AnswerCount: testCase.answerCount}
			assert.Equal(t, testCase.expected, ComputeStatus(testCase.cycle, standing, 1))
		})
	}
}

func TestMemberRestsOncePerInterval(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		interval := rapid.IntRange(2, 12).Draw(t, "interval")
		firstIndex, joinOrder := rapid.IntRange(1, 500).Draw(t, "firstIndex"), rapid.IntRange(0, 500).Draw(t, "joinOrder")
		restCount := 0
		for offset := range interval {
			if IsResting(model.Cycle{Index: firstIndex + offset, RestInterval: &interval}, joinOrder) {
				restCount++
			}
		}
		assert.Equal(t, 1, restCount)
	})
}

func TestRestsAreStaggeredByJoinOrder(t *testing.T) {
	cycle := model.Cycle{Index: 4, RestInterval: new(3)}

	assert.Equal(t, []bool{false, true, false}, []bool{IsResting(cycle, 1), IsResting(cycle, 2), IsResting(cycle, 3)})
}
