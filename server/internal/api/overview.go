package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/overview"
)

// SetupChecklist tells which steps a new team has completed.
type SetupChecklist struct {
	HasQuestions  bool `json:"hasQuestions"`
	HasActiveQuiz bool `json:"hasActiveQuiz"`
	HasStaff      bool `json:"hasStaff"`
	HasAttempt    bool `json:"hasAttempt"`
}

// MemberResult is a staff member's counted totals and status in one cycle.
type MemberResult struct {
	Status        model.MemberStatus `json:"status" enum:"met_goal,below_goal,incomplete,resting,nothing_due,former"`
	Rank          *int               `json:"rank,omitempty"`
	QuizCount     int                `json:"quizCount"`
	RequiredCount int                `json:"requiredCount"`
	CorrectCount  int                `json:"correctCount"`
	AnswerCount   int                `json:"answerCount"`
}

// OverviewMember is an active staff member in the open cycle.
type OverviewMember struct {
	MemberResult
	ID               uuid.UUID `json:"id"`
	DisplayName      string    `json:"displayName"`
	IsBehind         bool      `json:"isBehind"`
	WasRemindedToday bool      `json:"wasRemindedToday"`
}

// SharedGap is a topic that staff were asked about and whose average is below the goal.
type SharedGap struct {
	TopicID      uuid.UUID `json:"topicId"`
	Name         string    `json:"name"`
	PercentKnown int       `json:"percentKnown"`
}

// TrendPoint totals the staff's counted answers in one cycle.
type TrendPoint struct {
	StartsAt     time.Time `json:"startsAt"`
	IsOpen       bool      `json:"isOpen"`
	CorrectCount int       `json:"correctCount"`
	AnswerCount  int       `json:"answerCount"`
}

// Overview is the admin's Home for the open cycle.
type Overview struct {
	CycleLength     model.CycleLength `json:"cycleLength" enum:"daily,weekly,fortnightly"`
	EndsAt          time.Time         `json:"endsAt"`
	RequiredCount   int               `json:"requiredCount"`
	AccuracyGoal    int               `json:"accuracyGoal"`
	Setup           SetupChecklist    `json:"setup"`
	Members         []OverviewMember  `json:"members" doc:"In leaderboard order."`
	SharedGaps      []SharedGap       `json:"sharedGaps" doc:"At most 3, weakest first."`
	OpenGapCount    int               `json:"openGapCount"`
	OpenReportCount int               `json:"openReportCount"`
	Trend           []TrendPoint      `json:"trend" doc:"At most 6 cycles, ending with the open one."`
	Briefing        []Mistake         `json:"briefing" doc:"The 3 most-missed questions of the last 7 days' cycles."`
}

// RemindRequest selects whom to remind.
type RemindRequest struct {
	MemberID *uuid.UUID `json:"memberId,omitempty" doc:"Defaults to everyone who is behind."`
}

// RemindResult counts the reminders that a request sent.
type RemindResult struct {
	RemindedCount int `json:"remindedCount"`
}

func (r *router) registerOverviewRoutes() {
	register(r, route{ID: "getOverview", Pattern: "GET /teams/{teamId}/overview", Summary: "Get the admin's Home", Access: accessAdmin}, r.getOverview)
	register(r, route{ID: "remindMembers", Pattern: "POST /teams/{teamId}/reminders", Summary: "Remind staff who are behind, once a day each", Access: accessAdmin}, r.remindMembers)
	register(r, route{ID: "getMemberHistory", Pattern: "GET /teams/{teamId}/members/{memberId}/history", Summary: "Get a member's latest cycles and attempts", Access: accessAdmin}, r.getMemberHistory)
}

func (r *router) getOverview(ctx context.Context, c caller, _ *noInput) (Overview, error) {
	result, err := r.services.Overview.Get(ctx, c.toReader())
	return Overview{
		CycleLength:   result.Cycle.CycleLength,
		EndsAt:        result.Cycle.EndsAt,
		RequiredCount: leaderboard.ComputeRequiredCount(result.Cycle),
		AccuracyGoal:  result.Cycle.AccuracyGoal,
		Setup: SetupChecklist{
			HasQuestions: result.HasQuestions, HasActiveQuiz: result.HasActiveQuiz,
			HasStaff: len(result.Members) > 0, HasAttempt: result.HasAttempt,
		},
		Members:         mapSlice(result.Members, toOverviewMember),
		SharedGaps:      mapSlice(result.SharedGaps, func(gap overview.SharedGap) SharedGap { return SharedGap(gap) }),
		OpenGapCount:    result.OpenGapCount,
		OpenReportCount: result.OpenReportCount,
		Trend:           mapSlice(result.Trend, func(point overview.TrendPoint) TrendPoint { return TrendPoint(point) }),
		Briefing:        toMistakes(result.Briefing),
	}, err
}

func (r *router) remindMembers(ctx context.Context, c caller, input *bodyInput[RemindRequest]) (RemindResult, error) {
	remindedCount, err := r.services.Overview.Remind(ctx, c.Membership, input.Body.MemberID)
	return RemindResult{RemindedCount: remindedCount}, err
}

func toOverviewMember(member overview.Member) OverviewMember {
	return OverviewMember{
		MemberResult: toMemberResult(member.Standing, member.RequiredCount, member.Status, member.Rank),
		ID:           *member.MembershipID, DisplayName: member.DisplayName,
		IsBehind: member.NeedsProgress(), WasRemindedToday: member.WasRemindedToday,
	}
}

func toMemberResult(standing model.Standing, requiredCount int, status model.MemberStatus, rank *int) MemberResult {
	return MemberResult{
		Status: status, Rank: rank, QuizCount: standing.QuizCount, RequiredCount: requiredCount,
		CorrectCount: standing.CorrectCount, AnswerCount: standing.AnswerCount,
	}
}
