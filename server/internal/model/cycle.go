package model

import (
	"time"

	"github.com/google/uuid"
)

// CycleStatus tells whether a cycle accepts counted attempts.
type CycleStatus string

// The cycle statuses.
const (
	CycleOpen   CycleStatus = "open"
	CycleClosed CycleStatus = "closed"
)

// Cycle is one leaderboard period. EndsAt is exclusive.
type Cycle struct {
	ID                 uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID             uuid.UUID
	Index              int
	StartsAt           time.Time
	EndsAt             time.Time
	Status             CycleStatus
	DueQuizIDs         IDList `gorm:"column:due_quiz_ids"`
	CycleLength        CycleLength
	RequiredPerCycle   int
	AccuracyGoal       int
	RestInterval       *int
	ReminderSent       bool
	WinnerMembershipID *uuid.UUID
}

// Standing totals one member's counted attempts in one cycle.
// MembershipID is nil after the member deleted their account.
type Standing struct {
	ID             int64
	CycleID        uuid.UUID
	MembershipID   *uuid.UUID
	QuizCount      int
	CorrectCount   int
	AnswerCount    int
	DurationMs     int
	LastFinishedAt *time.Time
	FinalRank      *int
	FinalStatus    *string
}
