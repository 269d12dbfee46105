package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/test/apitest"
)

// revokePasswordDuring commits the revocation of the password after the request has verified it.
func (f fixture) revokePasswordDuring(send func() apitest.Response) apitest.Response {
	f.WaitForJobs()
	revocation := f.BeginTransaction("SELECT FROM users FOR UPDATE")
	response := f.StartBlockedRequest(send)
	require.NoError(f.t, revocation.Exec("UPDATE users SET password_hash = NULL").Error)
	require.NoError(f.t, revocation.Exec("DELETE FROM sessions").Error)
	require.NoError(f.t, revocation.Commit().Error)
	return <-response
}

func TestLoginInProgressFailsWhenThePasswordIsRevoked(t *testing.T) {
	f := setUp(t)

	response := f.revokePasswordDuring(func() apitest.Response { return f.logIn(email, password) })

	response.RequireFieldError("password", "invalid_credentials")
}

func TestPasswordChangeInProgressFailsWhenThePasswordIsRevoked(t *testing.T) {
	f := setUp(t)

	response := f.revokePasswordDuring(func() apitest.Response {
		return f.NewClientWithToken(f.session.AccessToken).Put("/me/password", apitest.Object{"currentPassword": password, "password": "another password"})
	})

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountDeletionDoesNotDeadlockWithANotificationToTheUser(t *testing.T) {
	f := setUp(t)
	team := f.CreateTeam()
	member := team.AddStaff("Ben")
	closing := f.BeginTransaction("SELECT FROM teams FOR NO KEY UPDATE")
	response := f.StartBlockedRequest(func() apitest.Response { return member.Delete("/me") })

	event := notification.Event{TeamID: team.ID, Kind: model.KindQuizDue, Key: "quiz_due:2"}
	require.NoError(t, f.Services.Notifications.Notify(closing, event, []uuid.UUID{member.User.ID}))
	require.NoError(t, closing.Commit().Error)

	(<-response).RequireOK()
}

func TestAccountDeletionErasesTheStandingOfAnAttemptInProgress(t *testing.T) {
	f := setUp(t)
	team := f.CreateTeam()
	member := team.AddStaff("Ben")
	standing := model.Standing{CycleID: team.GetLeaderboard().Cycle.ID, MembershipID: &member.MembershipID, QuizCount: 1}
	attempt := f.BeginTransaction("SELECT FROM memberships WHERE id = ? FOR NO KEY UPDATE", member.MembershipID)
	response := f.StartBlockedRequest(func() apitest.Response { return member.Delete("/me") })

	require.NoError(t, attempt.Create(&standing).Error)
	require.NoError(t, attempt.Commit().Error)

	(<-response).RequireOK()
	require.Zero(t, f.CountRows("standings", "true"))
}
