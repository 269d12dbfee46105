package apitest

import (
	"crypto/rand"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
)

// Team is a team created for a test, in America/New_York with the default settings.
type Team struct {
	ID         uuid.UUID
	InviteCode string
	Admin      *Member
	server     *Server
}

// Member is a client with a membership in one team.
type Member struct {
	*Client
	MembershipID uuid.UUID
}

// CreateUser inserts a confirmed user without a password. The client stays signed in when the clock moves.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	user := model.User{
		DisplayName: displayName, Email: strings.ToLower(rand.Text()) + "@example.com",
		Language: model.English, Toggles: model.AllNotifications, EmailConfirmedAt: new(s.Clock.Now()),
	}
	require.NoError(s.t, s.DB.Create(&user).Error)

	var mutex sync.Mutex
	var accessToken string
	var issueTime time.Time
	return &Client{User: user, server: s, getAccessToken: func() string {
		mutex.Lock()
		defer mutex.Unlock()
		if now := s.Clock.Now(); now.Sub(issueTime) > 10*time.Minute {
			signIn, err := s.Services.Accounts.StartSession(s.DB, user)
			require.NoError(s.t, err)
			accessToken, issueTime = signIn.Tokens.Access, now
		}
		return accessToken
	}}
}

// CreateTeam creates a team and its admin through the API.
func (s *Server) CreateTeam() *Team {
	s.t.Helper()
	admin := s.CreateUser("Morgan Ortiz")
	team := Decode[api.Team](admin.Post("/teams", Object{"name": "Harbor Grill", "restaurantType": "casual", "timezone": "America/New_York"}))
	return &Team{ID: team.ID, InviteCode: team.InviteCode, Admin: &Member{Client: admin, MembershipID: team.MembershipID}, server: s}
}

// BuildPath returns "/teams/{id}" followed by the formatted suffix.
func (team *Team) BuildPath(suffixFormat string, arguments ...any) string {
	return "/teams/" + team.ID.String() + fmt.Sprintf(suffixFormat, arguments...)
}

// AddStaff creates a user who joins the team with its invite code.
func (team *Team) AddStaff(displayName string) *Member {
	team.server.t.Helper()
	client := team.server.CreateUser(displayName)
	joined := Decode[api.Team](client.Post("/teams/join", Object{"code": team.InviteCode}))
	return &Member{Client: client, MembershipID: joined.MembershipID}
}

// GrantPro stores a Pro entitlement that lasts for a year.
func (team *Team) GrantPro() {
	team.server.t.Helper()
	now := team.server.Clock.Now()
	entitlement := model.Entitlement{TeamID: team.ID, Pro: true, ExpiresAt: new(now.AddDate(1, 0, 0)), IssuedAt: now}
	require.NoError(team.server.t, team.server.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&entitlement).Error)
}
