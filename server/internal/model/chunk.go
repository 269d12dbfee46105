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

// Keyword is one distinct word of a document in the inverted index.
type Keyword struct {
	DocumentID  uuid.UUID
	TeamID      uuid.UUID
	Word        string
	EnglishStem string
	SpanishStem string
	// Positions maps a chunk index to the word's offsets in that chunk's text.
	// Offsets in the file name and heading are negative.
	Positions map[int][]int `gorm:"serializer:json"`
}
