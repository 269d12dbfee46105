// Package billing turns signed receipts into entitlements and ends expired ones.
package billing

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

var (
	errReceiptInvalid   = apperror.NewFieldError("receipt", "receipt_invalid", "receipt was not signed by this server")
	errReceiptWrongTeam = apperror.NewFieldError("receipt", "receipt_wrong_team", "receipt was signed for another team")
	errReceiptExpired   = apperror.NewFieldError("receipt", "receipt_expired", "receipt has expired")
)

// Service is the billing service.
type Service struct {
	infra.Resources
	receiptSecret []byte
}

// NewService returns the service and registers its lapse task.
func NewService(resources infra.Resources, receiptSecret string) *Service {
	service := &Service{Resources: resources, receiptSecret: []byte(receiptSecret)}
	resources.Scheduler.Add("lapse expired entitlements", time.Minute, service.LapseExpired)
	return service
}

// GetEntitlement returns the team's entitlement, or the zero value when it never had one.
func (s *Service) GetEntitlement(ctx context.Context, teamID uuid.UUID) (model.Entitlement, error) {
	var entitlement model.Entitlement
	err := s.DB.WithContext(ctx).Limit(1).Find(&entitlement, "team_id = ?", teamID).Error
	entitlement.Pro = entitlement.GrantsPro(s.Clock.Now())
	return entitlement, err
}

// Redeem stores the entitlement that signedReceipt grants, unless a newer receipt is in force.
// Whitespace, which mail clients add when they wrap a code, is ignored.
func (s *Service) Redeem(ctx context.Context, teamID uuid.UUID, signedReceipt string) (model.Entitlement, error) {
	now := s.Clock.Now()
	receipt, err := verifyReceipt(s.receiptSecret, strings.Join(strings.Fields(signedReceipt), ""), teamID, now)
	if err != nil {
		return model.Entitlement{}, err
	}
	entitlement := model.Entitlement{TeamID: teamID, Pro: true, ExpiresAt: &receipt.ExpiresAt, IssuedAt: receipt.IssuedAt}
	isReplaceable := gorm.Expr("entitlements.issued_at < excluded.issued_at OR entitlements.expires_at <= ?", now)
	result := s.DB.WithContext(ctx).
		Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isReplaceable}}}).
		Create(&entitlement)
	if result.Error != nil {
		return model.Entitlement{}, result.Error
	}
	if result.RowsAffected > 0 {
		s.Events.Publish(s.DB, teamID, realtime.ResourceTeam)
	}
	return s.GetEntitlement(ctx, teamID)
}

// LapseExpired ends the expired entitlements and turns their teams' Auto-Pilot off.
// The Pro gates read the expiry themselves, so they do not wait for this task.
func (s *Service) LapseExpired(ctx context.Context) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var teamIDs []uuid.UUID
		err := tx.Raw(`
			WITH lapsed AS (
				UPDATE entitlements SET pro = false WHERE pro AND expires_at <= ? RETURNING team_id
			)
			UPDATE teams SET autopilot = false FROM lapsed WHERE teams.id = lapsed.team_id RETURNING teams.id`,
			s.Clock.Now(),
		).Scan(&teamIDs).Error
		if err != nil {
			return err
		}
		for _, teamID := range teamIDs {
			s.Events.Publish(tx, teamID, realtime.ResourceTeam)
		}
		return nil
	})
}
