package leaderboard_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/test/apitest"
)

// fixture is a team in which Ana scored 5 of 5, Ben scored 3 of 5 and Carla has no attempt.
type fixture struct {
	*apitest.Team
	server          *apitest.Server
	ana, ben, carla *apitest.Member
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	f := fixture{Team: team, server: server, ana: team.AddStaff("Ana"), ben: team.AddStaff("Ben"), carla: team.AddStaff("Carla")}
	quiz := team.CreateActiveQuiz("Closing", 5)
	team.TakeQuiz(f.ben, quiz.ID, 2)
	team.TakeQuiz(f.ana, quiz.ID, 0)
	return f
}

func (f fixture) getStandings(cycle api.Cycle) api.Leaderboard {
	return apitest.Decode[api.Leaderboard](f.ben.Get(f.BuildPath("/cycles/%s/leaderboard", cycle.ID)))
}

// formatRows formats each entry as "rank name status", with "-" for no rank and "(former)" for a former member.
func formatRows(board api.Leaderboard) []string {
	rows := make([]string, len(board.Entries))
	for index, entry := range board.Entries {
		rank, name := "-", entry.DisplayName
		if entry.Rank != nil {
			rank = fmt.Sprint(*entry.Rank)
		}
		if entry.IsFormer {
			name += "(former)"
		}
		rows[index] = fmt.Sprint(rank, " ", name, " ", entry.Status)
	}
	return rows
}

func TestLeaderboardListsRankedStaffThenIncompleteStaff(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, []string{"1 Ana met_goal", "2 Ben below_goal", "- Carla incomplete"}, formatRows(f.GetLeaderboard()))
}

func TestEntryHoldsTheCallersTotals(t *testing.T) {
	f := startFixture(t)

	entries := apitest.Decode[api.Leaderboard](f.ben.Get(f.BuildPath("/leaderboard"))).Entries

	expected := api.LeaderboardEntry{
		DisplayName: "Ben", IsCaller: true, Rank: new(2), Status: "below_goal",
		QuizCount: 1, CorrectCount: 3, AnswerCount: 5, DurationMs: 5 * apitest.CardDurationMs,
	}
	assert.Equal(t, expected, entries[1])
}

func TestRemovedMemberIsAnonymousAndUnrankedInTheOpenCycle(t *testing.T) {
	f := startFixture(t)

	f.Admin.Delete(f.BuildPath("/members/%s", f.ana.MembershipID)).RequireOK()
	f.Admin.Delete(f.BuildPath("/members/%s", f.carla.MembershipID)).RequireOK()

	assert.Equal(t, []string{"1 Ben below_goal", "- (former) former"}, formatRows(f.GetLeaderboard()))
}

func TestPromotedMemberIsNotPartOfTheResult(t *testing.T) {
	f := startFixture(t)

	f.Admin.Put(f.BuildPath("/members/%s/role", f.ana.MembershipID), apitest.Object{"role": "admin"}).RequireOK()

	assert.Equal(t, []string{"1 Ben below_goal", "- Carla incomplete"}, formatRows(f.getStandings(f.CloseCycle())))
}

func TestClosedStandingsIgnoreLaterSettingsAndMembers(t *testing.T) {
	f := startFixture(t)
	expected := formatRows(f.GetLeaderboard())
	closed := f.CloseCycle()

	f.UpdateCycleRules(func(rules *api.CycleRules) { rules.AccuracyGoal = 50 }).RequireOK()
	f.AddStaff("Dev")

	frozen := f.getStandings(closed)
	assert.Equal(t, expected, formatRows(frozen))
	assert.Equal(t, 80, frozen.Cycle.AccuracyGoal)
}

func TestDepartedWinnerStaysRankOneAnonymously(t *testing.T) {
	departures := map[string]func(fixture) apitest.Response{
		"removed": func(f fixture) apitest.Response {
			return f.Admin.Delete(f.BuildPath("/members/%s", f.ana.MembershipID))
		},
		"account deleted": func(f fixture) apitest.Response { return f.ana.Delete("/me") },
	}
	for name, depart := range departures {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			closed := f.CloseCycle()

			depart(f).RequireOK()

			assert.Equal(t, []string{"1 (former) met_goal", "2 Ben below_goal", "- Carla incomplete"}, formatRows(f.getStandings(closed)))
			assert.True(t, f.ListPastCycles()[0].Winner.IsFormer)
		})
	}
}

func TestPastCyclesArePagedNewestFirst(t *testing.T) {
	f := startFixture(t)
	for range leaderboard.PageSize + 1 {
		f.CloseCycle()
	}

	first := apitest.Decode[api.PastCyclePage](f.ben.Get(f.BuildPath("/cycles")))
	last := apitest.Decode[api.PastCyclePage](f.ben.Get(f.BuildPath("/cycles?beforeIndex=%d", first.NextBeforeIndex)))

	require.Len(t, first.Items, leaderboard.PageSize)
	assert.Equal(t, leaderboard.PageSize+1, first.Items[0].Cycle.Index)
	require.Len(t, last.Items, 1)
	assert.Equal(t, "Ana", last.Items[0].Winner.DisplayName)
	assert.Zero(t, last.NextBeforeIndex)
}

func TestAnotherTeamsCycleIsNotFound(t *testing.T) {
	f := startFixture(t)
	foreignCycle := f.server.CreateTeam().GetLeaderboard().Cycle

	f.Admin.Get(f.BuildPath("/cycles/%s/leaderboard", foreignCycle.ID)).RequireError(http.StatusNotFound, "not_found")
}
