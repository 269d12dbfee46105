package model

import (
	"time"

	"github.com/google/uuid"
)

// AttemptKind tells whether an attempt counts on the leaderboard and, if not, why.
type AttemptKind string

// The attempt kinds.
const (
	AttemptCounted  AttemptKind = "counted"
	AttemptPractice AttemptKind = "practice"
	AttemptLate     AttemptKind = "late"
	AttemptReview   AttemptKind = "review"
)

// Attempt is one finished quiz or review deck.
type Attempt struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	MembershipID uuid.UUID
	ClientID     uuid.UUID
	CycleID      *uuid.UUID
	QuizID       *uuid.UUID
	Kind         AttemptKind
	CorrectCount int
	AnswerCount  int
	DurationMs   int
	StartedAt    time.Time
	FinishedAt   time.Time
	ReceivedAt   time.Time
	// RankBefore and RankAfter are nil unless the attempt is counted and the member was ranked.
	RankBefore *int
	RankAfter  *int
}

// AnswerRecord is one graded answer.
type AnswerRecord struct {
	AttemptID  uuid.UUID `gorm:"primaryKey"`
	QuestionID uuid.UUID `gorm:"primaryKey"`
	AnsweredAt time.Time
	Revision   int
	Given      bool
	Correct    bool
}

// KnownStreak is the number of consecutive correct answers that makes a question known.
const KnownStreak = 2

// QuestionState summarises a member's answers to one question. An unasked question has no row.
type QuestionState struct {
	MembershipID   uuid.UUID `gorm:"primaryKey"`
	QuestionID     uuid.UUID `gorm:"primaryKey"`
	LastAnsweredAt time.Time
	Streak         int
	WrongCount     int
	AnswerCount    int
}
