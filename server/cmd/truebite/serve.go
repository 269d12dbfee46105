package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"truebite.app/server/internal/app"
	"truebite.app/server/internal/config"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/mail"
	"truebite.app/server/internal/notification"
)

// The live heap is a few MiB, so at the default of 100 the collector would run every few dozen requests.
const defaultGCPercent = 200

func serve(ctx context.Context) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(cfg.SMTPURL, cfg.MailFrom)
	if err != nil {
		return err
	}
	textModel, err := app.NewTextModel(cfg)
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, cfg.DatabaseURL); err != nil {
		return err
	}
	service, err := app.New(ctx, app.Dependencies{
		Config:        cfg,
		Logger:        slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel})),
		Clock:         clockwork.NewRealClock(),
		Mailer:        mailer,
		NewPushSender: notification.NewSocketSender,
		TextModel:     textModel,
	})
	if err != nil {
		return err
	}
	return errors.Join(service.ListenAndServe(ctx), service.Close())
}
