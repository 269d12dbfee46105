package notification

import (
	"time"

	"truebite.app/server/internal/model"
)

// Planned is a future event's push, which a phone can schedule as a local notification.
type Planned struct {
	Event
	Title     string
	Body      string
	DeliverAt time.Time
}

// PlanPush returns the text and time of the push for an event at occursAt, which must be in the team's location.
func PlanPush(event Event, occursAt time.Time, teamName string, language model.Language) Planned {
	title, body := renderText(model.Notification{Kind: event.Kind, Subject: event.Subject, Count: event.Count}, teamName, language)
	return Planned{Event: event, Title: title, Body: body, DeliverAt: getPushTime(event.Kind, occursAt).UTC()}
}
