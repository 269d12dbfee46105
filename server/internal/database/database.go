// Package database opens PostgreSQL through GORM, migrates it and runs transactions.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

func init() {
	// Scan renders each statement with its arguments for the logger, even for one that discards it.
	logger.RecorderParamsFilter = func(context.Context, string, ...any) (string, []any) { return "", nil }
}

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
	return stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTextUUIDs)), nil
}

// registerTextUUIDs makes connection send UUIDs as text. uuid.UUID and model.IDList are
// driver.Valuers that yield text, which pgx converts to binary only after a costly failed attempt.
func registerTextUUIDs(_ context.Context, connection *pgx.Conn) error {
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}}
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		uuidType, {Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}},
	})
	return nil
}
