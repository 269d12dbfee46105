package cycle

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// candidate is an active quiz that Auto-Pilot can make due.
type candidate struct {
	QuizID       uuid.UUID
	MistakeCount int
	// LastDueIndex is the index of the latest cycle in which the quiz was due, or 0.
	LastDueIndex int
	CreatedAt    time.Time
}

// isRepeatIn reports whether the quiz was due in the cycle before the one with cycleIndex.
func (c candidate) isRepeatIn(cycleIndex int) bool {
	return c.LastDueIndex > 0 && c.LastDueIndex == cycleIndex-1
}

// selectCandidates returns up to count quizzes for the cycle with cycleIndex: first those not
// due in the previous cycle, then those with the most team mistakes, then the longest since due.
func selectCandidates(candidates []candidate, cycleIndex, count int) []candidate {
	computeRepeatPenalty := func(c candidate) int {
		if c.isRepeatIn(cycleIndex) {
			return 1
		}
		return 0
	}
	ordered := slices.SortedFunc(slices.Values(candidates), func(a, b candidate) int {
		return cmp.Or(
			cmp.Compare(computeRepeatPenalty(a), computeRepeatPenalty(b)),
			cmp.Compare(b.MistakeCount, a.MistakeCount),
			cmp.Compare(a.LastDueIndex, b.LastDueIndex),
			a.CreatedAt.Compare(b.CreatedAt),
			bytes.Compare(a.QuizID[:], b.QuizID[:]),
		)
	})
	return ordered[:min(count, len(ordered))]
}

func listQuizIDs(candidates []candidate) model.IDList {
	quizIDs := make(model.IDList, len(candidates))
	for index, c := range candidates {
		quizIDs[index] = c.QuizID
	}
	return quizIDs
}
