package apitest

import (
	"time"

	"truebite.app/server/internal/api"
)

// SetTime moves the clock to now.
func (s *Server) SetTime(now time.Time) {
	s.Clock.Advance(s.Clock.Until(now))
}

// GetLeaderboard returns the open cycle's leaderboard as the admin sees it.
func (team *Team) GetLeaderboard() api.Leaderboard {
	team.server.t.Helper()
	return Decode[api.Leaderboard](team.Admin.Get(team.BuildPath("/leaderboard")))
}

// ListPastCycles returns the first page of closed cycles.
func (team *Team) ListPastCycles() []api.PastCycle {
	team.server.t.Helper()
	return Decode[api.PastCyclePage](team.Admin.Get(team.BuildPath("/cycles"))).Items
}

// CloseCycle moves the clock to the end of the open cycle, runs the scheduled tasks and returns that cycle.
func (team *Team) CloseCycle() api.Cycle {
	team.server.t.Helper()
	cycle := team.GetLeaderboard().Cycle
	team.server.SetTime(cycle.EndsAt)
	team.server.RunScheduledTasks()
	return cycle
}

// GetCycleSettings returns the team's cycle settings.
func (team *Team) GetCycleSettings() api.CycleSettings {
	team.server.t.Helper()
	return Decode[api.CycleSettings](team.Admin.Get(team.BuildPath("/cycle-settings")))
}

// UpdateCycleRules saves the current rules after change has edited them.
func (team *Team) UpdateCycleRules(change func(*api.CycleRules)) Response {
	team.server.t.Helper()
	rules := team.GetCycleSettings().Rules
	change(&rules)
	return team.Admin.Put(team.BuildPath("/cycle-rules"), rules)
}

// UpdateAutoPilot saves settings.
func (team *Team) UpdateAutoPilot(settings api.AutoPilotSettings) Response {
	return team.Admin.Put(team.BuildPath("/auto-pilot"), settings)
}
