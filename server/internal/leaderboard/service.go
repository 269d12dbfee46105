// Package leaderboard ranks a cycle's standings and reads past results.
package leaderboard

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
)

// PageSize is the number of closed cycles in one page.
const PageSize = 20

// Service is the leaderboard service.
type Service struct {
	infra.Resources
}

// NewService returns the leaderboard service.
func NewService(resources infra.Resources) *Service {
	return &Service{Resources: resources}
}

// Leaderboard is a cycle with its entries in display order.
type Leaderboard struct {
	Cycle   model.Cycle
	Entries []Entry
}

// PastCycle is a closed cycle. Winner is nil when nobody was ranked.
type PastCycle struct {
	Cycle  model.Cycle
	Winner *Entry
}

// GetOpen returns the leaderboard of the team's open cycle.
func (s *Service) GetOpen(ctx context.Context, teamID uuid.UUID) (Leaderboard, error) {
	db := s.DB.WithContext(ctx)
	cycle, err := LoadOpenCycle(db, teamID)
	if err != nil {
		return Leaderboard{}, err
	}
	entries, err := LoadEntries(db, cycle)
	return Leaderboard{Cycle: cycle, Entries: entries}, err
}

// Get returns the leaderboard of one of the team's cycles.
func (s *Service) Get(ctx context.Context, teamID, cycleID uuid.UUID) (Leaderboard, error) {
	db := s.DB.WithContext(ctx)
	var cycle model.Cycle
	if err := db.Take(&cycle, "team_id = ? AND id = ?", teamID, cycleID).Error; err != nil {
		return Leaderboard{}, fmt.Errorf("load cycle %s: %w", cycleID, err)
	}
	entries, err := LoadEntries(db, cycle)
	return Leaderboard{Cycle: cycle, Entries: entries}, err
}

// ListPast returns up to PageSize closed cycles, newest first. A beforeIndex of 0 starts at the newest.
func (s *Service) ListPast(ctx context.Context, teamID uuid.UUID, beforeIndex int) ([]PastCycle, error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("team_id = ? AND status = ?", teamID, model.CycleClosed)
	if beforeIndex > 0 {
		query = query.Where("index < ?", beforeIndex)
	}
	var cycles []model.Cycle
	if err := query.Order("index DESC").Limit(PageSize).Find(&cycles).Error; err != nil {
		return nil, fmt.Errorf("list closed cycles of team %s: %w", teamID, err)
	}
	winners, err := loadWinners(db, cycles)
	pastCycles := make([]PastCycle, len(cycles))
	for index, cycle := range cycles {
		pastCycles[index] = PastCycle{Cycle: cycle, Winner: winners[cycle.ID]}
	}
	return pastCycles, err
}
