// Package dataset generates large teams with history directly in PostgreSQL, for benchmarks and fault tests.
package dataset

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

//go:embed teams.sql
var teamsScript string

// Shape is the size of the generated teams. Each has one admin and the Pro plan.
type Shape struct {
	TeamCount        int
	StaffCount       int
	TopicCount       int
	QuizCount        int
	DueQuizCount     int
	ClosedCycleCount int
	// IsOpenCyclePlayed adds attempts to the open cycle too.
	IsOpenCyclePlayed bool
}

// Team is a generated team with what a client needs to call the API.
type Team struct {
	Cycle      model.Cycle
	DueQuizzes []model.Quiz
	Admin      model.Membership
	Staff      []model.Membership
}

// Generate inserts teams whose open cycle began an hour ago.
func Generate(ctx context.Context, db *gorm.DB, shape Shape) ([]Team, error) {
	var teamIDs []uuid.UUID
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(fmt.Sprintf(`
			CREATE TEMPORARY TABLE shape ON COMMIT DROP AS
			SELECT %d AS team_count, %d AS staff_count, %d AS topic_count, %d AS quiz_count, %d AS due_quiz_count,
				%d AS closed_cycle_count, %t AS is_open_cycle_played, to_timestamp(%d) AS open_cycle_start;
			ANALYZE shape; SET LOCAL work_mem = '64MB'`,
			shape.TeamCount, shape.StaffCount, shape.TopicCount, shape.QuizCount, shape.DueQuizCount,
			shape.ClosedCycleCount, shape.IsOpenCyclePlayed, time.Now().Add(-time.Hour).Unix())).Error
		if err != nil {
			return err
		}
		if err := tx.Exec(teamsScript).Error; err != nil {
			return err
		}
		return tx.Table("new_teams").Pluck("id", &teamIDs).Error
	})
	if err != nil {
		return nil, fmt.Errorf("generate teams of shape %+v: %w", shape, err)
	}
	return loadTeams(db.WithContext(ctx), teamIDs)
}

func loadTeams(db *gorm.DB, teamIDs model.IDList) ([]Team, error) {
	var cycles []model.Cycle
	var quizzes []model.Quiz
	var memberships []model.Membership
	err := errors.Join(
		db.Find(&cycles, "team_id = ANY(?) AND status = 'open'", teamIDs).Error,
		db.Find(&quizzes, "team_id = ANY(?) AND status = 'active'", teamIDs).Error,
		db.Find(&memberships, "team_id = ANY(?)", teamIDs).Error,
	)
	if err != nil {
		return nil, err
	}
	teams := make([]Team, len(cycles))
	teamsByID := map[uuid.UUID]*Team{}
	for index, cycle := range cycles {
		teams[index].Cycle = cycle
		teamsByID[cycle.TeamID] = &teams[index]
	}
	for _, quiz := range quizzes {
		team := teamsByID[quiz.TeamID]
		team.DueQuizzes = append(team.DueQuizzes, quiz)
	}
	for _, membership := range memberships {
		if team := teamsByID[membership.TeamID]; membership.Role == model.RoleAdmin {
			team.Admin = membership
		} else {
			team.Staff = append(team.Staff, membership)
		}
	}
	return teams, nil
}
