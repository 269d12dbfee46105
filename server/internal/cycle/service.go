package cycle

import (
	"gorm.io/gorm"

	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
)

// Service is the cycle service.
type Service struct {
	infra.Resources
	notifications *notification.Service
}

// NewService returns the cycle service.
func NewService(resources infra.Resources, notifications *notification.Service) *Service {
	return &Service{Resources: resources, notifications: notifications}
}

// OpenFirst opens the first cycle of a new team.
func (s *Service) OpenFirst(tx *gorm.DB, team model.Team) error {
	now := s.Clock.Now()
	return tx.Create(&model.Cycle{
		TeamID: team.ID, Index: 1, StartsAt: now, EndsAt: now.AddDate(0, 0, 7), Status: model.CycleOpen,
		CycleLength: team.CycleLength, RequiredPerCycle: team.RequiredPerCycle, AccuracyGoal: team.AccuracyGoal,
	}).Error
}
