package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"
)

// ListenAndServe runs the API, the scheduled tasks and, when METRICS_ADDRESS is set, the metrics server.
func (a *App) ListenAndServe(ctx context.Context) error {
	address := net.JoinHostPort(a.config.Host, strconv.Itoa(a.config.Port))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	a.Resources.Logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Run(ctx, listener) })
	group.Go(func() error {
		a.Resources.Scheduler.Run(ctx)
		return nil
	})
	if a.config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	server := &http.Server{Addr: a.config.MetricsAddress, Handler: a.Metrics.Handler(), ReadHeaderTimeout: 5 * time.Second}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
