package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

func TestLoginIgnoresCaseAndSurroundingSpaceInEmail(t *testing.T) {
	f := setUp(t)

	session := apitest.Decode[api.Session](f.logIn("  Ana@Example.COM ", password))

	require.Equal(t, f.session.User.ID, session.User.ID)
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	f := setUp(t)
	cases := []struct{ email, password, expectedField, expectedCode string }{
		{"ANA@example.com", password, "email", "email_taken"},
		{"ben@example", password, "email", "invalid_email"},
		{"Ben <ben@example.com>", password, "email", "invalid_email"},
		{"", password, "email", "required"},
		{"ben@example.com", "1234567", "password", "too_short"},
		{"ben@example.com", strings.Repeat("ñ", 37), "password", "too_long"},
	}

	for _, testCase := range cases {
		signUp(f.Anonymous(), testCase.email, testCase.password).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestLoginDoesNotTruncateAPasswordTo72Bytes(t *testing.T) {
	f := setUp(t)
	longestPassword := strings.Repeat("ñ", 36)
	signUp(f.Anonymous(), "ben@example.com", longestPassword).RequireOK()

	f.logIn("ben@example.com", longestPassword+"x").RequireFieldError("password", "invalid_credentials")
}

func TestLoginDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	f := setUp(t)

	wrongPassword, unknownEmail := f.logIn(email, "wrong password"), f.logIn("nobody@example.com", password)

	wrongPassword.RequireFieldError("password", "invalid_credentials")
	require.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestGuessingAPasswordIsThrottledForFifteenMinutes(t *testing.T) {
	f := setUp(t)
	for range 10 {
		f.logIn(email, "wrong password")
	}

	f.logIn(email, password).RequireError(http.StatusTooManyRequests, "rate_limited")
	f.Clock.Advance(15 * time.Minute)
	f.logIn(email, password).RequireOK()
}

func TestSuccessfulLoginsAreNotThrottled(t *testing.T) {
	f := setUp(t)

	for range 15 {
		f.logIn(email, password).RequireOK()
	}
}

func TestChangingThePasswordRequiresTheCurrentOne(t *testing.T) {
	f := setUp(t)

	f.NewClientWithToken(f.session.AccessToken).Put("/me/password", apitest.Object{"password": "another password"}).
		RequireFieldError("currentPassword", "wrong_password")
}

func TestChangingThePasswordRevokesOnlyOtherSessions(t *testing.T) {
	f := setUp(t)
	otherSession := apitest.Decode[api.Session](f.logIn(email, password))

	f.NewClientWithToken(f.session.AccessToken).
		Put("/me/password", apitest.Object{"currentPassword": password, "password": "another password"}).RequireOK()

	f.getProfile(f.session).RequireOK()
	f.getProfile(otherSession).RequireError(http.StatusUnauthorized, "unauthenticated")
}
