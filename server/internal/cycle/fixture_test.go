package cycle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

// fixture is a weekly team in New York with one due quiz and two staff members, on Monday 2027-01-11.
type fixture struct {
	*apitest.Team
	server   *apitest.Server
	quiz     api.Quiz
	ana, ben *apitest.Member
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	f := fixture{Team: team, server: server, ana: team.AddStaff("Ana"), ben: team.AddStaff("Ben")}
	f.quiz = team.CreateActiveQuiz("Closing", 5)
	return f
}

func setDaily(rules *api.CycleRules) { rules.CycleLength = model.Daily }

func formatTeamTime(t *testing.T, instant time.Time) string {
	t.Helper()
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	return instant.In(location).Format("2006-01-02 15:04")
}

func (f fixture) countNotifications(member *apitest.Member, eventKey string) int {
	return f.server.CountRows("notifications", "user_id = ? AND event_key = ?", member.User.ID, eventKey)
}

func (f fixture) listDueTitles() []string {
	titles := []string{}
	for _, quiz := range f.GetHome(f.ana).Quizzes {
		titles = append(titles, quiz.Title)
	}
	return titles
}
