package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/team"
)

// Team is a team as the caller sees it.
type Team struct {
	ID               uuid.UUID         `json:"id"`
	Name             string            `json:"name"`
	RestaurantType   string            `json:"restaurantType" enum:"casual,fine_dining,quick_service,cafe,bar,other"`
	Role             model.Role        `json:"role" enum:"admin,staff"`
	MembershipID     uuid.UUID         `json:"membershipId"`
	MemberCount      int               `json:"memberCount"`
	Plan             string            `json:"plan" enum:"free,pro"`
	ProExpiresAt     *time.Time        `json:"proExpiresAt,omitempty"`
	InviteCode       string            `json:"inviteCode,omitempty" doc:"Admins only."`
	InviteURL        string            `json:"inviteUrl,omitempty" doc:"Admins only. A web link that opens the app with the code."`
	Timezone         string            `json:"timezone"`
	CycleLength      model.CycleLength `json:"cycleLength" enum:"daily,weekly,fortnightly"`
	RequiredPerCycle int               `json:"requiredPerCycle"`
	AccuracyGoal     int               `json:"accuracyGoal"`
	Autopilot        bool              `json:"autopilot"`
}

// TeamList holds the caller's teams.
type TeamList struct {
	Items []Team `json:"items"`
}

// UpdateTeamRequest holds a team's descriptive fields.
type UpdateTeamRequest struct {
	Name           string `json:"name" minLength:"1" maxLength:"60"`
	RestaurantType string `json:"restaurantType" enum:"casual,fine_dining,quick_service,cafe,bar,other"`
}

// CreateTeamRequest creates a team in the creator's timezone.
type CreateTeamRequest struct {
	UpdateTeamRequest
	Timezone string `json:"timezone" minLength:"1" maxLength:"64" doc:"IANA timezone name."`
}

// JoinTeamRequest holds an invite code; case, spaces and hyphens are ignored.
type JoinTeamRequest struct {
	Code string `json:"code" minLength:"1" maxLength:"20"`
}

type deleteTeamInput struct {
	Name string `query:"name" required:"true" maxLength:"100" doc:"The team's name, typed as confirmation."`
}

func (r *router) registerTeamRoutes() {
	register(r, route{ID: "listTeams", Pattern: "GET /teams", Summary: "List the caller's teams", Access: accessUser}, r.listTeams)
	register(r, route{ID: "createTeam", Pattern: "POST /teams", Summary: "Create a team and open its first cycle", Access: accessUser}, r.createTeam)
	register(r, route{ID: "joinTeam", Pattern: "POST /teams/join", Summary: "Join a team by invite code", Access: accessUser}, r.joinTeam)
	register(r, route{ID: "updateTeam", Pattern: "PUT /teams/{teamId}", Summary: "Change the name and restaurant type", Access: accessAdmin}, r.updateTeam)
	registerEmpty(r, route{ID: "deleteTeam", Pattern: "DELETE /teams/{teamId}", Summary: "Delete the team and all its data", Access: accessAdmin}, r.deleteTeam)
	register(r, route{ID: "regenerateInviteCode", Pattern: "POST /teams/{teamId}/invite-code", Summary: "Replace the invite code", Access: accessAdmin}, r.regenerateInviteCode)
	registerEmpty(r, route{ID: "leaveTeam", Pattern: "POST /teams/{teamId}/leave", Summary: "Leave the team", Access: accessMember}, r.leaveTeam)
}

func (r *router) listTeams(ctx context.Context, c caller, _ *noInput) (TeamList, error) {
	summaries, err := r.services.Teams.List(ctx, c.UserID)
	return TeamList{Items: mapSlice(summaries, r.toTeam)}, err
}

func (r *router) createTeam(ctx context.Context, c caller, input *bodyInput[CreateTeamRequest]) (Team, error) {
	summary, err := r.services.Teams.Create(ctx, c.UserID, team.Details(input.Body.UpdateTeamRequest), input.Body.Timezone)
	return r.toTeam(summary), err
}

func (r *router) joinTeam(ctx context.Context, c caller, input *bodyInput[JoinTeamRequest]) (Team, error) {
	summary, err := r.services.Teams.Join(ctx, c.UserID, input.Body.Code, c.IP)
	return r.toTeam(summary), err
}

func (r *router) updateTeam(ctx context.Context, c caller, input *bodyInput[UpdateTeamRequest]) (Team, error) {
	if err := r.services.Teams.UpdateDetails(ctx, c.TeamID, team.Details(input.Body)); err != nil {
		return Team{}, err
	}
	return r.getCallerTeam(ctx, c)
}

func (r *router) deleteTeam(ctx context.Context, c caller, input *deleteTeamInput) error {
	return r.services.Teams.Delete(ctx, c.TeamID, input.Name)
}

func (r *router) regenerateInviteCode(ctx context.Context, c caller, _ *noInput) (Team, error) {
	if err := r.services.Teams.RegenerateInviteCode(ctx, c.TeamID); err != nil {
		return Team{}, err
	}
	return r.getCallerTeam(ctx, c)
}

func (r *router) leaveTeam(ctx context.Context, c caller, _ *noInput) error {
	return r.services.Teams.Leave(ctx, c.TeamID, c.Membership.ID)
}

func (r *router) getCallerTeam(ctx context.Context, c caller) (Team, error) {
	summary, err := r.services.Teams.GetSummary(ctx, c.Membership.ID)
	return r.toTeam(summary), err
}

func (r *router) toTeam(summary team.Summary) Team {
	result := Team{
		ID: summary.ID, Name: summary.Name, RestaurantType: summary.RestaurantType,
		Role: summary.Role, MembershipID: summary.MembershipID, MemberCount: summary.MemberCount,
		Plan: "free", ProExpiresAt: summary.ProExpiresAt,
		Timezone: summary.Timezone, CycleLength: summary.CycleLength, RequiredPerCycle: summary.RequiredPerCycle,
		AccuracyGoal: summary.AccuracyGoal, Autopilot: summary.Autopilot && summary.IsPro,
	}
	if summary.IsPro {
		result.Plan = "pro"
	}
	if summary.Role == model.RoleAdmin {
		result.InviteCode = summary.InviteCode
		result.InviteURL = r.services.PublicURL + joinLinkPath + summary.InviteCode
	}
	return result
}
