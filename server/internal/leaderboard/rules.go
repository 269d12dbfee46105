package leaderboard

import (
	"bytes"
	"cmp"

	"truebite.app/server/internal/model"
)

// ComputeRequiredCount returns the effective requirement, which never exceeds the number of due quizzes.
func ComputeRequiredCount(cycle model.Cycle) int {
	return min(cycle.RequiredPerCycle, len(cycle.DueQuizIDs))
}

// IsResting reports whether the member with joinOrder has no requirement in cycle.
func IsResting(cycle model.Cycle, joinOrder int) bool {
	return cycle.RestInterval != nil && (cycle.Index+joinOrder)%*cycle.RestInterval == 0
}

// IsComplete reports whether standing has enough counted attempts to be ranked.
func IsComplete(cycle model.Cycle, standing model.Standing) bool {
	return standing.QuizCount >= max(1, ComputeRequiredCount(cycle))
}

// MeetsGoal reports whether standing is complete and its exact accuracy reaches the goal.
func MeetsGoal(cycle model.Cycle, standing model.Standing) bool {
	return IsComplete(cycle, standing) && standing.CorrectCount*100 >= cycle.AccuracyGoal*standing.AnswerCount
}

// ComputeStatus returns the status of an active staff member.
func ComputeStatus(cycle model.Cycle, standing model.Standing, joinOrder int) model.MemberStatus {
	switch {
	case MeetsGoal(cycle, standing):
		return model.MemberMetGoal
	case IsResting(cycle, joinOrder):
		return model.MemberResting
	case IsComplete(cycle, standing):
		return model.MemberBelowGoal
	case ComputeRequiredCount(cycle) == 0:
		return model.MemberNothingDue
	default:
		return model.MemberIncomplete
	}
}

// CompareStandings is negative when a ranks above b: higher exact accuracy, then
// shorter duration, then earlier finish. The membership id makes the order total.
// Both standings must be complete and have MembershipID and LastFinishedAt set.
func CompareStandings(a, b model.Standing) int {
	return cmp.Or(
		cmp.Compare(b.CorrectCount*a.AnswerCount, a.CorrectCount*b.AnswerCount),
		cmp.Compare(a.DurationMs, b.DurationMs),
		a.LastFinishedAt.Compare(*b.LastFinishedAt),
		bytes.Compare(a.MembershipID[:], b.MembershipID[:]),
	)
}
