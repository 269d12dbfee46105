package cycle

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/model"
)

// teamConcurrency leaves most of the connection pool to the API while many cycles end at once.
const teamConcurrency = 3

// skipLocked makes replicas share the teams instead of waiting for each other.
var skipLocked = clause.Locking{Strength: database.ForUpdate.Strength, Options: clause.LockingOptionsSkipLocked}

// CloseOverdue closes every cycle whose end has passed and opens the one that contains now.
func (s *Service) CloseOverdue(ctx context.Context) error {
	return s.processOpenCycles(ctx, gorm.Expr("ends_at <= ?", s.Clock.Now()), s.closeCycle)
}

// processOpenCycles runs process in one transaction for each team whose open cycle matches
// condition. A team that fails, or that another transaction has locked, is left for the next run.
func (s *Service) processOpenCycles(ctx context.Context, condition clause.Expr, process func(*gorm.DB, state) error) error {
	var teamIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Cycle{}).Where("status = 'open'").Where(condition).
		Order("ends_at").Pluck("team_id", &teamIDs).Error
	if err != nil {
		return fmt.Errorf("list open cycles: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(teamConcurrency)
	for _, teamID := range teamIDs {
		group.Go(func() error {
			err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
				current, err := s.loadState(tx, teamID, skipLocked)
				if errors.Is(err, gorm.ErrRecordNotFound) {
					return nil
				}
				if err != nil {
					return err
				}
				return process(tx, current)
			})
			if err != nil && ctx.Err() == nil {
				s.Logger.Error("processing a cycle failed", "teamId", teamID, "error", err)
			}
			return err
		})
	}
	return group.Wait()
}

func (s *Service) closeCycle(tx *gorm.DB, current state) error {
	ended := current.cycle
	// Another replica may have closed the listed cycle and opened this one.
	if !s.hasEnded(ended) {
		return nil
	}
	if err := s.freezeResult(tx, ended); err != nil {
		return err
	}
	next, err := s.buildNextCycle(current)
	if err != nil {
		return err
	}
	current.cycle = next
	return s.saveWithDueQuizzes(tx, current)
}

func (s *Service) freezeResult(tx *gorm.DB, cycle model.Cycle) error {
	if err := lockAgainstAttempts(tx, cycle.ID); err != nil {
		return err
	}
	entries, err := leaderboard.LoadEntries(tx, cycle)
	if err != nil {
		return err
	}
	if err := leaderboard.FreezeEntries(tx, cycle.ID, entries); err != nil {
		return err
	}
	result := model.Cycle{Status: model.CycleClosed}
	if len(entries) > 0 && entries[0].Rank != nil {
		result.WinnerMembershipID = entries[0].MembershipID
		if err := s.announceWinner(tx, cycle, entries[0]); err != nil {
			return err
		}
	}
	return tx.Model(&cycle).Updates(result).Error
}
