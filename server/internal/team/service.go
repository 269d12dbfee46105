// Package team implements teams, invite codes and memberships.
package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/ratelimit"
)

// Service is the team service.
type Service struct {
	infra.Resources
	limiter       *ratelimit.Limiter
	cycles        *cycle.Service
	notifications *notification.Service
}

// NewService returns the team service.
func NewService(resources infra.Resources, limiter *ratelimit.Limiter, cycles *cycle.Service, notifications *notification.Service) *Service {
	return &Service{Resources: resources, limiter: limiter, cycles: cycles, notifications: notifications}
}

// Summary is a team as one of its members sees it.
type Summary struct {
	model.Team
	MembershipID uuid.UUID
	Role         model.Role
	MemberCount  int
	IsPro        bool
	ProExpiresAt *time.Time
}

// List returns the user's teams in the order in which they joined them.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Summary, error) {
	return s.loadSummaries(s.DB.WithContext(ctx).Where("memberships.user_id = ?", userID))
}

// GetSummary returns the team of the given membership.
func (s *Service) GetSummary(ctx context.Context, membershipID uuid.UUID) (Summary, error) {
	summaries, err := s.loadSummaries(s.DB.WithContext(ctx).Where("memberships.id = ?", membershipID))
	if err != nil {
		return Summary{}, err
	}
	if len(summaries) == 0 {
		return Summary{}, gorm.ErrRecordNotFound
	}
	return summaries[0], nil
}

// ListTeamIDs returns the ids of the teams in which the user is an active member.
func (s *Service) ListTeamIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return listTeamIDs(s.DB.WithContext(ctx), userID)
}

// listTeamIDs sorts its result, so that callers lock teams in one order.
func listTeamIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var teamIDs []uuid.UUID
	err := db.Model(&model.Membership{}).Where("user_id = ? AND status = ?", userID, model.MembershipActive).
		Order("team_id").Pluck("team_id", &teamIDs).Error
	return teamIDs, err
}

// GetMembership returns the user's active membership in the team, or gorm.ErrRecordNotFound.
func (s *Service) GetMembership(ctx context.Context, teamID, userID uuid.UUID) (model.Membership, error) {
	var membership model.Membership
	err := s.DB.WithContext(ctx).
		Take(&membership, "team_id = ? AND user_id = ? AND status = ?", teamID, userID, model.MembershipActive).Error
	return membership, err
}

func (s *Service) loadSummaries(query *gorm.DB) ([]Summary, error) {
	var rows []struct {
		Summary
		HasEntitlement bool
	}
	err := query.Table("memberships").
		Select(`teams.*, memberships.id AS membership_id, memberships.role,
			coalesce(entitlements.pro, false) AS has_entitlement, entitlements.expires_at AS pro_expires_at,
			(SELECT count(*) FROM memberships AS peers WHERE peers.team_id = teams.id AND peers.status = 'active') AS member_count`).
		Joins("JOIN teams ON teams.id = memberships.team_id").
		Joins("LEFT JOIN entitlements ON entitlements.team_id = teams.id").
		Where("memberships.status = ?", model.MembershipActive).
		Order("memberships.created_at, teams.name").
		Scan(&rows).Error
	summaries := make([]Summary, len(rows))
	for index, row := range rows {
		row.IsPro = model.Entitlement{Pro: row.HasEntitlement, ExpiresAt: row.ProExpiresAt}.GrantsPro(s.Clock.Now())
		summaries[index] = row.Summary
	}
	return summaries, err
}
