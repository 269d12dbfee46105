// Package testdb gives each test its own migrated database on the server of DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/dev/devenv"
	"truebite.app/server/internal/database"
	"truebite.app/server/migrations"
)

// PoolSize keeps parallel tests within PostgreSQL's default of 100 connections.
const PoolSize = 4

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}

// Create clones the migrated template and returns the clone's URL. A failed test keeps its database.
func Create(t testing.TB) string {
	t.Helper()
	address, err := url.Parse(devenv.GetEnvironment()["DATABASE_URL"])
	require.NoError(t, err)
	password, _ := address.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: address.Hostname(), Port: cmp.Or(address.Port(), "5432"), Database: "postgres", Options: address.RawQuery,
		User: address.User.Username(), Password: password,
		TestRole:                  &pgtestdb.Role{Username: address.User.Username(), Password: password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// Open returns a connection to a new database, for tests that need no running service.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(Create(t), PoolSize, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
