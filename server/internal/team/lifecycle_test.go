package team_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func createTeam(client *apitest.Client, name, timezone string) apitest.Response {
	return client.Post("/teams", apitest.Object{"name": name, "restaurantType": "cafe", "timezone": timezone})
}

func TestNewTeamHasTheDefaultSettings(t *testing.T) {
	t.Parallel()
	creator := apitest.Start(t).CreateUser("Luz")

	team := apitest.Decode[api.Team](createTeam(creator, " Café Luz ", "America/Mexico_City"))

	require.Equal(t, api.Team{
		ID: team.ID, MembershipID: team.MembershipID, InviteCode: team.InviteCode, InviteURL: team.InviteURL,
		Name: "Café Luz", RestaurantType: "cafe", Role: model.RoleAdmin, MemberCount: 1, Plan: "free",
		Timezone: "America/Mexico_City", CycleLength: model.Weekly, RequiredPerCycle: 1, AccuracyGoal: 80,
	}, team)
}

func TestCreatingATeamOpensItsFirstCycle(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	team := server.CreateTeam()

	require.Equal(t, 1, server.CountRows("cycles", "team_id = ? AND index = 1 AND status = 'open'", team.ID))
}

func TestCreateTeamNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	creator := apitest.Start(t).CreateUser("Luz")

	createTeam(creator, "   ", "UTC").RequireFieldError("name", "required")
	createTeam(creator, "Café Luz", "Mars/Olympus").RequireFieldError("timezone", "invalid_timezone")
}

func TestUserHasOneRolePerTeam(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).CreateTeam().AddStaff("Ana")
	createTeam(ana.Client, "Taquería Ana", "UTC").RequireOK()

	teams := apitest.Decode[api.TeamList](ana.Get("/teams")).Items

	require.Len(t, teams, 2)
	require.Equal(t, []model.Role{model.RoleStaff, model.RoleAdmin}, []model.Role{teams[0].Role, teams[1].Role})
}

func TestDeletingATeamRequiresItsName(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	team.Admin.Delete(team.BuildPath("?name=Harbor")).RequireFieldError("name", "team_name_mismatch")
}
