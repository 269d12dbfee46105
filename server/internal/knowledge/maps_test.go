package knowledge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/knowledge"
)

func TestMapCountsQuestionsByState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateQuestion("Allergens")
	f.takeQuiz(f.ana, 0, 2)

	expected := api.KnowledgeProgress{
		QuestionCount: 6, KnownCount: 3, LearningCount: 2, UnaskedCount: 1, PercentKnown: new(50), State: knowledge.Learning,
	}
	assert.Equal(t, api.KnowledgeMap{
		Total: expected, Topics: []api.TopicKnowledge{{ID: f.topicID, Name: "Allergens", Progress: expected}},
	}, f.getMap(f.ana))
}

func TestMapExcludesRetiredQuestions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 0, 0)
	f.SetQuestionStatus(f.quiz.QuestionIDs[0], "retired").RequireOK()

	assert.Equal(t, api.KnowledgeProgress{
		QuestionCount: 4, KnownCount: 4, PercentKnown: new(100), State: knowledge.Known,
	}, f.getMap(f.ana).Total)
}

func TestMapListsEmptyTopicWithoutPercent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetQuestionStatus(f.CreateQuestion("Wine").ID, "retired").RequireOK()

	assert.Equal(t, api.KnowledgeProgress{State: knowledge.Unasked}, f.getMap(f.ana).Topics[1].Progress)
}

func TestMapSortsTopicsAlphabetically(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateQuestion("Wine")
	f.CreateQuestion("área de bar")

	var names []string
	for _, topic := range f.getMap(f.ana).Topics {
		names = append(names, topic.Name)
	}
	assert.Equal(t, []string{"Allergens", "área de bar", "Wine"}, names)
}

func TestTeamMapHighlightsAverageBelowGoal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.AddStaff("Ben")
	f.takeQuiz(f.ana, 0, 1)

	teamMap := f.getTeamMap()
	assert.Equal(t, []api.TeamMapTopic{{ID: f.topicID, Name: "Allergens", PercentKnown: new(40), IsHighlighted: true}}, teamMap.Topics)
	assert.Equal(t, []api.TeamMapCell{{PercentKnown: new(80), State: knowledge.Known}}, teamMap.Members[0].Cells)
	assert.Equal(t, []api.TeamMapCell{{PercentKnown: new(0), State: knowledge.Unasked}}, teamMap.Members[1].Cells)
}

func TestTeamMapDoesNotHighlightAverageAtGoal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 0, 1)

	assert.False(t, f.getTeamMap().Topics[0].IsHighlighted)
}

func TestTeamMapListsOnlyActiveStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Delete(f.BuildPath("/members/%s", f.AddStaff("Ben").MembershipID)).RequireOK()

	members := f.getTeamMap().Members
	require.Len(t, members, 1)
	assert.Equal(t, f.ana.MembershipID, members[0].ID)
}
