package realtime_test

import (
	"errors"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/test/apitest"
)

func hasResource(resource realtime.Resource) func(realtime.SocketMessage) bool {
	return func(message realtime.SocketMessage) bool { return slices.Contains(message.Resources, resource) }
}

func TestSocketRequiresAValidToken(t *testing.T) {
	t.Parallel()

	_, err := apitest.Start(t).NewClientWithToken("invalid").DialSocket()

	require.ErrorContains(t, err, "bad handshake")
}

func TestSocketReceivesOnlyItsOwnTeamsEvents(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()
	socket := team.OpenSocket(team.Admin.Client)

	server.Resources.Events.Publish(server.DB, otherTeam.ID, realtime.ResourceGaps)
	server.FlushEvents()
	server.Resources.Events.Publish(server.DB, team.ID, realtime.ResourceGaps)

	require.Equal(t, team.ID, socket.WaitForMessage(hasResource(realtime.ResourceGaps)).TeamID)
}

func TestRolledBackChangeIsNotPublished(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	socket := team.OpenSocket(team.Admin.Client)

	require.Error(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		server.Resources.Events.Publish(tx, team.ID, realtime.ResourceContent)
		return errors.New("rollback")
	}))
	server.Resources.Events.Publish(server.DB, team.ID, realtime.ResourceGaps)

	socket.WaitForMessage(func(message realtime.SocketMessage) bool {
		require.NotContains(t, message.Resources, realtime.ResourceContent)
		return hasResource(realtime.ResourceGaps)(message)
	})
}

func TestSocketReceivesPushes(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	socket := team.OpenSocket(team.Admin.Client)

	team.AddStaff("Ana")

	message := socket.WaitForMessage(func(message realtime.SocketMessage) bool { return message.Push != nil })
	require.Equal(t, "Ana joined", message.Push.Title)
}

func TestRemovingAMemberClosesTheirSocket(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")
	socket := team.OpenSocket(ana.Client)

	team.Admin.Delete(team.BuildPath("/members/%s", ana.MembershipID)).RequireOK()

	socket.RequireClosed()
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	socket := team.OpenSocket(team.Admin.Client)

	server.Stop()

	socket.RequireClosed()
}
