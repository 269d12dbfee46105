// Package ratelimit counts requests in PostgreSQL, so that limits hold across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"time"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/infra"
)

// Rule allows MaxCount hits per subject in a fixed window that starts at the first hit.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	infra.Resources
}

// NewLimiter returns a limiter and schedules the deletion of expired counters.
func NewLimiter(resources infra.Resources) *Limiter {
	limiter := &Limiter{Resources: resources}
	resources.Scheduler.Add("delete expired rate limits", time.Hour, limiter.deleteExpired)
	return limiter
}

// Consume counts one hit and returns apperror.ErrRateLimited when it exceeds rule.
// Counting before the guarded work keeps concurrent guesses within the limit.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.Clock.Now()
	var hitCount int
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS counter (key_hash, hit_count, expires_at) VALUES (@key, 1, @expiry)
		ON CONFLICT (key_hash) DO UPDATE SET
			hit_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.hit_count + 1 END,
			expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
		RETURNING hit_count`,
		sql.Named("key", hashKey(rule, subject)), sql.Named("now", now), sql.Named("expiry", now.Add(rule.Window)),
	).Scan(&hitCount).Error
	if err != nil {
		return err
	}
	if hitCount > rule.MaxCount {
		return apperror.ErrRateLimited
	}
	return nil
}

// refund takes back one hit, for rules that count only failures.
func (l *Limiter) refund(ctx context.Context, rule Rule, subject string) error {
	return l.DB.WithContext(ctx).
		Exec("UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = ?", hashKey(rule, subject)).Error
}

// Check is one rule applied to one subject.
type Check struct {
	Rule    Rule
	Subject string
}

// LimitFailures runs guess unless a check is exhausted, and counts it only when it fails.
func (l *Limiter) LimitFailures(ctx context.Context, checks []Check, guess func() error) error {
	for _, check := range checks {
		if err := l.Consume(ctx, check.Rule, check.Subject); err != nil {
			return err
		}
	}
	if err := guess(); err != nil {
		return err
	}
	for _, check := range checks {
		// The guarded work has committed, so a failed refund must not fail the request.
		if err := l.refund(ctx, check.Rule, check.Subject); err != nil {
			l.Logger.Warn("rate limit refund failed", "rule", check.Rule.Name, "error", err)
		}
	}
	return nil
}

func (l *Limiter) deleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.Clock.Now()).Error
}

func hashKey(rule Rule, subject string) string {
	digest := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hex.EncodeToString(digest[:])
}
