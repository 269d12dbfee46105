// Package notification stores notifications, lists them and pushes them to phones.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

// Service is the notification service.
type Service struct {
	infra.Resources
	sender PushSender
}

// NewService returns the service and registers its push worker and its clean-up task.
func NewService(resources infra.Resources, sender PushSender) *Service {
	service := &Service{Resources: resources, sender: sender}
	river.AddWorker(resources.Jobs.Workers, river.WorkFunc(service.deliverPush))
	resources.Scheduler.Add("delete old notifications", time.Hour, service.deleteOld)
	return service
}

// Event is something that members of one team are told about.
// model.NotificationKind documents Subject, Count and TargetID for each kind.
type Event struct {
	TeamID uuid.UUID
	Kind   model.NotificationKind
	// Key identifies the event within the team: a recipient gets each key once. It holds no user id.
	Key      string
	Subject  string
	Count    int
	TargetID *uuid.UUID
	// SubjectUserID is the user whose name or text is in Subject.
	SubjectUserID *uuid.UUID
	// GapReportID is the gap report whose question is in Subject.
	GapReportID *uuid.UUID
}

// Notify stores event for those of userIDs who are active members, and queues its push.
func (s *Service) Notify(tx *gorm.DB, event Event, userIDs []uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	return s.storeEvent(tx, event, gorm.Expr("memberships.user_id = ANY(?)", model.IDList(userIDs)))
}

// NotifyAdmins stores event for the team's admins and queues its push.
func (s *Service) NotifyAdmins(tx *gorm.DB, event Event) error {
	return s.storeEvent(tx, event, gorm.Expr("memberships.role = ?", model.RoleAdmin))
}

func (s *Service) storeEvent(tx *gorm.DB, event Event, recipientFilter any) error {
	definition, isKnownKind := definitions[event.Kind]
	if !isKnownKind {
		return fmt.Errorf("notify: unknown kind %q", event.Kind)
	}
	now := s.Clock.Now()
	var stored struct {
		Timezone string
		HasPush  bool
	}
	err := tx.Raw(`
		WITH inserted AS (
			INSERT INTO notifications (user_id, team_id, kind, event_key, subject, count, target_id,
				subject_user_id, gap_report_id, created_at, push_status)
			SELECT users.id, memberships.team_id, ?, ?, ?, ?, ?, ?, ?, ?,
				CASE WHEN users.`+definition.toggleColumn+` THEN 'pending' ELSE 'muted' END
			FROM memberships JOIN users ON users.id = memberships.user_id
			WHERE memberships.team_id = ? AND memberships.status = 'active' AND ?
			ON CONFLICT DO NOTHING
			RETURNING push_status
		)
		SELECT timezone, EXISTS (SELECT FROM inserted WHERE push_status = 'pending') AS has_push
		FROM teams WHERE id = ?`,
		event.Kind, event.Key, event.Subject, event.Count, event.TargetID, event.SubjectUserID, event.GapReportID, now,
		event.TeamID, recipientFilter, event.TeamID,
	).Scan(&stored).Error
	if err != nil {
		return fmt.Errorf("store %s notification: %w", event.Kind, err)
	}
	s.Events.Publish(tx, event.TeamID, realtime.ResourceNotifications)
	if !stored.HasPush {
		return nil
	}
	return s.enqueuePush(tx, event, stored.Timezone, now)
}
