package api

import (
	"context"
	"time"

	"truebite.app/server/internal/model"
)

// Entitlement is a team's subscription.
type Entitlement struct {
	Pro       bool       `json:"pro"`
	ExpiresAt *time.Time `json:"expiresAt,omitempty" doc:"In the past after a lapse; absent when the team never had Pro."`
}

// RedeemReceiptRequest holds a signed receipt, which is also the activation code.
type RedeemReceiptRequest struct {
	Receipt string `json:"receipt" minLength:"1" maxLength:"1000"`
}

func (r *router) registerBillingRoutes() {
	register(r, route{ID: "getEntitlement", Pattern: "GET /teams/{teamId}/entitlement", Summary: "Get the team's subscription", Access: accessAdmin}, r.getEntitlement)
	register(r, route{ID: "redeemReceipt", Pattern: "POST /teams/{teamId}/receipts", Summary: "Store the entitlement of a signed receipt", Access: accessAdmin}, r.redeemReceipt)
}

func (r *router) getEntitlement(ctx context.Context, c caller, _ *noInput) (Entitlement, error) {
	entitlement, err := r.services.Billing.GetEntitlement(ctx, c.TeamID)
	return toEntitlement(entitlement), err
}

func (r *router) redeemReceipt(ctx context.Context, c caller, input *bodyInput[RedeemReceiptRequest]) (Entitlement, error) {
	entitlement, err := r.services.Billing.Redeem(ctx, c.TeamID, input.Body.Receipt)
	return toEntitlement(entitlement), err
}

func toEntitlement(entitlement model.Entitlement) Entitlement {
	return Entitlement{Pro: entitlement.Pro, ExpiresAt: entitlement.ExpiresAt}
}
