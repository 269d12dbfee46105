package model

import (
	"slices"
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
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID     uuid.UUID
	Index      int
	StartsAt   time.Time
	EndsAt     time.Time
	Status     CycleStatus
	DueQuizIDs IDList `gorm:"column:due_quiz_ids"`
	// WithdrawnQuizIDs were due earlier in the cycle and are not due now.
	WithdrawnQuizIDs IDList `gorm:"column:withdrawn_quiz_ids"`
	CycleLength      CycleLength
	Timezone         string
	RequiredPerCycle int
	AccuracyGoal     int
	// ActivePerCycle is nil unless Auto-Pilot selects this cycle's due quizzes.
	ActivePerCycle     *int
	RestInterval       *int
	ReminderSent       bool
	WinnerMembershipID *uuid.UUID
}

// WasDue reports whether the quiz has been due at any time in the cycle.
func (c Cycle) WasDue(quizID uuid.UUID) bool {
	return slices.Contains(c.DueQuizIDs, quizID) || slices.Contains(c.WithdrawnQuizIDs, quizID)
}

// MemberStatus is a staff member's result against a cycle's requirement and goal.
type MemberStatus string

// The member statuses.
const (
	MemberMetGoal    MemberStatus = "met_goal"
	MemberBelowGoal  MemberStatus = "below_goal"
	MemberIncomplete MemberStatus = "incomplete"
	// MemberResting is a member on a rest who has not met the goal anyway.
	MemberResting MemberStatus = "resting"
	// MemberNothingDue is a member without attempts in a cycle that has no due quiz.
	MemberNothingDue MemberStatus = "nothing_due"
	// MemberFormer is a member who was removed or left before the cycle closed.
	MemberFormer MemberStatus = "former"
)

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
	FinalStatus    *MemberStatus
}
