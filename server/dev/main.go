// Command dev runs the server for development, with stand-ins, sample data and the /dev routes.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"truebite.app/server/dev/devenv"
	"truebite.app/server/dev/recorder"
	"truebite.app/server/dev/seed"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/mail"
	"truebite.app/server/test/textmodelfake"
)

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *shouldReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldReset bool) (err error) {
	controls := &controls{clock: newOffsetClock(), mailer: recorder.NewMailer(os.Stdout), pushes: recorder.NewPushSender()}
	deps, err := buildDependencies(controls)
	if err != nil {
		return err
	}
	if shouldReset {
		if err := devenv.DropDatabase(ctx, deps.Config.DatabaseURL); err != nil {
			return err
		}
	}
	if err := devenv.CreateDatabase(ctx, deps.Config.DatabaseURL); err != nil {
		return err
	}
	service, err := app.New(ctx, deps)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, service.Close()) }()

	if os.Getenv("SEED") != "false" {
		if err := seed.Run(ctx, service, seed.Options{SetTime: controls.clock.Set, ReceiptSecret: deps.Config.ReceiptSecret}); err != nil {
			return err
		}
		controls.clock.Set(time.Now())
		fmt.Printf("Test logins: %s (admin) and %s (staff), password %s. Invite code %s.\n", seed.AdminEmail, seed.StaffEmail, seed.Password, seed.InviteCode)
	}
	controls.registerRoutes(service)
	registerBillingRoutes(service.HTTP, service.Services.Billing, deps.Config.ReceiptSecret)
	return service.ListenAndServe(ctx)
}

func buildDependencies(controls *controls) (app.Dependencies, error) {
	cfg, err := devenv.LoadConfig()
	if err != nil {
		return app.Dependencies{}, err
	}
	deps := app.Dependencies{
		Config:        cfg,
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel})),
		Clock:         controls.clock,
		Mailer:        controls.mailer,
		NewPushSender: controls.pushes.Attach,
		TextModel:     textmodelfake.New(),
		// The browser preview is served from another origin.
		Middleware: []fiber.Handler{cors.New(cors.Config{ExposeHeaders: []string{fiber.HeaderContentDisposition}, MaxAge: 600})},
	}
	if cfg.SMTPURL != "" {
		if deps.Mailer, err = mail.NewSMTPMailer(cfg.SMTPURL, cfg.MailFrom); err != nil {
			return app.Dependencies{}, err
		}
	}
	if cfg.TextModelURL != "" {
		deps.TextModel, err = app.NewTextModel(cfg)
	}
	return deps, err
}
