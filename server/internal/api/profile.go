package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/account"
	"truebite.app/server/internal/model"
)

// User is the caller's own account.
type User struct {
	ID             uuid.UUID           `json:"id"`
	DisplayName    string              `json:"displayName"`
	Email          string              `json:"email"`
	EmailConfirmed bool                `json:"emailConfirmed"`
	HasPassword    bool                `json:"hasPassword"`
	Language       model.Language      `json:"language" enum:"en,es" doc:"Language of mail and pushes."`
	Notifications  NotificationToggles `json:"notifications"`
}

// NotificationToggles selects the notifications that are pushed.
type NotificationToggles struct {
	QuizDue      bool `json:"quizDue"`
	Reminder     bool `json:"reminder"`
	Winner       bool `json:"winner"`
	Gap          bool `json:"gap"`
	TeamActivity bool `json:"teamActivity"`
}

// UpdateProfileRequest changes the fields that it holds.
type UpdateProfileRequest struct {
	DisplayName   *string              `json:"displayName,omitempty" minLength:"1" maxLength:"60"`
	Language      *model.Language      `json:"language,omitempty" enum:"en,es"`
	Notifications *NotificationToggles `json:"notifications,omitempty"`
}

// SetPasswordRequest sets the caller's password.
type SetPasswordRequest struct {
	CurrentPassword string `json:"currentPassword,omitempty" maxLength:"72" doc:"Required when the account has a password."`
	Password        string `json:"password" minLength:"8" maxLength:"72"`
}

// ConfirmEmailRequest holds the code of the confirmation mail.
type ConfirmEmailRequest struct {
	Code string `json:"code" minLength:"6" maxLength:"12"`
}

func (r *router) registerProfileRoutes() {
	register(r, route{ID: "getProfile", Pattern: "GET /me", Summary: "Get the caller's account", Access: accessUser}, r.getProfile)
	register(r, route{ID: "updateProfile", Pattern: "PATCH /me", Summary: "Change name, language or notification toggles", Access: accessUser}, r.updateProfile)
	registerEmpty(r, route{ID: "deleteAccount", Pattern: "DELETE /me", Summary: "Erase the caller's account", Access: accessUser}, r.deleteAccount)
	registerEmpty(r, route{ID: "setPassword", Pattern: "PUT /me/password", Summary: "Set the password and revoke other sessions", Access: accessUser}, r.setPassword)
	registerEmpty(r, route{ID: "requestEmailConfirmation", Pattern: "POST /me/email-confirmation", Summary: "Mail a new confirmation code", Access: accessUser}, r.requestEmailConfirmation)
	register(r, route{ID: "confirmEmail", Pattern: "POST /me/email-confirmation/redeem", Summary: "Confirm the address with a mailed code", Access: accessUser}, r.confirmEmail)
}

func (r *router) getProfile(ctx context.Context, c caller, _ *noInput) (User, error) {
	user, err := r.services.Accounts.GetUser(ctx, c.UserID)
	return toUser(user), err
}

func (r *router) updateProfile(ctx context.Context, c caller, input *bodyInput[UpdateProfileRequest]) (User, error) {
	user, err := r.services.Accounts.UpdateProfile(ctx, c.UserID, account.ProfileChanges{
		DisplayName: input.Body.DisplayName,
		Language:    input.Body.Language,
		Toggles:     (*model.NotificationToggles)(input.Body.Notifications),
	})
	return toUser(user), err
}

func (r *router) deleteAccount(ctx context.Context, c caller, _ *noInput) error {
	return r.services.Accounts.DeleteAccount(ctx, c.UserID)
}

func (r *router) setPassword(ctx context.Context, c caller, input *bodyInput[SetPasswordRequest]) error {
	return r.services.Accounts.SetPassword(ctx, c.Identity, input.Body.CurrentPassword, input.Body.Password)
}

func (r *router) requestEmailConfirmation(ctx context.Context, c caller, _ *noInput) error {
	user, err := r.services.Accounts.GetUser(ctx, c.UserID)
	if err != nil {
		return err
	}
	return r.services.Accounts.RequestCode(ctx, user.Email, account.ReasonConfirmEmail, c.IP)
}

func (r *router) confirmEmail(ctx context.Context, c caller, input *bodyInput[ConfirmEmailRequest]) (User, error) {
	user, err := r.services.Accounts.ConfirmEmail(ctx, c.UserID, input.Body.Code, c.IP)
	return toUser(user), err
}

func toUser(user model.User) User {
	return User{
		ID: user.ID, DisplayName: user.DisplayName, Email: user.Email, Language: user.Language,
		EmailConfirmed: user.EmailConfirmedAt != nil, HasPassword: user.PasswordHash != nil,
		Notifications: NotificationToggles(user.Toggles),
	}
}
