package main

import (
	"context"
	"sync"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"truebite.app/server/internal/billing"
	"truebite.app/server/internal/model"
)

// billingAccount is one team's state in the Billing fake.
type billingAccount struct {
	receipt string
	// failureStatus, unless 0, answers every request for a receipt.
	failureStatus int
}

// billingFake signs the receipts that the app's Billing fake asks for.
type billingFake struct {
	service  *billing.Service
	secret   []byte
	mutex    sync.Mutex
	accounts map[uuid.UUID]*billingAccount
}

type billingHandler func(c fiber.Ctx, teamID uuid.UUID, account *billingAccount) error

func registerBillingRoutes(server *fiber.App, service *billing.Service, receiptSecret string) {
	fake := &billingFake{service: service, secret: []byte(receiptSecret), accounts: map[uuid.UUID]*billingAccount{}}
	server.Put("/dev/billing/:teamId", fake.withAccount(fake.setOutcome))
	server.Get("/dev/billing/:teamId/receipt", fake.withAccount(sendReceipt))
	server.Post("/dev/billing/:teamId/receipt", fake.withAccount(fake.purchase))
}

func (f *billingFake) withAccount(handle billingHandler) fiber.Handler {
	return func(c fiber.Ctx) error {
		teamID, err := uuid.Parse(c.Params("teamId"))
		if err != nil {
			return fiber.ErrBadRequest
		}
		f.mutex.Lock()
		defer f.mutex.Unlock()
		if f.accounts[teamID] == nil {
			f.accounts[teamID] = &billingAccount{}
		}
		return handle(c, teamID, f.accounts[teamID])
	}
}

// setOutcome applies "grant" and "lapse" at once; "refuse" and "unreachable" fail later
// requests, and "code" makes the app ask for an activation code, as it does in production.
func (f *billingFake) setOutcome(c fiber.Ctx, teamID uuid.UUID, account *billingAccount) error {
	var request struct {
		Outcome string `json:"outcome"`
	}
	if err := c.Bind().JSON(&request); err != nil {
		return fiber.ErrBadRequest
	}
	c.Status(fiber.StatusNoContent)
	account.failureStatus = 0
	switch request.Outcome {
	case "grant":
		return f.grant(c.Context(), teamID, account)
	case "lapse":
		return f.lapse(c.Context(), teamID, account)
	case "refuse":
		account.failureStatus = fiber.StatusPaymentRequired
	case "unreachable":
		account.failureStatus = fiber.StatusServiceUnavailable
	case "code":
		account.failureStatus = fiber.StatusPreconditionRequired
	default:
		return fiber.ErrBadRequest
	}
	return nil
}

func (f *billingFake) purchase(c fiber.Ctx, teamID uuid.UUID, account *billingAccount) error {
	if account.failureStatus == 0 {
		if err := f.issueReceipt(teamID, account); err != nil {
			return err
		}
	}
	return sendReceipt(c, teamID, account)
}

func sendReceipt(c fiber.Ctx, _ uuid.UUID, account *billingAccount) error {
	switch {
	case account.failureStatus != 0:
		return c.SendStatus(account.failureStatus)
	case account.receipt == "":
		return c.SendStatus(fiber.StatusNoContent)
	default:
		return c.JSON(fiber.Map{"receipt": account.receipt})
	}
}

func (f *billingFake) issueReceipt(teamID uuid.UUID, account *billingAccount) (err error) {
	now := f.service.Clock.Now()
	account.receipt, err = billing.SignReceipt(f.secret, billing.Receipt{TeamID: teamID, IssuedAt: now, ExpiresAt: now.AddDate(1, 0, 0)})
	return err
}

func (f *billingFake) grant(ctx context.Context, teamID uuid.UUID, account *billingAccount) error {
	if err := f.issueReceipt(teamID, account); err != nil {
		return err
	}
	_, err := f.service.Redeem(ctx, teamID, account.receipt)
	return err
}

func (f *billingFake) lapse(ctx context.Context, teamID uuid.UUID, account *billingAccount) error {
	account.receipt = ""
	err := f.service.DB.WithContext(ctx).Model(&model.Entitlement{TeamID: teamID}).Update("expires_at", f.service.Clock.Now()).Error
	if err != nil {
		return err
	}
	return f.service.LapseExpired(ctx)
}
