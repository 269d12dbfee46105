package apitest

import (
	"slices"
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

// OpenSocket returns a socket of client that is subscribed to the team. Like
// the app, it reconnects when an earlier membership change closes the socket.
func (team *Team) OpenSocket(client *Client) *Socket {
	server := client.server
	var socket *Socket
	server.WaitUntil("the socket receives the team's events", func() bool {
		team.server.FlushEvents()
		var err error
		socket, err = client.DialSocket()
		require.NoError(server.t, err)
		server.Resources.Events.Publish(server.DB, team.ID, realtime.ResourceDocuments)
		require.NoError(server.t, socket.connection.SetReadDeadline(time.Now().Add(2*time.Second)))
		var message realtime.SocketMessage
		for err == nil && !slices.Contains(message.Resources, realtime.ResourceDocuments) {
			err = socket.connection.ReadJSON(&message)
		}
		return err == nil
	})
	return socket
}

// FlushEvents sends the pending live events without waiting for the publisher's interval.
func (s *Server) FlushEvents() {
	s.Resources.Events.Flush(s.t.Context())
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
