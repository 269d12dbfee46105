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
	UploadedBy    *uuid.UUID
	CreatedAt     time.Time
}

// DocumentFile holds a document's bytes, so that listing documents does not read them.
type DocumentFile struct {
	DocumentID uuid.UUID `gorm:"primaryKey"`
	Content    []byte
}
