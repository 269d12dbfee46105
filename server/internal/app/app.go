// Package app wires the services and runs them.
package app

import (
	"context"
	"errors"
	"log/slog"
	_ "time/tzdata" // Team timezones must resolve on hosts without a zone database.

	"github.com/gofiber/fiber/v3"
	"github.com/jonboulle/clockwork"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/config"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/mail"
	"truebite.app/server/internal/metrics"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/textmodel"
)

// Dependencies are what an entry point hands in.
type Dependencies struct {
	Config        config.Config
	Logger        *slog.Logger
	Clock         clockwork.Clock
	Mailer        mail.Mailer
	NewPushSender func(*realtime.Publisher) notification.PushSender
	// TextModel is nil when no model is configured.
	TextModel  textmodel.TextModel
	Middleware []fiber.Handler
}

// App is the assembled service. Its database must be migrated before Run.
type App struct {
	Resources infra.Resources
	Services  api.Services
	HTTP      *fiber.App
	Metrics   *metrics.Registry
	config    config.Config
}

// New connects to the database and builds the services.
func New(ctx context.Context, deps Dependencies) (*App, error) {
	db, err := database.Open(deps.Config.DatabaseURL, deps.Config.DatabasePoolSize, deps.Clock)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	queue, err := jobs.NewQueue(ctx, pool, deps.Config.DatabaseURL, deps.Logger)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	resources := infra.Resources{
		DB: db, Clock: deps.Clock, Logger: deps.Logger,
		Jobs: queue, Scheduler: jobs.NewScheduler(deps.Logger), Events: realtime.NewPublisher(db, deps.Logger),
	}
	services := buildServices(resources, deps)
	registry := metrics.NewRegistry(pool, services.Hub.CountSubscriptions)
	server := api.NewServer(services, api.Options{
		Config: deps.Config, Logger: deps.Logger, Metrics: registry, PingDatabase: pool.PingContext, Middleware: deps.Middleware,
	})
	return &App{Resources: resources, Services: services, HTTP: server, Metrics: registry, config: deps.Config}, nil
}

// Close releases the database connections. Call it after Run has returned.
func (a *App) Close() error {
	a.Resources.Jobs.Close()
	return database.Close(a.Resources.DB)
}

// NewTextModel returns the client for cfg's model server, or nil when none is configured.
func NewTextModel(cfg config.Config) (textmodel.TextModel, error) {
	if cfg.TextModelURL == "" {
		return nil, nil //nolint:nilnil // A nil TextModel means "not configured".
	}
	return textmodel.NewClient(textmodel.Config{URL: cfg.TextModelURL, Model: cfg.TextModelName, APIKey: cfg.TextModelAPIKey})
}
