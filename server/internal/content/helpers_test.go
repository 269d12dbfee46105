package content_test

import (
	"testing"

	"github.com/google/uuid"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

func startTeam(t testing.TB) (*apitest.Server, *apitest.Team) {
	t.Helper()
	server := apitest.Start(t)
	return server, server.CreateTeam()
}

func postQuestion(team *apitest.Team, request api.QuestionRequest) apitest.Response {
	if request.TopicName == "" {
		request.TopicName = "Closing"
	}
	return team.Admin.Post(team.BuildPath("/questions"), request)
}

func createQuestion(team *apitest.Team, request api.QuestionRequest) api.Question {
	return apitest.Decode[api.Question](postQuestion(team, request))
}

func listQuestions(team *apitest.Team, query string) api.QuestionPage {
	return apitest.Decode[api.QuestionPage](team.Admin.Get(team.BuildPath("/questions?%s", query)))
}

func listStatements(team *apitest.Team, query string) []string {
	var statements []string
	for _, question := range listQuestions(team, query).Items {
		statements = append(statements, question.Statement)
	}
	return statements
}

func postQuiz(team *apitest.Team, questionIDs []uuid.UUID, status string) apitest.Response {
	return team.Admin.Post(team.BuildPath("/quizzes"), apitest.Object{"title": "Closing", "questionIds": questionIDs, "status": status})
}

func getQuiz(team *apitest.Team, quizID uuid.UUID) api.Quiz {
	return apitest.Decode[api.Quiz](team.Admin.Get(team.BuildPath("/quizzes/%s", quizID)))
}

func listTopics(team *apitest.Team) []api.Topic {
	return apitest.Decode[api.TopicList](team.Admin.Get(team.BuildPath("/topics"))).Items
}
