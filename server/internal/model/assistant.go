package model

import (
	"time"

	"github.com/google/uuid"
)

// AssistantMessage is one question to the assistant with its reply. The source fields are a
// copy, so the history outlives the document; SourceDocumentID is nil once that is deleted.
type AssistantMessage struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	Sequence         int64     `gorm:"->"`
	TeamID           uuid.UUID
	UserID           uuid.UUID
	Question         string
	Answer           string
	SourceDocumentID *uuid.UUID
	SourceFileName   string
	SourcePage       *int
	SourceExcerpt    string
	CreatedAt        time.Time
}

// IsAnswered reports whether the team's documents covered the question.
func (m AssistantMessage) IsAnswered() bool {
	return m.Answer != ""
}

// GapStatus tells whether a gap still needs an admin.
type GapStatus string

// The gap statuses.
const (
	GapOpen     GapStatus = "open"
	GapResolved GapStatus = "resolved"
)

// GapReason tells why the assistant gave no answer.
type GapReason string

// The gap reasons.
const (
	GapNotCovered       GapReason = "not_covered"
	GapModelUnavailable GapReason = "model_unavailable"
)

// GapReport is a question that the assistant could not answer.
type GapReport struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	Sequence     int64     `gorm:"->"`
	TeamID       uuid.UUID
	MessageID    uuid.UUID
	Question     string
	QuestionHash []byte
	Reason       GapReason
	Status       GapStatus
	AskCount     int
	DocumentID   *uuid.UUID
	Document     *Document
	LastAskedAt  time.Time
	CreatedAt    time.Time
}

// GapAsker is a user who asked a gap's question.
type GapAsker struct {
	GapReportID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
}
