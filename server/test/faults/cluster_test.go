//go:build faults

package faults

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/test/apitest"
	"truebite.app/server/test/dataset"
	"truebite.app/server/test/serverprocess"
)

// cluster is two processes of the production binary on one generated database.
type cluster struct {
	// Server is a third, in-process instance that gives the test access to the database.
	*apitest.Server
	t          *testing.T
	binaryPath string
	replicas   [2]atomic.Pointer[serverprocess.Process]
	teams      []dataset.Team
	tokens     map[uuid.UUID]string
}

func startCluster(t *testing.T, shape dataset.Shape) *cluster {
	c := &cluster{t: t, Server: apitest.Start(t, func(deps *app.Dependencies) { deps.Clock = clockwork.NewRealClock() })}
	var err error
	c.binaryPath, err = serverprocess.Build(t.Context(), t.TempDir())
	require.NoError(t, err)
	c.teams, err = dataset.Generate(t.Context(), c.DB, shape)
	require.NoError(t, err)
	require.NoError(t, c.DB.Exec("ANALYZE").Error)
	c.tokens, err = dataset.SignIn(t.Context(), c.Services.Accounts, c.teams)
	require.NoError(t, err)
	for index := range c.replicas {
		c.startReplica(index)
	}
	return c
}

func (c *cluster) startReplica(index int) {
	replica, err := serverprocess.Start(c.t.Context(), c.binaryPath, map[string]string{
		"DATABASE_URL": c.DatabaseURL, "DATABASE_POOL_SIZE": "8", "PGAPPNAME": "replica",
	})
	require.NoError(c.t, err)
	c.t.Cleanup(replica.Kill)
	c.replicas[index].Store(replica)
}

// cutDatabaseConnections terminates every connection of both replicas.
func (c *cluster) cutDatabaseConnections() {
	var connectionCount int
	require.NoError(c.t, c.DB.Raw(`
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'replica'`).Scan(&connectionCount).Error)
	require.Positive(c.t, connectionCount)
}

// submitUntilAcknowledged resends as the app does: after a network failure or
// a 5xx status, each time to the other replica. It returns the number of failures.
func (c *cluster) submitUntilAcknowledged(ctx context.Context, replicaIndex int, userID uuid.UUID, request api.SubmitAttemptRequest) (result string, failureCount int, err error) {
	for ; ctx.Err() == nil; failureCount++ {
		replica := c.replicas[(replicaIndex+failureCount)%len(c.replicas)].Load()
		body, err := replica.Call(ctx, c.tokens[userID], "/attempts", request)
		statusError, hasStatus := errors.AsType[*serverprocess.StatusError](err)
		if err == nil || hasStatus && statusError.Status < http.StatusInternalServerError {
			return string(body), failureCount, err
		}
		time.Sleep(10 * time.Millisecond)
	}
	return "", failureCount, ctx.Err()
}

// requireNoRows fails with the first rows of a query that selects violations.
func (c *cluster) requireNoRows(description, query string) {
	var violations []string
	require.NoError(c.t, c.DB.Raw("SELECT violation::text FROM ("+query+") AS violation LIMIT 5").Scan(&violations).Error)
	require.Empty(c.t, violations, description)
}

func (c *cluster) requireStandingsMatchAttempts() {
	c.requireNoRows("standings differ from the counted attempts", `
		SELECT * FROM (
			SELECT cycle_id, membership_id, count(*) AS quizzes, sum(correct_count) AS correct, sum(duration_ms) AS duration
			FROM attempts WHERE kind = 'counted' GROUP BY 1, 2
		) AS totals FULL JOIN standings USING (cycle_id, membership_id)
		WHERE (coalesce(quizzes, 0), coalesce(correct, 0), coalesce(duration, 0)) IS DISTINCT FROM (quiz_count, correct_count, duration_ms)`)
}
