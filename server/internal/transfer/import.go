package transfer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// PreviewImport returns every row of file with its problem, and stores nothing.
func (s *Service) PreviewImport(ctx context.Context, teamID uuid.UUID, file []byte, language model.Language) ([]ImportRow, error) {
	rows, err := parseRows(file, language)
	if err != nil {
		return nil, err
	}
	var validRows []*ImportRow
	var statements []string
	for index := range rows {
		if rows[index].Problem == "" {
			validRows = append(validRows, &rows[index])
			statements = append(statements, rows[index].Question.Statement)
		}
	}
	duplicateFlags, err := content.FindDuplicates(s.DB.WithContext(ctx), teamID, statements)
	for index, isDuplicate := range duplicateFlags {
		if isDuplicate {
			validRows[index].Problem = ProblemDuplicate
		}
	}
	return rows, err
}

// Import adds the rows of file that have no problem, all or none.
func (s *Service) Import(ctx context.Context, teamID uuid.UUID, file []byte, language model.Language) (Result, error) {
	rows, err := parseRows(file, language)
	if err != nil {
		return Result{}, err
	}
	var questions []content.QuestionInput
	for _, row := range rows {
		if row.Problem == "" {
			questions = append(questions, row.Question)
		}
	}
	var result Result
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		outcomes, err := s.content.CreateQuestions(tx, teamID, questions)
		result.QuestionCount = countAdded(outcomes)
		return err
	})
	return result, err
}
