package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Quiz is an admin's view of a quiz.
type Quiz struct {
	ID              uuid.UUID        `json:"id"`
	Title           string           `json:"title"`
	Language        model.Language   `json:"language" enum:"en,es"`
	TranslatedTitle string           `json:"translatedTitle"`
	Status          model.QuizStatus `json:"status" enum:"draft,active,archived"`
	QuestionIDs     []uuid.UUID      `json:"questionIds"`
	Version         int              `json:"version"`
	IsDue           bool             `json:"isDue" doc:"The quiz is due in the open cycle."`
}

// QuizPage is one page of quizzes.
type QuizPage struct {
	Items []Quiz `json:"items"`
	PageInfo
}

// QuizRequest creates or replaces a quiz. The title's language is the Accept-Language of its creation.
type QuizRequest struct {
	Title           string           `json:"title" minLength:"1" maxLength:"60"`
	TranslatedTitle string           `json:"translatedTitle,omitempty" maxLength:"60"`
	QuestionIDs     []uuid.UUID      `json:"questionIds" maxItems:"10" doc:"Distinct approved questions; at least 5 for an active quiz."`
	Status          model.QuizStatus `json:"status" enum:"draft,active,archived"`
}

type getQuizInput struct {
	QuizID uuid.UUID `path:"quizId" format:"uuid"`
}

type updateQuizInput struct {
	QuizID uuid.UUID `path:"quizId" format:"uuid"`
	Body   QuizRequest
}

func (r *router) registerQuizRoutes() {
	register(r, route{ID: "listQuizzes", Pattern: "GET /teams/{teamId}/quizzes", Summary: "List quizzes", Access: accessAdmin}, r.listQuizzes)
	register(r, route{ID: "createQuiz", Pattern: "POST /teams/{teamId}/quizzes", Summary: "Create a quiz", Access: accessAdmin}, r.createQuiz)
	register(r, route{ID: "getQuiz", Pattern: "GET /teams/{teamId}/quizzes/{quizId}", Summary: "Get a quiz", Access: accessAdmin}, r.getQuiz)
	register(r, route{ID: "updateQuiz", Pattern: "PUT /teams/{teamId}/quizzes/{quizId}", Summary: "Edit, activate or archive a quiz", Access: accessAdmin}, r.updateQuiz)
}

func (r *router) listQuizzes(ctx context.Context, c caller, query *PageQuery) (QuizPage, error) {
	page, err := r.services.Content.ListQuizzes(ctx, c.TeamID, content.PageRange(*query))
	return QuizPage{Items: mapSlice(page.Items, toQuiz), PageInfo: toPageInfo(*query, page)}, err
}

func (r *router) createQuiz(ctx context.Context, c caller, input *bodyInput[QuizRequest]) (Quiz, error) {
	detail, err := r.services.Content.CreateQuiz(ctx, c.TeamID, input.Body.toInput(c.Language))
	return toQuiz(detail), err
}

func (r *router) getQuiz(ctx context.Context, c caller, input *getQuizInput) (Quiz, error) {
	detail, err := r.services.Content.GetQuiz(ctx, c.TeamID, input.QuizID)
	return toQuiz(detail), err
}

func (r *router) updateQuiz(ctx context.Context, c caller, input *updateQuizInput) (Quiz, error) {
	detail, err := r.services.Content.UpdateQuiz(ctx, c.TeamID, input.QuizID, input.Body.toInput(c.Language))
	return toQuiz(detail), err
}

func (request QuizRequest) toInput(language model.Language) content.QuizInput {
	return content.QuizInput{
		Title:           request.Title,
		Language:        language,
		TranslatedTitle: request.TranslatedTitle,
		QuestionIDs:     request.QuestionIDs,
		Status:          request.Status,
	}
}

func toQuiz(detail content.QuizDetail) Quiz {
	return Quiz{
		ID:              detail.ID,
		Title:           detail.Title,
		Language:        detail.Language,
		TranslatedTitle: detail.TranslatedTitle,
		Status:          detail.Status,
		QuestionIDs:     detail.QuestionIDs,
		Version:         detail.Version,
		IsDue:           detail.IsDue,
	}
}
