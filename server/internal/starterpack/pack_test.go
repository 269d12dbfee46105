package starterpack_test

import (
	"regexp"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/starterpack"
)

var textGetters = map[string]func(starterpack.Text) string{
	"en": func(text starterpack.Text) string { return text.English },
	"es": func(text starterpack.Text) string { return text.Spanish },
}

func loadPacks(t *testing.T) []starterpack.Pack {
	t.Helper()
	packs, err := starterpack.LoadPacks()
	require.NoError(t, err)
	return packs
}

func loadQuizzes(t *testing.T) []starterpack.Quiz {
	t.Helper()
	var quizzes []starterpack.Quiz
	for _, pack := range loadPacks(t) {
		quizzes = append(quizzes, pack.Quizzes...)
	}
	return quizzes
}

func loadQuestions(t *testing.T) []starterpack.Question {
	t.Helper()
	var questions []starterpack.Question
	for _, quiz := range loadQuizzes(t) {
		questions = append(questions, quiz.Questions...)
	}
	return questions
}

func computeTrueRatio(questions []starterpack.Question) float64 {
	trueCount := 0
	for _, question := range questions {
		if question.Answer {
			trueCount++
		}
	}
	return float64(trueCount) / float64(len(questions))
}

func assertTextFits(t *testing.T, text starterpack.Text, maxLength int) {
	t.Helper()
	for language, getText := range textGetters {
		assert.NotEmpty(t, getText(text), "language %s of %+v", language, text)
		assert.LessOrEqual(t, utf8.RuneCountInString(getText(text)), maxLength, getText(text))
	}
}

func TestPacksCoverSixSubjects(t *testing.T) {
	var ids []string
	for _, pack := range loadPacks(t) {
		ids = append(ids, pack.ID)
	}
	assert.Equal(t, []string{"temperatures", "hygiene", "allergens", "cleaning", "service", "bar"}, ids)
}

func TestPacksHoldAtLeastNinetyQuestions(t *testing.T) {
	assert.GreaterOrEqual(t, len(loadQuestions(t)), 90)
}

func TestSuggestionsCoverExactlyTheRestaurantTypes(t *testing.T) {
	var suggestedTypes []string
	for _, pack := range loadPacks(t) {
		suggestedTypes = append(suggestedTypes, pack.SuggestedFor...)
	}
	slices.Sort(suggestedTypes)
	expected := []string{"bar", "cafe", "casual", "fine_dining", "other", "quick_service"}
	assert.Equal(t, expected, slices.Compact(suggestedTypes))
}

func TestTextFitsItsLimitInBothLanguages(t *testing.T) {
	for _, pack := range loadPacks(t) {
		assertTextFits(t, pack.Title, 40)
		assertTextFits(t, pack.Topic, 40)
		assertTextFits(t, pack.Description, 80)
	}
	for _, quiz := range loadQuizzes(t) {
		assertTextFits(t, quiz.Title, 60)
	}
	for _, question := range loadQuestions(t) {
		assertTextFits(t, question.Statement, 200)
		assertTextFits(t, question.Explanation, 300)
	}
}

func TestEveryQuizHoldsFiveToTenQuestions(t *testing.T) {
	for _, quiz := range loadQuizzes(t) {
		assert.GreaterOrEqual(t, len(quiz.Questions), 5, quiz.Title.English)
		assert.LessOrEqual(t, len(quiz.Questions), 10, quiz.Title.English)
	}
}

func TestAboutHalfOfEveryQuizIsFalse(t *testing.T) {
	for _, quiz := range loadQuizzes(t) {
		assert.InDelta(t, 0.5, computeTrueRatio(quiz.Questions), 0.1, quiz.Title.English)
	}
}

func TestStatementsAreUnique(t *testing.T) {
	seen := map[string]bool{}
	for _, question := range loadQuestions(t) {
		for _, getText := range textGetters {
			statement := strings.ToLower(getText(question.Statement))
			assert.False(t, seen[statement], statement)
			seen[statement] = true
		}
	}
}

func TestStatementLengthDoesNotPredictTheAnswer(t *testing.T) {
	questions := loadQuestions(t)
	for language, getText := range textGetters {
		slices.SortStableFunc(questions, func(a, b starterpack.Question) int {
			return len(getText(a.Statement)) - len(getText(b.Statement))
		})
		assert.InDelta(t, 0.5, computeTrueRatio(questions[:len(questions)/2]), 0.1, language)
	}
}

func TestStatementsAvoidAbsoluteWords(t *testing.T) {
	absoluteWords := regexp.MustCompile(`(?i)\b(always|never|only|siempre|nunca|jamás|solamente)\b`)
	for _, question := range loadQuestions(t) {
		assert.NotRegexp(t, absoluteWords, question.Statement.English)
		assert.NotRegexp(t, absoluteWords, question.Statement.Spanish)
	}
}

func TestModalVerbsDoNotPredictTheAnswer(t *testing.T) {
	for _, pattern := range []string{`\b(must|should|needs?)\b`, `\b(may|can)\b`, `\bdeben?\b`, `\bpuede[ns]?\b`} {
		modalVerb := regexp.MustCompile(pattern)
		matches := slices.DeleteFunc(loadQuestions(t), func(question starterpack.Question) bool {
			return !modalVerb.MatchString(question.Statement.English + " " + question.Statement.Spanish)
		})
		assert.InDelta(t, 0.5, computeTrueRatio(matches), 0.15, pattern)
	}
}

func TestTemperatureStatementsCiteSectionAndEdition(t *testing.T) {
	for _, question := range loadQuestions(t) {
		if strings.Contains(question.Statement.English, "°F") {
			assert.Regexp(t, `\(FDA Food Code 2022, §\d-\d{3}\.\d+.*\)$`, question.Explanation.English)
			assert.Contains(t, question.Explanation.Spanish, question.Section)
		}
	}
}

func TestTranslatedStatementsKeepTheirNumbers(t *testing.T) {
	number := regexp.MustCompile(`\d+`)
	for _, question := range loadQuestions(t) {
		expected := number.FindAllString(question.Statement.English, -1)
		assert.ElementsMatch(t, expected, number.FindAllString(question.Statement.Spanish, -1), question.Statement.English)
	}
}
