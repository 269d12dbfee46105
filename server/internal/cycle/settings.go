package cycle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

var errRequiredExceedsActive = apperror.NewFieldError("requiredPerCycle", "required_exceeds_active",
	"requiredPerCycle must not exceed activePerCycle while Auto-Pilot is on")

// Rules are the cycle settings of every plan.
type Rules struct {
	CycleLength      model.CycleLength
	Timezone         string
	BoundaryHour     int
	BoundaryWeekday  time.Weekday
	RequiredPerCycle int
	AccuracyGoal     int
}

// Settings are a team's cycle settings with the state that decides when a change applies.
type Settings struct {
	Rules              Rules
	AutoPilot          AutoPilot
	OpenCycle          model.Cycle
	HasCountedAttempts bool
}

// ValidateTimezone returns a field error unless timezone is an IANA timezone name.
func ValidateTimezone(timezone string) error {
	if _, err := time.LoadLocation(timezone); err != nil || timezone == "" || timezone == "Local" {
		return apperror.NewFieldError("timezone", "invalid_timezone", "timezone is not an IANA timezone name")
	}
	return nil
}

// GetSettings returns the team's cycle settings.
func (s *Service) GetSettings(ctx context.Context, teamID uuid.UUID) (Settings, error) {
	db := s.DB.WithContext(ctx)
	current, err := s.loadState(db, teamID)
	if err != nil {
		return Settings{}, err
	}
	team := current.team
	settings := Settings{
		Rules: Rules{
			CycleLength: team.CycleLength, Timezone: team.Timezone, BoundaryHour: team.BoundaryHour, BoundaryWeekday: team.BoundaryWeekday,
			RequiredPerCycle: team.RequiredPerCycle, AccuracyGoal: team.AccuracyGoal,
		},
		AutoPilot: AutoPilot{Enabled: current.isAutoPilotOn, ActivePerCycle: team.ActivePerCycle, RestInterval: team.RestInterval},
		OpenCycle: current.cycle,
	}
	settings.HasCountedAttempts, err = hasCountedAttempts(db, current.cycle.ID)
	return settings, err
}

// UpdateRules stores rules. The required count and the goal apply at once. The schedule
// applies at once while the open cycle has no counted attempt, otherwise from the next cycle.
func (s *Service) UpdateRules(ctx context.Context, teamID uuid.UUID, rules Rules) error {
	if err := ValidateTimezone(rules.Timezone); err != nil {
		return err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		current, err := s.lockState(tx, teamID)
		if err != nil {
			return err
		}
		team, cycle := current.team, current.cycle
		if current.isAutoPilotOn && rules.RequiredPerCycle > team.ActivePerCycle {
			return errRequiredExceedsActive
		}
		team.CycleLength, team.Timezone = rules.CycleLength, rules.Timezone
		team.BoundaryHour, team.BoundaryWeekday = rules.BoundaryHour, rules.BoundaryWeekday
		team.RequiredPerCycle, team.AccuracyGoal = rules.RequiredPerCycle, rules.AccuracyGoal
		team.ActivePerCycle = max(team.ActivePerCycle, rules.RequiredPerCycle)
		if err := s.saveTeam(tx, team); err != nil || s.hasEnded(cycle) {
			return err
		}

		cycle.RequiredPerCycle, cycle.AccuracyGoal = rules.RequiredPerCycle, rules.AccuracyGoal
		if !hasSameSchedule(team, current.team) {
			if cycle, err = s.rescheduleIfUnstarted(tx, cycle, team); err != nil {
				return err
			}
		}
		return tx.Save(&cycle).Error
	})
}

// rescheduleIfUnstarted returns cycle on team's schedule, or unchanged when it has a counted attempt.
func (s *Service) rescheduleIfUnstarted(tx *gorm.DB, cycle model.Cycle, team model.Team) (model.Cycle, error) {
	if err := lockAgainstAttempts(tx, cycle.ID); err != nil {
		return cycle, err
	}
	if isStarted, err := hasCountedAttempts(tx, cycle.ID); err != nil || isStarted {
		return cycle, err
	}
	teamCalendar, err := loadCalendar(team)
	if err != nil {
		return cycle, err
	}
	cycle.CycleLength, cycle.Timezone, cycle.ReminderSent = team.CycleLength, team.Timezone, false
	cycle.EndsAt = teamCalendar.computeRescheduledEnd(cycle.StartsAt, s.Clock.Now())
	return cycle, nil
}

func (s *Service) saveTeam(tx *gorm.DB, team model.Team) error {
	if err := tx.Save(&team).Error; err != nil {
		return fmt.Errorf("save settings of team %s: %w", team.ID, err)
	}
	// The knowledge maps are coloured by the accuracy goal.
	s.Events.Publish(tx, team.ID, realtime.ResourceTeam, realtime.ResourceProgress, realtime.ResourceKnowledge)
	return nil
}

func hasSameSchedule(a, b model.Team) bool {
	return a.CycleLength == b.CycleLength && a.Timezone == b.Timezone &&
		a.BoundaryHour == b.BoundaryHour && a.BoundaryWeekday == b.BoundaryWeekday
}

func hasCountedAttempts(db *gorm.DB, cycleID uuid.UUID) (bool, error) {
	var exists bool
	err := db.Raw("SELECT EXISTS (SELECT FROM standings WHERE cycle_id = ? AND quiz_count > 0)", cycleID).Scan(&exists).Error
	return exists, err
}
