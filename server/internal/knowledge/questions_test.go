package knowledge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/knowledge"
	"truebite.app/server/internal/model"
)

func TestQuestionStateFollowsAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, step := range []struct {
		wrongCount int
		expected   knowledge.State
	}{{0, knowledge.Learning}, {0, knowledge.Known}, {5, knowledge.Learning}} {
		f.takeQuiz(f.ana, step.wrongCount)
		assert.Equal(t, step.expected, f.getTopic(f.ana, "").Items[0].State)
	}
}

func TestTopicListsLearningThenUnaskedThenKnown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateQuestion("Allergens")
	f.takeQuiz(f.ana, 0, 1)

	var states []knowledge.State
	for _, question := range f.getTopic(f.ana, "limit=3").Items {
		states = append(states, question.State)
	}
	assert.Equal(t, []knowledge.State{knowledge.Learning, knowledge.Unasked, knowledge.Known}, states)
}

func TestTopicWithholdsUnaskedAnswersFromStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.ana.Get(f.BuildPath("/map/topics/%s", f.topicID))
	response.RequireOK()
	assert.NotRegexp(t, `"answer"|"explanation"`, string(response.Body))
}

func TestTopicShowsAskedAnswersToStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 0)

	assert.Equal(t, new(true), f.getTopic(f.ana, "").Items[0].Answer)
}

func TestTopicIsPaged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, api.PageInfo{TotalCount: 5, NextOffset: 3}, f.getTopic(f.ana, "limit=3").PageInfo)
	assert.Len(t, f.getTopic(f.ana, "limit=3&offset=3").Items, 2)
}

func TestTextsFollowRequestLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.UpdateQuestion(f.GetQuestion(f.quiz.QuestionIDs[0]), func(request *api.QuestionRequest) {
		request.TranslatedStatement, request.TranslatedExplanation, request.ConfirmTranslation = "Enunciado", "Explicación", true
	}).RequireOK()
	require.NoError(t, f.server.DB.Model(&model.Topic{ID: f.topicID}).Update("translated_name", "Alérgenos").Error)
	f.takeQuiz(f.ana, 0, 1)
	f.ana.Language = model.Spanish

	page := f.getTopic(f.ana, "")
	mistake := f.getMistakes(f.ana, "/mistakes").Items[0]
	assert.Equal(t, []string{"Alérgenos", "Enunciado"}, []string{page.Topic.Name, page.Items[0].Statement})
	assert.Equal(t, []string{"Alérgenos", "Enunciado"}, []string{mistake.TopicName, mistake.Statement})
}
