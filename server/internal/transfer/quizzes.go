package transfer

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// quizTemplate is a quiz with the full text of its questions.
type quizTemplate struct {
	quiz      content.QuizInput
	questions []content.QuestionInput
}

// addQuizzes adds templates to a team, reusing the questions that it already
// has. Repeating the call adds nothing.
func (s *Service) addQuizzes(ctx context.Context, teamID uuid.UUID, templates []quizTemplate) (Result, error) {
	var questions []content.QuestionInput
	for _, template := range templates {
		questions = append(questions, template.questions...)
	}
	var result Result
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		outcomes, err := s.content.CreateQuestions(tx, teamID, questions)
		if err != nil {
			return err
		}
		result.QuestionCount = countAdded(outcomes)
		existingQuizzes, err := loadUnarchivedQuizzes(tx, teamID)
		if err != nil {
			return err
		}

		var newQuizzes []content.QuizInput
		for _, template := range templates {
			quiz := withApprovedQuestions(template.quiz, outcomes[:len(template.questions)])
			outcomes = outcomes[len(template.questions):]
			isPresent := slices.ContainsFunc(existingQuizzes, func(existing model.Quiz) bool {
				return hasTitle(existing, quiz.Title) && slices.Equal(existing.QuestionIDs, quiz.QuestionIDs)
			})
			if !isPresent {
				newQuizzes = append(newQuizzes, quiz)
			}
		}
		result.QuizCount = len(newQuizzes)
		_, err = s.content.CreateQuizzes(tx, teamID, newQuizzes)
		return err
	})
	return result, err
}

// withApprovedQuestions leaves out the questions that the team has retired or
// not yet approved. A quiz that is then too small becomes a draft.
func withApprovedQuestions(quiz content.QuizInput, outcomes []content.CreatedQuestion) content.QuizInput {
	for _, outcome := range outcomes {
		if outcome.Status == model.QuestionApproved && !slices.Contains(quiz.QuestionIDs, outcome.ID) {
			quiz.QuestionIDs = append(quiz.QuestionIDs, outcome.ID)
		}
	}
	if len(quiz.QuestionIDs) < content.MinQuizSize {
		quiz.Status = model.QuizDraft
	}
	return quiz
}

func loadUnarchivedQuizzes(db *gorm.DB, teamID uuid.UUID) ([]model.Quiz, error) {
	var quizzes []model.Quiz
	err := db.Find(&quizzes, "team_id = ? AND status <> ?", teamID, model.QuizArchived).Error
	return quizzes, err
}

func hasTitle(quiz model.Quiz, title string) bool {
	return strings.EqualFold(quiz.Title, title) || strings.EqualFold(quiz.TranslatedTitle, title)
}
