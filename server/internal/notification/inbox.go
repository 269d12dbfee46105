package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

const (
	inboxSize       = 100
	retentionPeriod = 90 * 24 * time.Hour
)

type row struct {
	model.Notification
	TeamName string
	Language model.Language
}

// Item is a notification with its text in the reader's language.
type Item struct {
	model.Notification
	TeamName string
	Title    string
	Body     string
}

// List returns the user's newest notifications from all their teams.
func (s *Service) List(ctx context.Context, userID uuid.UUID, language model.Language) ([]Item, error) {
	var rows []row
	err := selectVisible(s.DB.WithContext(ctx)).Where("notifications.user_id = ?", userID).
		Order("notifications.created_at DESC, notifications.id").Limit(inboxSize).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	items := make([]Item, len(rows))
	for index, inboxRow := range rows {
		title, body := renderText(inboxRow.Notification, inboxRow.TeamName, language)
		items[index] = Item{Notification: inboxRow.Notification, TeamName: inboxRow.TeamName, Title: title, Body: body}
	}
	return items, nil
}

// MarkRead marks the user's notifications with the given ids as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) error {
	return s.DB.WithContext(ctx).Model(&model.Notification{}).
		Where("user_id = ? AND id = ANY(?) AND read_at IS NULL", userID, model.IDList(ids)).
		Update("read_at", s.Clock.Now()).Error
}

// DeleteBySubject deletes the team's notifications that hold the name or text of userID.
func (s *Service) DeleteBySubject(tx *gorm.DB, teamID, userID uuid.UUID) error {
	s.Events.Publish(tx, teamID, realtime.ResourceNotifications)
	return tx.Delete(&model.Notification{}, "team_id = ? AND subject_user_id = ?", teamID, userID).Error
}

func (s *Service) deleteOld(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Notification{}, "created_at < ?", s.Clock.Now().Add(-retentionPeriod)).Error
}

// selectVisible selects the notifications whose recipient is still a member of the team.
func selectVisible(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").
		Select("notifications.*, teams.name AS team_name, users.language").
		Joins("JOIN teams ON teams.id = notifications.team_id").
		Joins("JOIN users ON users.id = notifications.user_id").
		Joins(`JOIN memberships ON memberships.team_id = notifications.team_id
			AND memberships.user_id = notifications.user_id AND memberships.status = 'active'`)
}
