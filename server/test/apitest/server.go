// Package apitest runs the real service on loopback, with its own database and a fake clock.
package apitest

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"truebite.app/server/dev/devenv"
	"truebite.app/server/dev/recorder"
	"truebite.app/server/internal/app"
	"truebite.app/server/test/testdb"
	"truebite.app/server/test/textmodelfake"
)

// StartTime is the fake clock's initial reading: Monday 10:00 in New York.
var StartTime = time.Date(2027, time.January, 11, 15, 0, 0, 0, time.UTC)

// Server is a running service with its stand-ins. Scheduled tasks run only through RunScheduledTasks.
type Server struct {
	*app.App
	URL         string
	DatabaseURL string
	DB          *gorm.DB
	Clock       *clockwork.FakeClock
	Mailer      *recorder.Mailer
	Pushes      *recorder.PushSender
	TextModel   *textmodelfake.Model
	// Stop shuts the server down. It runs at the end of the test at the latest.
	Stop func()

	t    testing.TB
	logs logBuffer
}

// Option changes the dependencies before the service is built.
type Option func(*app.Dependencies)

// Start runs a service on a new database.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	return start(t, testdb.Create(t), clockwork.NewFakeClockAt(StartTime), options)
}

// StartReplica runs another service on the same database and clock.
func (s *Server) StartReplica(options ...Option) *Server {
	s.t.Helper()
	return start(s.t, s.DatabaseURL, s.Clock, options)
}

func start(t testing.TB, databaseURL string, clock *clockwork.FakeClock, options []Option) *Server {
	t.Helper()
	server := &Server{
		t: t, DatabaseURL: databaseURL, Clock: clock,
		Mailer: recorder.NewMailer(io.Discard), Pushes: recorder.NewPushSender(), TextModel: textmodelfake.New(),
	}
	cfg, err := devenv.LoadConfig()
	require.NoError(t, err)
	cfg.DatabaseURL, cfg.DatabasePoolSize, cfg.PasswordHashCost = databaseURL, testdb.PoolSize, bcrypt.MinCost
	deps := app.Dependencies{
		Config: cfg, Logger: slog.New(slog.NewTextHandler(&server.logs, nil)), Clock: clock,
		Mailer: server.Mailer, NewPushSender: server.Pushes.Attach, TextModel: server.TextModel,
	}
	for _, option := range options {
		option(&deps)
	}
	server.App, err = app.New(t.Context(), deps)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL, server.DB = "http://"+listener.Addr().String(), server.Resources.DB

	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- server.Run(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		// An unused connection would delay the graceful shutdown.
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-runResult)
		require.NoError(t, server.Close())
		if t.Failed() {
			t.Log("server log:\n" + server.GetLogs())
		}
	})
	t.Cleanup(server.Stop)
	server.Anonymous().Get("/readyz").RequireOK()
	return server
}

// RunScheduledTasks runs every scheduled task once, as cron would.
func (s *Server) RunScheduledTasks() {
	s.t.Helper()
	require.NoError(s.t, s.Resources.Scheduler.RunOnce(s.t.Context()))
}

// WaitUntil polls condition and fails the test when it does not hold within the timeout.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.t.Helper()
	for deadline := time.Now().Add(time.Minute); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(s.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// WaitForJobs waits until no job is ready or running.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	s.WaitUntil("the job queue is idle", func() bool {
		return s.CountRows("river_job", "state IN ('available', 'running')") == 0
	})
}

// ReleaseDelayedJobs makes scheduled jobs and pending retries ready now, and waits for them.
func (s *Server) ReleaseDelayedJobs() {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(
		"UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state IN ('scheduled', 'retryable', 'available')").Error)
	s.WaitForJobs()
}

// CountRows returns the number of rows of table that match condition.
func (s *Server) CountRows(table, condition string, arguments ...any) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// GetLogs returns everything that the service has logged.
func (s *Server) GetLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
