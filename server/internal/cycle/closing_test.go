package cycle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestFirstCycleEndsOnMondayAtFour(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, "2027-01-18 04:00", formatTeamTime(t, f.GetLeaderboard().Cycle.EndsAt))
}

func TestCycleStaysOpenUntilItsEnd(t *testing.T) {
	f := startFixture(t)
	f.server.SetTime(f.GetLeaderboard().Cycle.EndsAt.Add(-time.Second))

	f.server.RunScheduledTasks()

	assert.Empty(t, f.ListPastCycles())
}

func TestClosingStoresRankOneAsTheWinner(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 3)
	f.TakeQuiz(f.ben, f.quiz.ID, 2)

	closed := f.CloseCycle()

	assert.Equal(t, 1, f.server.CountRows("cycles", "id = ? AND status = 'closed' AND winner_membership_id = ?", closed.ID, f.ben.MembershipID))
}

func TestClosingWithNobodyRankedStoresNoWinner(t *testing.T) {
	f := startFixture(t)

	closed := f.CloseCycle()

	assert.Equal(t, 1, f.server.CountRows("cycles", "id = ? AND status = 'closed' AND winner_membership_id IS NULL", closed.ID))
}

func TestClosingOpensTheNextCycleWithTheActiveQuizzes(t *testing.T) {
	f := startFixture(t)

	closed := f.CloseCycle()

	next := f.GetLeaderboard().Cycle
	assert.Equal(t, 2, next.Index)
	assert.Equal(t, closed.EndsAt, next.StartsAt)
	assert.Equal(t, []string{"Closing"}, f.listDueTitles())
}

func TestDailyCyclesCrossDaylightSavingChanges(t *testing.T) {
	cases := map[string]struct {
		firstDay      time.Time
		expectedHours []float64
	}{
		"spring": {time.Date(2027, time.March, 12, 15, 0, 0, 0, time.UTC), []float64{24, 23, 24}},
		"autumn": {time.Date(2027, time.November, 5, 15, 0, 0, 0, time.UTC), []float64{24, 25, 24}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.UpdateCycleRules(setDaily).RequireOK()
			f.server.SetTime(testCase.firstDay)
			f.server.RunScheduledTasks()

			for _, expectedHours := range testCase.expectedHours {
				f.TakeQuiz(f.ana, f.quiz.ID, 0)
				closed := f.CloseCycle()

				assert.Equal(t, expectedHours, closed.EndsAt.Sub(closed.StartsAt).Hours())
				assert.Contains(t, formatTeamTime(t, closed.EndsAt), " 04:00")
			}
			assert.Equal(t, 3, f.server.CountRows("cycles", "winner_membership_id = ?", f.ana.MembershipID))
		})
	}
}

func TestThreeDaysOfDowntimeCloseOneCycle(t *testing.T) {
	f := startFixture(t)
	f.UpdateCycleRules(setDaily).RequireOK()
	f.server.Clock.Advance(3 * 24 * time.Hour)

	f.server.RunScheduledTasks()
	f.server.RunScheduledTasks()

	open := f.GetLeaderboard().Cycle
	assert.Len(t, f.ListPastCycles(), 1)
	assert.Equal(t, "2027-01-14 04:00", formatTeamTime(t, open.StartsAt))
	assert.Equal(t, "2027-01-15 04:00", formatTeamTime(t, open.EndsAt))
}

func TestReplicasCloseACycleOnce(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)
	replicas := []*apitest.Server{f.server, f.server.StartReplica()}
	f.server.SetTime(f.GetLeaderboard().Cycle.EndsAt)

	var group errgroup.Group
	for index := range 6 {
		group.Go(func() error { return replicas[index%2].Services.Cycles.CloseOverdue(t.Context()) })
	}
	require.NoError(t, group.Wait())

	assert.Equal(t, 2, f.server.CountRows("cycles", "true"))
	assert.Equal(t, 1, f.server.CountRows("river_job", "args->>'eventKey' = 'winner:1'"))
}

func TestClosingWaitsForAnAttemptBeingStored(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 2)
	cycle := f.GetLeaderboard().Cycle
	attemptTx := f.server.DB.Begin()
	defer attemptTx.Rollback()
	// The foreign key takes the lock on the cycle that an attempt holds.
	require.NoError(t, attemptTx.Create(&model.Standing{
		CycleID: cycle.ID, MembershipID: &f.ben.MembershipID, QuizCount: 1, CorrectCount: 5, AnswerCount: 5, LastFinishedAt: &cycle.StartsAt,
	}).Error)
	f.server.SetTime(cycle.EndsAt)

	var group errgroup.Group
	group.Go(func() error { return f.server.Services.Cycles.CloseOverdue(t.Context()) })
	f.server.WaitForBlockedQuery()
	require.NoError(t, attemptTx.Commit().Error)
	require.NoError(t, group.Wait())

	assert.Equal(t, "Ben", f.ListPastCycles()[0].Winner.DisplayName)
}

func TestFailingTeamDoesNotStopTheOthers(t *testing.T) {
	f := startFixture(t)
	otherTeam := f.server.CreateTeam()
	f.server.SetTime(f.GetLeaderboard().Cycle.EndsAt)
	require.NoError(t, f.server.DB.Exec("UPDATE teams SET timezone = 'Nowhere/Unknown' WHERE id = ?", f.ID).Error)

	err := f.server.Services.Cycles.CloseOverdue(t.Context())

	require.ErrorContains(t, err, f.ID.String())
	assert.Empty(t, f.ListPastCycles())
	assert.Len(t, otherTeam.ListPastCycles(), 1)
}
