package trainingrecord_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/test/apitest"
)

const firstDay = "from=2027-01-11&to=2027-01-11"

// getRows returns the record's rows without the header.
func getRows(t *testing.T, team *apitest.Team, query string) [][]string {
	response := team.Admin.Get(team.BuildPath("/training-record?%s", query))
	response.RequireOK()
	rows, err := csv.NewReader(strings.NewReader(string(response.Body))).ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

func TestRecordListsEachAttemptInTeamTime(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	ana, quiz := team.AddStaff("Ana Ruiz"), team.CreateActiveQuiz("Closing", 6)
	for _, wrongCount := range []int{2, 0} {
		server.Clock.Advance(time.Hour)
		request := team.BuildAttempt(ana, quiz.ID, wrongCount)
		for index := range request.Answers {
			request.Answers[index].DurationMs = 2000
		}
		ana.SubmitAttempt(request)
	}

	require.Equal(t, [][]string{
		{"Ana Ruiz", "Closing", "2027-01-11 11:00", "4", "6", "67", "12", "counted"},
		{"Ana Ruiz", "Closing", "2027-01-11 12:00", "6", "6", "100", "12", "practice"},
	}, getRows(t, team, firstDay))
}

func TestDateRangeEndsAtLocalMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	ana, quiz := team.AddStaff("Ana"), team.CreateActiveQuiz("Closing", 5)
	server.Clock.Advance(13*time.Hour + 30*time.Minute)
	team.TakeQuiz(ana, quiz.ID, 0)
	server.Clock.Advance(time.Hour)
	team.TakeQuiz(ana, quiz.ID, 0)

	require.Len(t, getRows(t, team, firstDay), 1)
}

func TestRecordCanBeLimitedToOnePerson(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana, ben, quiz := team.AddStaff("Ana"), team.AddStaff("Ben"), team.CreateActiveQuiz("Closing", 5)
	team.TakeQuiz(ana, quiz.ID, 0)
	team.TakeQuiz(ben, quiz.ID, 0)

	rows := getRows(t, team, firstDay+"&memberId="+ben.MembershipID.String())

	require.Len(t, rows, 1)
	require.Equal(t, "Ben", rows[0][0])
}

func TestRemovedMemberIsAnonymous(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	ana := team.AddStaff("Ana")
	team.TakeQuiz(ana, team.CreateActiveQuiz("Closing", 5).ID, 0)

	team.Admin.Delete(team.BuildPath("/members/%s", ana.MembershipID)).RequireOK()

	require.Equal(t, "Former member", getRows(t, team, firstDay)[0][0])
}

func TestNameThatIsAFormulaStaysText(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	team.TakeQuiz(team.AddStaff("=SUM(A1)"), team.CreateActiveQuiz("Closing", 5).ID, 0)

	require.Equal(t, "'=SUM(A1)", getRows(t, team, firstDay)[0][0])
}

func TestReversedRangeIsRefused(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	team.Admin.Get(team.BuildPath("/training-record?from=2027-01-12&to=2027-01-11")).RequireFieldError("to", "invalid_date_range")
}
