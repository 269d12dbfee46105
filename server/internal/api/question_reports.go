package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
)

// QuestionReport is an open report. Editing or retiring its question closes it.
type QuestionReport struct {
	ID           uuid.UUID `json:"id"`
	Question     Question  `json:"question"`
	Reason       string    `json:"reason" enum:"wrong_answer,unclear,outdated,translation,other"`
	Comment      string    `json:"comment"`
	ReporterName *string   `json:"reporterName,omitempty" doc:"Absent for a former member."`
	CreatedAt    time.Time `json:"createdAt"`
}

// QuestionReportPage is one page of open reports.
type QuestionReportPage struct {
	Items []QuestionReport `json:"items"`
	PageInfo
}

// QuestionReportRequest describes a problem with a question.
type QuestionReportRequest struct {
	Reason  string `json:"reason" enum:"wrong_answer,unclear,outdated,translation,other"`
	Comment string `json:"comment,omitempty" maxLength:"300"`
}

type dismissReportInput struct {
	ReportID uuid.UUID `path:"reportId" format:"uuid"`
}

func (r *router) registerQuestionReportRoutes() {
	registerEmpty(r, route{ID: "reportQuestion", Pattern: "POST /teams/{teamId}/questions/{questionId}/reports", Summary: "Report a problem with a question", Access: accessMember}, r.reportQuestion)
	register(r, route{ID: "listQuestionReports", Pattern: "GET /teams/{teamId}/question-reports", Summary: "List open reports", Access: accessAdmin}, r.listQuestionReports)
	registerEmpty(r, route{ID: "dismissQuestionReport", Pattern: "POST /teams/{teamId}/question-reports/{reportId}/dismiss", Summary: "Dismiss a report", Access: accessAdmin}, r.dismissQuestionReport)
}

func (r *router) reportQuestion(ctx context.Context, c caller, input *questionBodyInput[QuestionReportRequest]) error {
	return r.services.Content.ReportQuestion(ctx, c.Membership, input.QuestionID, input.Body.Reason, input.Body.Comment)
}

func (r *router) listQuestionReports(ctx context.Context, c caller, query *PageQuery) (QuestionReportPage, error) {
	page, err := r.services.Content.ListReports(ctx, c.TeamID, content.PageRange(*query))
	return QuestionReportPage{Items: mapSlice(page.Items, toQuestionReport), PageInfo: toPageInfo(*query, page)}, err
}

func (r *router) dismissQuestionReport(ctx context.Context, c caller, input *dismissReportInput) error {
	return r.services.Content.DismissReport(ctx, c.TeamID, input.ReportID)
}

func toQuestionReport(detail content.ReportDetail) QuestionReport {
	return QuestionReport{
		ID:           detail.ID,
		Question:     toQuestion(detail.Question),
		Reason:       detail.Reason,
		Comment:      detail.Comment,
		ReporterName: detail.ReporterName,
		CreatedAt:    detail.CreatedAt,
	}
}
