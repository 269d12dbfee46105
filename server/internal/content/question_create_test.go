package content_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func buildInput(statement string) content.QuestionInput {
	return content.QuestionInput{QuestionText: content.QuestionText{Statement: statement}, TopicName: "Closing", Language: model.English}
}

func createInBulk(t testing.TB, server *apitest.Server, team *apitest.Team, inputs ...content.QuestionInput) (created []content.CreatedQuestion, err error) {
	err = database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		created, err = server.Services.Content.CreateQuestions(tx, team.ID, inputs)
		return err
	})
	return created, err
}

func TestNewQuestionIsTrimmedAndApproved(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	question := createQuestion(team, api.QuestionRequest{Statement: "  Oil is drained\n cold. ", Explanation: " It burns. "})

	expected := api.Question{
		ID: question.ID, Statement: "Oil is drained cold.", Explanation: "It burns.", Status: model.QuestionApproved, Revision: 1,
		TopicID: question.TopicID, TopicName: "Closing", Language: model.English, TranslationStatus: model.TranslationNone,
	}
	assert.Equal(t, expected, question)
}

func TestLengthLimitsCountCharacters(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	postQuestion(team, api.QuestionRequest{Statement: strings.Repeat("🍤", 200), Explanation: strings.Repeat("ñ", 300)}).RequireOK()
	postQuestion(team, api.QuestionRequest{Statement: strings.Repeat("a", 201)}).RequireFieldError("statement", "too_long")
	postQuestion(team, api.QuestionRequest{Statement: "a", Explanation: strings.Repeat("a", 301)}).RequireFieldError("explanation", "too_long")
}

func TestBlankTextIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	postQuestion(team, api.QuestionRequest{Statement: "  "}).RequireFieldError("statement", "required")
	postQuestion(team, api.QuestionRequest{Statement: "a", TopicName: " "}).RequireFieldError("topicName", "required")
}

func TestDuplicateStatementIsRefused(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	createQuestion(team, api.QuestionRequest{Statement: "Oil is drained cold."})

	postQuestion(team, api.QuestionRequest{Statement: "oil is  drained cold"}).RequireFieldError("statement", "duplicate_statement")
}

func TestConcurrentCreationsStoreOneQuestion(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { postQuestion(team, api.QuestionRequest{Statement: "Oil is drained cold."}) })
	}
	group.Wait()

	assert.Equal(t, 1, listQuestions(team, "").TotalCount)
}

func TestBulkCreationMapsDuplicatesToTheirQuestion(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	existing := createQuestion(team, api.QuestionRequest{Statement: "Old.", Status: model.QuestionDraft})

	created, err := createInBulk(t, server, team, buildInput("old"), buildInput("New."), buildInput("NEW!"))

	require.NoError(t, err)
	expected := []content.CreatedQuestion{
		{ID: existing.ID, Status: model.QuestionDraft, IsDuplicate: true},
		{ID: created[1].ID, Status: model.QuestionApproved},
		{ID: created[1].ID, Status: model.QuestionApproved, IsDuplicate: true},
	}
	assert.Equal(t, expected, created)
}

func TestBulkCreationStoresSeveralBatches(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	inputs := make([]content.QuestionInput, 2000)
	for index := range inputs {
		inputs[index] = buildInput(fmt.Sprintf("Statement %d", index))
	}

	_, err := createInBulk(t, server, team, inputs...)

	require.NoError(t, err)
	assert.Equal(t, 2000, listQuestions(team, "").TotalCount)
}

func TestTopicCountIsLimited(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	inputs := make([]content.QuestionInput, content.MaxTopicCount)
	for index := range inputs {
		inputs[index] = buildInput(fmt.Sprintf("Statement %d", index))
		inputs[index].TopicName = fmt.Sprintf("Topic %d", index)
	}
	_, err := createInBulk(t, server, team, inputs...)
	require.NoError(t, err)

	postQuestion(team, api.QuestionRequest{Statement: "a", TopicName: "Another"}).RequireFieldError("topicName", "too_many_topics")
}

func TestFindDuplicatesChecksTranslationsAndEarlierStatements(t *testing.T) {
	t.Parallel()
	server, team := startTeam(t)
	createQuestion(team, api.QuestionRequest{Statement: "Ice is food.", TranslatedStatement: "El hielo es un alimento."})
	createQuestion(server.CreateTeam(), api.QuestionRequest{Statement: "New."})

	isDuplicate, err := content.FindDuplicates(server.DB, team.ID, []string{"ice is food", "El hielo es un alimento", "New.", "new"})

	require.NoError(t, err)
	assert.Equal(t, []bool{true, true, false, true}, isDuplicate)
}
