package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"

	"truebite.app/server/migrations"
)

// Migrate applies River's pending migrations and the application's. One
// advisory lock covers both, so replicas can start at the same time.
func Migrate(ctx context.Context, databaseURL string) (err error) {
	pool, err := openPool(databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	lockConnection, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer func() { err = errors.Join(err, lockConnection.Close()) }()
	if err := locker.SessionLock(ctx, lockConnection); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}
	defer func() { err = errors.Join(err, locker.SessionUnlock(ctx, lockConnection)) }()

	if err := migrateJobTables(ctx, pool); err != nil {
		return fmt.Errorf("migrate job tables: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate application tables: %w", err)
	}
	return nil
}

func migrateJobTables(ctx context.Context, pool *sql.DB) error {
	migrator, err := rivermigrate.New(riverdatabasesql.New(pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
