package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/realtime"
)

const socketTimeout = 30 * time.Second

// Socket is an open WebSocket.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialSocket opens the client's WebSocket and returns the handshake's error.
func (c *Client) DialSocket() (*Socket, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"truebite", c.getAccessToken()}}
	connection, response, err := dialer.Dial("ws"+strings.TrimPrefix(c.server.URL, "http")+"/ws", nil)
	if err != nil {
		return nil, err
	}
	c.server.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{connection: connection, t: c.server.t}, response.Body.Close()
}

// WaitForMessage returns the first message that matches.
func (s *Socket) WaitForMessage(matches func(realtime.SocketMessage) bool) realtime.SocketMessage {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		var message realtime.SocketMessage
		require.NoError(s.t, s.connection.ReadJSON(&message))
		if matches(message) {
			return message
		}
	}
}

// RequireClosed fails the test unless the server closes the socket.
func (s *Socket) RequireClosed() {
	s.t.Helper()
	err := s.connection.SetReadDeadline(time.Now().Add(socketTimeout))
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	require.True(s.t, websocket.IsUnexpectedCloseError(err), "expected a close, got %v", err)
}
