package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Scheduler runs periodic tasks. Every replica runs every task and a missed
// run is not repeated, so a task must be idempotent and catch up by itself.
type Scheduler struct {
	logger *slog.Logger
	tasks  []task
}

type task struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// NewScheduler returns a scheduler without tasks.
func NewScheduler(logger *slog.Logger) *Scheduler {
	return &Scheduler{logger: logger}
}

// Add registers a task. It must be called before Run.
func (s *Scheduler) Add(name string, interval time.Duration, run func(context.Context) error) {
	s.tasks = append(s.tasks, task{name: name, interval: interval, run: run})
}

// Run runs each task at its interval until ctx ends, then waits for running tasks.
func (s *Scheduler) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, task := range s.tasks {
		runner.Schedule(cron.Every(task.interval), cron.FuncJob(func() {
			if err := task.run(ctx); err != nil && ctx.Err() == nil {
				s.logger.Error("scheduled task failed", "task", task.name, "error", err)
			}
		}))
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
}

// RunOnce runs every task once, in registration order.
func (s *Scheduler) RunOnce(ctx context.Context) error {
	var failures []error
	for _, task := range s.tasks {
		if err := task.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("task %s: %w", task.name, err))
		}
	}
	return errors.Join(failures...)
}
