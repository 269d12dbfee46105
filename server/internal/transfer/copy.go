package transfer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// CopyQuizzes copies quizzes with their questions into another team, as drafts.
// The caller must have checked that the user administers both teams.
func (s *Service) CopyQuizzes(ctx context.Context, sourceTeamID, targetTeamID uuid.UUID, quizIDs []uuid.UUID) (Result, error) {
	db := s.DB.WithContext(ctx)
	var quizzes []model.Quiz
	if err := db.Order("created_at, id").Find(&quizzes, "team_id = ? AND id = ANY(?)", sourceTeamID, model.IDList(quizIDs)).Error; err != nil {
		return Result{}, err
	}
	if len(quizzes) != len(quizIDs) {
		return Result{}, apperror.ErrNotFound
	}
	var questionIDs model.IDList
	for _, quiz := range quizzes {
		questionIDs = append(questionIDs, quiz.QuestionIDs...)
	}
	questions, err := loadQuestions(db.Where("questions.id = ANY(?)", questionIDs), sourceTeamID)
	if err != nil {
		return Result{}, err
	}

	templates := make([]quizTemplate, len(quizzes))
	for index, quiz := range quizzes {
		templates[index].quiz = content.QuizInput{Title: quiz.Title, TranslatedTitle: quiz.TranslatedTitle, Language: quiz.Language}
		for _, question := range questions {
			if slices.Contains(quiz.QuestionIDs, question.ID) {
				templates[index].questions = append(templates[index].questions, question.toInput())
			}
		}
	}
	return s.addQuizzes(ctx, targetTeamID, templates)
}
