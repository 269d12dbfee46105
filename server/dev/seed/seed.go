// Package seed fills a development database with a sample restaurant by calling the real services.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/model"
)

// The sample logins. Every sample account has the same password.
const (
	AdminEmail = "maya@" + emailDomain
	StaffEmail = "ana@" + emailDomain
	Password   = "truebite-dev"
	InviteCode = "K7P2QX"
)

const (
	emailDomain = "harborgrill.example"
	timezone    = "America/New_York"
	clientIP    = "127.0.0.1"
)

// Options are what the seed needs besides the service.
type Options struct {
	// SetTime moves the service's clock, so that the services write history.
	SetTime       func(time.Time)
	ReceiptSecret string
}

type seeder struct {
	Options
	queue        *jobs.Queue
	services     api.Services
	db           *gorm.DB
	random       *rand.Rand
	passwordHash string
	// now is the time at which the history ends.
	now time.Time
}

// Run creates the sample data unless it exists. It leaves the clock near its initial reading.
func Run(ctx context.Context, service *app.App, options Options) error {
	db := service.Resources.DB.WithContext(ctx)
	var adminCount int64
	if err := db.Model(&model.User{}).Where("email = ?", AdminEmail).Count(&adminCount).Error; err != nil || adminCount > 0 {
		return err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	s := &seeder{
		Options: options, services: service.Services, queue: service.Resources.Jobs, db: db, passwordHash: string(passwordHash),
		random: rand.New(rand.NewPCG(1, 2)), now: service.Resources.Clock.Now(),
	}
	if err := s.createSampleData(ctx); err != nil {
		return fmt.Errorf("seed the database (run with -reset to start again): %w", err)
	}
	return nil
}

func (s *seeder) createSampleData(ctx context.Context) error {
	grill, err := s.createGrill(ctx)
	if err != nil {
		return err
	}
	if err := s.createHistory(ctx, grill); err != nil {
		return err
	}
	s.SetTime(s.now)
	if err := s.createBar(ctx, grill); err != nil {
		return err
	}
	if err := s.reportQuestion(ctx, grill); err != nil {
		return err
	}
	if err := s.discardDeliveries(); err != nil {
		return err
	}
	// The server adopts the running queue and stops it on shutdown.
	if err := s.queue.Start(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	return s.createProData(ctx, grill)
}

// discardDeliveries keeps the history's pushes from being sent when the server starts.
func (s *seeder) discardDeliveries() error {
	if err := s.db.Exec("DELETE FROM river_job").Error; err != nil {
		return err
	}
	return s.db.Exec("UPDATE notifications SET push_status = 'sent', read_at = CASE WHEN created_at < ? THEN created_at END",
		s.now.AddDate(0, 0, -daysPerWeek)).Error
}
