package content

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// punctuationFolder undoes the substitutions that word processors and phone keyboards make.
var punctuationFolder = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// normalizeStatement returns the key under which two statements are duplicates. Inner
// punctuation is significant, because "1.5 oz" and "15 oz" are different facts.
func normalizeStatement(statement string) string {
	return strings.Trim(norm.NFC.String(strings.ToLower(collapseWhitespace(punctuationFolder.Replace(statement)))), " .!?¡¿")
}

// statementIndex maps normalized statements, original and translated, to their question.
type statementIndex map[string]*model.Question

func loadStatementIndex(db *gorm.DB, teamID uuid.UUID) (statementIndex, error) {
	var questions []*model.Question
	err := db.Select("id", "status", "statement", "translated_statement").
		Where("team_id = ? AND status <> ?", teamID, model.QuestionDiscarded).
		Find(&questions).Error
	if err != nil {
		return nil, fmt.Errorf("load statements of team %s: %w", teamID, err)
	}
	index := statementIndex{}
	for _, question := range questions {
		index.addQuestion(question)
	}
	return index, nil
}

func (index statementIndex) addQuestion(question *model.Question) {
	index[normalizeStatement(question.Statement)] = question
	if question.TranslatedStatement != "" {
		index[normalizeStatement(question.TranslatedStatement)] = question
	}
}

// findQuestion returns the question that statement repeats, or nil.
func (index statementIndex) findQuestion(statement string) *model.Question {
	return index[normalizeStatement(statement)]
}

// checkStatementIsUnique fails when another question of the team has the statement of question.
func checkStatementIsUnique(tx *gorm.DB, question model.Question) error {
	others, err := loadStatementIndex(tx.Where("id <> ?", question.ID), question.TeamID)
	if err == nil && others.findQuestion(question.Statement) != nil {
		return errDuplicateStatement
	}
	return err
}

// FindDuplicates reports for each statement whether it repeats one of the team's questions
// or an earlier element of statements, ignoring case, spacing and end punctuation.
func FindDuplicates(db *gorm.DB, teamID uuid.UUID, statements []string) ([]bool, error) {
	index, err := loadStatementIndex(db, teamID)
	if err != nil {
		return nil, err
	}
	isDuplicate := make([]bool, len(statements))
	for position, statement := range statements {
		isDuplicate[position] = index.findQuestion(statement) != nil
		index.addQuestion(&model.Question{Statement: statement})
	}
	return isDuplicate, nil
}
