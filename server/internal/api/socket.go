package api

import (
	"context"
	"reflect"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"truebite.app/server/internal/realtime"
)

const (
	// A client offers the subprotocols "truebite" and its access token, which keeps the token out of URLs.
	socketProtocol     = "truebite"
	socketPingInterval = 30 * time.Second
	socketReadTimeout  = 75 * time.Second
	socketWriteTimeout = 10 * time.Second
	socketReadLimit    = 512
	socketUserLocal    = "userId"
)

// documentSocketMessage adds the message as a response component, because huma omits unreferenced schemas.
func (r *router) documentSocketMessage() {
	components := r.api.OpenAPI().Components
	schema := components.Schemas.Schema(reflect.TypeFor[realtime.SocketMessage](), true, "")
	components.Responses = map[string]*huma.Response{"SocketMessage": {
		Description: "A text frame of the WebSocket at GET /ws.",
		Content:     map[string]*huma.MediaType{"application/json": {Schema: schema}},
	}}
}

func (r *router) registerSocket(server *fiber.App) {
	server.Get("/ws", r.authenticateSocket, websocket.New(r.serveSocket, websocket.Config{Subprotocols: []string{socketProtocol}}))
}

func (r *router) authenticateSocket(c fiber.Ctx) error {
	_, accessToken, _ := strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ",")
	ctx, cancel := context.WithTimeout(c.Context(), defaultTimeout)
	defer cancel()
	identity, err := r.services.Accounts.Authenticate(ctx, strings.TrimSpace(accessToken))
	if err != nil {
		body := r.mapError("openSocket", err)
		return c.Status(body.status).JSON(body)
	}
	c.Locals(socketUserLocal, identity.UserID)
	return c.Next()
}

func (r *router) serveSocket(connection *websocket.Conn) {
	userID, _ := connection.Locals(socketUserLocal).(uuid.UUID)
	// Subscribing before the teams are loaded lets a concurrent removal close this socket.
	subscription := r.services.Hub.Subscribe(userID)
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		discardIncoming(connection)
		r.services.Hub.Unsubscribe(subscription)
	}()
	defer func() {
		_ = connection.Close()
		<-readerDone
	}()

	ctx, cancel := context.WithTimeout(context.Background(), defaultTimeout)
	teamIDs, err := r.services.Teams.ListTeamIDs(ctx, userID)
	cancel()
	if err != nil {
		r.logger.Warn("loading the socket's teams failed", "error", err)
		return
	}
	r.services.Hub.AddTeams(subscription, teamIDs)
	writeMessages(connection, subscription)
}

// discardIncoming processes pongs and returns when the peer is gone.
func discardIncoming(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketReadTimeout)) }
	connection.SetReadLimit(socketReadLimit)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

// writeMessages is the socket's only writer. It returns when the subscription closes or a write fails.
func writeMessages(connection *websocket.Conn, subscription *realtime.Subscription) {
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	for {
		messageType, payload := websocket.PingMessage, []byte(nil)
		select {
		case message, isOpen := <-subscription.Messages():
			if !isOpen {
				return
			}
			messageType, payload = websocket.TextMessage, message
		case <-pingTicker.C:
		}
		if connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)) != nil || connection.WriteMessage(messageType, payload) != nil {
			return
		}
	}
}
