package textmodelfake

import (
	"context"
	"path"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"truebite.app/server/internal/textextract"
	"truebite.app/server/internal/textmodel"
)

const (
	minStatementWordCount = 5
	maxStatementBytes     = 180
	maxTopicWordCount     = 3
)

var (
	numberPattern          = regexp.MustCompile(`\b\d{1,4}\b`)
	capitalizedWordPattern = regexp.MustCompile(`\p{Lu}\p{Ll}+`)
	// replacements invert the meaning of a sentence. The first pair that matches applies.
	replacements = [][2]string{
		{"before", "after"}, {"after", "before"}, {"never", "always"}, {"always", "never"},
		{"do not", "always"}, {"must not", "must"}, {"must", "must not"}, {"should not", "should"},
		{"should", "should not"}, {"off", "on"}, {"above", "below"}, {"below", "above"},
		{"is not", "is"}, {"is", "is not"}, {"are not", "are"}, {"are", "are not"},
		{"antes", "después"}, {"después", "antes"}, {"nunca", "siempre"}, {"siempre", "nunca"},
		{"no debe", "debe"}, {"debe", "no debe"}, {"no es", "es"}, {"es", "no es"},
	}
)

// DraftQuestions takes sentences from the passages in rotation. It keeps half as true
// statements, and makes the others false by changing one word or number.
func (m *Model) DraftQuestions(ctx context.Context, request textmodel.DraftRequest) ([]textmodel.Draft, error) {
	if err := m.simulateFailure(ctx); err != nil {
		return nil, err
	}
	drafts := listTrueDrafts(request)
	drafts = drafts[:min(len(drafts), request.Count)]
	falseCount := 0
	for index := range drafts {
		if falseStatement, isChanged := falsifySentence(drafts[index].Statement); isChanged && 2*falseCount < index {
			drafts[index].Statement, drafts[index].Answer = falseStatement, false
			falseCount++
		}
	}
	return drafts, nil
}

// listTrueDrafts returns the first usable sentence of every passage, then the second, and so on.
func listTrueDrafts(request textmodel.DraftRequest) []textmodel.Draft {
	var rounds [][]textmodel.Draft
	for passageIndex, passage := range request.Passages {
		for index, sentence := range slices.DeleteFunc(splitSentences(passage.Text), isUnusableStatement) {
			if index == len(rounds) {
				rounds = append(rounds, nil)
			}
			rounds[index] = append(rounds[index], textmodel.Draft{
				Statement:    removeEmphasis(sentence),
				Answer:       true,
				Explanation:  "“" + removeEmphasis(sentence) + "”",
				Topic:        chooseTopic(passage, request.Topics),
				Excerpt:      sentence,
				PassageIndex: passageIndex,
			})
		}
	}
	return slices.Concat(rounds...)
}

func isUnusableStatement(sentence string) bool {
	return len(strings.Fields(sentence)) < minStatementWordCount || len(sentence) > maxStatementBytes ||
		strings.HasSuffix(sentence, "?") || strings.HasSuffix(sentence, ":") || isTitleCase(sentence)
}

// isTitleCase reports whether most words are capitalised, as in a heading or a table row.
func isTitleCase(sentence string) bool {
	return 2*len(capitalizedWordPattern.FindAllString(sentence, -1)) > len(wordPattern.FindAllString(sentence, -1))
}

func falsifySentence(sentence string) (string, bool) {
	for _, pair := range replacements {
		if span := regexp.MustCompile(`(?i)(?:^| )(` + pair[0] + `) `).FindStringSubmatchIndex(sentence); span != nil {
			return capitalize(sentence[:span[2]] + pair[1] + sentence[span[3]:]), true
		}
	}
	digits := numberPattern.FindString(sentence)
	number, err := strconv.Atoi(digits)
	if err != nil {
		return "", false
	}
	return strings.Replace(sentence, digits, strconv.Itoa(number+max(1, number/4)), 1), true
}

// chooseTopic returns an existing topic that the passage's title names, or the start of that title.
func chooseTopic(passage textmodel.Passage, topics []string) string {
	headings := strings.Split(passage.Heading, textextract.HeadingSeparator)
	title := headings[len(headings)-1]
	if title == "" {
		title = strings.TrimSuffix(passage.DocumentName, path.Ext(passage.DocumentName))
	}
	for _, topic := range topics {
		if countMatches(extractStems(topic), title) > 0 {
			return topic
		}
	}
	words := wordPattern.FindAllString(strings.ToLower(listMarkerPattern.ReplaceAllString(title, "")), maxTopicWordCount)
	for len(words) > 0 && slices.Contains(stopWords, words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	if len(words) == 0 {
		return "General"
	}
	return capitalize(strings.Join(words, " "))
}

func capitalize(text string) string {
	letters := []rune(text)
	return strings.ToUpper(string(letters[:1])) + string(letters[1:])
}
