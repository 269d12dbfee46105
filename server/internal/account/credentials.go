package account

import (
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

// maxPasswordBytes is bcrypt's input limit; longer passwords are refused, never truncated.
const maxPasswordBytes = 72

func normalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") {
		return "", apperror.NewFieldError("email", "invalid_email", "email is not a valid address")
	}
	return normalized, nil
}

func (s *Service) hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		message := fmt.Sprintf("password has %d bytes, expected at most %d", len(password), maxPasswordBytes)
		return "", apperror.NewFieldError("password", "too_long", message)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.hashCost)
	return string(hash), err
}

// matchesPassword takes the same time whether or not user has a password, so
// that response times do not reveal which accounts exist.
func (s *Service) matchesPassword(user model.User, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if user.PasswordHash == nil {
		_, _ = s.hashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*user.PasswordHash), []byte(password)) == nil
}
