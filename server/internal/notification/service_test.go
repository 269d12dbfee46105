package notification_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/test/apitest"
)

type fixture struct {
	*apitest.Server
	t    *testing.T
	team *apitest.Team
	ana  *apitest.Member
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()
	f := fixture{Server: server, t: t, team: team, ana: team.AddStaff("Ana")}
	f.WaitForJobs()
	return f
}

func (f fixture) notifyAna() {
	event := notification.Event{TeamID: f.team.ID, Kind: model.KindQuizDue, Key: "due:1", Count: 2}
	require.NoError(f.t, database.Transact(f.t.Context(), f.DB, func(tx *gorm.DB) error {
		return f.Services.Notifications.Notify(tx, event, []uuid.UUID{f.ana.User.ID})
	}))
	f.WaitForJobs()
}

func (f fixture) listNotifications() []api.Notification {
	return apitest.Decode[api.NotificationList](f.ana.Get("/me/notifications")).Items
}

func TestPushUsesTheRecipientsLanguage(t *testing.T) {
	f := setUp(t)
	f.ana.Patch("/me", apitest.Object{"language": "es"}).RequireOK()

	f.notifyAna()

	pushes := f.Pushes.ListPushes(f.ana.User.ID)
	require.Len(t, pushes, 1)
	require.Equal(t, "Nuevos quizzes en Harbor Grill", pushes[0].Title)
}

func TestOneEventIsStoredAndPushedOnce(t *testing.T) {
	f := setUp(t)

	f.notifyAna()
	f.notifyAna()

	require.Len(t, f.listNotifications(), 1)
	require.Len(t, f.Pushes.ListPushes(f.ana.User.ID), 1)
}

func TestDisabledToggleListsTheNotificationWithoutAPush(t *testing.T) {
	f := setUp(t)
	f.ana.Patch("/me", apitest.Object{"notifications": api.NotificationToggles{Winner: true}}).RequireOK()

	f.notifyAna()

	require.Equal(t, model.PushMuted, f.listNotifications()[0].PushStatus)
	require.Empty(t, f.Pushes.ListPushes(f.ana.User.ID))
}

func TestPushWaitsDuringQuietHours(t *testing.T) {
	f := setUp(t)
	f.Clock.Advance(13 * time.Hour)

	f.notifyAna()

	require.Empty(t, f.Pushes.ListPushes(f.ana.User.ID))
	f.ReleaseDelayedJobs()
	require.Len(t, f.Pushes.ListPushes(f.ana.User.ID), 1)
}

func TestToggleDisabledDuringQuietHoursMutesTheWaitingPush(t *testing.T) {
	f := setUp(t)
	f.Clock.Advance(13 * time.Hour)
	f.notifyAna()

	f.ana.Patch("/me", apitest.Object{"notifications": api.NotificationToggles{Winner: true}}).RequireOK()
	f.ReleaseDelayedJobs()

	require.Empty(t, f.Pushes.ListPushes(f.ana.User.ID))
}

func TestNotificationsAreDeletedAfter90Days(t *testing.T) {
	f := setUp(t)
	f.notifyAna()

	f.Clock.Advance(90*24*time.Hour + time.Second)
	f.RunScheduledTasks()

	require.Empty(t, f.listNotifications())
}

func TestPushIsMarkedFailedAfterThreeRetries(t *testing.T) {
	f := setUp(t)
	f.Pushes.SetError(errors.New("sender is down"))

	f.notifyAna()
	f.WaitUntil("the push has failed", func() bool {
		f.ReleaseDelayedJobs()
		return f.listNotifications()[0].PushStatus == model.PushFailed
	})

	require.Equal(t, 1, f.CountRows("river_job", "state = 'discarded' AND attempt = 4"))
}

func TestPushRetrySurvivesARestart(t *testing.T) {
	f := setUp(t)
	f.Pushes.SetError(errors.New("sender is down"))
	f.notifyAna()
	f.Stop()

	restarted := f.StartReplica()
	restarted.ReleaseDelayedJobs()

	require.Len(t, restarted.Pushes.ListPushes(f.ana.User.ID), 1)
}

func TestMarkReadAffectsOnlyTheCallersNotifications(t *testing.T) {
	f := setUp(t)
	f.notifyAna()
	request := apitest.Object{"ids": []uuid.UUID{f.listNotifications()[0].ID}}

	f.team.Admin.Post("/me/notifications/read", request).RequireOK()
	require.False(t, f.listNotifications()[0].Read)

	f.ana.Post("/me/notifications/read", request).RequireOK()
	require.True(t, f.listNotifications()[0].Read)
}

func TestRemovedMemberNoLongerSeesTheTeamsNotifications(t *testing.T) {
	f := setUp(t)
	f.notifyAna()

	f.team.Admin.Delete(f.team.BuildPath("/members/%s", f.ana.MembershipID)).RequireOK()

	require.Empty(t, f.listNotifications())
}
