package content

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// QuizDetail is a quiz and whether the open cycle has it due.
type QuizDetail struct {
	model.Quiz
	IsDue bool
}

// GetQuiz returns one of the team's quizzes.
func (s *Service) GetQuiz(ctx context.Context, teamID, quizID uuid.UUID) (QuizDetail, error) {
	return findRecord[QuizDetail](selectQuizDetails(s.DB.WithContext(ctx)), teamID, quizID)
}

// ListQuizzes returns one page of the team's quizzes: active ones, then drafts,
// then archived ones, and within each status the newest first.
func (s *Service) ListQuizzes(ctx context.Context, teamID uuid.UUID, pageRange PageRange) (Page[QuizDetail], error) {
	query := s.DB.WithContext(ctx).Model(&model.Quiz{}).Where("team_id = ?", teamID)
	return loadPage[QuizDetail](query, pageRange, selectQuizDetails)
}

func selectQuizDetails(query *gorm.DB) *gorm.DB {
	return query.Model(&model.Quiz{}).
		Select(`quizzes.*, EXISTS (
			SELECT FROM cycles
			WHERE cycles.team_id = quizzes.team_id AND cycles.status = 'open' AND quizzes.id = ANY(cycles.due_quiz_ids)
		) AS is_due`).
		Order("array_position(ARRAY['active', 'draft', 'archived'], status), created_at DESC, id DESC")
}
