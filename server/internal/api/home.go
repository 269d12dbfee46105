package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/home"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

// StaffHome is a member's view of the open cycle, with every card needed to play offline.
type StaffHome struct {
	Cycle      HomeCycle     `json:"cycle"`
	Progress   CycleProgress `json:"progress"`
	Quizzes    []DueQuiz     `json:"quizzes"`
	Review     ReviewDeck    `json:"review"`
	WonCycleID *uuid.UUID    `json:"wonCycleId,omitempty" format:"uuid" doc:"Present when the member won the previous cycle."`
}

// HomeCycle is the open cycle.
type HomeCycle struct {
	ID       uuid.UUID         `json:"id" format:"uuid"`
	Length   model.CycleLength `json:"length" enum:"daily,weekly,fortnightly"`
	EndsAt   time.Time         `json:"endsAt"`
	Timezone string            `json:"timezone"`
}

// CycleProgress is a member's counted attempts against the cycle's requirement and goal.
type CycleProgress struct {
	CompletedCount int  `json:"completedCount"`
	RequiredCount  int  `json:"requiredCount"`
	CorrectCount   int  `json:"correctCount"`
	AnswerCount    int  `json:"answerCount"`
	AccuracyGoal   int  `json:"accuracyGoal"`
	IsGoalMet      bool `json:"isGoalMet"`
	IsResting      bool `json:"isResting"`
	Rank           *int `json:"rank,omitempty"`
	Streak         int  `json:"streak" doc:"Consecutive cycles with the goal met."`
}

// Card is a question in the request's language.
type Card struct {
	QuestionID  uuid.UUID `json:"questionId" format:"uuid"`
	Revision    int       `json:"revision"`
	Statement   string    `json:"statement"`
	Answer      bool      `json:"answer"`
	Explanation string    `json:"explanation"`
	TopicName   string    `json:"topicName"`
}

// QuizCards is the current version of a quiz.
type QuizCards struct {
	ID      uuid.UUID `json:"id" format:"uuid"`
	Version int       `json:"version"`
	Title   string    `json:"title"`
	Cards   []Card    `json:"cards"`
}

// DueQuiz is a quiz of the open cycle.
type DueQuiz struct {
	QuizCards
	Score *QuizScore `json:"score,omitempty" doc:"The member's counted attempt, if any."`
}

// ReviewDeck holds up to 10 answered questions; the first LearningCount are not known yet.
type ReviewDeck struct {
	Cards         []Card `json:"cards"`
	LearningCount int    `json:"learningCount"`
}

type previewQuizInput struct {
	QuizID uuid.UUID `path:"quizId" format:"uuid"`
}

func (r *router) registerHomeRoutes() {
	register(r, route{ID: "getStaffHome", Pattern: "GET /teams/{teamId}/home", Summary: "Get the due quizzes, progress and review deck", Access: accessMember}, r.getStaffHome)
	register(r, route{ID: "previewQuiz", Pattern: "GET /teams/{teamId}/quizzes/{quizId}/preview", Summary: "Get a quiz's cards as staff see them", Access: accessAdmin}, r.previewQuiz)
}

func (r *router) getStaffHome(ctx context.Context, c caller, _ *noInput) (StaffHome, error) {
	view, err := r.services.Home.GetHome(ctx, c.Membership, c.Language)
	if err != nil {
		return StaffHome{}, err
	}
	cycle, entry := view.Cycle, view.Entry
	return StaffHome{
		Cycle: HomeCycle{ID: cycle.ID, Length: cycle.CycleLength, EndsAt: cycle.EndsAt, Timezone: cycle.Timezone},
		Progress: CycleProgress{
			CompletedCount: entry.QuizCount, RequiredCount: leaderboard.ComputeRequiredCount(cycle),
			CorrectCount: entry.CorrectCount, AnswerCount: entry.AnswerCount, AccuracyGoal: cycle.AccuracyGoal,
			IsGoalMet: entry.Status == model.MemberMetGoal, IsResting: leaderboard.IsResting(cycle, c.Membership.JoinOrder),
			Rank: entry.Rank, Streak: view.Streak,
		},
		Quizzes: mapSlice(view.DueDecks, func(deck home.Deck) DueQuiz {
			quiz := DueQuiz{QuizCards: toQuizCards(deck)}
			if counted, found := view.CountedAttempts[deck.QuizID]; found {
				quiz.Score = new(toQuizScore(counted))
			}
			return quiz
		}),
		Review:     ReviewDeck{Cards: mapSlice(view.ReviewCards, toCard), LearningCount: view.ReviewLearningCount},
		WonCycleID: view.WonCycleID,
	}, nil
}

func (r *router) previewQuiz(ctx context.Context, c caller, input *previewQuizInput) (QuizCards, error) {
	deck, err := r.services.Home.GetPreview(ctx, c.TeamID, input.QuizID, c.Language)
	return toQuizCards(deck), err
}

func toQuizCards(deck home.Deck) QuizCards {
	return QuizCards{ID: deck.QuizID, Version: deck.Version, Title: deck.Title, Cards: mapSlice(deck.Cards, toCard)}
}

func toCard(card content.Card) Card { return Card(card) }
