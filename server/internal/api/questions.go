package api

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// QuestionStatusRequest moves a question between draft and approved, draft and discarded, or approved and retired.
type QuestionStatusRequest struct {
	Status model.QuestionStatus `json:"status" enum:"draft,approved,retired,discarded"`
}

// ContentSummary counts a team's content by what it needs from an admin.
type ContentSummary struct {
	ApprovedCount    int `json:"approvedCount"`
	DraftCount       int `json:"draftCount"`
	NeedsReviewCount int `json:"needsReviewCount"`
	OpenReportCount  int `json:"openReportCount"`
}

// TranslationDraftRequest is the text to translate.
type TranslationDraftRequest struct {
	Statement      string         `json:"statement" minLength:"1" maxLength:"200"`
	Explanation    string         `json:"explanation" maxLength:"300"`
	TargetLanguage model.Language `json:"targetLanguage" enum:"en,es"`
}

// TranslationDraft is the text model's proposal. It is not stored.
type TranslationDraft struct {
	Statement   string `json:"statement"`
	Explanation string `json:"explanation"`
}

type listQuestionsInput struct {
	PageQuery
	Search           string               `query:"search" maxLength:"100" doc:"Words that must all occur, ignoring case and accents."`
	Status           model.QuestionStatus `query:"status" enum:"draft,approved,retired"`
	TopicID          uuid.UUID            `query:"topicId" format:"uuid"`
	SourceDocumentID uuid.UUID            `query:"sourceDocumentId" format:"uuid"`
	NeedsReview      bool                 `query:"needsReview" doc:"Only questions with a changed source or a withheld translation."`
	IDs              []uuid.UUID          `query:"ids,explode" maxItems:"100"`
}

type questionPathInput struct {
	QuestionID uuid.UUID `path:"questionId" format:"uuid"`
}

type questionBodyInput[T any] struct {
	QuestionID uuid.UUID `path:"questionId" format:"uuid"`
	Body       T
}

func (r *router) registerQuestionRoutes() {
	register(r, route{ID: "getContentSummary", Pattern: "GET /teams/{teamId}/content-summary", Summary: "Count the content that needs attention", Access: accessAdmin}, r.getContentSummary)
	register(r, route{ID: "listQuestions", Pattern: "GET /teams/{teamId}/questions", Summary: "Search questions", Access: accessAdmin}, r.listQuestions)
	register(r, route{ID: "createQuestion", Pattern: "POST /teams/{teamId}/questions", Summary: "Create a question", Access: accessAdmin}, r.createQuestion)
	register(r, route{ID: "getQuestion", Pattern: "GET /teams/{teamId}/questions/{questionId}", Summary: "Get a question", Access: accessAdmin}, r.getQuestion)
	register(r, route{ID: "updateQuestion", Pattern: "PUT /teams/{teamId}/questions/{questionId}", Summary: "Edit a question", Access: accessAdmin}, r.updateQuestion)
	register(r, route{ID: "setQuestionStatus", Pattern: "PUT /teams/{teamId}/questions/{questionId}/status", Summary: "Approve, discard, retire or restore a question", Access: accessAdmin}, r.setQuestionStatus)
	register(r, route{ID: "draftTranslation", Pattern: "POST /teams/{teamId}/translation-drafts", Summary: "Draft a question's translation", Access: accessAdmin, RequiresPro: true}, r.draftTranslation)
}

func (r *router) getContentSummary(ctx context.Context, c caller, _ *noInput) (ContentSummary, error) {
	summary, err := r.services.Content.GetSummary(ctx, c.TeamID)
	return ContentSummary(summary), err
}

func (r *router) listQuestions(ctx context.Context, c caller, input *listQuestionsInput) (QuestionPage, error) {
	filter := content.QuestionFilter{
		Search:           input.Search,
		Status:           input.Status,
		TopicID:          input.TopicID,
		SourceDocumentID: input.SourceDocumentID,
		NeedsReview:      input.NeedsReview,
		IDs:              input.IDs,
	}
	page, err := r.services.Content.ListQuestions(ctx, c.TeamID, filter, content.PageRange(input.PageQuery))
	return QuestionPage{Items: mapSlice(page.Items, toQuestion), PageInfo: toPageInfo(input.PageQuery, page)}, err
}

func (r *router) createQuestion(ctx context.Context, c caller, input *bodyInput[QuestionRequest]) (Question, error) {
	input.Body.Language = cmp.Or(input.Body.Language, c.Language)
	detail, err := r.services.Content.CreateQuestion(ctx, c.TeamID, input.Body.toInput())
	return toQuestion(detail), err
}

func (r *router) getQuestion(ctx context.Context, c caller, input *questionPathInput) (Question, error) {
	detail, err := r.services.Content.GetQuestion(ctx, c.TeamID, input.QuestionID)
	return toQuestion(detail), err
}

func (r *router) updateQuestion(ctx context.Context, c caller, input *questionBodyInput[QuestionRequest]) (Question, error) {
	detail, err := r.services.Content.UpdateQuestion(ctx, c.TeamID, input.QuestionID, input.Body.toInput())
	return toQuestion(detail), err
}

func (r *router) setQuestionStatus(ctx context.Context, c caller, input *questionBodyInput[QuestionStatusRequest]) (Question, error) {
	detail, err := r.services.Content.SetQuestionStatus(ctx, c.TeamID, input.QuestionID, input.Body.Status)
	return toQuestion(detail), err
}

func (r *router) draftTranslation(ctx context.Context, _ caller, input *bodyInput[TranslationDraftRequest]) (TranslationDraft, error) {
	original := content.QuestionText{Statement: input.Body.Statement, Explanation: input.Body.Explanation}
	draft, err := r.services.Content.DraftTranslation(ctx, original, input.Body.TargetLanguage)
	return TranslationDraft(draft), err
}
