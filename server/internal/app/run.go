package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
)

const shutdownTimeout = 20 * time.Second

// Run serves HTTP on listener, works jobs and delivers live events until ctx
// ends. It then finishes the requests and jobs in progress. Scheduled tasks
// are started separately, with Resources.Scheduler.Run.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	// Background work outlives ctx, because requests in progress still need it.
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	defer background.Wait()
	defer stopBackground()

	if err := a.Resources.Jobs.Start(backgroundContext); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	isListening := make(chan struct{})
	background.Go(func() { a.Resources.Events.Run(backgroundContext) })
	background.Go(func() {
		a.Services.Hub.Listen(backgroundContext, a.config.DatabaseURL, a.Resources.Logger, func() { close(isListening) })
	})

	var serveError error
	select {
	case <-isListening:
		serveError = a.serve(ctx, listener)
	case <-ctx.Done():
	}
	stopContext, cancel := context.WithTimeout(backgroundContext, shutdownTimeout)
	defer cancel()
	return errors.Join(serveError, a.Resources.Jobs.Stop(stopContext))
}

func (a *App) serve(ctx context.Context, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- a.HTTP.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	shutdownError := a.HTTP.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown does not close a listener that the server has not registered yet.
	_ = listener.Close()
	a.Services.Hub.DisconnectAll()
	return errors.Join(shutdownError, <-serveResult)
}
