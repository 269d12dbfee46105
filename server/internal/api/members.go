package api

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/team"
)

// Member is an active member of a team. ID is the membership's id.
type Member struct {
	ID          uuid.UUID  `json:"id"`
	DisplayName string     `json:"displayName"`
	Role        model.Role `json:"role" enum:"admin,staff"`
	JoinedAt    time.Time  `json:"joinedAt"`
}

// MemberList holds a team's active members; a team has at most 1,000.
type MemberList struct {
	Items []Member `json:"items"`
}

// SetRoleRequest changes a member's role.
type SetRoleRequest struct {
	Role model.Role `json:"role" enum:"admin,staff"`
}

type setRoleInput struct {
	MemberID uuid.UUID `path:"memberId" format:"uuid"`
	Body     SetRoleRequest
}

type removeMemberInput struct {
	MemberID             uuid.UUID `path:"memberId" format:"uuid"`
	RegenerateInviteCode bool      `query:"regenerateInviteCode"`
}

func (r *router) registerMemberRoutes() {
	register(r, route{ID: "listMembers", Pattern: "GET /teams/{teamId}/members", Summary: "List the active members", Access: accessAdmin}, r.listMembers)
	registerEmpty(r, route{ID: "setMemberRole", Pattern: "PUT /teams/{teamId}/members/{memberId}/role", Summary: "Change a member's role", Access: accessAdmin}, r.setMemberRole)
	registerEmpty(r, route{ID: "removeMember", Pattern: "DELETE /teams/{teamId}/members/{memberId}", Summary: "Remove a member", Access: accessAdmin}, r.removeMember)
}

func (r *router) listMembers(ctx context.Context, c caller, _ *noInput) (MemberList, error) {
	members, err := r.services.Teams.ListMembers(ctx, c.TeamID)
	return MemberList{Items: mapSlice(members, func(member team.Member) Member {
		return Member{ID: member.ID, DisplayName: member.DisplayName, Role: member.Role, JoinedAt: member.CreatedAt}
	})}, err
}

func (r *router) setMemberRole(ctx context.Context, c caller, input *setRoleInput) error {
	return r.services.Teams.SetRole(ctx, c.TeamID, input.MemberID, input.Body.Role)
}

func (r *router) removeMember(ctx context.Context, c caller, input *removeMemberInput) error {
	return r.services.Teams.Remove(ctx, c.TeamID, input.MemberID, input.RegenerateInviteCode)
}
