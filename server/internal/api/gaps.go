package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// Gap is a question that the assistant could not answer. It does not name who asked.
type Gap struct {
	ID           uuid.UUID       `json:"id"`
	Question     string          `json:"question"`
	Status       model.GapStatus `json:"status" enum:"open,resolved"`
	Reason       model.GapReason `json:"reason" enum:"not_covered,model_unavailable"`
	AskCount     int             `json:"askCount"`
	LastAskedAt  time.Time       `json:"lastAskedAt"`
	DocumentName string          `json:"documentName,omitempty" doc:"The file name of the linked document."`
}

// GapPage holds gaps, newest first.
type GapPage struct {
	Items      []Gap `json:"items"`
	NextCursor int64 `json:"nextCursor,omitempty"`
}

// ResolveGapRequest optionally links the document that now covers the question.
type ResolveGapRequest struct {
	DocumentID *uuid.UUID `json:"documentId,omitempty"`
}

type listGapsInput struct {
	Status model.GapStatus `query:"status" enum:"open,resolved" default:"open"`
	Cursor int64           `query:"cursor" minimum:"0"`
}

type resolveGapInput struct {
	GapID uuid.UUID `path:"gapId"`
	Body  ResolveGapRequest
}

func (r *router) registerGapRoutes() {
	register(r, route{
		ID: "listGaps", Pattern: "GET /teams/{teamId}/gaps", Summary: "List unanswered questions",
		Access: accessAdmin, RequiresPro: true,
	}, r.listGaps)
	registerEmpty(r, route{
		ID: "resolveGap", Pattern: "POST /teams/{teamId}/gaps/{gapId}/resolve", Summary: "Resolve a gap and notify those who asked",
		Access: accessAdmin, RequiresPro: true,
	}, r.resolveGap)
}

func (r *router) listGaps(ctx context.Context, c caller, input *listGapsInput) (GapPage, error) {
	page, err := r.services.Assistant.ListGaps(ctx, c.TeamID, input.Status, input.Cursor)
	return GapPage{Items: mapSlice(page.Items, toGap), NextCursor: page.NextCursor}, err
}

func (r *router) resolveGap(ctx context.Context, c caller, input *resolveGapInput) error {
	return r.services.Assistant.ResolveGap(ctx, c.TeamID, input.GapID, input.Body.DocumentID)
}

func toGap(report model.GapReport) Gap {
	gap := Gap{
		ID: report.ID, Question: report.Question, Status: report.Status, Reason: report.Reason,
		AskCount: report.AskCount, LastAskedAt: report.LastAskedAt,
	}
	if report.Document != nil {
		gap.DocumentName = report.Document.FileName
	}
	return gap
}
