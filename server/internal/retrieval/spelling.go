package retrieval

import (
	"fmt"
	"slices"
	"unicode"

	"github.com/google/uuid"
	"github.com/hbollon/go-edlib"
	"gorm.io/gorm"
)

const (
	// Words of these lengths tolerate one and two edits.
	minLengthForOneEdit  = 4
	minLengthForTwoEdits = 8
)

// listUnknownWords returns the correctable keywords that neither index nor the thesaurus holds.
func listUnknownWords(terms []term, index invertedIndex) []string {
	var words []string
	for _, term := range terms {
		isKnown := slices.ContainsFunc(term.variants, func(variant variant) bool {
			return variant.weight < 1 || len(index.findPhrase(variant.phrase)) > 0
		})
		if letters := []rune(term.word); !isKnown && len(letters) >= minLengthForOneEdit && unicode.IsLetter(letters[0]) {
			words = append(words, term.word)
		}
	}
	return words
}

// correctSpelling replaces each of unknownWords in words by the nearest word of the
// team's documents or the thesaurus that has the same initial.
func correctSpelling(db *gorm.DB, teamID uuid.UUID, words, unknownWords []string) ([]string, error) {
	initials := make([]string, len(unknownWords))
	for index, word := range unknownWords {
		initials[index] = string([]rune(word)[0])
	}
	var vocabulary []string
	err := selectKeywords(db, teamID).Where("left(word, 1) IN ?", initials).Distinct().Order("word").Pluck("word", &vocabulary).Error
	if err != nil {
		return nil, fmt.Errorf("load vocabulary: %w", err)
	}
	vocabulary = append(vocabulary, loadThesaurus().words...)
	corrected := slices.Clone(words)
	for index, word := range words {
		if slices.Contains(unknownWords, word) {
			corrected[index] = findNearestWord(word, vocabulary)
		}
	}
	return corrected, nil
}

// findNearestWord returns word itself if no candidate is within the tolerated edit distance.
func findNearestWord(word string, candidates []string) string {
	maxDistance := 1
	if len(word) >= minLengthForTwoEdits {
		maxDistance = 2
	}
	nearest := word
	for _, candidate := range candidates {
		if candidate[0] != word[0] || max(len(word)-len(candidate), len(candidate)-len(word)) > maxDistance {
			continue
		}
		if distance := edlib.OSADamerauLevenshteinDistance(word, candidate); distance <= maxDistance {
			nearest, maxDistance = candidate, distance-1
		}
	}
	return nearest
}
