package team

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/ratelimit"
	"truebite.app/server/internal/realtime"
)

const (
	// inviteAlphabet omits 0, O, 1, I, L, 5, S, 8 and B, which look alike.
	inviteAlphabet    = "234679ACDEFGHJKMNPQRTUVWXYZ"
	inviteCodeLength  = 6
	maxMembersPerTeam = 1000
)

var (
	failedJoinsPerUser = ratelimit.Rule{Name: "join_user", MaxCount: 10, Window: 15 * time.Minute}
	failedJoinsPerIP   = ratelimit.Rule{Name: "join_ip", MaxCount: 200, Window: time.Hour}

	errUnknownInviteCode = apperror.NewFieldError("code", "invite_code_unknown", "no team has this invite code")
	errBlockedInviteCode = apperror.NewFieldError("code", "invite_code_blocked", "the user was removed while this invite code was current")
	errTeamFull          = apperror.New(apperror.KindConflict, "team_full", fmt.Sprintf("a team can have at most %d members", maxMembersPerTeam))
)

// Join adds the user to the team with the invite code, as staff. An active member keeps their role.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, code, clientIP string) (Summary, error) {
	var membership model.Membership
	checks := []ratelimit.Check{{Rule: failedJoinsPerUser, Subject: userID.String()}, {Rule: failedJoinsPerIP, Subject: clientIP}}
	err := s.limiter.LimitFailures(ctx, checks, func() error {
		return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
			var team model.Team
			err := tx.Clauses(database.ForUpdate).Take(&team, "invite_code = ?", normalizeInviteCode(code)).Error
			if errors.Is(err, gorm.ErrRecordNotFound) {
				return errUnknownInviteCode
			}
			if err != nil {
				return err
			}
			err = tx.FirstOrInit(&membership, model.Membership{TeamID: team.ID, UserID: userID}).Error
			if err != nil || membership.Status == model.MembershipActive {
				return err
			}
			if membership.BlockedInviteCode != nil && *membership.BlockedInviteCode == team.InviteCode {
				return errBlockedInviteCode
			}
			return s.activateMembership(tx, &membership)
		})
	})
	if err != nil {
		return Summary{}, err
	}
	return s.GetSummary(ctx, membership.ID)
}

func (s *Service) activateMembership(tx *gorm.DB, membership *model.Membership) error {
	if err := checkTeamLimit(tx, membership.UserID); err != nil {
		return err
	}
	var roster struct{ ActiveCount, LastJoinOrder int }
	err := tx.Model(&model.Membership{}).Where("team_id = ?", membership.TeamID).
		Select("count(*) FILTER (WHERE status = 'active') AS active_count, max(join_order) AS last_join_order").
		Scan(&roster).Error
	if err != nil {
		return err
	}
	if roster.ActiveCount >= maxMembersPerTeam {
		return errTeamFull
	}
	if membership.ID == uuid.Nil {
		membership.JoinOrder = roster.LastJoinOrder + 1
	}
	membership.Role, membership.Status, membership.BlockedInviteCode = model.RoleStaff, model.MembershipActive, nil
	if err := tx.Save(membership).Error; err != nil {
		return err
	}

	var user model.User
	if err := tx.Take(&user, "id = ?", membership.UserID).Error; err != nil {
		return err
	}
	s.Events.Disconnect(tx, user.ID)
	s.publishRosterChange(tx, membership.TeamID)
	return s.notifications.NotifyAdmins(tx, notification.Event{
		TeamID: membership.TeamID, Kind: model.KindMemberJoined, Key: "member_joined:" + uuid.NewString(),
		Subject: user.DisplayName, SubjectUserID: &user.ID,
	})
}

// RegenerateInviteCode replaces the team's invite code; the old one stops working.
func (s *Service) RegenerateInviteCode(ctx context.Context, teamID uuid.UUID) error {
	return s.replaceInviteCode(s.DB.WithContext(ctx), teamID)
}

func (s *Service) replaceInviteCode(tx *gorm.DB, teamID uuid.UUID) error {
	code, err := generateUnusedInviteCode(tx)
	if err != nil {
		return err
	}
	if err := tx.Updates(&model.Team{ID: teamID, InviteCode: code}).Error; err != nil {
		return err
	}
	s.Events.Publish(tx, teamID, realtime.ResourceTeam)
	return nil
}

func generateUnusedInviteCode(tx *gorm.DB) (string, error) {
	for {
		code := generateInviteCode()
		var teamCount int64
		if err := tx.Model(&model.Team{}).Where("invite_code = ?", code).Count(&teamCount).Error; err != nil || teamCount == 0 {
			return code, err
		}
	}
}

func generateInviteCode() string {
	code := make([]byte, 0, inviteCodeLength)
	randomByte := make([]byte, 1)
	for len(code) < inviteCodeLength {
		// Discarding the bytes outside the alphabet keeps the distribution uniform.
		_, _ = rand.Read(randomByte)
		if strings.IndexByte(inviteAlphabet, randomByte[0]) >= 0 {
			code = append(code, randomByte[0])
		}
	}
	return string(code)
}

func normalizeInviteCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}
