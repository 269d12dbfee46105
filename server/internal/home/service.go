// Package home assembles what a staff member's phone shows and keeps for offline use.
package home

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

// Service reads the staff Home and quiz previews.
type Service struct {
	infra.Resources
}

// NewService returns a Service that uses resources.
func NewService(resources infra.Resources) *Service {
	return &Service{Resources: resources}
}

// Home is a member's view of the open cycle.
type Home struct {
	Cycle model.Cycle
	// Entry is the member's leaderboard row. It is zero for an admin.
	Entry  leaderboard.Entry
	Streak int
	// WonCycleID is set when the member won the previous cycle.
	WonCycleID *uuid.UUID
	DueDecks   []Deck
	// CountedAttempts holds the member's counted attempts in Cycle by quiz id.
	CountedAttempts map[uuid.UUID]model.Attempt
	ReviewCards     []content.Card
	// ReviewLearningCount is the number of ReviewCards that are not known yet.
	ReviewLearningCount int
}

// GetHome returns the member's Home with its texts in language.
func (s *Service) GetHome(ctx context.Context, member model.Membership, language model.Language) (Home, error) {
	db := s.DB.WithContext(ctx)
	cycle, err := leaderboard.LoadOpenCycle(db, member.TeamID)
	if err != nil {
		return Home{}, err
	}
	home := Home{Cycle: cycle}
	if err := home.loadProgress(db, member); err != nil {
		return Home{}, err
	}
	if err := home.loadDecks(db, member, language); err != nil {
		return Home{}, err
	}
	return home, nil
}

// GetPreview returns the cards of any of the team's quizzes, whatever its status.
func (s *Service) GetPreview(ctx context.Context, teamID, quizID uuid.UUID, language model.Language) (Deck, error) {
	db := s.DB.WithContext(ctx)
	var quiz model.Quiz
	if err := db.Where("team_id = ? AND id = ?", teamID, quizID).Take(&quiz).Error; err != nil {
		return Deck{}, fmt.Errorf("load quiz %s: %w", quizID, err)
	}
	cards, err := content.LoadCards(db, teamID, quiz.QuestionIDs, language)
	if err != nil {
		return Deck{}, err
	}
	return buildDeck(cards, quiz, language), nil
}

func (h *Home) loadProgress(db *gorm.DB, member model.Membership) error {
	entries, err := leaderboard.LoadEntries(db, h.Cycle)
	if err != nil {
		return err
	}
	if index := slices.IndexFunc(entries, func(entry leaderboard.Entry) bool { return entry.UserID == member.UserID }); index >= 0 {
		h.Entry = entries[index]
	}

	var attempts []model.Attempt
	if err := db.Where("cycle_id = ? AND membership_id = ? AND kind = 'counted'", h.Cycle.ID, member.ID).Find(&attempts).Error; err != nil {
		return fmt.Errorf("load counted attempts of membership %s: %w", member.ID, err)
	}
	h.CountedAttempts = make(map[uuid.UUID]model.Attempt, len(attempts))
	for _, attempt := range attempts {
		h.CountedAttempts[*attempt.QuizID] = attempt
	}

	pastResults, err := loadPastResults(db, member.ID)
	if err != nil {
		return err
	}
	h.Streak = computeStreak(h.Entry.Status, pastResults)
	h.WonCycleID = findWonCycleID(h.Cycle, pastResults)
	return nil
}

func (h *Home) loadDecks(db *gorm.DB, member model.Membership, language model.Language) error {
	var quizzes []model.Quiz
	err := db.Where("team_id = ? AND id = ANY(?)", member.TeamID, h.Cycle.DueQuizIDs).Order("created_at, title, id").Find(&quizzes).Error
	if err != nil {
		return fmt.Errorf("load due quizzes of cycle %s: %w", h.Cycle.ID, err)
	}
	reviewIDs, learningCount, err := selectReviewQuestions(db, member)
	if err != nil {
		return err
	}
	questionIDs := slices.Clone(reviewIDs)
	for _, quiz := range quizzes {
		questionIDs = append(questionIDs, quiz.QuestionIDs...)
	}
	cards, err := content.LoadCards(db, member.TeamID, questionIDs, language)
	if err != nil {
		return err
	}
	for _, quiz := range quizzes {
		h.DueDecks = append(h.DueDecks, buildDeck(cards, quiz, language))
	}
	h.ReviewCards, h.ReviewLearningCount = selectCards(cards, reviewIDs), learningCount
	return nil
}
