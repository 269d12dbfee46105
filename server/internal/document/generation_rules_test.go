package document

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
)

func TestVerifyDraft(t *testing.T) {
	chunks := []model.Chunk{{Text: "Let the oil cool before you drain the fryers."}}
	tests := map[string]struct {
		change   func(*textmodel.Draft)
		expected bool
	}{
		"valid":                       {func(*textmodel.Draft) {}, true},
		"statement of 200 characters": {func(draft *textmodel.Draft) { draft.Statement = strings.Repeat("ñ", 200) }, true},
		"statement too long":          {func(draft *textmodel.Draft) { draft.Statement = strings.Repeat("ñ", 201) }, false},
		"explanation too long":        {func(draft *textmodel.Draft) { draft.Explanation = strings.Repeat("a", 301) }, false},
		"blank statement":             {func(draft *textmodel.Draft) { draft.Statement = " " }, false},
		"no topic":                    {func(draft *textmodel.Draft) { draft.Topic = "" }, false},
		"invented excerpt":            {func(draft *textmodel.Draft) { draft.Excerpt = "Drain the oil while it is hot." }, false},
		"trivial excerpt":             {func(draft *textmodel.Draft) { draft.Excerpt = "the oil" }, false},
		"unknown passage":             {func(draft *textmodel.Draft) { draft.PassageIndex = 1 }, false},
		"NUL in the statement":        {func(draft *textmodel.Draft) { draft.Statement = "Oil\x00" }, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			draft := textmodel.Draft{Statement: "Oil cools first.", Explanation: "It burns.", Topic: "Closing", Excerpt: "Let the oil cool"}
			test.change(&draft)

			_, isValid := verifyDraft(draft, chunks)

			assert.Equal(t, test.expected, isValid)
		})
	}
}

func TestBalanceAnswers(t *testing.T) {
	for answers, expected := range map[string]string{
		"TFTF":     "TFTF",
		"TTTTTTTF": "TTTTF",
		"FFFFFFT":  "FFFFT",
		"TTTT":     "T",
	} {
		var drafts []verifiedDraft
		for _, letter := range answers {
			drafts = append(drafts, verifiedDraft{question: content.QuestionInput{Answer: letter == 'T', TopicName: string(letter)}})
		}

		var keptAnswers strings.Builder
		for _, draft := range balanceAnswers(drafts) {
			keptAnswers.WriteString(draft.question.TopicName)
		}

		assert.Equal(t, expected, keptAnswers.String())
	}
}

func TestSampleEvenlySpansTheUnusedPassages(t *testing.T) {
	assert.Equal(t, []int{10, 30, 50, 70, 90}, sampleEvenly(listUnusedIndexes(100, nil), 5))
	assert.Equal(t, []int{0, 2}, sampleEvenly(listUnusedIndexes(3, []int{1}), 5))
}

func TestExcerptContextIsShortened(t *testing.T) {
	chunk := model.Chunk{Text: strings.Repeat("before ", 50) + "EXCERPT" + strings.Repeat(" after", 50)}

	context := buildExcerptContext(chunk, "EXCERPT")

	assert.Equal(t, "…"+strings.Repeat("before ", maxContextWords-1), context.TextBefore)
	assert.Equal(t, strings.Repeat(" after", maxContextWords-1)+"…", context.TextAfter)
}
