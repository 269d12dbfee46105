// Package textmodel defines the language model that Truebite depends on, and a
// client for self-hosted servers that speak the OpenAI chat protocol.
package textmodel

import (
	"context"
	"errors"

	"truebite.app/server/internal/apperror"
)

// TextModel writes text from passages of a team's documents. Its output is
// untrusted: callers verify excerpts, citations and length limits. A nil
// TextModel means that no model is configured.
type TextModel interface {
	// DraftQuestions returns at most request.Count true and false statements.
	DraftQuestions(ctx context.Context, request DraftRequest) ([]Draft, error)
	// AnswerQuestion answers from request.Passages only.
	AnswerQuestion(ctx context.Context, request AnswerRequest) (Answer, error)
	// TranslateQuestion translates question into language, an ISO 639-1 code.
	TranslateQuestion(ctx context.Context, question QuestionText, language string) (QuestionText, error)
}

var (
	// ErrNotConfigured is the error that services report to clients when their TextModel is nil.
	ErrNotConfigured = apperror.New(apperror.KindConflict, "model_not_configured", "TEXT_MODEL_URL is not set")
	// ErrUnavailable means that the model server failed, throttled or timed out.
	ErrUnavailable = errors.New("text model unavailable")
	// ErrRefused means that the model declined the request.
	ErrRefused = errors.New("text model refused the request")
	// ErrInvalidReply means that the reply was truncated or violated its JSON schema.
	ErrInvalidReply = errors.New("text model reply is invalid")
)

// Passage is one chunk of a document.
type Passage struct {
	DocumentName string
	Heading      string
	Text         string
}

// DraftRequest asks for Count drafts spread over Passages.
type DraftRequest struct {
	Passages []Passage
	Count    int
	// Topics are the team's existing topic names, which drafts reuse where one fits.
	Topics []string
}

// Draft is a proposed true or false question.
type Draft struct {
	Statement   string
	Answer      bool
	Explanation string
	Topic       string
	// Excerpt is the text of the passage that decides the statement.
	Excerpt string
	// PassageIndex is an index into DraftRequest.Passages.
	PassageIndex int
}

// AnswerRequest holds a question and its retrieved passages, best match first.
type AnswerRequest struct {
	Question string
	Passages []Passage
}

// Answer is the model's reply. The other fields are meaningful only if Answered is true.
type Answer struct {
	Answered bool
	Text     string
	// Excerpt is the text of the passage that supports the answer.
	Excerpt string
	// PassageIndex is the citation, an index into AnswerRequest.Passages.
	PassageIndex int
}

// QuestionText is the translatable part of a question.
type QuestionText struct {
	Statement   string `json:"statement"`
	Explanation string `json:"explanation"`
}
