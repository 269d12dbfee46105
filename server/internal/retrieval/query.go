package retrieval

import (
	"slices"
	"strings"

	"truebite.app/server/internal/model"
)

const (
	// These weigh a two-way and a one-way thesaurus match against an exact match.
	synonymWeight = 0.75
	relatedWeight = 0.5
	// minPartLength is the shortest part into which a compound is split.
	minPartLength = 3
	// maxTermCount bounds the work for a long question; later keywords are ignored.
	maxTermCount = 32
)

// variant is one way in which a chunk can match a term.
type variant struct {
	phrase phrase
	weight float64
}

// term is one keyword of a question. A chunk scores once per term, by its best variant.
type term struct {
	word string
	// variants starts with the word itself if it is a keyword.
	variants    []variant
	isCorrected bool
}

// parseQuery returns one term for each distinct keyword of words, and for each
// expression of stop words, such as "how long", that the thesaurus lists.
func parseQuery(words []string) []term {
	languages := detectLanguages(words)
	isKeyword := make([]bool, len(words))
	for index, word := range words {
		isKeyword[index] = !slices.ContainsFunc(languages, func(language model.Language) bool { return isStopWord(word, language) })
	}
	variants := make([][]variant, len(words))
	// addVariant credits the words in [start, end): every keyword, or the first word if there is none.
	addVariant := func(start, end int, added variant) {
		hasKeyword := slices.Contains(isKeyword[start:end], true)
		for index := start; index < end; index++ {
			if isKeyword[index] || (!hasKeyword && index == start) {
				variants[index] = append(variants[index], added)
			}
		}
	}
	for _, language := range languages {
		stems := stemPhrase(words, language)
		for index, word := range words {
			if isKeyword[index] {
				for _, form := range listWordForms(word) {
					addVariant(index, index+1, variant{stemPhrase(form, language), 1})
				}
			}
			// A compound may be one word in the manual: "side work" and "sidework".
			if isKeyword[index] && index+1 < len(words) {
				addVariant(index, index+2, variant{phrase{stemWord(word+words[index+1], language)}, 1})
			}
			for _, rule := range loadThesaurus().findRules(stems[index:]) {
				for _, target := range rule.targets {
					addVariant(index, index+len(rule.source), variant{target, rule.weight})
				}
			}
		}
	}
	var terms []term
	for index, word := range words {
		if len(variants[index]) > 0 && !slices.ContainsFunc(terms, func(other term) bool { return other.word == word }) {
			terms = append(terms, term{word: word, variants: variants[index]})
		}
	}
	return terms[:min(len(terms), maxTermCount)]
}

// listWordForms returns word, then the forms that stemming does not reach: the base of a
// superlative ("coldest") and each split of a compound ("fulltime").
func listWordForms(word string) [][]string {
	forms := [][]string{{word}}
	if base, isSuperlative := strings.CutSuffix(word, "est"); isSuperlative && len(base) >= minPartLength {
		forms = append(forms, []string{base})
	}
	letters := []rune(word)
	for index := minPartLength; index <= len(letters)-minPartLength; index++ {
		forms = append(forms, []string{string(letters[:index]), string(letters[index:])})
	}
	return forms
}

// listStems returns the distinct stems of language that terms can match.
func listStems(terms []term, language model.Language) []string {
	var texts []string
	for _, term := range terms {
		for _, variant := range term.variants {
			for _, stem := range variant.phrase {
				if stem.language == language {
					texts = append(texts, stem.text)
				}
			}
		}
	}
	slices.Sort(texts)
	return slices.Compact(texts)
}
