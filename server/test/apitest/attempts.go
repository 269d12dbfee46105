package apitest

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
)

// CardDurationMs is the duration of each answer that BuildAttempt and BuildReview produce.
const CardDurationMs = 2000

// GetHome returns the member's staff Home.
func (team *Team) GetHome(member *Member) api.StaffHome {
	team.server.t.Helper()
	return Decode[api.StaffHome](member.Get(team.BuildPath("/home")))
}

// BuildAttempt downloads a due quiz and answers it now, with the first wrongCount cards wrong.
func (team *Team) BuildAttempt(member *Member, quizID uuid.UUID, wrongCount int) api.SubmitAttemptRequest {
	team.server.t.Helper()
	home := team.GetHome(member)
	index := slices.IndexFunc(home.Quizzes, func(quiz api.DueQuiz) bool { return quiz.ID == quizID })
	require.GreaterOrEqual(team.server.t, index, 0, "quiz %s is not due", quizID)
	request := team.answerCards(home.Cycle.ID, home.Quizzes[index].Cards, wrongCount)
	request.Quiz = &api.AttemptQuiz{ID: quizID, Version: home.Quizzes[index].Version}
	return request
}

// BuildReview downloads the review deck and answers it now, with the first wrongCount cards wrong.
func (team *Team) BuildReview(member *Member, wrongCount int) api.SubmitAttemptRequest {
	team.server.t.Helper()
	home := team.GetHome(member)
	return team.answerCards(home.Cycle.ID, home.Review.Cards, wrongCount)
}

// TakeQuiz submits the result of BuildAttempt.
func (team *Team) TakeQuiz(member *Member, quizID uuid.UUID, wrongCount int) api.AttemptResult {
	team.server.t.Helper()
	return member.SubmitAttempt(team.BuildAttempt(member, quizID, wrongCount))
}

// SubmitAttempt posts request and requires success.
func (c *Client) SubmitAttempt(request api.SubmitAttemptRequest) api.AttemptResult {
	c.server.t.Helper()
	return Decode[api.AttemptResult](c.Post("/attempts", request))
}

func (team *Team) answerCards(cycleID uuid.UUID, cards []api.Card, wrongCount int) api.SubmitAttemptRequest {
	now := team.server.Clock.Now()
	request := api.SubmitAttemptRequest{TeamID: team.ID, ClientID: uuid.New(), CycleID: cycleID, StartedAt: now}
	for index, card := range cards {
		request.Answers = append(request.Answers, api.AttemptAnswer{
			QuestionID: card.QuestionID, Revision: card.Revision, Given: card.Answer == (index >= wrongCount),
			AnsweredAt: now, DurationMs: CardDurationMs,
		})
	}
	return request
}
