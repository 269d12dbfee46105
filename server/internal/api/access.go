package api

import (
	"context"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/google/uuid"

	"truebite.app/server/internal/account"
	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

// access is the least privilege that an operation requires.
type access string

const (
	accessPublic access = "public"
	accessUser   access = "user"
	accessMember access = "member"
	accessAdmin  access = "admin"
)

func (a access) isTeamScoped() bool { return a == accessMember || a == accessAdmin }

// caller is the authorised origin of a request. Identity is zero for public
// operations; TeamID and Membership are set for member and admin operations.
type caller struct {
	account.Identity
	TeamID     uuid.UUID
	Membership model.Membership
	Language   model.Language
	IP         string
}

type callerKey struct{}

func (r *router) authorize(ctx context.Context, request huma.Context, spec route) (c caller, err error) {
	c.Language = parseLanguage(request.Header("Accept-Language"))
	c.IP = humafiber.Unwrap(request).IP()
	if spec.Access == accessPublic {
		return c, nil
	}
	c.Identity, err = r.services.Accounts.Authenticate(ctx, strings.TrimPrefix(request.Header("Authorization"), "Bearer "))
	if err != nil || !spec.Access.isTeamScoped() {
		return c, err
	}

	if c.TeamID, err = uuid.Parse(request.Param("teamId")); err != nil {
		return c, apperror.ErrNotFound
	}
	if c.Membership, err = r.services.Teams.GetMembership(ctx, c.TeamID, c.UserID); err != nil {
		return c, err
	}
	if spec.Access == accessAdmin && c.Membership.Role != model.RoleAdmin {
		return c, apperror.ErrAdminRequired
	}
	if spec.RequiresPro {
		return c, r.requirePro(ctx, c.TeamID)
	}
	return c, nil
}

func (r *router) requirePro(ctx context.Context, teamID uuid.UUID) error {
	entitlement, err := r.services.Billing.GetEntitlement(ctx, teamID)
	if err == nil && !entitlement.Pro {
		return apperror.ErrProRequired
	}
	return err
}

// parseLanguage reads the first tag of an Accept-Language header; the app sends exactly one.
func parseLanguage(header string) model.Language {
	if strings.HasPrefix(strings.ToLower(header), string(model.Spanish)) {
		return model.Spanish
	}
	return model.English
}
