package textmodelfake

import (
	"regexp"
	"slices"
	"strings"
)

// stemLength is the number of leading letters by which two words are compared.
const stemLength = 4

var (
	// A sentence ends at a line break, or at punctuation that whitespace follows.
	sentencePattern   = regexp.MustCompile(`(?m)\S.*?(?:[.!?](?:\s|$)|$)`)
	listMarkerPattern = regexp.MustCompile(`^(?:[^\pL\pN¿¡"“(]+|\d+[.)](?:\s+|$))+`)
	wordPattern       = regexp.MustCompile(`[\pL\pN]+`)
	stopWords         = strings.Fields(`a about am an and any are at be by can could do does for from get go have how i if in
		is it long many me much must my need of on or our s should t that the there this to us we what when where which
		who why will with you your al como cómo con cual cuál cuando cuándo cuanto cuánto de debo del donde dónde el en
		es hay la las lo los mi para por puedo que qué se un una y`)
)

// splitSentences returns the sentences of text, without list markers. Each is a substring of text.
func splitSentences(text string) []string {
	var sentences []string
	for _, match := range sentencePattern.FindAllString(text, -1) {
		if sentence := strings.TrimSpace(listMarkerPattern.ReplaceAllString(match, "")); sentence != "" {
			sentences = append(sentences, sentence)
		}
	}
	return sentences
}

// removeEmphasis deletes the Markdown emphasis that text files may hold.
func removeEmphasis(text string) string {
	return strings.ReplaceAll(text, "**", "")
}

// extractStems returns the distinct stems of the words of text that are not stop words.
func extractStems(text string) []string {
	var stems []string
	for _, word := range wordPattern.FindAllString(strings.ToLower(text), -1) {
		letters := []rune(strings.TrimSuffix(word, "s"))
		stem := string(letters[:min(len(letters), stemLength)])
		if !slices.Contains(stopWords, word) && !slices.Contains(stems, stem) {
			stems = append(stems, stem)
		}
	}
	return stems
}

// countMatches returns how many of stems occur in text.
func countMatches(stems []string, text string) int {
	return len(slices.DeleteFunc(extractStems(text), func(stem string) bool { return !slices.Contains(stems, stem) }))
}
