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
		changes, err := prepareChanges(tx, scope, submission, receivedAt)
		if err != nil {
			return err
		}
		isNew, err := storeChanges(tx, changes)
		if err != nil {
			return err
		}
		if !isNew {
			attempt, err = loadOriginal(tx, scope.MembershipID, submission.ClientID)
			return err
		}
		attempt = changes.attempt
		s.Events.Publish(tx, submission.TeamID, realtime.ResourceKnowledge)
		if attempt.Kind == model.AttemptCounted {
			s.Events.Publish(tx, submission.TeamID, realtime.ResourceProgress)
		}
		return nil
	})
	return attempt, err
}

// prepareChanges grades submission and computes every row that storing it writes.
func prepareChanges(tx *gorm.DB, scope scope, submission Submission, receivedAt time.Time) (changeSet, error) {
	if err := validateQuestionIDs(submission, scope.ServedQuestionIDs); err != nil {
		return changeSet{}, err
	}
	questions, isRetake, err := loadServedQuestions(tx, scope, submission)
	if err != nil {
		return changeSet{}, err
	}
	attempt, records, err := gradeSubmission(submission, questions, scope.Cycle.StartsAt, receivedAt)
	if err != nil {
		return changeSet{}, err
	}
	// A version 7 id increases with time, which lets a replay order simultaneous answers by arrival.
	if attempt.ID, err = uuid.NewV7(); err != nil {
		return changeSet{}, fmt.Errorf("generate attempt id: %w", err)
	}
	attempt.MembershipID = scope.MembershipID
	attempt.Kind = classifyAttempt(attempt, scope.Cycle, scope.Role, isRetake)
	if attempt.Kind != model.AttemptReview {
		attempt.CycleID = &scope.Cycle.ID
	}

	var standing model.Standing
	if attempt.Kind == model.AttemptCounted {
		previous, others, err := loadStandings(tx, scope)
		if err != nil {
			return changeSet{}, err
		}
		standing = addAttempt(previous, attempt)
		attempt.RankBefore = computeRank(scope.Cycle, previous, others)
		attempt.RankAfter = computeRank(scope.Cycle, standing, others)
	}
	states, err := computeStates(tx, scope.MembershipID, questions, records)
	return changeSet{attempt: attempt, records: records, states: states, standing: standing}, err
}
