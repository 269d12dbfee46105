package content_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func renameTopic(team *apitest.Team, topicID uuid.UUID, request api.TopicRequest) apitest.Response {
	return team.Admin.Put(team.BuildPath("/topics/%s", topicID), request)
}

func mergeTopic(team *apitest.Team, sourceID, targetID uuid.UUID) apitest.Response {
	return team.Admin.Post(team.BuildPath("/topics/%s/merge", sourceID), api.MergeTopicRequest{TargetTopicID: targetID})
}

func TestTopicNameSelectsAnExistingTopic(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	expected := team.CreateQuestion("Closing").TopicID
	renameTopic(team, expected, api.TopicRequest{Name: "Closing", TranslatedName: "Cierre"}).RequireOK()

	assert.Equal(t, expected, team.CreateQuestion(" closing ").TopicID)
	assert.Equal(t, expected, team.CreateQuestion("CIERRE").TopicID)
}

func TestRenameMayChangeOnlyTheCase(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	question := team.CreateQuestion("closing")

	renameTopic(team, question.TopicID, api.TopicRequest{Name: "Closing"}).RequireOK()

	assert.Equal(t, "Closing", team.GetQuestion(question.ID).TopicName)
}

func TestRenameToAnotherTopicsNameIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	team.CreateQuestion("Bar")

	renameTopic(team, team.CreateQuestion("Closing").TopicID, api.TopicRequest{Name: "bar"}).RequireFieldError("name", "topic_name_taken")
}

func TestMergeMovesQuestionsAndDeletesTheSource(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	sourceID, targetID := team.CreateQuestion("Wine").TopicID, team.CreateQuestion("Bar").TopicID

	mergeTopic(team, sourceID, targetID).RequireOK()

	assert.Equal(t, []api.Topic{{ID: targetID, Name: "Bar", Language: model.English, QuestionCount: 2}}, listTopics(team))
}

func TestMergeIntoItselfIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	topicID := team.CreateQuestion("Bar").TopicID

	mergeTopic(team, topicID, topicID).RequireFieldError("targetTopicId", "invalid")
}

func TestMergeIntoAnotherTeamsTopicIsNotFound(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	foreignID := server.CreateTeam().CreateQuestion("Bar").TopicID

	mergeTopic(team, team.CreateQuestion("Wine").TopicID, foreignID).RequireError(http.StatusNotFound, "not_found")
}
