package realtime

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestSubscriptionWithAFullBufferIsClosed(t *testing.T) {
	hub, userID := NewHub(), uuid.New()
	hub.Subscribe(userID)
	payload, err := json.Marshal(envelope{UserIDs: []uuid.UUID{userID}})
	require.NoError(t, err)

	for range subscriptionBufferSize + 1 {
		require.NoError(t, hub.deliver(string(payload)))
	}

	require.Zero(t, hub.CountSubscriptions())
}
