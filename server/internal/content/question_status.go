package content

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// allowedTransitions lists the statuses that a question can move to from each status.
var allowedTransitions = map[model.QuestionStatus][]model.QuestionStatus{
	model.QuestionDraft:     {model.QuestionApproved, model.QuestionDiscarded},
	model.QuestionDiscarded: {model.QuestionDraft},
	model.QuestionApproved:  {model.QuestionRetired, model.QuestionDraft},
	model.QuestionRetired:   {model.QuestionApproved},
}

// SetQuestionStatus approves, discards, retires or restores a question. Setting the
// current status again succeeds, so a request can be retried.
func (s *Service) SetQuestionStatus(ctx context.Context, teamID, questionID uuid.UUID, status model.QuestionStatus) (QuestionDetail, error) {
	err := s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		question, err := findRecord[model.Question](tx, teamID, questionID)
		if err != nil || question.Status == status {
			return err
		}
		if err := checkTransition(tx, question, status); err != nil {
			return err
		}
		if err := tx.Model(&question).Update("status", status).Error; err != nil {
			return fmt.Errorf("set status of question %s to %s: %w", questionID, status, err)
		}
		if status != model.QuestionRetired {
			return nil
		}
		if err := closeReports(tx, questionID, model.ReportRetired); err != nil {
			return err
		}
		return s.removeFromQuizzes(tx, question)
	})
	if err != nil {
		return QuestionDetail{}, err
	}
	return s.GetQuestion(ctx, teamID, questionID)
}

// checkTransition also refuses to undo the approval of a question that a quiz has
// held: staff may have answered it, so it can only be retired.
func checkTransition(tx *gorm.DB, question model.Question, status model.QuestionStatus) error {
	if !slices.Contains(allowedTransitions[question.Status], status) {
		return errStatusConflict
	}
	if question.Status == model.QuestionDiscarded {
		return checkStatementIsUnique(tx, question)
	}
	if status != model.QuestionDraft {
		return nil
	}
	var versionCount int64
	err := tx.Model(&model.QuizVersion{}).
		Joins("JOIN quizzes ON quizzes.id = quiz_versions.quiz_id").
		Where("quizzes.team_id = ? AND ? = ANY(quiz_versions.question_ids)", question.TeamID, question.ID).
		Count(&versionCount).Error
	if err != nil {
		return fmt.Errorf("count quiz versions with question %s: %w", question.ID, err)
	}
	if versionCount > 0 {
		return errQuestionInQuiz
	}
	return nil
}

func (s *Service) removeFromQuizzes(tx *gorm.DB, question model.Question) error {
	var quizzes []model.Quiz
	err := tx.Where("team_id = ? AND ? = ANY(question_ids)", question.TeamID, question.ID).Find(&quizzes).Error
	if err != nil {
		return fmt.Errorf("load quizzes with question %s: %w", question.ID, err)
	}
	for _, quiz := range quizzes {
		if err := saveQuiz(tx, quiz, removeQuestion(quiz, question.ID)); err != nil {
			return err
		}
	}
	return s.cycles.SyncDueQuizzes(tx, question.TeamID)
}
