package attempt

import (
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// Submission is a finished quiz or review deck as the phone recorded it.
type Submission struct {
	TeamID   uuid.UUID
	UserID   uuid.UUID
	ClientID uuid.UUID
	// ServedCycleID is the cycle that was open when the phone downloaded the cards.
	ServedCycleID uuid.UUID
	// QuizID is nil for a review deck.
	QuizID      *uuid.UUID
	QuizVersion int
	StartedAt   time.Time
	// Answers are in the order given.
	Answers []Answer
}

// Answer is the response to one card.
type Answer struct {
	QuestionID uuid.UUID
	// Revision is the revision of the question that the card showed.
	Revision   int
	Given      bool
	AnsweredAt time.Time
	DurationMs int
}

func (s Submission) listQuestionIDs() model.IDList {
	questionIDs := make(model.IDList, len(s.Answers))
	for index, answer := range s.Answers {
		questionIDs[index] = answer.QuestionID
	}
	return questionIDs
}
