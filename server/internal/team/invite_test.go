package team_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func join(client *apitest.Client, code string) apitest.Response {
	return client.Post("/teams/join", apitest.Object{"code": code})
}

func TestInviteCodeAvoidsLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	for range 30 {
		updated := apitest.Decode[api.Team](team.Admin.Post(team.BuildPath("/invite-code"), nil))
		require.Regexp(t, `^[^0O1IL5S8Ba-z]{6}$`, updated.InviteCode)
	}
}

func TestJoinIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	typedCode := " " + strings.ToLower(team.InviteCode[:3]) + " - " + team.InviteCode[3:]

	joined := apitest.Decode[api.Team](join(server.CreateUser("Ana"), typedCode))

	require.Equal(t, team.ID, joined.ID)
	require.Equal(t, model.RoleStaff, joined.Role)
}

func TestStaffDoNotReceiveTheInviteCode(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	response := team.AddStaff("Ana").Get("/teams")

	response.RequireOK()
	require.NotContains(t, string(response.Body), team.InviteCode)
}

func TestJoiningTwiceKeepsTheRole(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	joined := apitest.Decode[api.Team](join(team.Admin.Client, team.InviteCode))

	require.Equal(t, model.RoleAdmin, joined.Role)
}

func TestRegeneratingInvalidatesTheOldCode(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()

	team.Admin.Post(team.BuildPath("/invite-code"), nil).RequireOK()

	join(server.CreateUser("Ana"), team.InviteCode).RequireFieldError("code", "invite_code_unknown")
}

func TestJoinNotifiesTheAdmins(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	team.AddStaff("Ana Ruiz")

	notifications := apitest.Decode[api.NotificationList](team.Admin.Get("/me/notifications")).Items
	require.Len(t, notifications, 1)
	require.Equal(t, "Ana Ruiz joined", notifications[0].Title)
}

func TestGuessingInviteCodesIsThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	guesser := server.CreateUser("Ana")

	for range 10 {
		join(guesser, "000000").RequireFieldError("code", "invite_code_unknown")
	}

	join(guesser, team.InviteCode).RequireError(http.StatusTooManyRequests, "rate_limited")
}
