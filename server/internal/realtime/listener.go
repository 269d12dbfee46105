package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// Listen delivers every replica's events to the hub until ctx ends, reconnecting
// to databaseURL after a failure. It calls onReady when it first listens.
func (h *Hub) Listen(ctx context.Context, databaseURL string, logger *slog.Logger, onReady func()) {
	signalReady := sync.OnceFunc(onReady)
	for {
		err := h.listenOnce(ctx, databaseURL, signalReady)
		if ctx.Err() != nil {
			return
		}
		logger.Warn("event listener disconnected", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

func (h *Hub) listenOnce(ctx context.Context, databaseURL string, signalReady func()) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(context.WithoutCancel(ctx)) }()
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return err
	}
	// Sockets that were open without a listener may have missed events.
	h.DisconnectAll()
	signalReady()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if err := h.deliver(notification.Payload); err != nil {
			return err
		}
	}
}
