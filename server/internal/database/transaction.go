package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ForUpdate locks the selected rows against concurrent writers while still
// allowing other transactions to insert rows that reference them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

type commitCallbacksKey struct{}

// Transact runs work in a transaction and, after the commit, the callbacks
// that work registered with AfterCommit.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	var callbacks []func()
	ctx = context.WithValue(ctx, commitCallbacksKey{}, &callbacks)
	if err := db.WithContext(ctx).Transaction(work); err != nil {
		return err
	}
	for _, callback := range callbacks {
		callback()
	}
	return nil
}

// AfterCommit runs callback when tx commits, or at once when tx is not part of a Transact call.
func AfterCommit(tx *gorm.DB, callback func()) {
	callbacks, inTransaction := tx.Statement.Context.Value(commitCallbacksKey{}).(*[]func())
	if !inTransaction {
		callback()
		return
	}
	*callbacks = append(*callbacks, callback)
}

// GetErrorCode returns the SQLSTATE of err, or "" when PostgreSQL did not report it.
func GetErrorCode(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	return GetErrorCode(err) == "23505"
}
