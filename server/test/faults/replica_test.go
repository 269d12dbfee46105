//go:build faults

package faults

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/realtime"
	"truebite.app/server/test/dataset"
	"truebite.app/server/test/serverprocess"
)

func TestEventOnOneReplicaReachesASocketOnTheOtherAfterAConnectionCut(t *testing.T) {
	c := startCluster(t, dataset.Shape{TeamCount: 1, StaffCount: 2, TopicCount: 1, QuizCount: 1, DueQuizCount: 1})
	assignment := dataset.ListAssignments(c.teams)[0]
	c.cutDatabaseConnections()

	// A replica closes its sockets when its listener returns, so the client reconnects like the app.
	c.WaitUntil("the socket receives the update", func() bool {
		socket, err := c.replicas[1].Load().DialSocket(t.Context(), c.tokens[c.teams[0].Admin.UserID])
		if err != nil {
			return false
		}
		defer func() { _ = socket.Close() }()
		_, err = c.replicas[0].Load().Call(t.Context(), c.tokens[assignment.UserID], "/attempts", assignment.BuildRequest(time.Now()))
		return err == nil && serverprocess.WaitForResource(socket, realtime.ResourceKnowledge, 3*time.Second) == nil
	})
}

func TestInterruptStopsAReplicaCleanly(t *testing.T) {
	c := startCluster(t, dataset.Shape{TeamCount: 1, StaffCount: 1, TopicCount: 1, QuizCount: 1, DueQuizCount: 1})

	require.NoError(t, c.replicas[0].Load().Stop())
}
