package leaderboard

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// Entry is one row of a cycle's leaderboard.
type Entry struct {
	model.Standing
	// IsFormer marks a member who is no longer in the team. UserID and DisplayName are then empty.
	IsFormer    bool
	UserID      uuid.UUID
	DisplayName string
	JoinOrder   int
	// Rank starts at 1 and is nil for an unranked member.
	Rank   *int
	Status model.MemberStatus
}

// NeedsProgress reports whether the member has a requirement in the cycle and has not met the goal.
func (e Entry) NeedsProgress() bool {
	return e.Status == model.MemberIncomplete || e.Status == model.MemberBelowGoal
}

// rankEntries sets each entry's Rank and Status and returns the entries in display order.
func rankEntries(cycle model.Cycle, entries []Entry) []Entry {
	var ranked, unranked []Entry
	for _, entry := range entries {
		entry.Status = model.MemberFormer
		if !entry.IsFormer {
			entry.Status = ComputeStatus(cycle, entry.Standing, entry.JoinOrder)
		}
		if !entry.IsFormer && IsComplete(cycle, entry.Standing) {
			ranked = append(ranked, entry)
		} else {
			unranked = append(unranked, entry)
		}
	}
	slices.SortFunc(ranked, func(a, b Entry) int { return CompareStandings(a.Standing, b.Standing) })
	for index := range ranked {
		ranked[index].Rank = new(index + 1)
	}
	slices.SortFunc(unranked, compareUnranked)
	return append(ranked, unranked...)
}

var unrankedStatusOrder = []model.MemberStatus{
	model.MemberIncomplete, model.MemberNothingDue, model.MemberResting, model.MemberFormer,
}

// compareUnranked groups entries by status, with those closest to the requirement first.
func compareUnranked(a, b Entry) int {
	return cmp.Or(
		cmp.Compare(slices.Index(unrankedStatusOrder, a.Status), slices.Index(unrankedStatusOrder, b.Status)),
		cmp.Compare(b.QuizCount, a.QuizCount),
		strings.Compare(strings.ToLower(a.DisplayName), strings.ToLower(b.DisplayName)),
		cmp.Compare(a.JoinOrder, b.JoinOrder),
	)
}
