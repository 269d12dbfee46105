package textmodel

import (
	"regexp"
	"strings"
)

// FindExcerpt locates a model's excerpt in text, ignoring letter case and the width of
// whitespace. It returns the matching substring of text, and false if there is none.
func FindExcerpt(text, excerpt string) (string, bool) {
	words := strings.Fields(regexp.QuoteMeta(excerpt))
	pattern, err := regexp.Compile(`(?i)` + strings.Join(words, `[\s\pZ]+`))
	if err != nil {
		return "", false
	}
	match := pattern.FindString(text)
	return match, match != ""
}
