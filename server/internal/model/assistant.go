package model

import (
	"time"

	"github.com/google/uuid"
)

// AssistantMessage is one question to the assistant with its reply.
type AssistantMessage struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID           uuid.UUID
	UserID           uuid.UUID
	Question         string
	Answer           string
	SourceDocumentID *uuid.UUID
	CreatedAt        time.Time
}

// GapStatus tells whether a gap still needs an admin.
type GapStatus string

// The gap statuses.
const (
	GapOpen     GapStatus = "open"
	GapResolved GapStatus = "resolved"
)

// GapReport is a question that the team's documents do not answer.
type GapReport struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID    uuid.UUID
	MessageID uuid.UUID
	Question  string
	Status    GapStatus
	CreatedAt time.Time
}
