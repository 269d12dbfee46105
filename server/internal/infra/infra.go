// Package infra groups the infrastructure that every service uses.
package infra

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/realtime"
)

// Resources is embedded in each service.
type Resources struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Jobs      *jobs.Queue
	Scheduler *jobs.Scheduler
	Events    *realtime.Publisher
}
