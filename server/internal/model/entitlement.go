package model

import (
	"time"

	"github.com/google/uuid"
)

// Entitlement is a team's last verified receipt. A nil ExpiresAt never expires.
type Entitlement struct {
	TeamID    uuid.UUID `gorm:"primaryKey"`
	Pro       bool
	ExpiresAt *time.Time
	IssuedAt  time.Time
}

// GrantsPro reports whether the team is on the Pro plan at now.
func (e Entitlement) GrantsPro(now time.Time) bool {
	return e.Pro && (e.ExpiresAt == nil || now.Before(*e.ExpiresAt))
}
