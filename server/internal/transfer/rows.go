package transfer

import (
	"cmp"
	"errors"
	"strings"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/spreadsheet"
)

// defaultTopicName is the same word in English and Spanish.
const defaultTopicName = "General"

// Problem is the reason why a row is skipped.
type Problem string

// The row problems.
const (
	ProblemStatementMissing   Problem = "statement_missing"
	ProblemStatementTooLong   Problem = "statement_too_long"
	ProblemAnswerInvalid      Problem = "answer_invalid"
	ProblemExplanationTooLong Problem = "explanation_too_long"
	ProblemTopicTooLong       Problem = "topic_too_long"
	ProblemTranslationInvalid Problem = "translation_invalid"
	ProblemLanguageInvalid    Problem = "language_invalid"
	ProblemStatusInvalid      Problem = "status_invalid"
	ProblemExtraCells         Problem = "extra_cells"
	ProblemGarbledText        Problem = "garbled_text"
	ProblemDuplicate          Problem = "duplicate"
)

// ImportRow is one spreadsheet row as a question. Problem is empty when it can be imported.
type ImportRow struct {
	SheetName string
	Number    int
	Question  content.QuestionInput
	Problem   Problem
}

// parseRows reads a question file. defaultLanguage applies to rows that name none.
func parseRows(file []byte, defaultLanguage model.Language) ([]ImportRow, error) {
	tables, err := spreadsheet.ReadTables(file, isQuestionHeader)
	if err != nil {
		return nil, err
	}
	var rows []ImportRow
	for _, table := range tables {
		columns, err := parseLayout(table.Header)
		if err != nil {
			return nil, err
		}
		for _, row := range table.Rows {
			question, problem := parseQuestion(columns, row.Cells, defaultLanguage)
			rows = append(rows, ImportRow{SheetName: table.SheetName, Number: row.Number, Question: question, Problem: problem})
		}
	}
	if len(rows) == 0 {
		return nil, apperror.NewFieldError("file", "spreadsheet_empty", "file has no row below its header")
	}
	return rows, nil
}

func parseQuestion(columns layout, cells []string, defaultLanguage model.Language) (content.QuestionInput, Problem) {
	getCell := func(target column) string { return columns.getCell(cells, target) }
	answer, hasAnswer := answersByLabel[foldLabel(getCell(columnAnswer))]
	language, hasLanguage := languagesByLabel[foldLabel(cmp.Or(getCell(columnLanguage), string(defaultLanguage)))]
	status, hasStatus := statusesByLabel[foldLabel(getCell(columnStatus))]
	question := content.QuestionInput{
		QuestionText:       content.QuestionText{Statement: getCell(columnStatement), Explanation: getCell(columnExplanation)},
		Translation:        content.QuestionText{Statement: getCell(columnTranslatedStatement), Explanation: getCell(columnTranslatedExplanation)},
		ConfirmTranslation: true,
		TopicName:          cmp.Or(getCell(columnTopic), defaultTopicName),
		Answer:             answer, Language: language, Status: status,
	}

	switch validationProblem := toProblem(question.Validate()); {
	// An unquoted delimiter shifts the later cells, so none of them can be trusted.
	case len(cells) > columns.width:
		return question, ProblemExtraCells
	case strings.ContainsAny(strings.Join(cells, ""), "\x00\ufffd"):
		return question, ProblemGarbledText
	case validationProblem != "":
		return question, validationProblem
	case !hasAnswer:
		return question, ProblemAnswerInvalid
	case !hasLanguage:
		return question, ProblemLanguageInvalid
	case !hasStatus:
		return question, ProblemStatusInvalid
	}
	return question, ""
}

func toProblem(validationError error) Problem {
	fieldError, isInvalid := errors.AsType[*apperror.Error](validationError)
	switch {
	case !isInvalid:
		return ""
	case fieldError.Field == "statement" && fieldError.Code == "required":
		return ProblemStatementMissing
	case fieldError.Field == "statement":
		return ProblemStatementTooLong
	case fieldError.Field == "explanation":
		return ProblemExplanationTooLong
	case fieldError.Field == "topicName":
		return ProblemTopicTooLong
	default:
		return ProblemTranslationInvalid
	}
}
