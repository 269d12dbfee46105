package main

import (
	"io"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/test/apitest"
)

const receiptSecret = "a receipt secret of at least 32 bytes"

func TestIssuedReceiptActivatesProForTheGivenDays(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(deps *app.Dependencies) { deps.Config.ReceiptSecret = receiptSecret })
	team := server.CreateTeam()
	now := server.Clock.Now()
	var output strings.Builder

	require.NoError(t, issueReceipt(&output, []string{"-team", team.ID.String(), "-days", "30"}, receiptSecret, now))

	entitlement := apitest.Decode[api.Entitlement](team.Admin.Post(team.BuildPath("/receipts"), apitest.Object{"receipt": output.String()}))
	require.True(t, entitlement.Pro)
	require.WithinDuration(t, now.AddDate(0, 0, 30), *entitlement.ExpiresAt, time.Second)
}

func TestIssueReceiptRejectsBadInput(t *testing.T) {
	t.Parallel()
	teamID := uuid.NewString()
	cases := []struct {
		arguments       []string
		secret          string
		expectedMessage string
	}{
		{[]string{"-team", "Harbor Grill"}, receiptSecret, "expected a team ID"},
		{[]string{"-team", teamID, "-days", "0"}, receiptSecret, "-days is 0"},
		{[]string{"-team", teamID}, "", "RECEIPT_SECRET is not set"},
	}
	for _, testCase := range cases {
		err := issueReceipt(io.Discard, testCase.arguments, testCase.secret, time.Now())

		require.ErrorContains(t, err, testCase.expectedMessage)
	}
}
