package overview_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func (f fixture) remind(request api.RemindRequest) int {
	return apitest.Decode[api.RemindResult](f.Admin.Post(f.BuildPath("/reminders"), request)).RemindedCount
}

func (f fixture) countReminders(members ...*apitest.Member) []int {
	counts := make([]int, len(members))
	for index, member := range members {
		counts[index] = f.server.CountRows("notifications", "user_id = ? AND kind = ?", member.User.ID, model.KindManagerReminder)
	}
	return counts
}

func TestRemindNotifiesOnlyMembersWhoAreBehind(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	belowGoal, metGoal := f.AddStaff("Ben"), f.AddStaff("Cam")
	f.TakeQuiz(belowGoal, f.quiz.ID, 3)
	f.TakeQuiz(metGoal, f.quiz.ID, 0)

	assert.Equal(t, 2, f.remind(api.RemindRequest{}))
	assert.Equal(t, []int{1, 1, 0, 0}, f.countReminders(f.ana, belowGoal, metGoal, f.Admin))
}

func TestRemindSkipsRestingMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ben := f.AddStaff("Ben")
	// Cycle 1 with an interval of 2 rests odd join orders, and Ana's is 1.
	require.NoError(t, f.server.DB.Model(&model.Cycle{}).Where("team_id = ?", f.ID).Update("rest_interval", 2).Error)
	f.remind(api.RemindRequest{})

	assert.Equal(t, []int{0, 1}, f.countReminders(f.ana, ben))
}

func TestRemindCanTargetOneMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ben := f.AddStaff("Ben")
	f.remind(api.RemindRequest{MemberID: &ben.MembershipID})

	assert.Equal(t, []int{0, 1}, f.countReminders(f.ana, ben))
}

func TestRemindIsLimitedToOncePerTeamDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.remind(api.RemindRequest{})

	// The clock starts at 10:00 team time.
	f.server.Clock.Advance(14*time.Hour - time.Second)
	assert.Equal(t, 0, f.remind(api.RemindRequest{}))
	f.server.Clock.Advance(time.Second)
	assert.Equal(t, 1, f.remind(api.RemindRequest{}))
	assert.Equal(t, []int{2}, f.countReminders(f.ana))
}

func TestConcurrentRequestsRemindOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var remindedCount atomic.Int64
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { remindedCount.Add(int64(f.remind(api.RemindRequest{}))) })
	}
	group.Wait()

	assert.EqualValues(t, 1, remindedCount.Load())
}

func TestOverviewShowsWhoWasRemindedToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.remind(api.RemindRequest{})

	assert.True(t, getOverview(f.Team).Members[0].WasRemindedToday)
}

func TestRemindRejectsAnotherTeamsMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outsider := f.server.CreateTeam().AddStaff("Ben")

	f.Admin.Post(f.BuildPath("/reminders"), api.RemindRequest{MemberID: &outsider.MembershipID}).RequireError(http.StatusNotFound, "not_found")
}
