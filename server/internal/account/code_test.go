package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

const wrongCode = "abcdef"

func TestSignUpCodeConfirmsTheAddress(t *testing.T) {
	f := setUp(t)
	require.False(t, f.session.User.EmailConfirmed)

	require.True(t, f.confirmEmail().EmailConfirmed)
}

func TestMagicLinkKeepsThePasswordOfAConfirmedAccount(t *testing.T) {
	f := setUp(t)
	f.confirmEmail()

	session := apitest.Decode[api.Session](f.redeem(f.requestCode()))

	require.False(t, session.PasswordRevoked)
	f.logIn(email, password).RequireOK()
}

func TestMagicLinkLocksOutWhoeverRegisteredAnUnconfirmedAddress(t *testing.T) {
	f := setUp(t)

	session := apitest.Decode[api.Session](f.redeem(f.requestCode()))

	require.True(t, session.PasswordRevoked)
	f.getProfile(f.session).RequireError(http.StatusUnauthorized, "unauthenticated")
	f.logIn(email, password).RequireFieldError("password", "invalid_credentials")
}

func TestAccountWithoutAPasswordCanSetOne(t *testing.T) {
	f := setUp(t)
	session := apitest.Decode[api.Session](f.redeem(f.requestCode()))

	f.NewClientWithToken(session.AccessToken).Put("/me/password", apitest.Object{"password": "another password"}).RequireOK()

	f.logIn(email, "another password").RequireOK()
}

func TestCodeIsNotStoredAsText(t *testing.T) {
	f := setUp(t)

	code := f.requestCode()

	require.Zero(t, f.CountRows("email_codes", "position(convert_to(?, 'UTF8') IN code_hash) > 0", code))
}

func TestCodeIsSingleUse(t *testing.T) {
	f := setUp(t)
	code := f.requestCode()
	f.redeem(code).RequireOK()

	f.redeem(code).RequireFieldError("code", "invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := setUp(t)
	code := f.requestCode()

	f.Clock.Advance(10 * time.Minute)

	f.redeem(code).RequireFieldError("code", "invalid_code")
}

func TestCodeWorksOnTheFifthTry(t *testing.T) {
	f := setUp(t)
	code := f.requestCode()
	for range 4 {
		f.redeem(wrongCode)
	}

	f.redeem(code).RequireOK()
}

func TestCodeIsSpentAfterFiveWrongTries(t *testing.T) {
	f := setUp(t)
	code := f.requestCode()
	for range 5 {
		f.redeem(wrongCode)
	}

	f.redeem(code).RequireFieldError("code", "invalid_code")
}

func TestGuessingCodesIsThrottledAcrossNewCodes(t *testing.T) {
	f := setUp(t)
	for range 20 {
		f.redeem(wrongCode)
	}

	f.redeem(f.requestCode()).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestOpeningTheLinkDoesNotSpendTheCode(t *testing.T) {
	f := setUp(t)
	code := f.requestCode()
	linkPath := regexp.MustCompile(`/open/sign-in\S+`).FindString(f.Mailer.ListMessages(email)[1].Body)

	page := f.Anonymous().Get(linkPath)

	require.Contains(t, string(page.Body), "truebite://sign-in?code="+code)
	f.redeem(code).RequireOK()
}

func TestMagicLinkForAnUnknownAddressSucceedsWithoutMail(t *testing.T) {
	f := setUp(t)

	f.Anonymous().Post("/auth/magic-link", apitest.Object{"email": "nobody@example.com"}).RequireOK()

	f.WaitForJobs()
	require.Empty(t, f.Mailer.ListMessages("nobody@example.com"))
}

func TestRequestingCodesIsThrottled(t *testing.T) {
	f := setUp(t)
	for range 5 {
		f.Anonymous().Post("/auth/magic-link", apitest.Object{"email": email}).RequireOK()
	}

	f.Anonymous().Post("/auth/magic-link", apitest.Object{"email": email}).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestPasswordResetReplacesThePasswordAndRevokesOtherSessions(t *testing.T) {
	f := setUp(t)

	f.Anonymous().Post("/auth/password-reset", apitest.Object{"email": email, "code": f.requestCode(), "password": "another password"}).RequireOK()

	f.logIn(email, "another password").RequireOK()
	f.getProfile(f.session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestMailUsesTheRecipientsLanguage(t *testing.T) {
	f := setUp(t)
	client := f.Anonymous()
	client.Language = model.Spanish

	signUp(client, "luz@example.com", password).RequireOK()

	f.WaitForJobs()
	require.Contains(t, f.Mailer.ListMessages("luz@example.com")[0].Subject, "confirma tu correo")
}
