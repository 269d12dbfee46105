package guards

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/test/apitest"
)

// createRestaurantWithHistory adds a closed cycle that the staff member won, and an attempt in the next one.
func createRestaurantWithHistory(t *testing.T, server *apitest.Server) *restaurant {
	target := createRestaurant(t, server, "Zanzibar")
	server.Clock.Advance(8 * 24 * time.Hour)
	server.RunScheduledTasks()
	target.TakeQuiz(target.staff, target.ids["quiz"], 0)
	target.staff.Put("/me/push-token", apitest.Object{"token": "phone-1"}).RequireOK()
	target.staff.Post("/me/email-confirmation", nil).RequireOK()
	server.WaitForJobs()
	return target
}

func TestAccountDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurantWithHistory(t, server)
	staff := target.staff
	// The display name is also part of the member's report comment and assistant question.
	traces := []string{staff.User.ID.String(), staff.MembershipID.String(), staff.User.Email, staff.User.DisplayName, "bicycles", "phone-1"}
	for _, trace := range traces {
		require.NotEmpty(t, findRows(t, server, trace), trace)
	}

	staff.Delete("/me").RequireOK()

	require.Empty(t, findRows(t, server, traces...))
}

func TestAccountDeletionKeepsAnAnonymousRowInClosedStandingsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurantWithHistory(t, server)

	target.staff.Delete("/me").RequireOK()

	require.Equal(t, 1, server.CountRows("standings", "membership_id IS NULL"))
	require.Equal(t, 1, server.CountRows("standings", "membership_id IS NULL AND final_rank = 1"))
}

func TestDeletedAccountsTokenStopsWorking(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateUser("Ana")

	user.Delete("/me").RequireOK()

	user.Get("/teams").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestTeamDeletionLeavesOnlyFinishedJobs(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurantWithHistory(t, server)

	target.Admin.Delete(target.BuildPath("?name=harbor+grill")).RequireOK()

	for _, row := range target.snapshotRows(t, server) {
		require.Regexp(t, `^river_job\(`, row)
	}
}
