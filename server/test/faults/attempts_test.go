//go:build faults

package faults

import (
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"truebite.app/server/test/dataset"
)

const clientCount = 16

func TestNoAttemptIsLostOrDoubledWhenAReplicaAndConnectionsFail(t *testing.T) {
	const attemptCount, resendInterval = 10_000, 5
	c := startCluster(t, dataset.Shape{TeamCount: 5, StaffCount: 50, TopicCount: 2, QuizCount: 10, DueQuizCount: 10})
	// Each quiz is taken four times, with answer times that arrive out of order.
	assignments := dataset.ListAssignments(c.teams)
	startTime := time.Now().Add(-30 * time.Minute)
	var acknowledgedCount, totalFailureCount atomic.Int64

	submit := func(index int) error {
		assignment := assignments[index%len(assignments)]
		request := assignment.BuildRequest(startTime.Add(time.Duration(index*7919%attemptCount) * time.Millisecond))
		result, failureCount, err := c.submitUntilAcknowledged(t.Context(), index, assignment.UserID, request)
		acknowledgedCount.Add(1)
		totalFailureCount.Add(int64(failureCount))
		if err != nil || index%resendInterval != 0 {
			return err
		}
		resentResult, _, err := c.submitUntilAcknowledged(t.Context(), index+1, assignment.UserID, request)
		if err == nil && resentResult != result {
			return fmt.Errorf("resend returned %s, expected %s", resentResult, result)
		}
		return err
	}
	loadResult := make(chan error, 1)
	go func() {
		var clients errgroup.Group
		clients.SetLimit(clientCount)
		for index := range attemptCount {
			clients.Go(func() error { return submit(index) })
		}
		loadResult <- clients.Wait()
	}()

	for step, injectFault := range []func(){
		func() { c.replicas[0].Load().Kill() },
		func() { c.startReplica(0) },
		c.cutDatabaseConnections,
		func() { c.replicas[1].Load().Kill() },
		c.cutDatabaseConnections,
	} {
		c.WaitUntil("the load reaches the next fault", func() bool { return acknowledgedCount.Load() >= int64(step+1)*1500 })
		injectFault()
	}
	require.NoError(t, <-loadResult)

	require.Positive(t, totalFailureCount.Load())
	require.Equal(t, attemptCount, c.CountRows("attempts", "true"))
	require.Equal(t, len(assignments), c.CountRows("attempts", "kind = 'counted'"))
	require.Equal(t, 10*attemptCount, c.CountRows("answer_records", "true"))
	c.requireStandingsMatchAttempts()
	c.requireNoRows("question states differ from a replay of the answers", `
		SELECT * FROM (
			SELECT membership_id, question_id, count(*) AS answers, count(*) FILTER (WHERE NOT correct) AS wrong,
				coalesce(array_position(array_agg(correct ORDER BY answered_at DESC), false) - 1, count(*)) AS replayed_streak
			FROM answer_records JOIN attempts ON attempts.id = attempt_id GROUP BY 1, 2
		) AS replay FULL JOIN question_states USING (membership_id, question_id)
		WHERE (answers, wrong, replayed_streak) IS DISTINCT FROM (answer_count, wrong_count, streak)`)
}

func TestAttemptsRacingTheClosingJobGiveOneConsistentResult(t *testing.T) {
	const teamCount = 10
	c := startCluster(t, dataset.Shape{TeamCount: teamCount, StaffCount: 50, TopicCount: 2, QuizCount: 10, DueQuizCount: 10})
	startedAt := time.Now().Add(-time.Minute)
	assignments := dataset.ListAssignments(c.teams)

	// The replicas close on their own schedule; two more closers run without a pause, so that closing meets attempts in flight.
	var closers, clients errgroup.Group
	var isLoadFinished atomic.Bool
	for range 2 {
		closers.Go(func() (err error) {
			for err == nil && !isLoadFinished.Load() {
				err = c.Services.Cycles.CloseOverdue(t.Context())
			}
			return err
		})
	}
	clients.SetLimit(clientCount)
	for index, assignment := range assignments {
		if index == len(assignments)/2 {
			require.NoError(t, c.DB.Exec("UPDATE cycles SET ends_at = clock_timestamp() + interval '100 milliseconds'").Error)
		}
		clients.Go(func() error {
			_, _, err := c.submitUntilAcknowledged(t.Context(), index, assignment.UserID, assignment.BuildRequest(startedAt))
			return err
		})
	}
	require.NoError(t, clients.Wait())
	isLoadFinished.Store(true)
	require.NoError(t, closers.Wait())

	require.Positive(t, c.CountRows("attempts", "kind = 'late'"))
	require.Equal(t, len(assignments), c.CountRows("attempts", "true"))
	require.Equal(t, teamCount, c.CountRows("cycles", "status = 'closed'"))
	require.Equal(t, 2*teamCount, c.CountRows("cycles", "true"))
	c.requireStandingsMatchAttempts()
	c.requireNoRows("a member did not get exactly one winner announcement", `
		SELECT user_id FROM memberships LEFT JOIN (SELECT * FROM notifications WHERE kind = 'winner') AS notices USING (user_id)
		GROUP BY user_id HAVING count(notices.id) <> 1`)
	c.requireNoRows("the winner is not rank 1 of the frozen standings", `
		SELECT cycles.id FROM cycles, LATERAL (
			SELECT * FROM standings WHERE cycle_id = cycles.id AND quiz_count > 0
			ORDER BY correct_count::numeric / answer_count DESC, duration_ms, last_finished_at LIMIT 1
		) AS best
		WHERE status = 'closed' AND (best.membership_id, best.final_rank) IS DISTINCT FROM (winner_membership_id, 1)`)
}
