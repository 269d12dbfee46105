// Package cycle opens and closes a team's cycles, decides which quizzes are due, and owns the cycle settings.
//
// Every change to a cycle holds the team's row lock, which serialises closing,
// settings and content changes. Attempts do not take that lock; they hold
// FOR KEY SHARE on the cycle row, which lockAgainstAttempts waits for.
package cycle

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

const (
	closeInterval    = 10 * time.Second
	reminderInterval = time.Minute
)

// Service is the cycle service.
type Service struct {
	infra.Resources
	notifications *notification.Service
}

// NewService returns the service and registers its closing and reminder tasks.
func NewService(resources infra.Resources, notifications *notification.Service) *Service {
	service := &Service{Resources: resources, notifications: notifications}
	resources.Scheduler.Add("close overdue cycles", closeInterval, service.CloseOverdue)
	resources.Scheduler.Add("send cycle reminders", reminderInterval, service.sendReminders)
	return service
}

// OpenFirst opens the first cycle of a new team.
func (s *Service) OpenFirst(tx *gorm.DB, team model.Team) error {
	now := s.Clock.Now()
	first, err := buildCycle(team, 1, now, now)
	if err != nil {
		return err
	}
	return tx.Create(&first).Error
}

func (s *Service) buildNextCycle(current state) (model.Cycle, error) {
	return buildCycle(current.team, current.cycle.Index+1, current.cycle.EndsAt, s.Clock.Now())
}

// buildCycle returns the first cycle from startsAt on that has not ended at now, without due quizzes.
func buildCycle(team model.Team, index int, startsAt, now time.Time) (model.Cycle, error) {
	teamCalendar, err := loadCalendar(team)
	if err != nil {
		return model.Cycle{}, err
	}
	cycle := model.Cycle{
		TeamID: team.ID, Index: index, Status: model.CycleOpen, CycleLength: team.CycleLength, Timezone: team.Timezone,
		RequiredPerCycle: team.RequiredPerCycle, AccuracyGoal: team.AccuracyGoal,
	}
	cycle.StartsAt, cycle.EndsAt = teamCalendar.findPeriodContaining(startsAt, now)
	return cycle, nil
}

// state is a team with its open cycle.
type state struct {
	team  model.Team
	cycle model.Cycle
	// isAutoPilotOn is false from the moment the Pro plan lapses, whatever team.Autopilot holds.
	isAutoPilotOn bool
}

func (s *Service) loadState(db *gorm.DB, teamID uuid.UUID, locking ...clause.Expression) (state, error) {
	var loaded state
	err := db.Clauses(locking...).Take(&loaded.team, "id = ?", teamID).Error
	if err != nil {
		return state{}, fmt.Errorf("load team %s: %w", teamID, err)
	}
	if loaded.team.Autopilot {
		var entitlement model.Entitlement
		if err := db.Find(&entitlement, "team_id = ?", teamID).Error; err != nil {
			return state{}, fmt.Errorf("load entitlement of team %s: %w", teamID, err)
		}
		loaded.isAutoPilotOn = entitlement.GrantsPro(s.Clock.Now())
	}
	loaded.cycle, err = leaderboard.LoadOpenCycle(db, teamID)
	return loaded, err
}

func (s *Service) lockState(tx *gorm.DB, teamID uuid.UUID) (state, error) {
	return s.loadState(tx, teamID, database.ForUpdate)
}

// hasEnded reports whether cycle only awaits closing. Its result must no longer change.
func (s *Service) hasEnded(cycle model.Cycle) bool {
	return !s.Clock.Now().Before(cycle.EndsAt)
}

// lockAgainstAttempts waits for the attempts being stored in the cycle and blocks new ones until tx ends.
func lockAgainstAttempts(tx *gorm.DB, cycleID uuid.UUID) error {
	return tx.Exec("SELECT FROM cycles WHERE id = ? FOR UPDATE", cycleID).Error
}
