package transfer_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func addPacks(team *apitest.Team, packIDs ...string) api.TransferResult {
	return apitest.Decode[api.TransferResult](team.Admin.Post(team.BuildPath("/starter-packs"), api.AddStarterPacksRequest{PackIDs: packIDs}))
}

func getPack(team *apitest.Team, packID string) api.StarterPack {
	packs := apitest.Decode[api.StarterPackList](team.Admin.Get(team.BuildPath("/starter-packs"))).Items
	return packs[slices.IndexFunc(packs, func(pack api.StarterPack) bool { return pack.ID == packID })]
}

func copyQuiz(source *apitest.Team, targetTeamID, quizID uuid.UUID) apitest.Response {
	return source.Admin.Post(source.BuildPath("/quiz-copies"), api.CopyQuizzesRequest{TargetTeamID: targetTeamID, QuizIDs: []uuid.UUID{quizID}})
}

func TestSuggestedPacksFollowTheRestaurantType(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	for restaurantType, expected := range map[string]bool{"bar": true, "quick_service": false} {
		team.Admin.Put(team.BuildPath(""), api.UpdateTeamRequest{Name: "Harbor Grill", RestaurantType: restaurantType}).RequireOK()
		require.Equal(t, expected, getPack(team, "bar").Suggested)
	}
}

func TestAddingAPackMakesItsQuizzesDue(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()

	addPacks(team, "hygiene")

	pack := getPack(team, "hygiene")
	require.True(t, pack.Added)
	require.Equal(t, 1, server.CountRows("cycles", "cardinality(due_quiz_ids) = ?", len(pack.Quizzes)))
}

func TestAddingAPackAgainInTheOtherLanguageAddsNothing(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	addPacks(team, "hygiene")

	team.Admin.Language = model.Spanish

	require.Equal(t, api.TransferResult{}, addPacks(team, "hygiene"))
}

func TestCopyAddsTheQuizAsADraftWithItsQuestions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	source := server.CreateTeam()
	quiz := source.CreateActiveQuiz("Closing", 5)
	target := apitest.Decode[api.Team](source.Admin.Post("/teams", apitest.Object{"name": "Harbor Bar", "restaurantType": "bar", "timezone": "UTC"}))

	result := apitest.Decode[api.TransferResult](copyQuiz(source, target.ID, quiz.ID))

	require.Equal(t, api.TransferResult{QuestionCount: 5, QuizCount: 1}, result)
	require.Equal(t, 1, server.CountRows("quizzes", "team_id = ? AND status = 'draft' AND cardinality(question_ids) = 5", target.ID))
}

func TestCopyRequiresTheAdminRoleInTheTargetTeam(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	source, target := server.CreateTeam(), server.CreateTeam()
	quiz := source.CreateActiveQuiz("Closing", 5)
	source.Admin.Post("/teams/join", apitest.Object{"code": target.InviteCode}).RequireOK()

	copyQuiz(source, target.ID, quiz.ID).RequireError(http.StatusForbidden, "admin_required")
}
