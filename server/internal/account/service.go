// Package account implements sign-up, sign-in, sessions and account deletion.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"truebite.app/server/internal/config"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/mail"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/ratelimit"
	"truebite.app/server/internal/team"
)

// The limits per account are strict; those per IP address are loose, because a restaurant shares one.
var (
	failedLoginsPerAccount = ratelimit.Rule{Name: "login_account", MaxCount: 10, Window: 15 * time.Minute}
	failedCodesPerAccount  = ratelimit.Rule{Name: "code_account", MaxCount: 20, Window: 24 * time.Hour}
	failedGuessesPerIP     = ratelimit.Rule{Name: "guess_ip", MaxCount: 300, Window: 15 * time.Minute}
	codeMailsPerAccount    = ratelimit.Rule{Name: "mail_account", MaxCount: 5, Window: 15 * time.Minute}
	codeMailsPerIP         = ratelimit.Rule{Name: "mail_ip", MaxCount: 300, Window: 15 * time.Minute}
)

// Service is the account service.
type Service struct {
	infra.Resources
	limiter   *ratelimit.Limiter
	mailer    mail.Mailer
	teams     *team.Service
	secret    []byte
	publicURL string
	hashCost  int
}

// NewService returns the service and registers its mail worker and its clean-up task.
func NewService(resources infra.Resources, cfg config.Config, limiter *ratelimit.Limiter, mailer mail.Mailer, teams *team.Service) *Service {
	service := &Service{
		Resources: resources, limiter: limiter, mailer: mailer, teams: teams,
		secret: []byte(cfg.TokenSecret), publicURL: cfg.PublicURL, hashCost: cfg.PasswordHashCost,
	}
	river.AddWorker(resources.Jobs.Workers, river.WorkFunc(service.sendCodeMail))
	resources.Scheduler.Add("delete expired codes and sessions", time.Hour, service.deleteExpired)
	return service
}

func (s *Service) deleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Delete(&model.EmailCode{}, "expires_at <= ?", now).Error,
		db.Delete(&model.Session{}, "expires_at <= ?", now).Error,
	)
}
