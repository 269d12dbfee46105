package content

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"truebite.app/server/internal/apperror"
)

// Length limits, in characters.
const (
	MaxStatementLength   = 200
	MaxExplanationLength = 300
	MaxTopicNameLength   = 40
	MaxQuizTitleLength   = 60
)

// textRule constrains the trimmed value of one input field.
type textRule struct {
	field      string
	value      string
	maxLength  int
	isRequired bool
}

// validateText returns a field error for the first violated rule, or nil.
func validateText(rules ...textRule) error {
	for _, rule := range rules {
		if _, err := apperror.RequireText(rule.field, rule.value); err != nil && rule.isRequired {
			return err
		}
		if utf8.RuneCountInString(strings.TrimSpace(rule.value)) > rule.maxLength {
			return apperror.NewFieldError(rule.field, "too_long", fmt.Sprintf("%s exceeds %d characters", rule.field, rule.maxLength))
		}
	}
	return nil
}

// collapseWhitespace trims text and replaces each run of whitespace with one space.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
