package main

import (
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"truebite.app/server/dev/recorder"
	"truebite.app/server/internal/app"
)

// controls exposes the stand-ins to developers and end-to-end tests.
type controls struct {
	clock  *offsetClock
	mailer *recorder.Mailer
	pushes *recorder.PushSender
}

type clockState struct {
	Now time.Time `json:"now"`
}

func (d *controls) registerRoutes(service *app.App) {
	service.HTTP.Get("/dev/clock", d.getClock)
	// Setting the clock also runs the scheduled tasks, so cycles have closed when the response arrives.
	service.HTTP.Put("/dev/clock", func(c fiber.Ctx) error {
		var state clockState
		if err := c.Bind().JSON(&state); err != nil || state.Now.IsZero() {
			return fiber.ErrBadRequest
		}
		d.clock.Set(state.Now)
		if err := service.Resources.Scheduler.RunOnce(c.Context()); err != nil {
			return err
		}
		return d.getClock(c)
	})
	service.HTTP.Get("/dev/mail", func(c fiber.Ctx) error {
		return c.JSON(d.mailer.ListMessages(c.Query("to")))
	})
	service.HTTP.Get("/dev/pushes", func(c fiber.Ctx) error {
		userID, err := uuid.Parse(c.Query("userId"))
		if err != nil {
			return fiber.ErrBadRequest
		}
		return c.JSON(d.pushes.ListPushes(userID))
	})
}

func (d *controls) getClock(c fiber.Ctx) error {
	return c.JSON(clockState{Now: d.clock.Now()})
}
