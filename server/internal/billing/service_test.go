package billing_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/billing"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/test/apitest"
)

const (
	receiptSecret = "a receipt secret of at least 32 bytes"
	day           = 24 * time.Hour
)

type fixture struct {
	t      *testing.T
	server *apitest.Server
	team   *apitest.Team
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t, func(deps *app.Dependencies) { deps.Config.ReceiptSecret = receiptSecret })
	return fixture{t: t, server: server, team: server.CreateTeam()}
}

func (f fixture) signReceipt(secret string, lifetime time.Duration) string {
	now := f.server.Clock.Now()
	signed, err := billing.SignReceipt([]byte(secret), billing.Receipt{TeamID: f.team.ID, IssuedAt: now, ExpiresAt: now.Add(lifetime)})
	require.NoError(f.t, err)
	return signed
}

func (f fixture) redeem(receipt string) apitest.Response {
	return f.team.Admin.Post(f.team.BuildPath("/receipts"), apitest.Object{"receipt": receipt})
}

func (f fixture) getTeam() api.Team {
	return apitest.Decode[api.TeamList](f.team.Admin.Get("/teams")).Items[0]
}

func (f fixture) enableAutopilot() {
	require.NoError(f.t, f.server.DB.Model(&model.Team{ID: f.team.ID}).Update("autopilot", true).Error)
}

func TestNewTeamHasNoEntitlement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Zero(t, apitest.Decode[api.Entitlement](f.team.Admin.Get(f.team.BuildPath("/entitlement"))))
}

func TestRedeemingAReceiptGrantsPro(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.redeem(f.signReceipt(receiptSecret, day)).RequireOK()

	require.Equal(t, "pro", f.getTeam().Plan)
}

func TestRedeemIgnoresLineWrapping(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	receipt := f.signReceipt(receiptSecret, day)

	entitlement := apitest.Decode[api.Entitlement](f.redeem(" " + receipt[:72] + "\r\n" + receipt[72:]))

	require.True(t, entitlement.Pro)
}

func TestAdminCannotGrantProWithTheirOwnSignature(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.redeem(f.signReceipt("the admin's own secret", day)).RequireFieldError("receipt", "receipt_invalid")

	require.Equal(t, "free", f.getTeam().Plan)
}

func TestReceiptDoesNotWorkForAnotherTeam(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	other := f.server.CreateTeam()

	response := other.Admin.Post(other.BuildPath("/receipts"), apitest.Object{"receipt": f.signReceipt(receiptSecret, day)})

	response.RequireFieldError("receipt", "receipt_wrong_team")
}

func TestStaffCannotRedeem(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.team.AddStaff("Ana").Post(f.team.BuildPath("/receipts"), apitest.Object{"receipt": f.signReceipt(receiptSecret, day)})

	response.RequireError(http.StatusForbidden, "admin_required")
}

func TestOlderReceiptDoesNotReplaceARenewal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	older := f.signReceipt(receiptSecret, 30*day)
	f.redeem(older).RequireOK()
	f.server.Clock.Advance(day)
	f.redeem(f.signReceipt(receiptSecret, 60*day)).RequireOK()

	entitlement := apitest.Decode[api.Entitlement](f.redeem(older))

	require.WithinDuration(t, f.server.Clock.Now().Add(60*day), *entitlement.ExpiresAt, time.Second)
}

func TestOlderValidReceiptReplacesAnExpiredOne(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	older := f.signReceipt(receiptSecret, 30*day)
	f.server.Clock.Advance(day)
	f.redeem(f.signReceipt(receiptSecret, day)).RequireOK()
	f.server.Clock.Advance(day)

	require.True(t, apitest.Decode[api.Entitlement](f.redeem(older)).Pro)
}

func TestProEndsAtTheExpiryBeforeTheLapseTaskRuns(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.redeem(f.signReceipt(receiptSecret, day)).RequireOK()

	f.server.Clock.Advance(day)

	require.False(t, apitest.Decode[api.Entitlement](f.team.Admin.Get(f.team.BuildPath("/entitlement"))).Pro)
}

func TestLapseTurnsAutopilotOffOnlyAfterTheExpiry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.redeem(f.signReceipt(receiptSecret, 2*day)).RequireOK()
	f.enableAutopilot()

	f.server.Clock.Advance(day)
	f.server.RunScheduledTasks()
	require.Equal(t, 1, f.server.CountRows("teams", "autopilot"))

	f.server.Clock.Advance(day)
	f.server.RunScheduledTasks()
	require.Zero(t, f.server.CountRows("teams", "autopilot"))
}

func TestUpgradeReachesConnectedPhones(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	staff := f.server.CreateUser("Ana")
	// Joining closes the user's sockets, so the test waits for that before it connects.
	socket, err := staff.DialSocket()
	require.NoError(t, err)
	staff.Post("/teams/join", apitest.Object{"code": f.team.InviteCode}).RequireOK()
	socket.RequireClosed()
	socket, err = staff.DialSocket()
	require.NoError(t, err)

	f.redeem(f.signReceipt(receiptSecret, day)).RequireOK()

	message := socket.WaitForMessage(func(message realtime.SocketMessage) bool {
		return slices.Contains(message.Resources, realtime.ResourceTeam)
	})
	require.Equal(t, f.team.ID, message.TeamID)
}
