package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

// Cycle is one leaderboard period with the settings that apply to it.
type Cycle struct {
	ID            uuid.UUID         `json:"id"`
	Index         int               `json:"index"`
	Status        model.CycleStatus `json:"status" enum:"open,closed"`
	Length        model.CycleLength `json:"length" enum:"daily,weekly,fortnightly"`
	Timezone      string            `json:"timezone"`
	StartsAt      time.Time         `json:"startsAt"`
	EndsAt        time.Time         `json:"endsAt" doc:"Exclusive."`
	RequiredCount int               `json:"requiredCount" doc:"The smaller of requiredPerCycle and the number of due quizzes."`
	AccuracyGoal  int               `json:"accuracyGoal"`
}

// LeaderboardEntry is one staff member's result in a cycle.
type LeaderboardEntry struct {
	DisplayName  string             `json:"displayName" doc:"Empty for a former member."`
	IsFormer     bool               `json:"isFormer"`
	IsCaller     bool               `json:"isCaller"`
	Rank         *int               `json:"rank,omitempty"`
	Status       model.MemberStatus `json:"status" enum:"met_goal,below_goal,incomplete,resting,nothing_due,former"`
	QuizCount    int                `json:"quizCount"`
	CorrectCount int                `json:"correctCount"`
	AnswerCount  int                `json:"answerCount"`
	DurationMs   int                `json:"durationMs"`
}

// Leaderboard holds a cycle's ranked members in order, then its unranked ones.
type Leaderboard struct {
	Cycle   Cycle              `json:"cycle"`
	Entries []LeaderboardEntry `json:"entries"`
}

// PastCycle is a closed cycle. It has no winner when nobody was ranked.
type PastCycle struct {
	Cycle  Cycle             `json:"cycle"`
	Winner *LeaderboardEntry `json:"winner,omitempty"`
}

// PastCyclePage holds closed cycles, newest first.
type PastCyclePage struct {
	Items           []PastCycle `json:"items"`
	NextBeforeIndex int         `json:"nextBeforeIndex,omitempty" doc:"The beforeIndex of the next page; absent on the last one."`
}

type cycleInput struct {
	CycleID uuid.UUID `path:"cycleId" format:"uuid"`
}

type listPastCyclesInput struct {
	BeforeIndex int `query:"beforeIndex" minimum:"1" maximum:"1000000"`
}

func (r *router) registerLeaderboardRoutes() {
	register(r, route{ID: "getLeaderboard", Pattern: "GET /teams/{teamId}/leaderboard", Summary: "Get the open cycle's standings", Access: accessMember}, r.getLeaderboard)
	register(r, route{ID: "listPastCycles", Pattern: "GET /teams/{teamId}/cycles", Summary: "List the closed cycles with their winners", Access: accessMember}, r.listPastCycles)
	register(r, route{ID: "getCycleLeaderboard", Pattern: "GET /teams/{teamId}/cycles/{cycleId}/leaderboard", Summary: "Get one cycle's standings", Access: accessMember}, r.getCycleLeaderboard)
}

func (r *router) getLeaderboard(ctx context.Context, c caller, _ *noInput) (Leaderboard, error) {
	board, err := r.services.Leaderboards.GetOpen(ctx, c.TeamID)
	return toLeaderboard(board, c), err
}

func (r *router) getCycleLeaderboard(ctx context.Context, c caller, input *cycleInput) (Leaderboard, error) {
	board, err := r.services.Leaderboards.Get(ctx, c.TeamID, input.CycleID)
	return toLeaderboard(board, c), err
}

func (r *router) listPastCycles(ctx context.Context, c caller, input *listPastCyclesInput) (PastCyclePage, error) {
	pastCycles, err := r.services.Leaderboards.ListPast(ctx, c.TeamID, input.BeforeIndex)
	page := PastCyclePage{Items: mapSlice(pastCycles, func(past leaderboard.PastCycle) PastCycle {
		item := PastCycle{Cycle: toCycle(past.Cycle)}
		if past.Winner != nil {
			item.Winner = new(toLeaderboardEntry(*past.Winner, c))
		}
		return item
	})}
	// Indexes are consecutive from 1, so any other index has a predecessor.
	if count := len(pastCycles); count > 0 && pastCycles[count-1].Cycle.Index > 1 {
		page.NextBeforeIndex = pastCycles[count-1].Cycle.Index
	}
	return page, err
}

func toCycle(cycle model.Cycle) Cycle {
	return Cycle{
		ID: cycle.ID, Index: cycle.Index, Status: cycle.Status, Length: cycle.CycleLength, Timezone: cycle.Timezone,
		StartsAt: cycle.StartsAt, EndsAt: cycle.EndsAt,
		RequiredCount: leaderboard.ComputeRequiredCount(cycle), AccuracyGoal: cycle.AccuracyGoal,
	}
}

func toLeaderboard(board leaderboard.Leaderboard, c caller) Leaderboard {
	return Leaderboard{Cycle: toCycle(board.Cycle), Entries: mapSlice(board.Entries, func(entry leaderboard.Entry) LeaderboardEntry {
		return toLeaderboardEntry(entry, c)
	})}
}

func toLeaderboardEntry(entry leaderboard.Entry, c caller) LeaderboardEntry {
	return LeaderboardEntry{
		DisplayName: entry.DisplayName, IsFormer: entry.IsFormer, IsCaller: entry.UserID == c.UserID,
		Rank: entry.Rank, Status: entry.Status, QuizCount: entry.QuizCount,
		CorrectCount: entry.CorrectCount, AnswerCount: entry.AnswerCount, DurationMs: entry.DurationMs,
	}
}
