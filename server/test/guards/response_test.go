package guards

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

func listReads(t *testing.T) []operation {
	return slices.DeleteFunc(loadOperations(t), func(op operation) bool { return op.method != http.MethodGet })
}

func TestNoReadHoldsAnotherMembersEmail(t *testing.T) {
	t.Parallel()
	target := createRestaurant(t, apitest.Start(t), "Zanzibar")

	for _, op := range listReads(t) {
		adminResponse, staffResponse := send(target.Admin.Client, op, target, nil), send(target.staff.Client, op, target, nil)

		assert.Contains(t, []int{adminResponse.Status, staffResponse.Status}, http.StatusOK, op.ID)
		assert.NotContains(t, string(adminResponse.Body), target.staff.User.Email, op.ID)
		assert.NotContains(t, string(staffResponse.Body), target.Admin.User.Email, op.ID)
	}
}

func TestNoReadNamesARemovedMember(t *testing.T) {
	t.Parallel()
	target := createRestaurant(t, apitest.Start(t), "Zanzibar")

	for _, op := range listReads(t) {
		assert.NotContains(t, string(send(target.Admin.Client, op, target, nil).Body), target.removed.User.DisplayName, op.ID)
	}
}

func TestLogsAndErrorsHoldNoSecretOrSQL(t *testing.T) {
	t.Parallel()
	const email, password = "ana@example.com", "correct horse"
	server := apitest.Start(t)
	session := apitest.Decode[api.Session](server.Anonymous().Post("/auth/signup", apitest.Object{"displayName": "Ana", "email": email, "password": password}))
	client := server.NewClientWithToken(session.AccessToken)
	require.NoError(t, server.DB.Exec("DROP TABLE notifications").Error)

	internalError := client.Get("/me/notifications")
	validationError := client.Post("/auth/login", apitest.Object{"email": email, "password": password, "unknown": true})
	client.Get("/open/sign-in?code=123456&email=" + email).RequireOK()

	internalError.RequireError(http.StatusInternalServerError, "internal_error")
	output := server.GetLogs() + string(internalError.Body) + string(validationError.Body)
	for _, secret := range []string{email, password, session.AccessToken, session.RefreshToken, "code=123456", "SELECT"} {
		assert.NotContains(t, output, secret)
	}
}

func TestReadsOfAnEmptyTeamEncodeNoListAsNull(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	empty := &restaurant{Team: server.CreateTeam(), ids: createRestaurant(t, server, "Zanzibar").ids}
	empty.ids["team"] = empty.ID
	empty.GrantPro()

	for _, op := range listReads(t) {
		content, isJSON := op.Responses["200"].Content["application/json"]
		if response := send(empty.Admin.Client, op, empty, nil); isJSON && response.Status == http.StatusOK {
			var body map[string]any
			require.NoError(t, json.Unmarshal(response.Body, &body))
			assertNoNullList(t, op, content.Schema, body)
		}
	}
}

func assertNoNullList(t *testing.T, op operation, objectSchema *schema, object map[string]any) {
	for name, value := range object {
		propertySchema := op.resolveSchema(objectSchema).Properties[name]
		assert.False(t, value == nil && propertySchema.Type == "array", "%s encodes %s as null", op.ID, name)
		if nested, isObject := value.(map[string]any); isObject {
			assertNoNullList(t, op, propertySchema, nested)
		}
	}
}

func TestQueryCountOfAReadDoesNotGrowWithTheTeam(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	small, large := createRestaurant(t, server, "Zanzibar"), createRestaurant(t, server, "Quito")
	for _, name := range []string{"Ana", "Ben", "Carla"} {
		large.TakeQuiz(large.AddStaff(name), large.CreateActiveQuiz(name, 6).ID, 3)
	}
	server.Clock.Advance(8 * 24 * time.Hour)
	server.RunScheduledTasks()
	server.WaitForJobs()
	var queryCount atomic.Int64
	increment := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, server.DB.Callback().Query().Register("count", increment))
	require.NoError(t, server.DB.Callback().Row().Register("count", increment))
	countQueries := func(op operation, target *restaurant) int64 {
		queryCount.Store(0)
		send(target.Admin.Client, op, target, nil)
		send(target.staff.Client, op, target, nil)
		return queryCount.Load()
	}

	for _, op := range listReads(t) {
		assert.LessOrEqual(t, countQueries(op, large), countQueries(op, small), op.ID)
	}
}
