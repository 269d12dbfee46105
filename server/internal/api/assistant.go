package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/assistant"
	"truebite.app/server/internal/model"
)

// askTimeout gives the model as much of the app's 15 s as is safe.
const askTimeout = 13 * time.Second

// AssistantStatus tells whether the caller can ask a question now.
type AssistantStatus struct {
	IsConfigured   bool       `json:"isConfigured" doc:"False when the server has no text model."`
	HasDocuments   bool       `json:"hasDocuments"`
	RemainingCount int        `json:"remainingCount" doc:"Questions left of the 30 in any 24 hours."`
	NextQuestionAt *time.Time `json:"nextQuestionAt,omitempty" doc:"Present while remainingCount is 0."`
}

// AssistantSource is the passage that an answer came from.
type AssistantSource struct {
	DocumentID *uuid.UUID `json:"documentId,omitempty" doc:"Absent once the document is deleted."`
	FileName   string     `json:"fileName"`
	Page       *int       `json:"page,omitempty"`
	Excerpt    string     `json:"excerpt"`
}

// AssistantMessage is one question with its reply.
type AssistantMessage struct {
	ID        uuid.UUID        `json:"id"`
	Question  string           `json:"question"`
	Answer    string           `json:"answer"`
	Source    *AssistantSource `json:"source,omitempty" doc:"Absent when the answer is the not-covered reply."`
	CreatedAt time.Time        `json:"createdAt"`
}

// AssistantMessagePage holds the caller's messages, newest first.
type AssistantMessagePage struct {
	Items      []AssistantMessage `json:"items"`
	NextCursor int64              `json:"nextCursor,omitempty"`
}

// AskAssistantRequest is a question to the assistant.
type AskAssistantRequest struct {
	Question string `json:"question" minLength:"1" maxLength:"500"`
}

type listAssistantMessagesInput struct {
	Cursor int64 `query:"cursor" minimum:"0"`
}

func (r *router) registerAssistantRoutes() {
	register(r, route{
		ID: "getAssistantStatus", Pattern: "GET /teams/{teamId}/assistant", Summary: "Get the assistant's status and the caller's quota",
		Access: accessMember, RequiresPro: true,
	}, r.getAssistantStatus)
	register(r, route{
		ID: "listAssistantMessages", Pattern: "GET /teams/{teamId}/assistant/messages", Summary: "List the caller's questions and replies",
		Access: accessMember, RequiresPro: true,
	}, r.listAssistantMessages)
	register(r, route{
		ID: "askAssistant", Pattern: "POST /teams/{teamId}/assistant/messages", Summary: "Ask the assistant a question",
		Access: accessMember, RequiresPro: true, Timeout: askTimeout,
	}, r.askAssistant)
}

func (r *router) getAssistantStatus(ctx context.Context, c caller, _ *noInput) (AssistantStatus, error) {
	status, err := r.services.Assistant.GetStatus(ctx, c.Membership)
	return AssistantStatus(status), err
}

func (r *router) listAssistantMessages(ctx context.Context, c caller, input *listAssistantMessagesInput) (AssistantMessagePage, error) {
	page, err := r.services.Assistant.ListMessages(ctx, c.TeamID, c.UserID, input.Cursor)
	items := mapSlice(page.Items, func(message model.AssistantMessage) AssistantMessage { return toAssistantMessage(message, c.Language) })
	return AssistantMessagePage{Items: items, NextCursor: page.NextCursor}, err
}

func (r *router) askAssistant(ctx context.Context, c caller, input *bodyInput[AskAssistantRequest]) (AssistantMessage, error) {
	message, err := r.services.Assistant.AskQuestion(ctx, c.Membership, input.Body.Question)
	return toAssistantMessage(message, c.Language), err
}

func toAssistantMessage(message model.AssistantMessage, language model.Language) AssistantMessage {
	result := AssistantMessage{
		ID: message.ID, Question: message.Question, Answer: assistant.FormatReply(message, language), CreatedAt: message.CreatedAt,
	}
	if message.IsAnswered() {
		result.Source = &AssistantSource{
			DocumentID: message.SourceDocumentID, FileName: message.SourceFileName, Page: message.SourcePage, Excerpt: message.SourceExcerpt,
		}
	}
	return result
}
