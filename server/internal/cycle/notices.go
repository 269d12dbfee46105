package cycle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

const reminderLeadTime = 24 * time.Hour

// buildEvent keys the event by the cycle's index, which is known before the cycle
// exists. The phone's scheduled notification and the push therefore share one key.
func buildEvent(kind model.NotificationKind, cycle model.Cycle) notification.Event {
	return notification.Event{TeamID: cycle.TeamID, Kind: kind, Key: fmt.Sprintf("%s:%d", kind, cycle.Index)}
}

func buildDueEvent(cycle model.Cycle) notification.Event {
	event := buildEvent(model.KindQuizDue, cycle)
	event.Count = len(cycle.DueQuizIDs)
	return event
}

// hasReminder is false for a daily cycle, whose reminder would coincide with its due notice.
func hasReminder(cycle model.Cycle) bool {
	return cycle.CycleLength != model.Daily && len(cycle.DueQuizIDs) > 0
}

func listActiveMembers(db *gorm.DB, teamID uuid.UUID) ([]model.Membership, error) {
	var members []model.Membership
	err := db.Select("user_id", "role", "join_order").Find(&members, "team_id = ? AND status = ?", teamID, model.MembershipActive).Error
	if err != nil {
		return nil, fmt.Errorf("list members of team %s: %w", teamID, err)
	}
	return members, nil
}

func hasRequirement(cycle model.Cycle, member model.Membership) bool {
	return member.Role == model.RoleStaff && len(cycle.DueQuizIDs) > 0 && !leaderboard.IsResting(cycle, member.JoinOrder)
}

func (s *Service) announceDueQuizzes(tx *gorm.DB, cycle model.Cycle) error {
	members, err := listActiveMembers(tx, cycle.TeamID)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	for _, member := range members {
		if hasRequirement(cycle, member) {
			userIDs = append(userIDs, member.UserID)
		}
	}
	return s.notifications.Notify(tx, buildDueEvent(cycle), userIDs)
}

func (s *Service) announceWinner(tx *gorm.DB, cycle model.Cycle, winner leaderboard.Entry) error {
	members, err := listActiveMembers(tx, cycle.TeamID)
	if err != nil {
		return err
	}
	userIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		userIDs[index] = member.UserID
	}
	event := buildEvent(model.KindWinner, cycle)
	event.Subject, event.SubjectUserID, event.TargetID = winner.DisplayName, &winner.UserID, &cycle.ID
	return s.notifications.Notify(tx, event, userIDs)
}

func (s *Service) sendReminders(ctx context.Context) error {
	condition := gorm.Expr("NOT reminder_sent AND cycle_length <> ? AND cardinality(due_quiz_ids) > 0 AND ends_at <= ?",
		model.Daily, s.Clock.Now().Add(reminderLeadTime))
	return s.processOpenCycles(ctx, condition, s.sendReminder)
}

func (s *Service) sendReminder(tx *gorm.DB, current state) error {
	cycle := current.cycle
	if cycle.ReminderSent || !hasReminder(cycle) || s.hasEnded(cycle) || s.Clock.Until(cycle.EndsAt) > reminderLeadTime {
		return nil
	}
	entries, err := leaderboard.LoadEntries(tx, cycle)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	for _, entry := range entries {
		if entry.NeedsProgress() {
			userIDs = append(userIDs, entry.UserID)
		}
	}
	if err := s.notifications.Notify(tx, buildEvent(model.KindReminder, cycle), userIDs); err != nil {
		return err
	}
	return tx.Model(&cycle).Update("reminder_sent", true).Error
}
