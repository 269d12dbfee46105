package knowledge_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

// fixture is a team with one staff member and an active quiz of five questions in the topic Allergens.
type fixture struct {
	*apitest.Team
	server  *apitest.Server
	quiz    api.Quiz
	topicID uuid.UUID
	ana     *apitest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	team := server.CreateTeam()
	quiz := team.CreateActiveQuiz("Allergens", 5)
	return fixture{Team: team, server: server, quiz: quiz, topicID: team.GetQuestion(quiz.QuestionIDs[0]).TopicID, ana: team.AddStaff("Ana")}
}

// takeQuiz submits one attempt per entry of wrongCounts, a minute apart, missing the first questions of the quiz.
func (f fixture) takeQuiz(member *apitest.Member, wrongCounts ...int) {
	for _, wrongCount := range wrongCounts {
		f.server.Clock.Advance(time.Minute)
		f.TakeQuiz(member, f.quiz.ID, wrongCount)
	}
}

func (f fixture) getMap(member *apitest.Member) api.KnowledgeMap {
	return apitest.Decode[api.KnowledgeMap](member.Get(f.BuildPath("/map")))
}

func (f fixture) getTeamMap() api.TeamMap {
	return apitest.Decode[api.TeamMap](f.Admin.Get(f.BuildPath("/team-map")))
}

func (f fixture) getTopic(reader *apitest.Member, query string) api.TopicQuestionPage {
	return apitest.Decode[api.TopicQuestionPage](reader.Get(f.BuildPath("/map/topics/%s?%s", f.topicID, query)))
}

func (f fixture) getMistakes(reader *apitest.Member, path string) api.MistakePage {
	return apitest.Decode[api.MistakePage](reader.Get(f.BuildPath("%s", path)))
}
