package assistant

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
)

const (
	// DailyQuestionLimit is the number of questions per user in any 24 hours, across teams.
	DailyQuestionLimit = 30
	quotaWindow        = 24 * time.Hour
)

// ErrQuotaExceeded means that the user has reached DailyQuestionLimit.
var ErrQuotaExceeded = apperror.New(apperror.KindRateLimited, "question_limit_reached",
	fmt.Sprintf("the limit is %d questions in 24 hours", DailyQuestionLimit))

// spendQuota counts one question. The upsert locks the user's row, so concurrent requests cannot exceed the limit.
func spendQuota(db *gorm.DB, userID uuid.UUID, now time.Time) error {
	result := db.Exec(`
		INSERT INTO assistant_quotas AS quota (user_id, asked_at) VALUES (@userID, ARRAY[CAST(@now AS timestamptz)])
		ON CONFLICT (user_id) DO UPDATE
		SET asked_at = ARRAY(SELECT instant FROM unnest(quota.asked_at) instant WHERE instant > @windowStart) || excluded.asked_at
		WHERE (SELECT count(*) FROM unnest(quota.asked_at) instant WHERE instant > @windowStart) < @limit`,
		map[string]any{"userID": userID, "now": now, "windowStart": now.Add(-quotaWindow), "limit": DailyQuestionLimit})
	if result.Error != nil {
		return fmt.Errorf("spend question quota: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrQuotaExceeded
	}
	return nil
}

// readQuota returns the number of questions left and, if that is 0, when the next one is allowed.
func readQuota(db *gorm.DB, userID uuid.UUID, now time.Time) (int, *time.Time, error) {
	var instants []time.Time
	err := db.Raw(`
		SELECT instant FROM assistant_quotas, unnest(asked_at) instant
		WHERE user_id = ? AND instant > ? ORDER BY instant`, userID, now.Add(-quotaWindow)).Scan(&instants).Error
	if err != nil {
		return 0, nil, fmt.Errorf("read question quota: %w", err)
	}
	if len(instants) < DailyQuestionLimit {
		return DailyQuestionLimit - len(instants), nil, nil
	}
	return 0, new(instants[0].Add(quotaWindow)), nil
}
