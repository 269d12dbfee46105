// Package attempt grades finished quizzes and review decks, and keeps
// question states and cycle standings in step with the stored answers.
package attempt

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

// Service stores attempts.
type Service struct {
	infra.Resources
}

// NewService returns a Service that uses resources.
func NewService(resources infra.Resources) *Service {
	return &Service{Resources: resources}
}

// Submit grades and stores submission. A submission whose ClientID
// is already stored changes nothing and returns the original attempt.
func (s *Service) Submit(ctx context.Context, submission Submission) (model.Attempt, error) {
	receivedAt := s.Clock.Now()
	var attempt model.Attempt
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		scope, err := lockScope(tx, submission, receivedAt)
		if err != nil {
			return err
		}
		prior, err := loadPriorAttempts(tx, scope, submission)
		if err != nil {
			return err
		}
		if prior.original != nil {
			attempt = *prior.original
			return nil
		}
		if attempt, err = storeAttempt(tx, scope, submission, prior.hasCounted, receivedAt); err != nil {
			return err
		}
		s.Events.Publish(tx, submission.TeamID, realtime.ResourceKnowledge)
		if attempt.Kind == model.AttemptCounted {
			s.Events.Publish(tx, submission.TeamID, realtime.ResourceProgress)
		}
		return nil
	})
	return attempt, err
}

func storeAttempt(tx *gorm.DB, scope scope, submission Submission, isRetake bool, receivedAt time.Time) (model.Attempt, error) {
	if err := validateQuestionIDs(submission, scope.ServedQuestionIDs); err != nil {
		return model.Attempt{}, err
	}
	questions, err := loadServedQuestions(tx, scope.MembershipID, submission)
	if err != nil {
		return model.Attempt{}, err
	}
	attempt, records, err := gradeSubmission(submission, questions, scope.Cycle.StartsAt, receivedAt)
	if err != nil {
		return model.Attempt{}, err
	}
	// A version 7 id increases with time, which lets a replay order simultaneous answers by arrival.
	if attempt.ID, err = uuid.NewV7(); err != nil {
		return model.Attempt{}, fmt.Errorf("generate attempt id: %w", err)
	}
	attempt.MembershipID = scope.MembershipID
	attempt.Kind = classifyAttempt(attempt, scope.Cycle, scope.Role, isRetake)
	if attempt.Kind != model.AttemptReview {
		attempt.CycleID = &scope.Cycle.ID
	}
	if attempt.Kind == model.AttemptCounted {
		if attempt.RankBefore, attempt.RankAfter, err = addToStanding(tx, scope.Cycle, attempt); err != nil {
			return model.Attempt{}, err
		}
	}
	states, err := computeStates(tx, scope.MembershipID, questions, records)
	if err != nil {
		return model.Attempt{}, err
	}
	return attempt, insertAttempt(tx, attempt, records, states)
}
