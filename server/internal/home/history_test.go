package home

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/model"
)

func TestComputeStreak(t *testing.T) {
	const met, incomplete = model.MemberMetGoal, model.MemberIncomplete
	cases := map[string]struct {
		openStatus   model.MemberStatus
		pastStatuses []model.MemberStatus
		expected     int
	}{
		"a new member has no streak":          {incomplete, nil, 0},
		"an unfinished open cycle keeps it":   {incomplete, []model.MemberStatus{met, met}, 2},
		"meeting the goal now extends it":     {met, []model.MemberStatus{met}, 2},
		"an incomplete cycle ends it":         {incomplete, []model.MemberStatus{met, incomplete, met}, 1},
		"a cycle below the goal ends it":      {incomplete, []model.MemberStatus{model.MemberBelowGoal, met}, 0},
		"a rest is skipped":                   {incomplete, []model.MemberStatus{met, model.MemberResting, met}, 2},
		"a cycle with nothing due is skipped": {incomplete, []model.MemberStatus{met, model.MemberNothingDue, met}, 2},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			var pastResults []pastResult
			for _, status := range testCase.pastStatuses {
				pastResults = append(pastResults, pastResult{FinalStatus: status})
			}

			assert.Equal(t, testCase.expected, computeStreak(testCase.openStatus, pastResults))
		})
	}
}
