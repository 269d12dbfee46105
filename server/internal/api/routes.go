package api

import (
	"truebite.app/server/internal/account"
	"truebite.app/server/internal/assistant"
	"truebite.app/server/internal/attempt"
	"truebite.app/server/internal/billing"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/document"
	"truebite.app/server/internal/home"
	"truebite.app/server/internal/knowledge"
	"truebite.app/server/internal/leaderboard"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/overview"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/team"
	"truebite.app/server/internal/trainingrecord"
	"truebite.app/server/internal/transfer"
)

// Services are the services that the handlers call.
type Services struct {
	PublicURL       string
	Hub             *realtime.Hub
	Accounts        *account.Service
	Teams           *team.Service
	Notifications   *notification.Service
	Billing         *billing.Service
	Cycles          *cycle.Service
	Leaderboards    *leaderboard.Service
	Content         *content.Service
	Attempts        *attempt.Service
	Home            *home.Service
	Knowledge       *knowledge.Service
	Overview        *overview.Service
	Documents       *document.Service
	Assistant       *assistant.Service
	Transfer        *transfer.Service
	TrainingRecords *trainingrecord.Service
}

func (r *router) registerRoutes() {
	r.withTag("auth").registerAuthRoutes()
	r.withTag("profile").registerProfileRoutes()
	r.withTag("teams").registerTeamRoutes()
	r.withTag("members").registerMemberRoutes()
	r.withTag("notifications").registerNotificationRoutes()
	r.withTag("billing").registerBillingRoutes()
	r.withTag("cycles").registerCycleSettingsRoutes()
	r.withTag("leaderboard").registerLeaderboardRoutes()
	r.withTag("content").registerTopicRoutes()
	r.withTag("content").registerQuestionRoutes()
	r.withTag("content").registerQuizRoutes()
	r.withTag("content").registerQuestionReportRoutes()
	r.withTag("attempts").registerAttemptRoutes()
	r.withTag("home").registerHomeRoutes()
	r.withTag("knowledge").registerKnowledgeMapRoutes()
	r.withTag("knowledge").registerMistakeRoutes()
	r.withTag("overview").registerOverviewRoutes()
	r.withTag("transfer").registerStarterPackRoutes()
	r.withTag("transfer").registerTransferRoutes()
	r.withTag("documents").registerDocumentRoutes()
	r.withTag("assistant").registerAssistantRoutes()
	r.withTag("gaps").registerGapRoutes()
}
