package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// CycleLength is the duration of a team's cycles.
type CycleLength string

// The cycle lengths.
const (
	Daily       CycleLength = "daily"
	Weekly      CycleLength = "weekly"
	Fortnightly CycleLength = "fortnightly"
)

// Team is one restaurant with its cycle settings.
type Team struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	Name             string
	RestaurantType   string
	InviteCode       string
	Timezone         string
	CycleLength      CycleLength
	BoundaryHour     int
	BoundaryWeekday  time.Weekday
	RequiredPerCycle int
	AccuracyGoal     int
	Autopilot        bool
	ActivePerCycle   int
	RestInterval     *int
	CreatedAt        time.Time
}

// LoadLocation returns the location of the team's timezone.
func (t Team) LoadLocation() (*time.Location, error) {
	location, err := time.LoadLocation(t.Timezone)
	if err != nil {
		return nil, fmt.Errorf("load timezone of team %s: %w", t.ID, err)
	}
	return location, nil
}

// Role is a member's role in one team.
type Role string

// The roles.
const (
	RoleAdmin Role = "admin"
	RoleStaff Role = "staff"
)

// MembershipStatus tells whether a membership grants access.
type MembershipStatus string

// The membership statuses.
const (
	MembershipActive  MembershipStatus = "active"
	MembershipRemoved MembershipStatus = "removed"
)

// Membership links a user to a team.
type Membership struct {
	ID     uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID uuid.UUID
	UserID uuid.UUID
	Role   Role
	Status MembershipStatus
	// JoinOrder is 0 for the creator and increases with each new member.
	JoinOrder int
	// BlockedInviteCode is the code that was current when an admin removed the member.
	BlockedInviteCode *string
	LastRemindedAt    *time.Time
	CreatedAt         time.Time
}
