package guards

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

// Opening an operation to everyone or to staff is a decision, so these lists are written out.
var expectedOperationsByAccess = map[string][]string{
	"public": {"logIn", "logOut", "redeemMagicLink", "refreshSession", "requestMagicLink", "resetPassword", "signUp"},
	"member": {
		"askAssistant", "getAssistantStatus", "getCycleLeaderboard", "getKnowledgeMap", "getLeaderboard", "getStaffHome", "leaveTeam",
		"listAssistantMessages", "listCycleReminders", "listMistakes", "listPastCycles", "listTopicQuestions", "reportQuestion",
	},
}

func TestOnlyListedOperationsArePublicOrOpenToStaff(t *testing.T) {
	operationsByAccess := map[string][]string{}
	for _, op := range loadOperations(t) {
		operationsByAccess[op.Access] = append(operationsByAccess[op.Access], op.ID)
	}

	for access, expected := range expectedOperationsByAccess {
		assert.Equal(t, expected, operationsByAccess[access])
	}
}

func TestEveryOperationRefusesCallersWithoutAccess(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurant(t, server, "Zanzibar")
	namesTheTeam := func(op operation) bool { return op.isTeamScoped() || op.ID == "submitAttempt" }
	cases := []struct {
		caller         string
		client         *apitest.Client
		isRefused      func(operation) bool
		expectedStatus int
	}{
		{"anonymous", server.Anonymous(), func(op operation) bool { return op.Access != "public" }, http.StatusUnauthorized},
		{"outsider", server.CreateUser("Outsider"), namesTheTeam, http.StatusNotFound},
		{"removed member", target.removed.Client, namesTheTeam, http.StatusNotFound},
		{"another team's admin", server.CreateTeam().Admin.Client, namesTheTeam, http.StatusNotFound},
		{"staff", target.staff.Client, func(op operation) bool { return op.Access == "admin" }, http.StatusForbidden},
	}
	rowsBefore := target.snapshotRows(t, server)

	for _, op := range loadOperations(t) {
		for _, testCase := range cases {
			if testCase.isRefused(op) {
				assert.Equal(t, testCase.expectedStatus, send(testCase.client, op, target, nil).Status, "%s as %s", op.ID, testCase.caller)
			}
		}
	}

	require.Equal(t, rowsBefore, target.snapshotRows(t, server))
}

func TestAnotherTeamsIDIsTreatedLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	foreign, own := createRestaurant(t, server, "Zanzibar"), createRestaurant(t, server, "Quito")
	rowsBefore := foreign.snapshotRows(t, server)

	for _, op := range loadOperations(t) {
		for _, slot := range listSlots(op, own) {
			if slot.kind != slotID {
				continue
			}
			foreignID, unknownID := foreign.getID(slot.name), uuid.New()
			withForeign := send(own.Admin.Client, op, own, map[string]any{slot.location: foreignID})
			withUnknown := send(own.Admin.Client, op, own, map[string]any{slot.location: unknownID})

			assert.Equal(t, withUnknown.Status, withForeign.Status, "%s %s", op.ID, slot.location)
			assert.Equal(t, strings.ReplaceAll(string(withUnknown.Body), unknownID.String(), foreignID.String()), string(withForeign.Body), "%s %s", op.ID, slot.location)
		}
	}

	require.Equal(t, rowsBefore, foreign.snapshotRows(t, server))
}

func TestEveryProOperationRefusesAFreeTeam(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	target := createRestaurant(t, server, "Zanzibar")
	require.NoError(t, server.DB.Delete(&model.Entitlement{TeamID: target.ID}).Error)

	for _, op := range loadOperations(t) {
		if op.RequiresPro {
			assert.Equal(t, http.StatusPaymentRequired, send(target.Admin.Client, op, target, nil).Status, op.ID)
		}
	}
}

func TestFortyPeopleCanSignUpAndJoinFromOneIPAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()

	for index := range 40 {
		credentials := apitest.Object{"email": fmt.Sprintf("cook%d@example.com", index), "password": "correct horse"}
		server.Anonymous().Post("/auth/login", credentials).RequireFieldError("password", "invalid_credentials")
		credentials["displayName"] = "Cook"
		client := server.NewClientWithToken(apitest.Decode[api.Session](server.Anonymous().Post("/auth/signup", credentials)).AccessToken)
		client.Post("/teams/join", apitest.Object{"code": "000000"}).RequireFieldError("code", "invite_code_unknown")
		client.Post("/teams/join", apitest.Object{"code": team.InviteCode}).RequireOK()
	}
}
