package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/overview"
)

// HistoryCycle is a member's frozen result in a closed cycle.
type HistoryCycle struct {
	MemberResult
	StartsAt time.Time `json:"startsAt"`
	EndsAt   time.Time `json:"endsAt"`
}

// HistoryAttempt is one finished quiz or review deck.
type HistoryAttempt struct {
	ID           uuid.UUID         `json:"id"`
	QuizTitle    string            `json:"quizTitle,omitempty" doc:"Absent for a review."`
	Kind         model.AttemptKind `json:"kind" enum:"counted,practice,late,review"`
	CorrectCount int               `json:"correctCount"`
	AnswerCount  int               `json:"answerCount"`
	DurationMs   int               `json:"durationMs"`
	FinishedAt   time.Time         `json:"finishedAt"`
}

// MemberHistory is one member's latest results, newest first.
type MemberHistory struct {
	DisplayName string           `json:"displayName"`
	JoinedAt    time.Time        `json:"joinedAt"`
	Current     *OverviewMember  `json:"current,omitempty" doc:"The open cycle. Absent for an admin."`
	Cycles      []HistoryCycle   `json:"cycles" doc:"At most 12 closed cycles."`
	Attempts    []HistoryAttempt `json:"attempts" doc:"At most 20."`
}

type memberHistoryInput struct {
	MemberID uuid.UUID `path:"memberId" format:"uuid"`
}

func (r *router) getMemberHistory(ctx context.Context, c caller, input *memberHistoryInput) (MemberHistory, error) {
	history, err := r.services.Overview.GetHistory(ctx, c.TeamID, input.MemberID)
	result := MemberHistory{
		DisplayName: history.DisplayName,
		JoinedAt:    history.JoinedAt,
		Cycles:      mapSlice(history.Cycles, toHistoryCycle),
		Attempts: mapSlice(history.Attempts, func(attempt overview.Attempt) HistoryAttempt {
			return HistoryAttempt{
				ID: attempt.ID, QuizTitle: attempt.Quiz.LocalizeTitle(c.Language), Kind: attempt.Kind, CorrectCount: attempt.CorrectCount,
				AnswerCount: attempt.AnswerCount, DurationMs: attempt.DurationMs, FinishedAt: attempt.FinishedAt,
			}
		}),
	}
	if history.Current != nil {
		result.Current = new(toOverviewMember(*history.Current))
	}
	return result, err
}

func toHistoryCycle(result overview.CycleResult) HistoryCycle {
	return HistoryCycle{
		MemberResult: toMemberResult(result.Standing, leaderboard.ComputeRequiredCount(result.Cycle), *result.FinalStatus, result.FinalRank),
		StartsAt:     result.Cycle.StartsAt, EndsAt: result.Cycle.EndsAt,
	}
}
