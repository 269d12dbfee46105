package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. PasswordHash is nil after a magic link revoked the password.
type User struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	Email            string
	DisplayName      string
	PasswordHash     *string
	Language         Language
	EmailConfirmedAt *time.Time
	Toggles          NotificationToggles `gorm:"embedded;embeddedPrefix:notify_"`
	CreatedAt        time.Time
}

// NotificationToggles selects the notifications that are pushed to a user.
type NotificationToggles struct {
	QuizDue      bool
	Reminder     bool
	Winner       bool
	Gap          bool
	TeamActivity bool
}

// AllNotifications is the toggle state of a new account.
var AllNotifications = NotificationToggles{QuizDue: true, Reminder: true, Winner: true, Gap: true, TeamActivity: true}

// Session is one signed-in phone.
type Session struct {
	ID     uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID uuid.UUID
	// Generation numbers the newest token pair that was issued.
	Generation int
	// ReceivedGeneration numbers the newest token pair that the phone has used.
	ReceivedGeneration int
	ExpiresAt          time.Time
	CreatedAt          time.Time
}

// CodePurpose is what a mailed code may be used for.
type CodePurpose string

// The code purposes. A sign-in code also resets the password.
const (
	PurposeSignIn       CodePurpose = "sign_in"
	PurposeConfirmEmail CodePurpose = "confirm_email"
)

// EmailCode is the digest of a mailed 6-digit code.
type EmailCode struct {
	UserID    uuid.UUID   `gorm:"primaryKey"`
	Purpose   CodePurpose `gorm:"primaryKey"`
	CodeHash  []byte
	TryCount  int
	ExpiresAt time.Time
}
