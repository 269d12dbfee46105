package devenv

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"truebite.app/server/internal/database"
)

const duplicateDatabaseCode = "42P04"

// CreateDatabase creates the database of databaseURL unless it exists, and migrates it.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if err != nil && database.GetErrorCode(err) != duplicateDatabaseCode {
		return err
	}
	return database.Migrate(ctx, databaseURL)
}

// DropDatabase drops the database of databaseURL if it exists.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// CreateTemporaryDatabase creates a migrated database on the server of
// DATABASE_URL and returns its URL. The caller drops it with DropDatabase.
func CreateTemporaryDatabase(ctx context.Context, namePrefix string) (string, error) {
	address, err := url.Parse(GetEnvironment()["DATABASE_URL"])
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	address.Path = "/" + namePrefix + "_" + strings.ToLower(rand.Text()[:8])
	return address.String(), CreateDatabase(ctx, address.String())
}

// executeOnServer runs statementFormat, with the database's quoted name for %s, in the postgres database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errors.New("DATABASE_URL is not a valid PostgreSQL URL")
	}
	name := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it or set DATABASE_URL: %w", connectionConfig.Host, connectionConfig.Port, err)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, name))
	return errors.Join(err, connection.Close(ctx))
}
