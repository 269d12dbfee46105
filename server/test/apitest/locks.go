package apitest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// BeginTransaction runs statement in a new transaction, which holds its locks until the test commits it.
func (s *Server) BeginTransaction(statement string, arguments ...any) *gorm.DB {
	s.t.Helper()
	tx := s.DB.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	require.NoError(s.t, tx.Exec(statement, arguments...).Error)
	return tx
}

// WaitForBlockedQuery waits until a query on the server's database waits for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.t.Helper()
	s.WaitUntil("a query waits for a lock", func() bool {
		return s.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
}

// StartBlockedRequest calls send in the background and returns once the request waits for a lock.
func (s *Server) StartBlockedRequest(send func() Response) <-chan Response {
	s.t.Helper()
	response := make(chan Response, 1)
	go func() {
		defer close(response)
		response <- send()
	}()
	s.WaitForBlockedQuery()
	return response
}
