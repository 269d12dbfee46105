// Package jobs runs background work: durable River jobs and cron schedules.
package jobs

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// The queues besides River's default one. Slow jobs have their own, so they never delay mail or pushes.
const (
	QueueMail       = "mail"
	QueueExtraction = "extraction"
	QueueGeneration = "generation"
)

const (
	// A job whose replica was killed runs again after rescueDelay, so every job timeout must be shorter.
	rescueDelay = 6 * time.Minute
	// Jobs still running this long after Stop are cancelled and run again later.
	softStopTimeout = 5 * time.Second
)

// Queue inserts and works durable jobs. Job arguments hold ids, never personal text.
type Queue struct {
	// Workers must be registered before Start.
	Workers      *river.Workers
	client       *river.Client[*sql.Tx]
	listenerPool *pgxpool.Pool
}

// NewQueue returns a queue on pool. databaseURL is used for River's LISTEN connection.
func NewQueue(ctx context.Context, pool *sql.DB, databaseURL string, logger *slog.Logger) (*Queue, error) {
	listenerPool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create job listener pool: %w", err)
	}
	workers := river.NewWorkers()
	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Logger:               logger,
		Workers:              workers,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      softStopTimeout,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 4},
			QueueMail:          {MaxWorkers: 4},
			QueueExtraction:    {MaxWorkers: 1},
			QueueGeneration:    {MaxWorkers: 2},
		},
	})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Queue{Workers: workers, client: client, listenerPool: listenerPool}, nil
}

// Enqueue inserts a job in tx, so that it exists only if its cause commits. options may be nil.
func (q *Queue) Enqueue(tx *gorm.DB, args river.JobArgs, options *river.InsertOpts) error {
	sqlTx, ok := tx.Statement.ConnPool.(*sql.Tx)
	if !ok {
		return errors.New("enqueue " + args.Kind() + ": tx is not a transaction")
	}
	if _, err := q.client.InsertTx(tx.Statement.Context, sqlTx, args, options); err != nil {
		return fmt.Errorf("enqueue %s: %w", args.Kind(), err)
	}
	return nil
}

// Start begins working jobs.
func (q *Queue) Start(ctx context.Context) error {
	return q.client.Start(ctx)
}

// Stop waits for running jobs.
func (q *Queue) Stop(ctx context.Context) error {
	return q.client.Stop(ctx)
}

// Close releases the listener pool.
func (q *Queue) Close() {
	q.listenerPool.Close()
}

// DeleteByUser deletes the jobs whose arguments have the given userId, finished ones included.
func DeleteByUser(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("DELETE FROM river_job WHERE args @> jsonb_build_object('userId', ?::text)", userID).Error
}
