package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/model"
)

// ProfileChanges holds the fields to change; nil fields keep their value.
type ProfileChanges struct {
	DisplayName *string
	Language    *model.Language
	Toggles     *model.NotificationToggles
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "id = ?", userID).Error
	return user, err
}

// UpdateProfile applies changes and returns the updated user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, changes ProfileChanges) (model.User, error) {
	var user model.User
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		if changes.DisplayName != nil {
			if user.DisplayName, err = apperror.RequireText("displayName", *changes.DisplayName); err != nil {
				return err
			}
			if err := s.teams.PublishMemberChange(tx, userID); err != nil {
				return err
			}
		}
		if changes.Language != nil {
			user.Language = *changes.Language
		}
		if changes.Toggles != nil {
			user.Toggles = *changes.Toggles
		}
		return tx.Save(&user).Error
	})
	return user, err
}

// DeleteAccount erases the user; foreign keys erase every row that belongs to them.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.teams.PrepareAccountDeletion(tx, userID); err != nil {
			return err
		}
		if err := jobs.DeleteByUser(tx, userID); err != nil {
			return err
		}
		s.Events.Disconnect(tx, userID)
		return tx.Delete(&model.User{}, "id = ?", userID).Error
	})
}
