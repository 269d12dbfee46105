// Command truebite is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/database"
)

const usage = `usage: truebite COMMAND

  serve           apply pending migrations and run the server
  migrate         apply pending migrations to DATABASE_URL
  openapi         print the API description
  issue-receipt   print a Pro activation code: -team ID [-days 365]`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return serve(ctx)
	case "migrate":
		return migrate(ctx)
	case "openapi":
		return printOpenAPI()
	case "issue-receipt":
		return issueReceipt(os.Stdout, arguments[1:], os.Getenv("RECEIPT_SECRET"), time.Now())
	default:
		return errors.New(usage)
	}
}

func migrate(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	return database.Migrate(ctx, databaseURL)
}

func printOpenAPI() error {
	description, err := api.GenerateOpenAPI()
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(description)
	return err
}
