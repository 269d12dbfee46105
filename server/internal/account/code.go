package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/ratelimit"
)

const (
	codeLifetime = 10 * time.Minute
	maxCodeTries = 5
)

var errInvalidCode = apperror.NewFieldError("code", "invalid_code", "code is wrong, expired or already used")

// CodeEntry is a mailed code as a client submitted it.
type CodeEntry struct {
	Email    string
	Code     string
	ClientIP string
}

// RedeemMagicLink signs in with a mailed code. When that is the first proof of
// the address, whoever registered it loses their sessions and password.
func (s *Service) RedeemMagicLink(ctx context.Context, entry CodeEntry) (SignIn, error) {
	var result SignIn
	err := s.redeemCode(ctx, entry, model.PurposeSignIn, func(tx *gorm.DB, user *model.User) (err error) {
		isFirstProof := user.EmailConfirmedAt == nil
		if isFirstProof {
			result, err = s.replaceCredentials(tx, user, nil)
		} else {
			result, err = s.StartSession(tx, *user)
		}
		result.PasswordRevoked = isFirstProof
		return err
	})
	return result, err
}

// ResetPassword sets a password with a mailed code, revokes all sessions and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, entry CodeEntry, password string) (SignIn, error) {
	var result SignIn
	err := s.redeemCode(ctx, entry, model.PurposeSignIn, func(tx *gorm.DB, user *model.User) error {
		hash, err := s.hashPassword(password)
		if err != nil {
			return err
		}
		result, err = s.replaceCredentials(tx, user, &hash)
		return err
	})
	return result, err
}

// ConfirmEmail confirms a signed-in user's address with the code from the sign-up mail.
func (s *Service) ConfirmEmail(ctx context.Context, userID uuid.UUID, code, clientIP string) (model.User, error) {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return model.User{}, err
	}
	entry := CodeEntry{Email: user.Email, Code: code, ClientIP: clientIP}
	err = s.redeemCode(ctx, entry, model.PurposeConfirmEmail, func(tx *gorm.DB, _ *model.User) error {
		return tx.Model(&user).Update("email_confirmed_at", s.Clock.Now()).Error
	})
	return user, err
}

func (s *Service) replaceCredentials(tx *gorm.DB, user *model.User, passwordHash *string) (SignIn, error) {
	user.PasswordHash = passwordHash
	user.EmailConfirmedAt = new(s.Clock.Now())
	if err := tx.Select("password_hash", "email_confirmed_at").Updates(user).Error; err != nil {
		return SignIn{}, err
	}
	if err := s.revokeSessions(tx, user.ID, uuid.Nil); err != nil {
		return SignIn{}, err
	}
	return s.StartSession(tx, *user)
}

// redeemCode spends a valid code and runs onValid in the same transaction.
func (s *Service) redeemCode(ctx context.Context, entry CodeEntry, purpose model.CodePurpose, onValid func(*gorm.DB, *model.User) error) error {
	email, err := normalizeEmail(entry.Email)
	if err != nil {
		return err
	}
	checks := []ratelimit.Check{{Rule: failedCodesPerAccount, Subject: email}, {Rule: failedGuessesPerIP, Subject: entry.ClientIP}}
	return s.limiter.LimitFailures(ctx, checks, func() error {
		// The try is counted outside the transaction, so that a wrong code does not roll it back.
		var stored model.EmailCode
		err := s.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
			Where("user_id = (SELECT id FROM users WHERE email = ?) AND purpose = ?", email, purpose).
			Where("try_count < ? AND expires_at > ?", maxCodeTries, s.Clock.Now()).
			Update("try_count", gorm.Expr("try_count + 1")).Error
		if err != nil {
			return err
		}
		if !hmac.Equal(stored.CodeHash, s.hashCode(stored.UserID, entry.Code)) {
			return errInvalidCode
		}
		return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
			deletion := tx.Delete(&stored)
			if deletion.Error != nil {
				return deletion.Error
			}
			if deletion.RowsAffected == 0 {
				return errInvalidCode
			}
			var user model.User
			if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", stored.UserID).Error; err != nil {
				return err
			}
			return onValid(tx, &user)
		})
	})
}

// hashCode is keyed, because an unkeyed digest of six digits can be reversed by enumeration.
func (s *Service) hashCode(userID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("code:" + userID.String() + ":" + strings.Join(strings.Fields(code), "")))
	return mac.Sum(nil)
}
