// Package knowledge reads what members know: their maps, the team map and mistakes.
package knowledge

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
)

// Service is the knowledge service.
type Service struct {
	infra.Resources
}

// NewService returns the service.
func NewService(resources infra.Resources) *Service {
	return &Service{Resources: resources}
}

// Reader is the member who makes a request, with the language of its texts.
type Reader struct {
	model.Membership
	Language model.Language
}

// Member is an active member with their user's name.
type Member struct {
	ID          uuid.UUID
	DisplayName string
}

// loadSubject returns the member whose records are read: memberID, or reader when it is uuid.Nil.
// Only an admin may name another member.
func loadSubject(db *gorm.DB, reader Reader, memberID uuid.UUID) (Member, error) {
	if memberID == uuid.Nil {
		memberID = reader.ID
	}
	if memberID != reader.ID && reader.Role != model.RoleAdmin {
		return Member{}, apperror.ErrAdminRequired
	}
	var member Member
	if err := selectMembers(db, reader.TeamID).Where("memberships.id = ?", memberID).Take(&member).Error; err != nil {
		return Member{}, fmt.Errorf("load member %s: %w", memberID, err)
	}
	return member, nil
}

func listStaff(db *gorm.DB, teamID uuid.UUID) ([]Member, error) {
	var staff []Member
	err := selectMembers(db, teamID).Where("role = ?", model.RoleStaff).Order("lower(display_name), join_order").Scan(&staff).Error
	if err != nil {
		return nil, fmt.Errorf("list staff of team %s: %w", teamID, err)
	}
	return staff, nil
}

func selectMembers(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Table("memberships").Select("memberships.id, users.display_name").
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("team_id = ? AND status = ?", teamID, model.MembershipActive)
}
