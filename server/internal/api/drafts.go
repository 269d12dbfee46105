package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/document"
	"truebite.app/server/internal/model"
)

// Draft is a question that waits for an admin's decision.
type Draft struct {
	ID                    uuid.UUID      `json:"id"`
	Statement             string         `json:"statement"`
	Answer                bool           `json:"answer"`
	Explanation           string         `json:"explanation"`
	TopicName             string         `json:"topicName"`
	Language              model.Language `json:"language" enum:"en,es"`
	TranslatedStatement   string         `json:"translatedStatement,omitempty"`
	TranslatedExplanation string         `json:"translatedExplanation,omitempty"`
	NeedsReview           bool           `json:"needsReview" doc:"True when the source file has been replaced or deleted"`
	Source                *DraftSource   `json:"source,omitempty"`
}

// DraftSource is the excerpt that decides a draft, within its passage.
type DraftSource struct {
	DocumentName string `json:"documentName,omitempty" doc:"Absent when the document has been deleted"`
	Page         *int   `json:"page,omitempty"`
	TextBefore   string `json:"textBefore"`
	Excerpt      string `json:"excerpt"`
	TextAfter    string `json:"textAfter"`
}

// DraftList holds the oldest 100 drafts.
type DraftList struct {
	Items []Draft `json:"items"`
}

type listDraftsInput struct {
	DocumentID uuid.UUID `query:"documentId" format:"uuid"`
}

func (r *router) listDrafts(ctx context.Context, c caller, input *listDraftsInput) (DraftList, error) {
	drafts, err := r.services.Documents.ListDrafts(ctx, c.TeamID, input.DocumentID)
	return DraftList{Items: mapSlice(drafts, toDraft)}, err
}

func toDraft(draft document.Draft) Draft {
	result := Draft{
		ID: draft.ID, Statement: draft.Statement, Answer: draft.Answer, Explanation: draft.Explanation,
		TopicName: draft.TopicName, Language: draft.Language, NeedsReview: draft.NeedsReview,
		TranslatedStatement: draft.TranslatedStatement, TranslatedExplanation: draft.TranslatedExplanation,
	}
	if draft.SourceExcerpt != nil {
		result.Source = &DraftSource{
			DocumentName: draft.DocumentName, Page: draft.SourcePage,
			TextBefore: draft.TextBefore, Excerpt: *draft.SourceExcerpt, TextAfter: draft.TextAfter,
		}
	}
	return result
}
