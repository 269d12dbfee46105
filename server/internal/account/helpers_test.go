package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

const (
	email    = "ana@example.com"
	password = "correct horse"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// fixture is a server with one signed-up, unconfirmed account.
type fixture struct {
	*apitest.Server
	t       *testing.T
	session api.Session
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.Start(t)
	return fixture{Server: server, t: t, session: apitest.Decode[api.Session](signUp(server.Anonymous(), email, password))}
}

func signUp(client *apitest.Client, email, password string) apitest.Response {
	return client.Post("/auth/signup", apitest.Object{"displayName": "Ana Ruiz", "email": email, "password": password})
}

func (f fixture) logIn(email, password string) apitest.Response {
	return f.Anonymous().Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func (f fixture) refresh(refreshToken string) apitest.Response {
	return f.Anonymous().Post("/auth/refresh", apitest.Object{"refreshToken": refreshToken})
}

func (f fixture) getProfile(session api.Session) apitest.Response {
	return f.NewClientWithToken(session.AccessToken).Get("/me")
}

func (f fixture) readLastCode() string {
	f.WaitForJobs()
	messages := f.Mailer.ListMessages(email)
	require.NotEmpty(f.t, messages)
	return codePattern.FindString(messages[len(messages)-1].Subject)
}

func (f fixture) requestCode() string {
	f.WaitForJobs()
	f.Anonymous().Post("/auth/magic-link", apitest.Object{"email": email}).RequireOK()
	return f.readLastCode()
}

func (f fixture) redeem(code string) apitest.Response {
	return f.Anonymous().Post("/auth/magic-link/redeem", apitest.Object{"email": email, "code": code})
}

func (f fixture) confirmEmail() api.User {
	client := f.NewClientWithToken(f.session.AccessToken)
	return apitest.Decode[api.User](client.Post("/me/email-confirmation/redeem", apitest.Object{"code": f.readLastCode()}))
}
