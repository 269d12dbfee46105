package api

import (
	"cmp"
	"context"

	"truebite.app/server/internal/account"
)

// Session is the result of signing in or refreshing.
type Session struct {
	AccessToken     string `json:"accessToken"`
	RefreshToken    string `json:"refreshToken"`
	User            User   `json:"user"`
	PasswordRevoked bool   `json:"passwordRevoked" doc:"A magic link proved an unconfirmed address and removed its password."`
}

// SignUpRequest creates an account.
type SignUpRequest struct {
	DisplayName string `json:"displayName" minLength:"1" maxLength:"60"`
	Email       string `json:"email" minLength:"1" maxLength:"254"`
	Password    string `json:"password" minLength:"8" maxLength:"72"`
}

// LoginRequest signs in with a password.
type LoginRequest struct {
	Email    string `json:"email" minLength:"1" maxLength:"254"`
	Password string `json:"password" minLength:"1" maxLength:"72"`
}

// MagicLinkRequest asks for a mailed code.
type MagicLinkRequest struct {
	Email  string             `json:"email" minLength:"1" maxLength:"254"`
	Reason account.MailReason `json:"reason,omitempty" enum:"sign_in,reset_password" doc:"Selects the wording; either code serves both purposes."`
}

// RedeemCodeRequest signs in with a mailed code.
type RedeemCodeRequest struct {
	Email string `json:"email" minLength:"1" maxLength:"254"`
	Code  string `json:"code" minLength:"6" maxLength:"12"`
}

// PasswordResetRequest sets a password with a mailed code.
type PasswordResetRequest struct {
	RedeemCodeRequest
	Password string `json:"password" minLength:"8" maxLength:"72"`
}

// RefreshRequest names a session by its refresh token.
type RefreshRequest struct {
	RefreshToken string `json:"refreshToken" maxLength:"1024"`
}

func (r *router) registerAuthRoutes() {
	register(r, route{ID: "signUp", Pattern: "POST /auth/signup", Summary: "Create an account", Access: accessPublic}, r.signUp)
	register(r, route{ID: "logIn", Pattern: "POST /auth/login", Summary: "Sign in with a password", Access: accessPublic}, r.logIn)
	registerEmpty(r, route{ID: "requestMagicLink", Pattern: "POST /auth/magic-link", Summary: "Mail a sign-in link and code", Access: accessPublic}, r.requestMagicLink)
	register(r, route{ID: "redeemMagicLink", Pattern: "POST /auth/magic-link/redeem", Summary: "Sign in with a mailed code", Access: accessPublic}, r.redeemMagicLink)
	register(r, route{ID: "resetPassword", Pattern: "POST /auth/password-reset", Summary: "Set a password with a mailed code", Access: accessPublic}, r.resetPassword)
	register(r, route{ID: "refreshSession", Pattern: "POST /auth/refresh", Summary: "Rotate the session's tokens", Access: accessPublic}, r.refreshSession)
	registerEmpty(r, route{ID: "logOut", Pattern: "POST /auth/logout", Summary: "Revoke the session", Access: accessPublic}, r.logOut)
}

func (r *router) signUp(ctx context.Context, c caller, input *bodyInput[SignUpRequest]) (Session, error) {
	return toSession(r.services.Accounts.SignUp(ctx, account.Registration{
		DisplayName: input.Body.DisplayName, Email: input.Body.Email, Password: input.Body.Password, Language: c.Language,
	}, c.IP))
}

func (r *router) logIn(ctx context.Context, c caller, input *bodyInput[LoginRequest]) (Session, error) {
	return toSession(r.services.Accounts.LogIn(ctx, input.Body.Email, input.Body.Password, c.IP))
}

func (r *router) requestMagicLink(ctx context.Context, c caller, input *bodyInput[MagicLinkRequest]) error {
	return r.services.Accounts.RequestCode(ctx, input.Body.Email, cmp.Or(input.Body.Reason, account.ReasonSignIn), c.IP)
}

func (r *router) redeemMagicLink(ctx context.Context, c caller, input *bodyInput[RedeemCodeRequest]) (Session, error) {
	return toSession(r.services.Accounts.RedeemMagicLink(ctx, input.Body.toCodeEntry(c)))
}

func (r *router) resetPassword(ctx context.Context, c caller, input *bodyInput[PasswordResetRequest]) (Session, error) {
	return toSession(r.services.Accounts.ResetPassword(ctx, input.Body.toCodeEntry(c), input.Body.Password))
}

func (r *router) refreshSession(ctx context.Context, _ caller, input *bodyInput[RefreshRequest]) (Session, error) {
	return toSession(r.services.Accounts.Refresh(ctx, input.Body.RefreshToken))
}

func (r *router) logOut(ctx context.Context, _ caller, input *bodyInput[RefreshRequest]) error {
	return r.services.Accounts.SignOut(ctx, input.Body.RefreshToken)
}

func (request RedeemCodeRequest) toCodeEntry(c caller) account.CodeEntry {
	return account.CodeEntry{Email: request.Email, Code: request.Code, ClientIP: c.IP}
}

func toSession(signIn account.SignIn, err error) (Session, error) {
	return Session{
		AccessToken: signIn.Tokens.Access, RefreshToken: signIn.Tokens.Refresh,
		User: toUser(signIn.User), PasswordRevoked: signIn.PasswordRevoked,
	}, err
}
