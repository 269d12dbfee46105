package api

import (
	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Question is an admin's view of a question.
type Question struct {
	ID                    uuid.UUID               `json:"id"`
	Statement             string                  `json:"statement"`
	Answer                bool                    `json:"answer"`
	Explanation           string                  `json:"explanation"`
	Status                model.QuestionStatus    `json:"status" enum:"draft,approved,retired,discarded"`
	Revision              int                     `json:"revision"`
	TopicID               uuid.UUID               `json:"topicId"`
	TopicName             string                  `json:"topicName"`
	Language              model.Language          `json:"language" enum:"en,es"`
	TranslatedStatement   string                  `json:"translatedStatement"`
	TranslatedExplanation string                  `json:"translatedExplanation"`
	TranslationStatus     model.TranslationStatus `json:"translationStatus" enum:"none,unconfirmed,confirmed"`
	Source                *QuestionSource         `json:"source,omitempty"`
	NeedsReview           bool                    `json:"needsReview" doc:"The source document was replaced or deleted since the last save."`
}

// QuestionSource is the passage that a question was drawn from. A deleted document has no id or name.
type QuestionSource struct {
	DocumentID   *uuid.UUID `json:"documentId,omitempty"`
	DocumentName *string    `json:"documentName,omitempty"`
	Page         *int       `json:"page,omitempty"`
	Excerpt      string     `json:"excerpt"`
}

// QuestionPage is one page of questions.
type QuestionPage struct {
	Items []Question `json:"items"`
	PageInfo
}

// QuestionRequest creates a question or replaces its text, translation included.
type QuestionRequest struct {
	Statement             string               `json:"statement" minLength:"1" maxLength:"200"`
	Answer                bool                 `json:"answer"`
	Explanation           string               `json:"explanation,omitempty" maxLength:"300"`
	TopicName             string               `json:"topicName" minLength:"1" maxLength:"40" doc:"An unknown name creates the topic."`
	Language              model.Language       `json:"language,omitempty" enum:"en,es" doc:"Defaults to Accept-Language on creation, and to the current value on update."`
	TranslatedStatement   string               `json:"translatedStatement,omitempty" maxLength:"200"`
	TranslatedExplanation string               `json:"translatedExplanation,omitempty" maxLength:"300"`
	ConfirmTranslation    bool                 `json:"confirmTranslation,omitempty" doc:"Without it, a change to the original or the translation withholds the translation."`
	Status                model.QuestionStatus `json:"status,omitempty" enum:"draft,approved" doc:"Creation only. Defaults to approved."`
	Relearn               bool                 `json:"relearn,omitempty" doc:"Update only. Returns the question from known to learning for everyone."`
}

func (request QuestionRequest) toInput() content.QuestionInput {
	return content.QuestionInput{
		QuestionText:       content.QuestionText{Statement: request.Statement, Explanation: request.Explanation},
		Answer:             request.Answer,
		TopicName:          request.TopicName,
		Language:           request.Language,
		Translation:        content.QuestionText{Statement: request.TranslatedStatement, Explanation: request.TranslatedExplanation},
		ConfirmTranslation: request.ConfirmTranslation,
		Status:             request.Status,
		Relearn:            request.Relearn,
	}
}

func toQuestion(detail content.QuestionDetail) Question {
	question := Question{
		ID:                    detail.ID,
		Statement:             detail.Statement,
		Answer:                detail.Answer,
		Explanation:           detail.Explanation,
		Status:                detail.Status,
		Revision:              detail.Revision,
		TopicID:               detail.TopicID,
		TopicName:             detail.TopicName,
		Language:              detail.Language,
		TranslatedStatement:   detail.TranslatedStatement,
		TranslatedExplanation: detail.TranslatedExplanation,
		TranslationStatus:     detail.TranslationStatus,
		NeedsReview:           detail.NeedsReview,
	}
	if detail.SourceExcerpt != nil {
		question.Source = &QuestionSource{
			DocumentID:   detail.SourceDocumentID,
			DocumentName: detail.SourceDocumentName,
			Page:         detail.SourcePage,
			Excerpt:      *detail.SourceExcerpt,
		}
	}
	return question
}
