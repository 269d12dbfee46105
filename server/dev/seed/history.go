package seed

import (
	"context"
	"hash/fnv"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/attempt"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/home"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

const (
	quizzesPerWeek = 4
	restInterval   = 6
	// weakTopic is the gap that the whole team shares; its error rate does not fall over the weeks.
	weakTopic          = "Allergens"
	weakTopicErrorRate = 0.12
	// learningRate is the share by which the other error rates fall over the whole history.
	learningRate = 0.6
	retakeRate   = 0.6
)

// createHistory runs the closed cycles, with quizzes chosen by hand, and then part of an Auto-Pilot cycle.
func (s *seeder) createHistory(ctx context.Context, grill restaurant) error {
	for week := range closedCycleCount {
		isActive := func(index int) bool { return (index+week*quizzesPerWeek)%len(grill.quizzes) < quizzesPerWeek }
		if err := s.activateQuizzes(ctx, grill, isActive); err != nil {
			return err
		}
		open, err := s.takeDueQuizzes(ctx, grill)
		if err != nil {
			return err
		}
		if open.Index == closedCycleCount {
			if err := s.enableAutoPilot(ctx, grill); err != nil {
				return err
			}
		}
		s.SetTime(open.EndsAt)
		if err := s.services.Cycles.CloseOverdue(ctx); err != nil {
			return err
		}
	}
	_, err := s.takeDueQuizzes(ctx, grill)
	return err
}

func (s *seeder) enableAutoPilot(ctx context.Context, grill restaurant) error {
	if err := s.activateQuizzes(ctx, grill, func(int) bool { return true }); err != nil {
		return err
	}
	return s.services.Cycles.UpdateAutoPilot(ctx, grill.id, cycle.AutoPilot{Enabled: true, ActivePerCycle: requiredPerCycle, RestInterval: new(restInterval)})
}

// takeDueQuizzes submits the staff's attempts of the open cycle and returns that cycle.
func (s *seeder) takeDueQuizzes(ctx context.Context, grill restaurant) (model.Cycle, error) {
	open, err := leaderboard.LoadOpenCycle(s.db, grill.id)
	if err != nil {
		return open, err
	}
	staffHome, err := s.services.Home.GetHome(ctx, grill.staff[0].membership, model.English)
	if err != nil {
		return open, err
	}
	for deckIndex, deck := range staffHome.DueDecks {
		for _, m := range grill.staff {
			isTaken := deckIndex < m.openQuizCount
			if open.Index <= closedCycleCount {
				isTaken = s.random.Float64() >= m.skipRate
			}
			if !isTaken {
				continue
			}
			// One quiz a day, between 13:00 and 21:00 team time.
			startedAt := open.StartsAt.Add(time.Duration(deckIndex*24*60+9*60+s.random.IntN(8*60)) * time.Minute)
			if err := s.takeQuiz(ctx, m, open, deck, startedAt); err != nil {
				return open, err
			}
		}
	}
	return open, nil
}

// takeQuiz submits a first attempt and, after a mistake, sometimes a retake for practice.
func (s *seeder) takeQuiz(ctx context.Context, m member, open model.Cycle, deck home.Deck, startedAt time.Time) error {
	result, err := s.submitAttempt(ctx, m, open, deck, startedAt)
	if err == nil && result.CorrectCount < result.AnswerCount && s.random.Float64() < retakeRate {
		_, err = s.submitAttempt(ctx, m, open, deck, result.FinishedAt.Add(time.Minute))
	}
	return err
}

func (s *seeder) submitAttempt(ctx context.Context, m member, open model.Cycle, deck home.Deck, startedAt time.Time) (model.Attempt, error) {
	submission := attempt.Submission{
		TeamID: open.TeamID, UserID: m.membership.UserID, ClientID: uuid.New(), ServedCycleID: open.ID,
		QuizID: &deck.QuizID, QuizVersion: deck.Version, StartedAt: startedAt,
	}
	answeredAt := startedAt
	for _, card := range deck.Cards {
		durationMs := m.cardDurationMs/2 + s.random.IntN(m.cardDurationMs)
		answeredAt = answeredAt.Add(time.Duration(durationMs) * time.Millisecond)
		isCorrect := s.random.Float64() >= computeErrorRate(m.person, card, open.Index)
		submission.Answers = append(submission.Answers, attempt.Answer{
			QuestionID: card.QuestionID, Revision: card.Revision, Given: card.Answer == isCorrect, AnsweredAt: answeredAt, DurationMs: durationMs,
		})
	}
	s.SetTime(answeredAt)
	return s.services.Attempts.Submit(ctx, submission)
}

func computeErrorRate(p person, card content.Card, cycleIndex int) float64 {
	// The statement's hash gives each question a stable difficulty from 0 to 2.
	hash := fnv.New32a()
	hash.Write([]byte(card.Statement))
	difficulty := float64(hash.Sum32()%201) / 100
	if card.TopicName == weakTopic {
		return (p.errorRate + weakTopicErrorRate) * difficulty
	}
	return p.errorRate * difficulty * (1 - learningRate*float64(cycleIndex)/closedCycleCount)
}
