package model

import (
	"time"

	"github.com/google/uuid"
)

// DocumentStatus is a document's processing state.
type DocumentStatus string

// The document statuses.
const (
	DocumentProcessing DocumentStatus = "processing"
	DocumentReady      DocumentStatus = "ready"
	DocumentFailed     DocumentStatus = "failed"
)

// Document is an uploaded manual.
type Document struct {
	ID            uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID        uuid.UUID
	FileName      string
	SizeBytes     int
	Mime          string
	Status        DocumentStatus
	FailureReason *string
	ChunkCount    int
	// PageCount is the last page with text, or 0 for a file without pages.
	PageCount int
	// IsGenerating is true while a ready document's drafts are being written.
	IsGenerating bool
	// LastDraftCount is the result of the latest generation, if it has finished.
	LastDraftCount *int
	// UsedChunkIndexes are the passages that generation has covered.
	UsedChunkIndexes []int `gorm:"serializer:json"`
	// JobNumber identifies the latest job. The result of an earlier one is dropped.
	JobNumber  int
	UploadedBy *uuid.UUID
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// DocumentFile holds a document's bytes, so that listing documents does not read them.
type DocumentFile struct {
	DocumentID uuid.UUID `gorm:"primaryKey"`
	Content    []byte
}

// ExcerptContext is the text on both sides of a generated question's excerpt.
type ExcerptContext struct {
	QuestionID uuid.UUID `gorm:"primaryKey"`
	DocumentID uuid.UUID
	TextBefore string
	TextAfter  string
}
