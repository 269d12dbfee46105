package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// CycleRules are the cycle settings of every plan.
type CycleRules struct {
	CycleLength      model.CycleLength `json:"cycleLength" enum:"daily,weekly,fortnightly"`
	Timezone         string            `json:"timezone" minLength:"1" maxLength:"64" doc:"IANA timezone name."`
	BoundaryHour     int               `json:"boundaryHour" minimum:"0" maximum:"23"`
	BoundaryWeekday  time.Weekday      `json:"boundaryWeekday" minimum:"0" maximum:"6" doc:"0 is Sunday."`
	RequiredPerCycle int               `json:"requiredPerCycle" minimum:"1" maximum:"14"`
	AccuracyGoal     int               `json:"accuracyGoal" minimum:"50" maximum:"100"`
}

// AutoPilotSettings are the cycle settings of the Pro plan.
type AutoPilotSettings struct {
	Enabled        bool `json:"enabled"`
	ActivePerCycle int  `json:"activePerCycle" minimum:"1" maximum:"14"`
	RestInterval   *int `json:"restInterval,omitempty" minimum:"2" maximum:"14" doc:"Each member rests once in this many cycles. Absent for no rests."`
}

// CycleSettings holds the settings and the state that decides when a change applies.
type CycleSettings struct {
	Rules              CycleRules        `json:"rules"`
	AutoPilot          AutoPilotSettings `json:"autoPilot"`
	OpenCycle          Cycle             `json:"openCycle"`
	DueQuizCount       int               `json:"dueQuizCount"`
	HasCountedAttempts bool              `json:"hasCountedAttempts" doc:"When true, a schedule change applies from the next cycle."`
}

// AutoPilotPreview is what Auto-Pilot would select for the first cycle that it controls.
type AutoPilotPreview struct {
	StartsNow       bool            `json:"startsNow" doc:"True when that cycle is the open one, because nothing is due in it."`
	StartsAt        time.Time       `json:"startsAt"`
	EndsAt          time.Time       `json:"endsAt"`
	Timezone        string          `json:"timezone"`
	ActiveQuizCount int             `json:"activeQuizCount"`
	Quizzes         []AutoPilotQuiz `json:"quizzes"`
	RestingNames    []string        `json:"restingNames"`
}

// AutoPilotQuiz is one quiz of a preview.
type AutoPilotQuiz struct {
	ID           uuid.UUID `json:"id"`
	Title        string    `json:"title"`
	MistakeCount int       `json:"mistakeCount"`
	IsRepeat     bool      `json:"isRepeat" doc:"The quiz is also due in the preceding cycle."`
}

// CycleReminder is a future due notice or reminder for the phone to schedule.
type CycleReminder struct {
	EventKey  string                 `json:"eventKey" doc:"The key that the server's push of the same event will have."`
	Kind      model.NotificationKind `json:"kind" enum:"quiz_due,reminder"`
	Title     string                 `json:"title"`
	Body      string                 `json:"body"`
	DeliverAt time.Time              `json:"deliverAt"`
}

// CycleReminderList holds at most four reminders, earliest first.
type CycleReminderList struct {
	Reminders []CycleReminder `json:"reminders"`
}

type previewAutoPilotInput struct {
	ActivePerCycle int `query:"activePerCycle" required:"true" minimum:"1" maximum:"14"`
	RestInterval   int `query:"restInterval" minimum:"2" maximum:"14"`
}

func (r *router) registerCycleSettingsRoutes() {
	register(r, route{ID: "getCycleSettings", Pattern: "GET /teams/{teamId}/cycle-settings", Summary: "Get the cycle rules and Auto-Pilot settings", Access: accessAdmin}, r.getCycleSettings)
	registerEmpty(r, route{ID: "updateCycleRules", Pattern: "PUT /teams/{teamId}/cycle-rules", Summary: "Change the schedule, required count and goal", Access: accessAdmin}, r.updateCycleRules)
	registerEmpty(r, route{ID: "updateAutoPilot", Pattern: "PUT /teams/{teamId}/auto-pilot", Summary: "Change the Auto-Pilot settings", Access: accessAdmin, RequiresPro: true}, r.updateAutoPilot)
	register(r, route{ID: "previewAutoPilot", Pattern: "GET /teams/{teamId}/auto-pilot/preview", Summary: "Preview Auto-Pilot's selection and rests", Access: accessAdmin, RequiresPro: true}, r.previewAutoPilot)
	register(r, route{ID: "listCycleReminders", Pattern: "GET /teams/{teamId}/cycle-reminders", Summary: "List the caller's upcoming due notices and reminders", Access: accessMember}, r.listCycleReminders)
}

func (r *router) getCycleSettings(ctx context.Context, c caller, _ *noInput) (CycleSettings, error) {
	settings, err := r.services.Cycles.GetSettings(ctx, c.TeamID)
	return CycleSettings{
		Rules: CycleRules(settings.Rules), AutoPilot: AutoPilotSettings(settings.AutoPilot), OpenCycle: toCycle(settings.OpenCycle),
		DueQuizCount: len(settings.OpenCycle.DueQuizIDs), HasCountedAttempts: settings.HasCountedAttempts,
	}, err
}

func (r *router) updateCycleRules(ctx context.Context, c caller, input *bodyInput[CycleRules]) error {
	return r.services.Cycles.UpdateRules(ctx, c.TeamID, cycle.Rules(input.Body))
}

func (r *router) updateAutoPilot(ctx context.Context, c caller, input *bodyInput[AutoPilotSettings]) error {
	return r.services.Cycles.UpdateAutoPilot(ctx, c.TeamID, cycle.AutoPilot(input.Body))
}

func (r *router) previewAutoPilot(ctx context.Context, c caller, input *previewAutoPilotInput) (AutoPilotPreview, error) {
	var restInterval *int
	if input.RestInterval > 0 {
		restInterval = &input.RestInterval
	}
	preview, err := r.services.Cycles.PreviewAutoPilot(ctx, c.TeamID, input.ActivePerCycle, restInterval)
	return AutoPilotPreview{
		StartsNow: preview.StartsNow, StartsAt: preview.Cycle.StartsAt, EndsAt: preview.Cycle.EndsAt, Timezone: preview.Cycle.Timezone,
		ActiveQuizCount: preview.ActiveQuizCount, RestingNames: append([]string{}, preview.RestingNames...),
		Quizzes: mapSlice(preview.Quizzes, func(quiz cycle.PreviewQuiz) AutoPilotQuiz {
			return AutoPilotQuiz{ID: quiz.ID, Title: quiz.LocalizeTitle(c.Language), MistakeCount: quiz.MistakeCount, IsRepeat: quiz.IsRepeat}
		}),
	}, err
}

func (r *router) listCycleReminders(ctx context.Context, c caller, _ *noInput) (CycleReminderList, error) {
	notices, err := r.services.Cycles.ListUpcomingNotices(ctx, c.Membership, c.Language)
	return CycleReminderList{Reminders: mapSlice(notices, func(notice notification.Planned) CycleReminder {
		return CycleReminder{EventKey: notice.Key, Kind: notice.Kind, Title: notice.Title, Body: notice.Body, DeliverAt: notice.DeliverAt}
	})}, err
}
