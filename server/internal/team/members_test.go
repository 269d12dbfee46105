package team_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func setRole(team *apitest.Team, actor, target *apitest.Member, role model.Role) apitest.Response {
	return actor.Put(team.BuildPath("/members/%s/role", target.MembershipID), apitest.Object{"role": role})
}

func remove(team *apitest.Team, member *apitest.Member, query string) {
	team.Admin.Delete(team.BuildPath("/members/%s%s", member.MembershipID, query)).RequireOK()
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")

	remove(team, ana, "")

	require.Empty(t, apitest.Decode[api.TeamList](ana.Get("/teams")).Items)
	ana.Post(team.BuildPath("/leave"), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestRemovedMemberCannotRejoinWithTheSameCode(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")

	remove(team, ana, "")

	join(ana.Client, team.InviteCode).RequireFieldError("code", "invite_code_blocked")
}

func TestRejoiningWithANewCodeReusesTheMembershipAsStaff(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")
	setRole(team, team.Admin, ana, model.RoleAdmin).RequireOK()
	remove(team, ana, "?regenerateInviteCode=true")
	newCode := apitest.Decode[api.TeamList](team.Admin.Get("/teams")).Items[0].InviteCode

	rejoined := apitest.Decode[api.Team](join(ana.Client, newCode))

	require.Equal(t, ana.MembershipID, rejoined.MembershipID)
	require.Equal(t, model.RoleStaff, rejoined.Role)
}

func TestMemberWhoLeftCanRejoinWithTheSameCode(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")

	ana.Post(team.BuildPath("/leave"), nil).RequireOK()

	join(ana.Client, team.InviteCode).RequireOK()
}

func TestTeamCannotLoseItsLastAdmin(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	admin := team.Admin

	for _, response := range []apitest.Response{
		setRole(team, admin, admin, model.RoleStaff),
		admin.Delete(team.BuildPath("/members/%s", admin.MembershipID)),
		admin.Post(team.BuildPath("/leave"), nil),
		admin.Delete("/me"),
	} {
		response.RequireError(http.StatusConflict, "last_admin")
	}
}

func TestConcurrentDemotionAndAccountDeletionLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for range 10 {
		team := server.CreateTeam()
		second := team.AddStaff("Ana")
		setRole(team, team.Admin, second, model.RoleAdmin).RequireOK()

		var requests sync.WaitGroup
		requests.Go(func() { setRole(team, team.Admin, team.Admin, model.RoleStaff) })
		requests.Go(func() { second.Delete("/me") })
		requests.Wait()

		require.Equal(t, 1, server.CountRows("memberships", "team_id = ? AND role = 'admin' AND status = 'active'", team.ID))
	}
}

func TestMemberListHasAdminsFirstThenNamesInOrder(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	team.AddStaff("ben")
	team.AddStaff("Ana")

	members := apitest.Decode[api.MemberList](team.Admin.Get(team.BuildPath("/members"))).Items

	require.Len(t, members, 3)
	require.Equal(t, []string{"Morgan Ortiz", "Ana", "ben"}, []string{members[0].DisplayName, members[1].DisplayName, members[2].DisplayName})
}
