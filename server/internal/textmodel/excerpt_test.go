package textmodel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/textmodel"
)

func TestFindExcerpt(t *testing.T) {
	const text = "Let oil cool,\nthen drain (both) fryers. Sign the log."
	cases := map[string]struct{ excerpt, expected string }{
		"exact text":             {"Sign the log.", "Sign the log."},
		"other case and spacing": {"let oil cool, then  drain", "Let oil cool,\nthen drain"},
		"regexp metacharacters":  {"drain (both) fryers", "drain (both) fryers"},
		"absent text":            {"Drain hot oil.", ""},
		"blank excerpt":          {" ", ""},
		"invalid UTF-8":          {"\xff", ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, isFound := textmodel.FindExcerpt(text, testCase.excerpt)

			assert.Equal(t, testCase.expected, actual)
			assert.Equal(t, testCase.expected != "", isFound)
		})
	}
}
