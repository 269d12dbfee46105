// Package database opens PostgreSQL through GORM, migrates it and runs transactions.
package database

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open connects to databaseURL. Models take their CreatedAt and UpdatedAt from clock.
func Open(databaseURL string, poolSize int, clock clockwork.Clock) (*gorm.DB, error) {
	pool, err := openPool(databaseURL)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(5 * time.Minute)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints SQL text with its arguments.
		Logger:                 logger.Discard,
		NowFunc:                clock.Now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func openPool(databaseURL string) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote the URL with its password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL URL")
	}
	// Compiling a plan costs more than any of the server's queries take to run.
	connectionConfig.RuntimeParams["jit"] = "off"
	return stdlib.OpenDB(*connectionConfig), nil
}
