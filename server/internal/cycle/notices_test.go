package cycle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

func (f fixture) runTasksBeforeEnd(remaining time.Duration) {
	f.server.SetTime(f.GetLeaderboard().Cycle.EndsAt.Add(-remaining))
	f.server.RunScheduledTasks()
}

// listUpcoming returns the member's reminders as delivery times in team time by event key.
func (f fixture) listUpcoming(t *testing.T, member *apitest.Member) map[string]string {
	t.Helper()
	times := map[string]string{}
	for _, reminder := range apitest.Decode[api.CycleReminderList](member.Get(f.BuildPath("/cycle-reminders"))).Reminders {
		times[reminder.EventKey] = formatTeamTime(t, reminder.DeliverAt)
	}
	return times
}

func TestDueNoticeGoesToStaffWhenACycleOpens(t *testing.T) {
	f := startFixture(t)

	f.CloseCycle()

	assert.Equal(t, 1, f.countNotifications(f.ana, "quiz_due:2"))
	assert.Zero(t, f.countNotifications(f.Admin, "quiz_due:2"))
}

func TestDueNoticeGoesOutOnceWhenQuizzesBecomeDueMidCycle(t *testing.T) {
	f := startFixture(t)

	f.CreateActiveQuiz("Allergens", 5)

	assert.Equal(t, 1, f.countNotifications(f.ana, "quiz_due:1"))
}

func TestNoNoticeWhenNothingIsDue(t *testing.T) {
	f := startFixture(t)
	f.SetQuizStatus(f.quiz, "archived").RequireOK()

	f.CloseCycle()
	f.runTasksBeforeEnd(time.Hour)

	assert.Zero(t, f.server.CountRows("notifications", "event_key LIKE '%:2'"))
}

func TestReminderGoesToStaffWhoHaveNotMetTheGoal(t *testing.T) {
	f := startFixture(t)
	carla := f.AddStaff("Carla")
	f.TakeQuiz(f.ana, f.quiz.ID, 1)
	f.TakeQuiz(f.ben, f.quiz.ID, 2)

	f.runTasksBeforeEnd(24 * time.Hour)

	assert.Zero(t, f.countNotifications(f.ana, "reminder:1"), "met the goal")
	assert.Equal(t, 1, f.countNotifications(f.ben, "reminder:1"), "below the goal")
	assert.Equal(t, 1, f.countNotifications(carla, "reminder:1"), "incomplete")
}

func TestNoReminderEarlierThan24HoursBeforeTheEnd(t *testing.T) {
	f := startFixture(t)

	f.runTasksBeforeEnd(24*time.Hour + time.Second)

	assert.Zero(t, f.countNotifications(f.ana, "reminder:1"))
}

func TestDailyCycleSendsOnlyTheDueNotice(t *testing.T) {
	f := startFixture(t)
	f.UpdateCycleRules(setDaily).RequireOK()

	f.CloseCycle()
	f.runTasksBeforeEnd(time.Hour)

	assert.Equal(t, 1, f.countNotifications(f.ana, "quiz_due:2"))
	assert.Zero(t, f.countNotifications(f.ana, "reminder:2"))
}

func TestRestingMemberGetsNoDueNoticeOrReminder(t *testing.T) {
	f := startFixture(t)
	f.enableAutoPilot(1, new(2))

	f.CloseCycle()
	f.runTasksBeforeEnd(time.Hour)

	assert.Equal(t, 2, f.countNotifications(f.ana, "quiz_due:2")+f.countNotifications(f.ana, "reminder:2"))
	assert.Zero(t, f.countNotifications(f.ben, "quiz_due:2")+f.countNotifications(f.ben, "reminder:2"))
}

func TestWinnerIsAnnouncedToTheWholeTeam(t *testing.T) {
	f := startFixture(t)
	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	closed := f.CloseCycle()

	assert.Equal(t, 3, f.server.CountRows("notifications", "event_key = 'winner:1' AND subject = 'Ana' AND target_id = ?", closed.ID))
}

func TestUpcomingNoticesCoverTwoCyclesAndAvoidQuietHours(t *testing.T) {
	f := startFixture(t)

	expected := map[string]string{"reminder:1": "2027-01-17 09:00", "quiz_due:2": "2027-01-18 09:00", "reminder:2": "2027-01-24 09:00"}
	assert.Equal(t, expected, f.listUpcoming(t, f.ana))
}

func TestDueNoticeStaysUpcomingUntilTheQuietHoursEnd(t *testing.T) {
	f := startFixture(t)

	f.CloseCycle()

	assert.Equal(t, "2027-01-18 09:00", f.listUpcoming(t, f.ana)["quiz_due:2"])
}

func TestMeetingTheGoalCancelsTheUpcomingReminder(t *testing.T) {
	f := startFixture(t)

	f.TakeQuiz(f.ana, f.quiz.ID, 0)

	assert.NotContains(t, f.listUpcoming(t, f.ana), "reminder:1")
}

func TestUpcomingNoticesSkipARest(t *testing.T) {
	f := startFixture(t)

	f.enableAutoPilot(1, new(2))

	assert.Equal(t, map[string]string{"reminder:1": "2027-01-17 09:00"}, f.listUpcoming(t, f.ben))
}

func TestUpcomingNoticesObeyTheToggles(t *testing.T) {
	f := startFixture(t)

	require.NoError(t, f.server.DB.Model(&f.ana.User).Update("notify_reminder", false).Error)

	assert.Equal(t, map[string]string{"quiz_due:2": "2027-01-18 09:00"}, f.listUpcoming(t, f.ana))
}

func TestAdminHasNoUpcomingNotices(t *testing.T) {
	f := startFixture(t)

	assert.Empty(t, f.listUpcoming(t, f.Admin))
}
