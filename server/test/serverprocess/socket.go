package serverprocess

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/fasthttp/websocket"

	"truebite.app/server/internal/realtime"
)

// DialSocket opens the WebSocket of the user with accessToken.
func (p *Process) DialSocket(ctx context.Context, accessToken string) (*websocket.Conn, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"truebite", accessToken}}
	socket, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(p.URL, "http")+"/ws", nil)
	if err != nil {
		return nil, err
	}
	return socket, response.Body.Close()
}

// WaitForResource reads from socket until a message names resource.
func WaitForResource(socket *websocket.Conn, resource realtime.Resource, timeout time.Duration) error {
	err := socket.SetReadDeadline(time.Now().Add(timeout))
	var message realtime.SocketMessage
	for err == nil && !slices.Contains(message.Resources, resource) {
		err = socket.ReadJSON(&message)
	}
	return err
}
