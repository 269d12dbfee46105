package app

import (
	"truebite.app/server/internal/account"
	"truebite.app/server/internal/api"
	"truebite.app/server/internal/assistant"
	"truebite.app/server/internal/attempt"
	"truebite.app/server/internal/billing"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/document"
	"truebite.app/server/internal/home"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/knowledge"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/overview"
	"truebite.app/server/internal/ratelimit"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/team"
	"truebite.app/server/internal/trainingrecord"
	"truebite.app/server/internal/transfer"
)

func buildServices(resources infra.Resources, deps Dependencies) api.Services {
	limiter := ratelimit.NewLimiter(resources)
	s := api.Services{PublicURL: deps.Config.PublicURL, Hub: realtime.NewHub()}
	s.Notifications = notification.NewService(resources, deps.NewPushSender(resources.Events))
	s.Billing = billing.NewService(resources, deps.Config.ReceiptSecret)
	s.Cycles = cycle.NewService(resources, s.Notifications)
	s.Leaderboards = leaderboard.NewService(resources)
	s.Content = content.NewService(resources, s.Cycles, s.Notifications, deps.TextModel)
	s.Teams = team.NewService(resources, limiter, s.Cycles, s.Notifications)
	s.Accounts = account.NewService(resources, deps.Config, limiter, deps.Mailer, s.Teams)
	s.Attempts = attempt.NewService(resources)
	s.Home = home.NewService(resources)
	s.Documents = document.NewService(resources, deps.TextModel, s.Content, s.Notifications)
	s.Assistant = assistant.NewService(resources, deps.TextModel, s.Notifications)
	s.Knowledge = knowledge.NewService(resources)
	s.Overview = overview.NewService(resources, s.Knowledge, s.Notifications)
	s.Transfer = transfer.NewService(resources, s.Content)
	s.TrainingRecords = trainingrecord.NewService(resources)
	return s
}
