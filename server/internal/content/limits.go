package content

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// The limits per team, for the lists that are read in full.
const (
	// MaxTopicCount bounds the maps and the editor's topic list.
	MaxTopicCount = 200
	// MaxQuestionCount bounds the export and the duplicate check. Discarded drafts do not count.
	MaxQuestionCount = 10_000
	// MaxActiveQuizCount bounds the staff Home, which holds the cards of every due quiz.
	MaxActiveQuizCount = 100
)

// checkQuestionLimit fails when the team has more than MaxQuestionCount questions in tx.
func checkQuestionLimit(tx *gorm.DB, teamID uuid.UUID) error {
	return checkRowCount(queryQuestions(tx, teamID).Where("status <> ?", model.QuestionDiscarded), MaxQuestionCount, errQuestionLimit)
}

// checkActiveQuizLimit fails when the team has more than MaxActiveQuizCount active quizzes in tx.
func checkActiveQuizLimit(tx *gorm.DB, teamID uuid.UUID) error {
	query := tx.Model(&model.Quiz{}).Where("team_id = ? AND status = ?", teamID, model.QuizActive)
	return checkRowCount(query, MaxActiveQuizCount, errActiveQuizLimit)
}

func checkRowCount(query *gorm.DB, maxRowCount int64, limitError error) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count rows against a limit of %d: %w", maxRowCount, err)
	}
	if rowCount > maxRowCount {
		return limitError
	}
	return nil
}
