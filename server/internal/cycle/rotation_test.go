package cycle

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"
)

func TestSelectCandidatesPreference(t *testing.T) {
	const cycleIndex = 10
	cases := []struct {
		name            string
		expected, other candidate
	}{
		{"not due last cycle over more mistakes", candidate{LastDueIndex: 8}, candidate{LastDueIndex: 9, MistakeCount: 50}},
		{"more mistakes over longer since due", candidate{LastDueIndex: 8, MistakeCount: 2}, candidate{LastDueIndex: 1, MistakeCount: 1}},
		{"longer since due", candidate{LastDueIndex: 3}, candidate{LastDueIndex: 4}},
		{"never due", candidate{}, candidate{LastDueIndex: 1}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			selected := selectCandidates([]candidate{testCase.other, testCase.expected}, cycleIndex, 1)
			assert.Equal(t, []candidate{testCase.expected}, selected)
		})
	}
}

func TestSelectCandidatesRepeatsOnlyToFillTheCount(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		const cycleIndex = 4
		candidates := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) candidate {
			return candidate{
				QuizID:       uuid.New(),
				MistakeCount: rapid.IntRange(0, 5).Draw(t, "mistakeCount"),
				LastDueIndex: rapid.IntRange(0, cycleIndex-1).Draw(t, "lastDueIndex"),
			}
		}), 0, 12).Draw(t, "candidates")
		count := rapid.IntRange(1, 14).Draw(t, "count")
		countUnrepeated := func(list []candidate) (unrepeatedCount int) {
			for _, c := range list {
				if c.LastDueIndex != cycleIndex-1 {
					unrepeatedCount++
				}
			}
			return unrepeatedCount
		}

		selected := selectCandidates(candidates, cycleIndex, count)

		assert.Len(t, selected, min(count, len(candidates)))
		assert.Equal(t, min(count, countUnrepeated(candidates)), countUnrepeated(selected))
	})
}
