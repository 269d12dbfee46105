package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/billing"
)

const maxReceiptDays = 3660

// issueReceipt writes an activation code for the team that arguments name.
func issueReceipt(output io.Writer, arguments []string, secret string, now time.Time) error {
	flags := flag.NewFlagSet("issue-receipt", flag.ContinueOnError)
	teamArgument := flags.String("team", "", "the team ID, shown on the app's Subscription screen")
	dayCount := flags.Int("days", 365, "days until the receipt expires")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	teamID, err := uuid.Parse(*teamArgument)
	if err != nil {
		return fmt.Errorf("-team is %q, expected a team ID", *teamArgument)
	}
	if *dayCount < 1 || *dayCount > maxReceiptDays {
		return fmt.Errorf("-days is %d, expected 1 to %d", *dayCount, maxReceiptDays)
	}
	if secret == "" {
		return errors.New("RECEIPT_SECRET is not set")
	}

	signed, err := billing.SignReceipt([]byte(secret), billing.Receipt{TeamID: teamID, IssuedAt: now, ExpiresAt: now.AddDate(0, 0, *dayCount)})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, signed)
	return err
}
