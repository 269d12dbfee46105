package model

import (
	"time"

	"github.com/google/uuid"
)

// QuizStatus is a quiz's editorial state. Active means eligible to be due.
type QuizStatus string

// The quiz statuses.
const (
	QuizDraft    QuizStatus = "draft"
	QuizActive   QuizStatus = "active"
	QuizArchived QuizStatus = "archived"
)

// Quiz is an ordered list of questions.
type Quiz struct {
	ID              uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID          uuid.UUID
	Title           string
	Language        Language
	TranslatedTitle string
	Status          QuizStatus
	QuestionIDs     IDList `gorm:"column:question_ids"`
	Version         int
	CreatedAt       time.Time
	UpdatedAt       time.Time
}

// LocalizeTitle returns the title that a reader of language sees.
func (q Quiz) LocalizeTitle(language Language) string {
	return selectText(q.Title, q.TranslatedTitle, q.Language, language)
}

// QuizVersion is an immutable question list; an attempt must answer exactly these questions.
type QuizVersion struct {
	QuizID      uuid.UUID `gorm:"primaryKey"`
	Version     int       `gorm:"primaryKey;autoIncrement:false"`
	QuestionIDs IDList    `gorm:"column:question_ids"`
}
