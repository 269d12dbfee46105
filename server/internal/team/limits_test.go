package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/test/apitest"
)

func TestTeamHasAtMost1000Members(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	require.NoError(t, server.DB.Exec(`
		WITH new_users AS (
			INSERT INTO users (email, display_name, language, created_at)
			SELECT number || '@example.com', 'Staff', 'en', now() FROM generate_series(1, 998) AS number RETURNING id
		)
		INSERT INTO memberships (team_id, user_id, role, status, join_order, created_at)
		SELECT ?, id, 'staff', 'active', row_number() OVER (), now() FROM new_users`, team.ID).Error)
	team.AddStaff("Ana")

	response := server.CreateUser("Ben").Post("/teams/join", apitest.Object{"code": team.InviteCode})

	response.RequireError(http.StatusConflict, "team_full")
}

func TestUserBelongsToAtMost50Teams(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateUser("Ana")
	request := apitest.Object{"name": "Harbor Grill", "restaurantType": "casual", "timezone": "America/New_York"}
	for range 50 {
		user.Post("/teams", request).RequireOK()
	}

	user.Post("/teams", request).RequireError(http.StatusConflict, "too_many_teams")
}
