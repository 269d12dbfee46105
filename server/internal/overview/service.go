// Package overview serves the admin's Home: who is behind, reminders and each person's history.
package overview

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/knowledge"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// Service is the overview service.
type Service struct {
	infra.Resources
	knowledge     *knowledge.Service
	notifications *notification.Service
}

// NewService returns the service.
func NewService(resources infra.Resources, knowledge *knowledge.Service, notifications *notification.Service) *Service {
	return &Service{Resources: resources, knowledge: knowledge, notifications: notifications}
}

// Member is an active staff member's progress in the open cycle.
type Member struct {
	leaderboard.Entry
	RequiredCount    int
	WasRemindedToday bool
}

// roster is the active staff in the open cycle, in leaderboard order.
type roster struct {
	team    model.Team
	cycle   model.Cycle
	members []Member
	// dayStart is the last midnight in the team's timezone.
	dayStart time.Time
}

func (s *Service) loadRoster(db *gorm.DB, teamID uuid.UUID) (roster, error) {
	cycle, err := leaderboard.LoadOpenCycle(db, teamID)
	if err != nil {
		return roster{}, err
	}
	entries, err := leaderboard.LoadEntries(db, cycle)
	if err != nil {
		return roster{}, err
	}
	var team model.Team
	if err := db.Take(&team, "id = ?", teamID).Error; err != nil {
		return roster{}, fmt.Errorf("load team %s: %w", teamID, err)
	}
	dayStart, err := s.computeDayStart(team)
	if err != nil {
		return roster{}, err
	}
	var remindedIDs []uuid.UUID
	err = db.Model(&model.Membership{}).Where("team_id = ? AND last_reminded_at >= ?", teamID, dayStart).Pluck("id", &remindedIDs).Error
	if err != nil {
		return roster{}, fmt.Errorf("load reminded members of team %s: %w", teamID, err)
	}

	result := roster{team: team, cycle: cycle, dayStart: dayStart}
	for _, entry := range entries {
		if !entry.IsFormer {
			result.members = append(result.members, Member{
				Entry: entry, RequiredCount: leaderboard.ComputeRequiredCount(cycle), WasRemindedToday: slices.Contains(remindedIDs, *entry.MembershipID),
			})
		}
	}
	return result, nil
}

func (s *Service) computeDayStart(team model.Team) (time.Time, error) {
	location, err := team.LoadLocation()
	if err != nil {
		return time.Time{}, err
	}
	year, month, day := s.Clock.Now().In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location), nil
}
