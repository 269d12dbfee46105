package team

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

const maxTeamsPerUser = 50

var (
	errTooManyTeams = apperror.New(apperror.KindConflict, "too_many_teams", fmt.Sprintf("a user can belong to at most %d teams", maxTeamsPerUser))
	errNameMismatch = apperror.NewFieldError("name", "team_name_mismatch", "name does not match the team's name")
)

// Details are the descriptive fields of a team.
type Details struct {
	Name           string
	RestaurantType string
}

// Create creates a team with the default settings, makes userID its admin and opens its first cycle.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, details Details, timezone string) (Summary, error) {
	name, err := apperror.RequireText("name", details.Name)
	if err != nil {
		return Summary{}, err
	}
	if err := cycle.ValidateTimezone(timezone); err != nil {
		return Summary{}, err
	}
	team := model.Team{
		Name: name, RestaurantType: details.RestaurantType, Timezone: timezone,
		CycleLength: model.Weekly, BoundaryHour: 4, BoundaryWeekday: time.Monday,
		RequiredPerCycle: 1, AccuracyGoal: 80, ActivePerCycle: 3,
	}
	membership := model.Membership{UserID: userID, Role: model.RoleAdmin, Status: model.MembershipActive}
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := checkTeamLimit(tx, userID); err != nil {
			return err
		}
		if team.InviteCode, err = generateUnusedInviteCode(tx); err != nil {
			return err
		}
		if err := tx.Create(&team).Error; err != nil {
			return err
		}
		membership.TeamID = team.ID
		if err := tx.Create(&membership).Error; err != nil {
			return err
		}
		s.Events.Disconnect(tx, userID)
		return s.cycles.OpenFirst(tx, team)
	})
	if err != nil {
		return Summary{}, err
	}
	return s.GetSummary(ctx, membership.ID)
}

// UpdateDetails renames the team and sets its restaurant type.
func (s *Service) UpdateDetails(ctx context.Context, teamID uuid.UUID, details Details) error {
	name, err := apperror.RequireText("name", details.Name)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	if err := db.Updates(&model.Team{ID: teamID, Name: name, RestaurantType: details.RestaurantType}).Error; err != nil {
		return err
	}
	s.Events.Publish(db, teamID, realtime.ResourceTeam)
	return nil
}

// Delete deletes the team and all its data when typedName matches its name.
func (s *Service) Delete(ctx context.Context, teamID uuid.UUID, typedName string) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		team, err := lockTeam(tx, teamID)
		if err != nil {
			return err
		}
		if !strings.EqualFold(strings.TrimSpace(typedName), team.Name) {
			return errNameMismatch
		}
		s.Events.Publish(tx, teamID, realtime.ResourceTeam)
		return tx.Delete(&team).Error
	})
}

// lockTeam serialises the changes to one team's memberships.
func lockTeam(tx *gorm.DB, teamID uuid.UUID) (model.Team, error) {
	var team model.Team
	err := tx.Clauses(database.ForUpdate).Take(&team, "id = ?", teamID).Error
	return team, err
}

func checkTeamLimit(tx *gorm.DB, userID uuid.UUID) error {
	teamIDs, err := listTeamIDs(tx, userID)
	if err == nil && len(teamIDs) >= maxTeamsPerUser {
		return errTooManyTeams
	}
	return err
}
