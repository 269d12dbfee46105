package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// Notification is one entry of the in-app list.
type Notification struct {
	ID         uuid.UUID              `json:"id"`
	TeamID     uuid.UUID              `json:"teamId"`
	TeamName   string                 `json:"teamName"`
	Kind       model.NotificationKind `json:"kind" enum:"quiz_due,reminder,manager_reminder,winner,gap_reported,gap_resolved,member_joined,question_reported,document_failed"`
	EventKey   string                 `json:"eventKey"`
	TargetID   *uuid.UUID             `json:"targetId,omitempty" doc:"The cycle, question or document that the notification is about."`
	Title      string                 `json:"title"`
	Body       string                 `json:"body"`
	PushStatus model.PushStatus       `json:"pushStatus" enum:"muted,pending,sent,failed"`
	Read       bool                   `json:"read"`
	CreatedAt  time.Time              `json:"createdAt"`
}

// NotificationList holds the caller's newest 100 notifications, newest first.
type NotificationList struct {
	Items []Notification `json:"items"`
}

// MarkReadRequest names the notifications to mark as read.
type MarkReadRequest struct {
	IDs []uuid.UUID `json:"ids" maxItems:"100"`
}

// PushTokenRequest registers a phone for pushes.
type PushTokenRequest struct {
	Token string `json:"token" minLength:"1" maxLength:"512"`
}

func (r *router) registerNotificationRoutes() {
	register(r, route{ID: "listNotifications", Pattern: "GET /me/notifications", Summary: "List the caller's notifications", Access: accessUser}, r.listNotifications)
	registerEmpty(r, route{ID: "markNotificationsRead", Pattern: "POST /me/notifications/read", Summary: "Mark notifications as read", Access: accessUser}, r.markNotificationsRead)
	registerEmpty(r, route{ID: "registerPushToken", Pattern: "PUT /me/push-token", Summary: "Register this phone for pushes until sign-out", Access: accessUser}, r.registerPushToken)
}

func (r *router) listNotifications(ctx context.Context, c caller, _ *noInput) (NotificationList, error) {
	items, err := r.services.Notifications.List(ctx, c.UserID, c.Language)
	return NotificationList{Items: mapSlice(items, func(item notification.Item) Notification {
		return Notification{
			ID: item.ID, TeamID: item.TeamID, TeamName: item.TeamName, Kind: item.Kind, EventKey: item.EventKey,
			TargetID: item.TargetID, Title: item.Title, Body: item.Body, PushStatus: item.PushStatus,
			Read: item.ReadAt != nil, CreatedAt: item.CreatedAt,
		}
	})}, err
}

func (r *router) markNotificationsRead(ctx context.Context, c caller, input *bodyInput[MarkReadRequest]) error {
	return r.services.Notifications.MarkRead(ctx, c.UserID, input.Body.IDs)
}

func (r *router) registerPushToken(ctx context.Context, c caller, input *bodyInput[PushTokenRequest]) error {
	return r.services.Notifications.RegisterToken(ctx, model.PushToken{Token: input.Body.Token, UserID: c.UserID, SessionID: c.SessionID})
}
