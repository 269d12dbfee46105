package overview

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
)

// The condition is rechecked under the row lock, so concurrent requests remind a member once.
// The rows are locked in id order, as attempt.ResetStreaks locks them.
const markRemindedStatement = `
UPDATE memberships SET last_reminded_at = ?
WHERE id = ANY(ARRAY(
    SELECT id FROM memberships
    WHERE team_id = ? AND id = ANY(?) AND (last_reminded_at IS NULL OR last_reminded_at < ?)
    ORDER BY id FOR NO KEY UPDATE))
RETURNING user_id`

// Remind notifies the staff who are behind and were not reminded on the current day in the
// team's timezone, and returns their number. A non-nil memberID limits it to that member.
func (s *Service) Remind(ctx context.Context, admin model.Membership, memberID *uuid.UUID) (int, error) {
	var userIDs []uuid.UUID
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		staff, err := s.loadRoster(tx, admin.TeamID)
		if err != nil {
			return err
		}
		behindIDs, err := selectBehindIDs(staff.members, memberID)
		if err != nil {
			return err
		}
		if err := tx.Raw(markRemindedStatement, s.Clock.Now(), admin.TeamID, behindIDs, staff.dayStart).Scan(&userIDs).Error; err != nil {
			return fmt.Errorf("mark reminded members of team %s: %w", admin.TeamID, err)
		}
		var sender model.User
		if err := tx.Take(&sender, "id = ?", admin.UserID).Error; err != nil {
			return fmt.Errorf("load user %s: %w", admin.UserID, err)
		}
		s.Events.Publish(tx, admin.TeamID, realtime.ResourceProgress)
		return s.notifications.Notify(tx, notification.Event{
			TeamID: admin.TeamID, Kind: model.KindManagerReminder, Key: "manager_reminder:" + staff.dayStart.Format(time.RFC3339),
			Subject: sender.DisplayName, SubjectUserID: &sender.ID,
		}, userIDs)
	})
	return len(userIDs), err
}

func selectBehindIDs(members []Member, memberID *uuid.UUID) (model.IDList, error) {
	if memberID != nil {
		index := findMember(members, *memberID)
		if index < 0 {
			return nil, apperror.ErrNotFound
		}
		members = members[index : index+1]
	}
	var behindIDs model.IDList
	for _, member := range members {
		if member.NeedsProgress() {
			behindIDs = append(behindIDs, *member.MembershipID)
		}
	}
	return behindIDs, nil
}

// findMember returns the index of memberID in members, or -1.
func findMember(members []Member, memberID uuid.UUID) int {
	return slices.IndexFunc(members, func(member Member) bool { return *member.MembershipID == memberID })
}
