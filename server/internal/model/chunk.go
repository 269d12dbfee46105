package model

import "github.com/google/uuid"

// Chunk is one retrievable passage of a document. Page is nil for formats without pages.
type Chunk struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID     uuid.UUID
	DocumentID uuid.UUID
	Index      int
	Page       *int
	Heading    string
	Text       string
}
