package cycle

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

var errActiveBelowRequired = apperror.NewFieldError("activePerCycle", "active_below_required",
	"activePerCycle must not be below requiredPerCycle")

// AutoPilot holds the Pro plan's cycle settings. A nil RestInterval means no rests.
type AutoPilot struct {
	Enabled        bool
	ActivePerCycle int
	RestInterval   *int
}

// Preview is what Auto-Pilot would select for the first cycle that it controls.
type Preview struct {
	// StartsNow is true when that cycle is the open one, because nothing is due in it.
	StartsNow       bool
	Cycle           model.Cycle
	ActiveQuizCount int
	Quizzes         []PreviewQuiz
	RestingNames    []string
}

// PreviewQuiz is one selected quiz.
type PreviewQuiz struct {
	model.Quiz
	MistakeCount int
	// IsRepeat is true when the quiz is also due in the preceding cycle.
	IsRepeat bool
}

// UpdateAutoPilot stores settings. They apply from the next cycle, or at once when nothing is due.
// Turning Auto-Pilot off makes every active quiz due at once and keeps the open cycle's rests.
func (s *Service) UpdateAutoPilot(ctx context.Context, teamID uuid.UUID, settings AutoPilot) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		current, err := s.lockState(tx, teamID)
		if err != nil {
			return err
		}
		if settings.ActivePerCycle < current.team.RequiredPerCycle {
			return errActiveBelowRequired
		}
		current.isAutoPilotOn, current.team.Autopilot = settings.Enabled, settings.Enabled
		current.team.ActivePerCycle, current.team.RestInterval = settings.ActivePerCycle, settings.RestInterval
		if err := s.saveTeam(tx, current.team); err != nil || s.hasEnded(current.cycle) {
			return err
		}
		if !settings.Enabled {
			current.cycle.ActivePerCycle = nil
		}
		return s.saveWithDueQuizzes(tx, current)
	})
}

// PreviewAutoPilot returns what Auto-Pilot would do with the given settings. It stores nothing.
func (s *Service) PreviewAutoPilot(ctx context.Context, teamID uuid.UUID, activePerCycle int, restInterval *int) (Preview, error) {
	db := s.DB.WithContext(ctx)
	current, err := s.loadState(db, teamID)
	if err != nil {
		return Preview{}, err
	}
	preview := Preview{StartsNow: len(current.cycle.DueQuizIDs) == 0, Cycle: current.cycle}
	if !preview.StartsNow {
		if preview.Cycle, err = s.buildNextCycle(current); err != nil {
			return Preview{}, err
		}
	}
	preview.Cycle.RestInterval = restInterval

	var candidates []candidate
	err = database.RunWithLinearPlans(db, func(tx *gorm.DB) (err error) {
		candidates, err = loadCandidates(tx, teamID, preview.Cycle.Index)
		return err
	})
	if err != nil {
		return Preview{}, err
	}
	preview.ActiveQuizCount = len(candidates)
	selected := selectCandidates(candidates, preview.Cycle.Index, activePerCycle)
	if preview.Quizzes, err = loadPreviewQuizzes(db, selected, preview.Cycle); err != nil {
		return Preview{}, err
	}
	preview.RestingNames, err = listRestingNames(db, current.cycle, preview.Cycle)
	return preview, err
}

func loadPreviewQuizzes(db *gorm.DB, selected []candidate, cycle model.Cycle) ([]PreviewQuiz, error) {
	var quizzes []model.Quiz
	if err := db.Find(&quizzes, "team_id = ? AND id = ANY(?)", cycle.TeamID, listQuizIDs(selected)).Error; err != nil {
		return nil, fmt.Errorf("load selected quizzes of team %s: %w", cycle.TeamID, err)
	}
	var previewQuizzes []PreviewQuiz
	for _, c := range selected {
		if index := slices.IndexFunc(quizzes, func(quiz model.Quiz) bool { return quiz.ID == c.QuizID }); index >= 0 {
			previewQuizzes = append(previewQuizzes, PreviewQuiz{Quiz: quizzes[index], MistakeCount: c.MistakeCount, IsRepeat: c.isRepeatIn(cycle.Index)})
		}
	}
	return previewQuizzes, nil
}

// listRestingNames returns the names of the open cycle's staff who would rest in previewed.
func listRestingNames(db *gorm.DB, open, previewed model.Cycle) ([]string, error) {
	entries, err := leaderboard.LoadEntries(db, open)
	var names []string
	for _, entry := range entries {
		if !entry.IsFormer && leaderboard.IsResting(previewed, entry.JoinOrder) {
			names = append(names, entry.DisplayName)
		}
	}
	slices.Sort(names)
	return names, err
}
