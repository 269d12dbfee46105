package content

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/model"
)

func buildTranslatedInput() QuestionInput {
	return QuestionInput{
		QuestionText:       QuestionText{Statement: "Soup is held at 135°F.", Explanation: "Or above."},
		Answer:             true,
		TopicName:          "Temperatures",
		Language:           model.English,
		Translation:        QuestionText{Statement: "La sopa se mantiene a 135°F.", Explanation: "O más."},
		ConfirmTranslation: true,
	}
}

// editQuestion applies change to a question whose translation is confirmed.
func editQuestion(change func(*QuestionInput)) model.Question {
	input := buildTranslatedInput()
	question := buildQuestion(input)
	input.ConfirmTranslation = false
	change(&input)
	return applyEdit(question, input)
}

func TestApplyEditAdvancesRevisions(t *testing.T) {
	cases := map[string]struct {
		change                  func(*QuestionInput)
		expectedRevision        int
		expectedRelearnRevision int
	}{
		"no change":        {func(*QuestionInput) {}, 1, 1},
		"whitespace only":  {func(input *QuestionInput) { input.Statement += "  " }, 1, 1},
		"translation only": {func(input *QuestionInput) { input.Translation.Statement = "Otra." }, 1, 1},
		"statement":        {func(input *QuestionInput) { input.Statement = "Other." }, 2, 1},
		"explanation":      {func(input *QuestionInput) { input.Explanation = "Other." }, 2, 1},
		"flipped answer":   {func(input *QuestionInput) { input.Answer = false }, 2, 2},
		"relearn":          {func(input *QuestionInput) { input.Relearn = true }, 2, 2},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			edited := editQuestion(testCase.change)
			assert.Equal(t, testCase.expectedRevision, edited.Revision)
			assert.Equal(t, testCase.expectedRelearnRevision, edited.RelearnRevision)
		})
	}
}

func TestApplyEditSetsTranslationStatus(t *testing.T) {
	cases := map[string]struct {
		change   func(*QuestionInput)
		expected model.TranslationStatus
	}{
		"topic only":  {func(input *QuestionInput) { input.TopicName = "Other" }, model.TranslationConfirmed},
		"relearn":     {func(input *QuestionInput) { input.Relearn = true }, model.TranslationConfirmed},
		"statement":   {func(input *QuestionInput) { input.Statement = "Other." }, model.TranslationUnconfirmed},
		"explanation": {func(input *QuestionInput) { input.Explanation = "Other." }, model.TranslationUnconfirmed},
		"answer":      {func(input *QuestionInput) { input.Answer = false }, model.TranslationUnconfirmed},
		"translation": {func(input *QuestionInput) { input.Translation.Statement = "Otra." }, model.TranslationUnconfirmed},
		"removed":     {func(input *QuestionInput) { input.Translation = QuestionText{} }, model.TranslationNone},
		"statement with confirmation": {
			func(input *QuestionInput) { input.Statement, input.ConfirmTranslation = "Other.", true },
			model.TranslationConfirmed,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, editQuestion(testCase.change).TranslationStatus)
		})
	}
}

func TestApplyEditKeepsLanguageWhenOmitted(t *testing.T) {
	assert.Equal(t, model.English, editQuestion(func(input *QuestionInput) { input.Language = "" }).Language)
}

func TestNormalizeStatementIgnoresCaseSpacingAndEndPunctuation(t *testing.T) {
	assert.Equal(t, normalizeStatement("el ajonjolí es un alérgeno"), normalizeStatement(" ¡El  AJONJOLI\u0301 es\nun alérgeno! "))
}

func TestNormalizeStatementIgnoresTypographicPunctuation(t *testing.T) {
	assert.Equal(t, normalizeStatement(`The chef's "special" takes 5-10 minutes.`), normalizeStatement("The chef’s “special” takes 5–10 minutes."))
}

func TestNormalizeStatementKeepsNumbersDistinct(t *testing.T) {
	assert.NotEqual(t, normalizeStatement("A shot is 1.5 oz."), normalizeStatement("A shot is 15 oz."))
	assert.NotEqual(t, normalizeStatement("Freeze at -4°F."), normalizeStatement("Freeze at 4°F."))
}
