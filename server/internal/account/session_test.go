package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	f := setUp(t)

	f.Clock.Advance(15 * time.Minute)

	f.getProfile(f.session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokenIsNotAnAccessToken(t *testing.T) {
	f := setUp(t)

	f.NewClientWithToken(f.session.RefreshToken).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshRotatesTheRefreshToken(t *testing.T) {
	f := setUp(t)

	refreshed := apitest.Decode[api.Session](f.refresh(f.session.RefreshToken))

	require.NotEqual(t, f.session.RefreshToken, refreshed.RefreshToken)
	f.getProfile(refreshed).RequireOK()
}

func TestRefreshCanBeRetriedAfterALostResponse(t *testing.T) {
	f := setUp(t)
	f.refresh(f.session.RefreshToken).RequireOK()
	f.Clock.Advance(48 * time.Hour)

	retried := apitest.Decode[api.Session](f.refresh(f.session.RefreshToken))

	f.getProfile(retried).RequireOK()
}

func TestReusingARotatedTokenRevokesTheSession(t *testing.T) {
	f := setUp(t)
	refreshed := apitest.Decode[api.Session](f.refresh(f.session.RefreshToken))
	f.getProfile(refreshed).RequireOK()

	f.refresh(f.session.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")

	f.refresh(refreshed.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesTheAccessTokenAtOnce(t *testing.T) {
	f := setUp(t)

	f.Anonymous().Post("/auth/logout", apitest.Object{"refreshToken": f.session.RefreshToken}).RequireOK()

	f.getProfile(f.session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutUnregistersThePushToken(t *testing.T) {
	f := setUp(t)
	f.NewClientWithToken(f.session.AccessToken).Put("/me/push-token", apitest.Object{"token": "phone-1"}).RequireOK()
	require.Equal(t, 1, f.CountRows("push_tokens", "true"))

	f.Anonymous().Post("/auth/logout", apitest.Object{"refreshToken": f.session.RefreshToken}).RequireOK()

	require.Zero(t, f.CountRows("push_tokens", "true"))
}

func TestCleanUpDeletesExpiredCodesAndSessions(t *testing.T) {
	f := setUp(t)
	f.WaitForJobs()
	f.Clock.Advance(180 * 24 * time.Hour)
	f.logIn(email, password).RequireOK()

	f.RunScheduledTasks()

	require.Equal(t, 1, f.CountRows("sessions", "true"))
	require.Zero(t, f.CountRows("email_codes", "true"))
}
