package notification

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

const (
	quietStartHour = 22
	quietEndHour   = 9
	pushRetryCount = 3
)

type pushArgs struct {
	TeamID    uuid.UUID              `json:"teamId"`
	EventKey  string                 `json:"eventKey"`
	EventKind model.NotificationKind `json:"eventKind"`
}

func (pushArgs) Kind() string { return "push" }

// getPushTime returns now, or the next 09:00 when now falls in the quiet hours of its location.
func getPushTime(kind model.NotificationKind, now time.Time) time.Time {
	isQuiet := now.Hour() >= quietStartHour || now.Hour() < quietEndHour
	if !isQuiet || kind == model.KindGapReported {
		return now
	}
	day := now.Day()
	if now.Hour() >= quietStartHour {
		day++
	}
	return time.Date(now.Year(), now.Month(), day, quietEndHour, 0, 0, 0, now.Location())
}

func (s *Service) enqueuePush(tx *gorm.DB, event Event, timezone string, now time.Time) error {
	location, err := model.Team{ID: event.TeamID, Timezone: timezone}.LoadLocation()
	if err != nil {
		return err
	}
	options := &river.InsertOpts{MaxAttempts: 1 + pushRetryCount}
	if delay := getPushTime(event.Kind, now.In(location)).Sub(now); delay > 0 {
		// River schedules by the system clock, not by the injected one.
		options.ScheduledAt = time.Now().Add(delay)
	}
	return s.Jobs.Enqueue(tx, pushArgs{TeamID: event.TeamID, EventKey: event.Key, EventKind: event.Kind}, options)
}

// deliverPush sends one event's pending pushes, one Send call per language.
func (s *Service) deliverPush(ctx context.Context, job *river.Job[pushArgs]) error {
	if err := s.muteDisabledPushes(ctx, job.Args); err != nil {
		return err
	}
	var pending []row
	err := selectVisible(s.DB.WithContext(ctx)).
		Where("notifications.team_id = ? AND event_key = ? AND push_status = ?", job.Args.TeamID, job.Args.EventKey, model.PushPending).
		Scan(&pending).Error
	if err != nil {
		return err
	}
	rowsByLanguage := map[model.Language][]row{}
	for _, pendingRow := range pending {
		rowsByLanguage[pendingRow.Language] = append(rowsByLanguage[pendingRow.Language], pendingRow)
	}

	var failures []error
	for _, rows := range rowsByLanguage {
		sendError := s.sendPush(ctx, rows)
		failures = append(failures, sendError)
		if sendError == nil {
			failures = append(failures, s.setPushStatus(ctx, rows, model.PushSent))
		} else if job.Attempt >= job.MaxAttempts {
			failures = append(failures, s.setPushStatus(ctx, rows, model.PushFailed))
			s.Events.Publish(s.DB, job.Args.TeamID, realtime.ResourceNotifications)
		}
	}
	return errors.Join(failures...)
}

// muteDisabledPushes applies the toggles again, because a push can wait for hours.
func (s *Service) muteDisabledPushes(ctx context.Context, args pushArgs) error {
	return s.DB.WithContext(ctx).Exec(`
		UPDATE notifications SET push_status = 'muted' FROM users
		WHERE team_id = ? AND event_key = ? AND push_status = 'pending'
			AND users.id = notifications.user_id AND NOT users.`+definitions[args.EventKind].toggleColumn,
		args.TeamID, args.EventKey).Error
}

func (s *Service) sendPush(ctx context.Context, rows []row) error {
	userIDs := make([]uuid.UUID, len(rows))
	for index, recipientRow := range rows {
		userIDs[index] = recipientRow.UserID
	}
	first := rows[0]
	title, body := renderText(first.Notification, first.TeamName, first.Language)
	return s.sender.Send(ctx, userIDs, first.TeamID, realtime.Push{
		EventKey: first.EventKey, Kind: string(first.Kind), TargetID: first.TargetID, Title: title, Body: body,
	})
}

func (s *Service) setPushStatus(ctx context.Context, rows []row, status model.PushStatus) error {
	ids := make(model.IDList, len(rows))
	for index, recipientRow := range rows {
		ids[index] = recipientRow.ID
	}
	return s.DB.WithContext(ctx).Model(&model.Notification{}).Where("id = ANY(?)", ids).Update("push_status", status).Error
}
