//go:build faults

package faults

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

const manual = "Closing\n\nThe fryers are drained after the oil has cooled for 30 minutes. The walk-in is locked at midnight by the shift lead."

var errOutage = errors.New("service is down")

// startPair runs two in-process replicas that share their mail and model stand-ins.
func startPair(t *testing.T) (first, second *apitest.Server) {
	t.Parallel()
	first = apitest.Start(t)
	return first, first.StartReplica(func(deps *app.Dependencies) { deps.Mailer, deps.TextModel = first.Mailer, first.TextModel })
}

// countStatuses sends requestCount requests at once, alternating between two clients.
func countStatuses(clients [2]*apitest.Client, requestCount int, send func(*apitest.Client) apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = send(clients[index%2]).Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestQueuedMailIsSentWhenTheMailServerReturns(t *testing.T) {
	server, _ := startPair(t)
	email := server.CreateUser("Ana").User.Email
	server.Mailer.SetError(errOutage)
	server.Anonymous().Post("/auth/magic-link", apitest.Object{"email": email}).RequireOK()
	server.WaitUntil("sending has failed", func() bool { return server.CountRows("river_job", "errors IS NOT NULL") == 1 })

	server.Mailer.SetError(nil)
	server.ReleaseDelayedJobs()

	require.Len(t, server.Mailer.ListMessages(email), 1)
}

func TestQueuedPushIsSentOnceWhenTheSenderReturns(t *testing.T) {
	first, second := startPair(t)
	team := first.CreateTeam()
	first.Pushes.SetError(errOutage)
	second.Pushes.SetError(errOutage)
	team.AddStaff("Ana")
	first.WaitUntil("sending has failed", func() bool { return first.CountRows("river_job", "errors IS NOT NULL") == 1 })

	first.Pushes.SetError(nil)
	second.Pushes.SetError(nil)
	first.ReleaseDelayedJobs()

	require.Len(t, append(first.Pushes.ListPushes(team.Admin.User.ID), second.Pushes.ListPushes(team.Admin.User.ID)...), 1)
}

func TestFailedGenerationCompletesOnRetryWhenTheModelReturns(t *testing.T) {
	server, _ := startPair(t)
	team := server.CreateTeam()
	team.GrantPro()
	document := team.UploadDocument("Closing.txt", []byte(manual))
	server.TextModel.SetError(errOutage)
	team.Admin.Post(team.BuildPath("/documents/%s/generate", document.ID), nil).RequireOK()
	server.WaitUntil("generation has failed", func() bool {
		server.ReleaseDelayedJobs()
		return team.GetDocument(document.ID).Status == model.DocumentFailed
	})

	server.TextModel.SetError(nil)
	team.Admin.Post(team.BuildPath("/documents/%s/retry", document.ID), nil).RequireOK()
	server.WaitForJobs()

	require.Positive(t, server.CountRows("questions", "status = 'draft'"))
}

func TestAssistantRepliesWithinItsDeadlineWhileTheModelHangs(t *testing.T) {
	server, _ := startPair(t)
	team := server.CreateTeam()
	team.GrantPro()
	team.UploadDocument("Closing.txt", []byte(manual))
	server.TextModel.SetBlocked(true)

	// A request that outlives its deadline answers 503 and files no gap.
	team.Admin.Post(team.BuildPath("/assistant/messages"), api.AskAssistantRequest{Question: "When are the fryers drained?"}).RequireOK()

	require.Equal(t, 1, server.CountRows("gap_reports", "reason = 'model_unavailable'"))
}

func TestLoginLimitHoldsAcrossReplicas(t *testing.T) {
	first, second := startPair(t)

	counts := countStatuses([2]*apitest.Client{first.Anonymous(), second.Anonymous()}, 30, func(client *apitest.Client) apitest.Response {
		return client.Post("/auth/login", api.LoginRequest{Email: "ana@example.com", Password: "wrong password"})
	})

	require.Equal(t, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusTooManyRequests: 20}, counts)
}

func TestAssistantQuotaHoldsAcrossReplicas(t *testing.T) {
	first, second := startPair(t)
	team := first.CreateTeam()
	team.GrantPro()
	team.UploadDocument("Closing.txt", []byte(manual))

	counts := countStatuses([2]*apitest.Client{team.Admin.Client, team.Admin.Via(second)}, 40, func(client *apitest.Client) apitest.Response {
		return client.Post(team.BuildPath("/assistant/messages"), api.AskAssistantRequest{Question: "When are the fryers drained?"})
	})

	require.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 10}, counts)
}
