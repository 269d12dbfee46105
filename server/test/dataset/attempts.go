package dataset

import (
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
)

// Assignment is one staff member's first attempt at one due quiz.
type Assignment struct {
	UserID uuid.UUID
	Cycle  *model.Cycle
	Quiz   *model.Quiz
}

// ListAssignments returns every assignment of the teams' open cycles, in a fixed random order.
func ListAssignments(teams []Team) []Assignment {
	var assignments []Assignment
	for teamIndex := range teams {
		team := &teams[teamIndex]
		for _, member := range team.Staff {
			for quizIndex := range team.DueQuizzes {
				assignments = append(assignments, Assignment{UserID: member.UserID, Cycle: &team.Cycle, Quiz: &team.DueQuizzes[quizIndex]})
			}
		}
	}
	rand.New(rand.NewPCG(1, 2)).Shuffle(len(assignments), func(i, j int) { assignments[i], assignments[j] = assignments[j], assignments[i] })
	return assignments
}

// BuildRequest answers the quiz at answeredAt, about four cards in five correctly.
func (a Assignment) BuildRequest(answeredAt time.Time) api.SubmitAttemptRequest {
	request := api.SubmitAttemptRequest{
		TeamID: a.Cycle.TeamID, ClientID: uuid.New(), CycleID: a.Cycle.ID, StartedAt: answeredAt,
		Quiz: &api.AttemptQuiz{ID: a.Quiz.ID, Version: a.Quiz.Version},
	}
	for cardIndex, questionID := range a.Quiz.QuestionIDs {
		correctAnswer := cardIndex%2 == 0
		request.Answers = append(request.Answers, api.AttemptAnswer{
			QuestionID: questionID, Revision: 1, Given: correctAnswer == (rand.IntN(5) > 0),
			AnsweredAt: answeredAt, DurationMs: 2000 + rand.IntN(7000),
		})
	}
	return request
}
