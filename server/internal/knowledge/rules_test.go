package knowledge

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestComputeState(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		progress Progress
		expected State
	}{
		"no questions":         {Progress{}, Unasked},
		"nothing answered":     {Progress{QuestionCount: 5}, Unasked},
		"answered, none known": {Progress{QuestionCount: 5, AskedCount: 1}, Learning},
		"just below the goal":  {Progress{QuestionCount: 1000, AskedCount: 1000, KnownCount: 799}, Learning},
		"exactly at the goal":  {Progress{QuestionCount: 5, AskedCount: 4, KnownCount: 4}, Known},
	} {
		assert.Equal(t, test.expected, test.progress.ComputeState(80), name)
	}
}

func TestPercentKnownRoundsDown(t *testing.T) {
	t.Parallel()
	assert.Equal(t, new(79), Progress{QuestionCount: 1000, KnownCount: 799}.ComputePercentKnown())
}

func TestEmptyTopicHasNoPercentKnown(t *testing.T) {
	t.Parallel()
	assert.Nil(t, Progress{}.ComputePercentKnown())
}

func TestEmptyTopicIsNotBelowGoal(t *testing.T) {
	t.Parallel()
	assert.False(t, Progress{}.IsBelowGoal(80))
}
