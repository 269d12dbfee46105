package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/dev/devenv"
	"truebite.app/server/dev/seed"
	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestSeed(t *testing.T) {
	server := apitest.Start(t)
	cfg, err := devenv.LoadConfig()
	require.NoError(t, err)
	options := seed.Options{
		SetTime:       server.SetTime,
		ReceiptSecret: cfg.ReceiptSecret,
	}
	require.NoError(t, seed.Run(t.Context(), server.App, options))
	signIn, err := server.Services.Accounts.LogIn(t.Context(), seed.AdminEmail, seed.Password, "127.0.0.1")
	require.NoError(t, err)
	admin := server.NewClientWithToken(signIn.Tokens.Access)
	grill := apitest.Decode[api.TeamList](admin.Get("/teams")).Items[0]
	teamPath := "/teams/" + grill.ID.String()

	t.Run("the admin's first team has the documented invite code", func(t *testing.T) {
		assert.Equal(t, seed.InviteCode, grill.InviteCode)
	})
	t.Run("every closed cycle has a winner", func(t *testing.T) {
		pastCycles := apitest.Decode[api.PastCyclePage](admin.Get(teamPath + "/cycles")).Items
		require.Len(t, pastCycles, 9)
		for _, past := range pastCycles {
			assert.NotNil(t, past.Winner, "cycle %d", past.Cycle.Index)
		}
	})
	t.Run("the open cycle shows each kind of row", func(t *testing.T) {
		var statuses []model.MemberStatus
		for _, entry := range apitest.Decode[api.Leaderboard](admin.Get(teamPath + "/leaderboard")).Entries {
			statuses = append(statuses, entry.Status)
		}
		assert.Subset(t, statuses, []model.MemberStatus{model.MemberMetGoal, model.MemberBelowGoal, model.MemberIncomplete, model.MemberResting})
	})
	t.Run("the manuals give answers, gaps and drafts", func(t *testing.T) {
		server.WaitForJobs()
		assert.Equal(t, 2, server.CountRows("assistant_messages", "source_document_id IS NOT NULL"))
		assert.Equal(t, 3, server.CountRows("gap_reports", "true"))
		assert.NotZero(t, server.CountRows("questions", "status = 'draft'"))
	})
	t.Run("a second run adds nothing", func(t *testing.T) {
		require.NoError(t, seed.Run(t.Context(), server.App, options))
		assert.Equal(t, 2, server.CountRows("teams", "true"))
	})
}
