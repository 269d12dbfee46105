package knowledge

import "truebite.app/server/internal/model"

// State is how well a member knows a question or a topic.
type State string

// The knowledge states.
const (
	Unasked  State = "unasked"
	Learning State = "learning"
	Known    State = "known"
)

// Progress counts approved questions by state. For a team, every staff member's questions are summed.
type Progress struct {
	QuestionCount int
	// AskedCount includes KnownCount.
	AskedCount int
	KnownCount int
}

// Add returns the sum of p and other.
func (p Progress) Add(other Progress) Progress {
	return Progress{
		QuestionCount: p.QuestionCount + other.QuestionCount,
		AskedCount:    p.AskedCount + other.AskedCount,
		KnownCount:    p.KnownCount + other.KnownCount,
	}
}

// ComputePercentKnown returns nil when QuestionCount is 0. It rounds down,
// so a value below the goal is never displayed as equal to it.
func (p Progress) ComputePercentKnown() *int {
	if p.QuestionCount == 0 {
		return nil
	}
	return new(p.KnownCount * 100 / p.QuestionCount)
}

// IsBelowGoal reports whether the exact share of known questions is strictly below goal percent.
func (p Progress) IsBelowGoal(goal int) bool {
	return p.KnownCount*100 < goal*p.QuestionCount
}

// ComputeState returns the state of a topic's tile.
func (p Progress) ComputeState(goal int) State {
	switch {
	case p.AskedCount == 0:
		return Unasked
	case p.IsBelowGoal(goal):
		return Learning
	default:
		return Known
	}
}

func computeQuestionState(answerCount, streak int) State {
	switch {
	case answerCount == 0:
		return Unasked
	case streak >= model.KnownStreak:
		return Known
	default:
		return Learning
	}
}
