package overview_test

import (
	"testing"
	"time"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

// fixture is a team with one staff member and an active quiz of five questions in the topic Allergens.
type fixture struct {
	*apitest.Team
	server *apitest.Server
	quiz   api.Quiz
	ana    *apitest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	team := server.CreateTeam()
	return fixture{Team: team, server: server, quiz: team.CreateActiveQuiz("Allergens", 5), ana: team.AddStaff("Ana")}
}

func (f fixture) closeCycle() {
	f.server.Clock.Advance(7 * 24 * time.Hour)
	f.server.RunScheduledTasks()
}

func getOverview(team *apitest.Team) api.Overview {
	return apitest.Decode[api.Overview](team.Admin.Get(team.BuildPath("/overview")))
}
