package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/spreadsheet"
	"truebite.app/server/internal/trainingrecord"
	"truebite.app/server/internal/transfer"
)

// TransferResult counts what was added; duplicates are skipped.
type TransferResult struct {
	QuestionCount int `json:"questionCount"`
	QuizCount     int `json:"quizCount"`
}

// ImportRow is one row of an uploaded question file.
type ImportRow struct {
	SheetName string           `json:"sheetName,omitempty"`
	Number    int              `json:"number"`
	Statement string           `json:"statement"`
	Answer    bool             `json:"answer"`
	TopicName string           `json:"topicName"`
	Problem   transfer.Problem `json:"problem,omitempty" enum:"statement_missing,statement_too_long,answer_invalid,explanation_too_long,topic_too_long,translation_invalid,language_invalid,status_invalid,extra_cells,garbled_text,duplicate" doc:"Why the row is skipped."`
}

// ImportPreview holds a file's rows, at most 2,000.
type ImportPreview struct {
	Rows []ImportRow `json:"rows"`
}

// CopyQuizzesRequest names quizzes and another team that the caller administers.
type CopyQuizzesRequest struct {
	TargetTeamID uuid.UUID   `json:"targetTeamId" format:"uuid"`
	QuizIDs      []uuid.UUID `json:"quizIds" minItems:"1" maxItems:"200" uniqueItems:"true"`
}

type importInput struct {
	RawBody uploadForm
}

type trainingRecordInput struct {
	From     string    `query:"from" required:"true" format:"date" doc:"First day, in the team's timezone."`
	To       string    `query:"to" required:"true" format:"date" doc:"Last day, inclusive."`
	MemberID uuid.UUID `query:"memberId" format:"uuid" doc:"Omit for the whole team."`
}

func (r *router) registerTransferRoutes() {
	register(r, route{ID: "previewImport", Pattern: "POST /teams/{teamId}/question-import/preview", Summary: "Check a CSV or XLSX file row by row", Access: accessAdmin, IsUpload: true}, r.previewImport)
	register(r, route{ID: "importQuestions", Pattern: "POST /teams/{teamId}/question-import", Summary: "Import the rows that have no problem", Access: accessAdmin, IsUpload: true}, r.importQuestions)
	registerFile(r, route{ID: "getImportTemplate", Pattern: "GET /teams/{teamId}/question-import/template", Summary: "Download the import template", Access: accessAdmin}, r.getImportTemplate)
	registerFile(r, route{ID: "exportQuestions", Pattern: "GET /teams/{teamId}/question-export", Summary: "Download the questions in the import format", Access: accessAdmin}, r.exportQuestions)
	register(r, route{ID: "copyQuizzes", Pattern: "POST /teams/{teamId}/quiz-copies", Summary: "Copy quizzes to another team", Access: accessAdmin}, r.copyQuizzes)
	registerFile(r, route{ID: "exportTrainingRecord", Pattern: "GET /teams/{teamId}/training-record", Summary: "Download the attempts of a date range", Access: accessAdmin}, r.exportTrainingRecord)
}

func (r *router) previewImport(ctx context.Context, c caller, input *importInput) (ImportPreview, error) {
	_, fileContent, err := readUpload(&input.RawBody)
	if err != nil {
		return ImportPreview{}, err
	}
	rows, err := r.services.Transfer.PreviewImport(ctx, c.TeamID, fileContent, c.Language)
	return ImportPreview{Rows: mapSlice(rows, func(row transfer.ImportRow) ImportRow {
		return ImportRow{
			SheetName: row.SheetName, Number: row.Number, Problem: row.Problem,
			Statement: row.Question.Statement, Answer: row.Question.Answer, TopicName: row.Question.TopicName,
		}
	})}, err
}

func (r *router) importQuestions(ctx context.Context, c caller, input *importInput) (TransferResult, error) {
	_, fileContent, err := readUpload(&input.RawBody)
	if err != nil {
		return TransferResult{}, err
	}
	result, err := r.services.Transfer.Import(ctx, c.TeamID, fileContent, c.Language)
	return TransferResult(result), err
}

func (r *router) getImportTemplate(_ context.Context, c caller, _ *noInput) (file, error) {
	fileContent, err := transfer.BuildTemplate(c.Language)
	return file{Name: "truebite-template.csv", ContentType: spreadsheet.CSVContentType, Content: fileContent}, err
}

func (r *router) exportQuestions(ctx context.Context, c caller, _ *noInput) (file, error) {
	fileContent, err := r.services.Transfer.Export(ctx, c.TeamID, c.Language)
	return file{Name: "truebite-questions.csv", ContentType: spreadsheet.CSVContentType, Content: fileContent}, err
}

func (r *router) copyQuizzes(ctx context.Context, c caller, input *bodyInput[CopyQuizzesRequest]) (TransferResult, error) {
	targetMembership, err := r.services.Teams.GetMembership(ctx, input.Body.TargetTeamID, c.UserID)
	if err != nil {
		return TransferResult{}, err
	}
	if targetMembership.Role != model.RoleAdmin {
		return TransferResult{}, apperror.ErrAdminRequired
	}
	result, err := r.services.Transfer.CopyQuizzes(ctx, c.TeamID, input.Body.TargetTeamID, input.Body.QuizIDs)
	return TransferResult(result), err
}

func (r *router) exportTrainingRecord(ctx context.Context, c caller, input *trainingRecordInput) (file, error) {
	filter := trainingrecord.Filter{From: input.From, To: input.To, MembershipID: input.MemberID}
	fileContent, err := r.services.TrainingRecords.Export(ctx, c.TeamID, filter, c.Language)
	return file{Name: "truebite-training-record.csv", ContentType: spreadsheet.CSVContentType, Content: fileContent}, err
}
