package textmodelfake_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/textmodelfake"
)

var passages = []textmodel.Passage{
	{DocumentName: "Opening.txt", Text: "- Always unlock the side door first\n- Check that the cooler reads 40 degrees"},
	{DocumentName: "Closing.txt", Heading: "2. Fryers and grill", Text: "Switch off the grill and hoods. Drain the fryers before mopping."},
}

func TestDraftQuestionsMixesTrueAndFalseStatements(t *testing.T) {
	drafts, err := textmodelfake.New().DraftQuestions(t.Context(), textmodel.DraftRequest{Passages: passages, Count: 20})

	require.NoError(t, err)
	answers := map[string]bool{}
	for _, draft := range drafts {
		answers[draft.Statement] = draft.Answer
	}
	assert.Equal(t, map[string]bool{
		"Always unlock the side door first":      true,
		"Switch on the grill and hoods.":         false,
		"Check that the cooler reads 40 degrees": true,
		"Drain the fryers after mopping.":        false,
	}, answers)
}

func TestDraftQuestionsQuotesCitedPassage(t *testing.T) {
	drafts, err := textmodelfake.New().DraftQuestions(t.Context(), textmodel.DraftRequest{Passages: passages, Count: 3})

	require.NoError(t, err)
	require.Len(t, drafts, 3)
	for _, draft := range drafts {
		assert.Contains(t, passages[draft.PassageIndex].Text, draft.Excerpt)
	}
}

func TestAnswerQuestionQuotesBestSentence(t *testing.T) {
	answer, err := textmodelfake.New().AnswerQuestion(t.Context(), textmodel.AnswerRequest{Question: "When do we drain the fryer?", Passages: passages})

	require.NoError(t, err)
	const sentence = "Drain the fryers before mopping."
	assert.Equal(t, textmodel.Answer{Answered: true, Text: sentence, Excerpt: sentence, PassageIndex: 1}, answer)
}

func TestAnswerQuestionDeclinesUncoveredQuestion(t *testing.T) {
	answer, err := textmodelfake.New().AnswerQuestion(t.Context(), textmodel.AnswerRequest{Question: "Who repairs the grill thermostat?", Passages: passages})

	require.NoError(t, err)
	assert.False(t, answer.Answered)
}
