package cycle

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// ListUpcomingNotices returns the due notices and reminders that member will get in the open
// cycle and the next one if nothing changes, so that their phone can show them while the app is closed.
func (s *Service) ListUpcomingNotices(ctx context.Context, member model.Membership, language model.Language) ([]notification.Planned, error) {
	db := s.DB.WithContext(ctx)
	current, err := s.loadState(db, member.TeamID)
	if err != nil {
		return nil, err
	}
	teamCalendar, err := loadCalendar(current.team)
	if err != nil {
		return nil, err
	}
	next, err := s.predictNextCycle(db, current)
	if err != nil {
		return nil, err
	}
	var user model.User
	if err := db.Take(&user, "id = ?", member.UserID).Error; err != nil {
		return nil, fmt.Errorf("load user %s: %w", member.UserID, err)
	}
	var standing model.Standing
	if err := db.Find(&standing, "cycle_id = ? AND membership_id = ?", current.cycle.ID, member.ID).Error; err != nil {
		return nil, fmt.Errorf("load standing of membership %s: %w", member.ID, err)
	}

	var notices []notification.Planned
	addNotice := func(event notification.Event, occursAt time.Time) {
		notice := notification.PlanPush(event, occursAt.In(teamCalendar.location), current.team.Name, language)
		if notice.DeliverAt.After(s.Clock.Now()) {
			notices = append(notices, notice)
		}
	}
	addCycle := func(cycle model.Cycle, progress model.Standing) {
		if !hasRequirement(cycle, member) || leaderboard.MeetsGoal(cycle, progress) {
			return
		}
		if user.Toggles.QuizDue {
			addNotice(buildDueEvent(cycle), cycle.StartsAt)
		}
		if user.Toggles.Reminder && hasReminder(cycle) {
			addNotice(buildEvent(model.KindReminder, cycle), cycle.EndsAt.Add(-reminderLeadTime))
		}
	}
	addCycle(current.cycle, standing)
	addCycle(next, model.Standing{})
	return notices, nil
}

// predictNextCycle returns the next cycle with the right number of due quizzes. It skips
// Auto-Pilot's ordering, which reads the whole team's mistakes and does not affect a notice.
func (s *Service) predictNextCycle(db *gorm.DB, current state) (model.Cycle, error) {
	next, err := s.buildNextCycle(current)
	if err != nil {
		return model.Cycle{}, err
	}
	if next.DueQuizIDs, err = listActiveQuizIDs(db, next.TeamID); err != nil {
		return model.Cycle{}, err
	}
	if current.isAutoPilotOn {
		next.DueQuizIDs = next.DueQuizIDs[:min(current.team.ActivePerCycle, len(next.DueQuizIDs))]
		next.RestInterval = current.team.RestInterval
	}
	return next, nil
}
