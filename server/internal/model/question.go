package model

import (
	"time"

	"github.com/google/uuid"
)

// Topic groups questions on the knowledge maps.
type Topic struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID         uuid.UUID
	Name           string
	Language       Language
	TranslatedName string
	CreatedAt      time.Time
}

// LocalizeName returns the name that a reader of language sees.
func (t Topic) LocalizeName(language Language) string {
	return selectText(t.Name, t.TranslatedName, t.Language, language)
}

// QuestionStatus is a question's editorial state.
type QuestionStatus string

// The question statuses.
const (
	QuestionDraft    QuestionStatus = "draft"
	QuestionApproved QuestionStatus = "approved"
	QuestionRetired  QuestionStatus = "retired"
	// QuestionDiscarded is a rejected draft. It is hidden, and kept so that the discard can be undone.
	QuestionDiscarded QuestionStatus = "discarded"
)

// TranslationStatus tells whether a question's translation may be shown.
type TranslationStatus string

// The translation statuses. Only a confirmed translation is shown to staff.
const (
	TranslationNone        TranslationStatus = "none"
	TranslationUnconfirmed TranslationStatus = "unconfirmed"
	TranslationConfirmed   TranslationStatus = "confirmed"
)

// Question is the current revision of a true/false statement.
type Question struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID      uuid.UUID
	TopicID     uuid.UUID
	Statement   string
	Answer      bool
	Explanation string
	Status      QuestionStatus
	Revision    int
	// RelearnRevision is the oldest revision whose answers count towards "known".
	RelearnRevision       int
	Language              Language
	TranslatedStatement   string
	TranslatedExplanation string
	TranslationStatus     TranslationStatus
	SourceDocumentID      *uuid.UUID
	SourcePage            *int
	SourceExcerpt         *string
	NeedsReview           bool
	CreatedAt             time.Time
	UpdatedAt             time.Time
}

// LocalizeText returns the statement and explanation that a reader of language sees.
func (q Question) LocalizeText(language Language) (statement, explanation string) {
	if q.TranslationStatus != TranslationConfirmed {
		return q.Statement, q.Explanation
	}
	return selectText(q.Statement, q.TranslatedStatement, q.Language, language),
		selectText(q.Explanation, q.TranslatedExplanation, q.Language, language)
}

// QuestionRevision is an immutable version of a question; answers are graded against it.
type QuestionRevision struct {
	QuestionID  uuid.UUID `gorm:"primaryKey"`
	Revision    int       `gorm:"primaryKey;autoIncrement:false"`
	Statement   string
	Answer      bool
	Explanation string
	CreatedAt   time.Time
}

// ReportStatus is the outcome of a question report.
type ReportStatus string

// The report statuses.
const (
	ReportOpen      ReportStatus = "open"
	ReportFixed     ReportStatus = "fixed"
	ReportRetired   ReportStatus = "retired"
	ReportDismissed ReportStatus = "dismissed"
)

// QuestionReport is a member's report of a problem with a question.
type QuestionReport struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID       uuid.UUID
	QuestionID   uuid.UUID
	MembershipID uuid.UUID
	Reason       string
	Comment      string
	Status       ReportStatus
	CreatedAt    time.Time
}
