package account

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/ratelimit"
)

var (
	errEmailTaken         = apperror.NewFieldError("email", "email_taken", "an account with this email exists")
	errInvalidCredentials = apperror.NewFieldError("password", "invalid_credentials", "email or password is wrong")
	errWrongPassword      = apperror.NewFieldError("currentPassword", "wrong_password", "currentPassword is wrong")
)

// Registration is the input of SignUp.
type Registration struct {
	DisplayName string
	Email       string
	Password    string
	Language    model.Language
}

// SignUp creates an account, signs it in and queues the mail that confirms its address.
func (s *Service) SignUp(ctx context.Context, registration Registration, clientIP string) (SignIn, error) {
	user := model.User{Language: registration.Language, Toggles: model.AllNotifications}
	var err error
	if user.DisplayName, err = apperror.RequireText("displayName", registration.DisplayName); err != nil {
		return SignIn{}, err
	}
	if user.Email, err = normalizeEmail(registration.Email); err != nil {
		return SignIn{}, err
	}
	if err := s.limiter.Consume(ctx, codeMailsPerIP, clientIP); err != nil {
		return SignIn{}, err
	}
	hash, err := s.hashPassword(registration.Password)
	if err != nil {
		return SignIn{}, err
	}
	user.PasswordHash = &hash

	var result SignIn
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		if err := s.enqueueCodeMail(tx, user.ID, ReasonConfirmEmail); err != nil {
			return err
		}
		result, err = s.StartSession(tx, user)
		return err
	})
	if database.IsUniqueViolation(err) {
		return SignIn{}, errEmailTaken
	}
	return result, err
}

// LogIn signs in with a password. An unknown address and a wrong password give the same error.
func (s *Service) LogIn(ctx context.Context, email, password, clientIP string) (SignIn, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return SignIn{}, err
	}
	var user model.User
	checks := []ratelimit.Check{{Rule: failedLoginsPerAccount, Subject: email}, {Rule: failedGuessesPerIP, Subject: clientIP}}
	err = s.limiter.LimitFailures(ctx, checks, func() error {
		if err := s.DB.WithContext(ctx).Find(&user, "email = ?", email).Error; err != nil {
			return err
		}
		if !s.matchesPassword(user, password) {
			return errInvalidCredentials
		}
		return nil
	})
	if err != nil {
		return SignIn{}, err
	}
	var result SignIn
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, user, errInvalidCredentials); err != nil {
			return err
		}
		result, err = s.StartSession(tx, user)
		return err
	})
	return result, err
}

// SetPassword sets the caller's password and revokes their other sessions.
// currentPassword is ignored when the account has none.
func (s *Service) SetPassword(ctx context.Context, identity Identity, currentPassword, password string) error {
	user, err := s.GetUser(ctx, identity.UserID)
	if err != nil {
		return err
	}
	err = s.limiter.LimitFailures(ctx, []ratelimit.Check{{Rule: failedLoginsPerAccount, Subject: user.Email}}, func() error {
		if user.PasswordHash != nil && !s.matchesPassword(user, currentPassword) {
			return errWrongPassword
		}
		return nil
	})
	if err != nil {
		return err
	}
	hash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, user, apperror.ErrUnauthenticated); err != nil {
			return err
		}
		if err := tx.Model(&user).Update("password_hash", hash).Error; err != nil {
			return err
		}
		return s.revokeSessions(tx, user.ID, identity.SessionID)
	})
}

// lockVerifiedUser locks the user's row, or returns staleError when its password hash is no longer
// user.PasswordHash. bcrypt runs outside the lock, so a reset can commit while a password is verified.
func lockVerifiedUser(tx *gorm.DB, user model.User, staleError error) error {
	err := tx.Clauses(database.ForUpdate).Take(&model.User{}, "id = ? AND password_hash IS NOT DISTINCT FROM ?", user.ID, user.PasswordHash).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return staleError
	}
	return err
}
