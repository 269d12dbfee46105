package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

// Member is an active membership with its user's name.
type Member struct {
	model.Membership
	DisplayName string
}

// ListMembers returns the team's active members, admins first, then by name.
func (s *Service) ListMembers(ctx context.Context, teamID uuid.UUID) ([]Member, error) {
	var members []Member
	err := s.DB.WithContext(ctx).Table("memberships").Select("memberships.*, users.display_name").
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("team_id = ? AND status = ?", teamID, model.MembershipActive).
		Order("role, lower(display_name), join_order").Scan(&members).Error
	return members, err
}

// SetRole changes a member's role.
func (s *Service) SetRole(ctx context.Context, teamID, membershipID uuid.UUID, role model.Role) error {
	return s.changeMembership(ctx, teamID, membershipID, func(_ *gorm.DB, _ model.Team, membership *model.Membership) error {
		membership.Role = role
		return nil
	})
}

// Remove ends a member's access and blocks the current invite code for them.
func (s *Service) Remove(ctx context.Context, teamID, membershipID uuid.UUID, regenerateInviteCode bool) error {
	return s.changeMembership(ctx, teamID, membershipID, func(tx *gorm.DB, team model.Team, membership *model.Membership) error {
		membership.Status, membership.BlockedInviteCode = model.MembershipRemoved, &team.InviteCode
		if regenerateInviteCode {
			return s.replaceInviteCode(tx, teamID)
		}
		return nil
	})
}

// Leave ends the member's own membership. They can rejoin with the same code.
func (s *Service) Leave(ctx context.Context, teamID, membershipID uuid.UUID) error {
	return s.changeMembership(ctx, teamID, membershipID, func(_ *gorm.DB, _ model.Team, membership *model.Membership) error {
		membership.Status = model.MembershipRemoved
		return nil
	})
}

// PublishMemberChange tells each of the user's teams to refetch the views that show the user.
func (s *Service) PublishMemberChange(tx *gorm.DB, userID uuid.UUID) error {
	teamIDs, err := listTeamIDs(tx, userID)
	for _, teamID := range teamIDs {
		s.publishRosterChange(tx, teamID)
	}
	return err
}

// changeMembership applies change under the team's lock and rolls it back when no admin would remain.
func (s *Service) changeMembership(ctx context.Context, teamID, membershipID uuid.UUID, change func(*gorm.DB, model.Team, *model.Membership) error) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		team, err := lockTeam(tx, teamID)
		if err != nil {
			return err
		}
		var membership model.Membership
		err = tx.Take(&membership, "team_id = ? AND id = ? AND status = ?", teamID, membershipID, model.MembershipActive).Error
		if err != nil {
			return err
		}
		if err := change(tx, team, &membership); err != nil {
			return err
		}
		if err := tx.Select("role", "status", "blocked_invite_code").Updates(&membership).Error; err != nil {
			return err
		}
		if membership.Status == model.MembershipRemoved {
			s.Events.Disconnect(tx, membership.UserID)
			if err := s.notifications.DeleteBySubject(tx, teamID, membership.UserID); err != nil {
				return err
			}
		}
		s.publishRosterChange(tx, teamID)
		return requireAdmin(tx, teamID)
	})
}

// requireAdmin fails unless query matches an active admin of the team.
func requireAdmin(query *gorm.DB, teamID uuid.UUID) error {
	var adminCount int64
	err := query.Model(&model.Membership{}).
		Where("team_id = ? AND role = ? AND status = ?", teamID, model.RoleAdmin, model.MembershipActive).
		Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return apperror.New(apperror.KindConflict, "last_admin", fmt.Sprintf("team %s would have no admin", teamID))
	}
	return err
}

func (s *Service) publishRosterChange(tx *gorm.DB, teamID uuid.UUID) {
	s.Events.Publish(tx, teamID, realtime.ResourceTeam, realtime.ResourceProgress, realtime.ResourceKnowledge)
}
