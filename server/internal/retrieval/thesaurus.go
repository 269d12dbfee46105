package retrieval

import (
	_ "embed"
	"slices"
	"strings"
	"sync"

	"truebite.app/server/internal/model"
)

//go:embed synonyms.txt
var synonymsFile string

// synonymRule makes a question that contains source also match each of targets.
type synonymRule struct {
	source  phrase
	targets []phrase
	weight  float64
}

type thesaurus struct {
	// rules is keyed by the first stem of each rule's source.
	rules map[stem][]synonymRule
	// words is the vocabulary of the rules, for spelling correction.
	words []string
}

var loadThesaurus = sync.OnceValue(func() thesaurus {
	result := thesaurus{rules: map[stem][]synonymRule{}}
	for line := range strings.Lines(synonymsFile) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		sources, targets, isOneWay := strings.Cut(line, "=>")
		weight := relatedWeight
		if !isOneWay {
			targets, weight = sources, synonymWeight
		}
		targetPhrases := parsePhrases(targets)
		for _, source := range parsePhrases(sources) {
			result.rules[source[0]] = append(result.rules[source[0]], synonymRule{source, targetPhrases, weight})
		}
		result.words = append(result.words, SplitWords(line)...)
	}
	return result
})

// parsePhrases parses "English term, English term | Spanish term".
func parsePhrases(text string) []phrase {
	englishTerms, spanishTerms, _ := strings.Cut(text, "|")
	return slices.Concat(parseTerms(englishTerms, model.English), parseTerms(spanishTerms, model.Spanish))
}

func parseTerms(terms string, language model.Language) []phrase {
	var phrases []phrase
	for term := range strings.SplitSeq(terms, ",") {
		if words := SplitWords(term); len(words) > 0 {
			phrases = append(phrases, stemPhrase(words, language))
		}
	}
	return phrases
}

// findRules returns the rules whose source is a prefix of stems.
func (t thesaurus) findRules(stems phrase) []synonymRule {
	return slices.DeleteFunc(slices.Clone(t.rules[stems[0]]), func(rule synonymRule) bool {
		return len(rule.source) > len(stems) || !slices.Equal(rule.source, stems[:len(rule.source)])
	})
}
