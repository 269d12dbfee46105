package home_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

const week = 7 * 24 * time.Hour

// startTeam returns a team with one staff member and one due quiz of five questions.
func startTeam(t *testing.T) (*apitest.Server, *apitest.Team, *apitest.Member, api.Quiz) {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	return server, team, team.AddStaff("Ana"), team.CreateActiveQuiz("Allergens", 5)
}

func closeCycle(server *apitest.Server) {
	server.Clock.Advance(week)
	server.RunScheduledTasks()
}

func listQuestionIDs(cards []api.Card) []uuid.UUID {
	var questionIDs []uuid.UUID
	for _, card := range cards {
		questionIDs = append(questionIDs, card.QuestionID)
	}
	return questionIDs
}

func TestHomeListsOnlyDueQuizzesWithTheirCards(t *testing.T) {
	_, team, ana, quiz := startTeam(t)
	team.SetQuizStatus(team.CreateActiveQuiz("Closing", 5), "draft").RequireOK()

	quizzes := team.GetHome(ana).Quizzes

	require.Len(t, quizzes, 1)
	assert.ElementsMatch(t, quiz.QuestionIDs, listQuestionIDs(quizzes[0].Cards))
}

func TestHomeShowsOnlyTheMembersOwnScore(t *testing.T) {
	_, team, ana, quiz := startTeam(t)
	ben := team.AddStaff("Ben")

	expected := team.TakeQuiz(ana, quiz.ID, 1).QuizScore

	assert.Equal(t, &expected, team.GetHome(ana).Quizzes[0].Score)
	assert.Nil(t, team.GetHome(ben).Quizzes[0].Score)
}

func TestHomeShowsProgressAgainstTheGoal(t *testing.T) {
	_, team, ana, quiz := startTeam(t)

	team.TakeQuiz(ana, quiz.ID, 1)

	assert.Equal(t, api.CycleProgress{
		CompletedCount: 1, RequiredCount: 1, CorrectCount: 4, AnswerCount: 5, AccuracyGoal: 80, IsGoalMet: true, Rank: new(1), Streak: 1,
	}, team.GetHome(ana).Progress)
}

func TestHomeMarksARestingMember(t *testing.T) {
	server, team, ana, _ := startTeam(t)
	ben := team.AddStaff("Ben")
	require.NoError(t, server.DB.Exec("UPDATE cycles SET rest_interval = 2").Error)

	assert.True(t, team.GetHome(ana).Progress.IsResting)
	assert.False(t, team.GetHome(ben).Progress.IsResting)
}

func TestStreakSpansCycles(t *testing.T) {
	server, team, ana, quiz := startTeam(t)
	for range 2 {
		team.TakeQuiz(ana, quiz.ID, 0)
		closeCycle(server)
	}

	assert.Equal(t, 2, team.GetHome(ana).Progress.Streak)
}

func TestWinShowsDuringTheNextCycleOnly(t *testing.T) {
	server, team, ana, quiz := startTeam(t)
	wonCycleID := team.GetHome(ana).Cycle.ID
	team.TakeQuiz(ana, quiz.ID, 0)

	closeCycle(server)
	assert.Equal(t, &wonCycleID, team.GetHome(ana).WonCycleID)

	closeCycle(server)
	assert.Nil(t, team.GetHome(ana).WonCycleID)
}

func TestCardUsesOnlyAConfirmedTranslation(t *testing.T) {
	for isConfirmed, expected := range map[bool]string{true: "El pesto lleva nueces.", false: "Pesto contains nuts."} {
		t.Run(expected, func(t *testing.T) {
			_, team, ana, quiz := startTeam(t)
			team.UpdateQuestion(team.GetQuestion(quiz.QuestionIDs[0]), func(question *api.QuestionRequest) {
				question.Statement, question.ConfirmTranslation = "Pesto contains nuts.", isConfirmed
				question.TranslatedStatement, question.TranslatedExplanation = "El pesto lleva nueces.", "Lleva piñones."
			}).RequireOK()
			ana.Language = model.Spanish

			assert.Equal(t, expected, team.GetHome(ana).Quizzes[0].Cards[0].Statement)
		})
	}
}

func TestReviewDeckHoldsLearningCardsThenTheLongestUnseen(t *testing.T) {
	server, team, ana, oldestKnown := startTeam(t)
	newestKnown, learning := team.CreateActiveQuiz("Closing", 5), team.CreateActiveQuiz("Wine", 5)
	for _, quiz := range []api.Quiz{oldestKnown, oldestKnown, newestKnown, newestKnown, learning} {
		server.Clock.Advance(time.Minute)
		team.TakeQuiz(ana, quiz.ID, 0)
	}

	review := team.GetHome(ana).Review

	assert.Equal(t, 5, review.LearningCount)
	assert.ElementsMatch(t, learning.QuestionIDs, listQuestionIDs(review.Cards[:5]))
	assert.ElementsMatch(t, oldestKnown.QuestionIDs, listQuestionIDs(review.Cards[5:]))
}

func TestReviewDeckOmitsUnaskedAndRetiredQuestions(t *testing.T) {
	_, team, ana, quiz := startTeam(t)
	team.CreateActiveQuiz("Closing", 5)
	team.TakeQuiz(ana, quiz.ID, 0)

	team.SetQuestionStatus(quiz.QuestionIDs[0], "retired").RequireOK()

	assert.ElementsMatch(t, quiz.QuestionIDs[1:], listQuestionIDs(team.GetHome(ana).Review.Cards))
}

func TestAdminPreviewsADraftQuiz(t *testing.T) {
	_, team, _, quiz := startTeam(t)
	team.SetQuizStatus(quiz, "draft").RequireOK()

	preview := apitest.Decode[api.QuizCards](team.Admin.Get(team.BuildPath("/quizzes/%s/preview", quiz.ID)))

	assert.ElementsMatch(t, quiz.QuestionIDs, listQuestionIDs(preview.Cards))
}

func TestPreviewOfAnotherTeamsQuizIsNotFound(t *testing.T) {
	server, _, _, quiz := startTeam(t)
	otherTeam := server.CreateTeam()

	otherTeam.Admin.Get(otherTeam.BuildPath("/quizzes/%s/preview", quiz.ID)).RequireError(http.StatusNotFound, "not_found")
}
