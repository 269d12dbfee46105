package textextract_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/textextract"
)

func TestTextIsDecoded(t *testing.T) {
	tests := map[string]string{
		"UTF-8":                           "Café",
		"UTF-8 with a BOM":                "\xef\xbb\xbfCafé",
		"UTF-8 after a long ASCII":        strings.Repeat("Wash hands.\n", 1000) + "Café",
		"Windows-1252 after a long ASCII": strings.Repeat("Wash hands.\n", 1000) + "Caf\xe9",
		"UTF-8 rows after long ASCII":     strings.Repeat("Wash,rinse\n", 1000) + "Dry,Café",
		"decomposed UTF-8":                "Cafe\u0301",
		"UTF-16LE":                        "\xff\xfeC\x00a\x00f\x00\xe9\x00",
		"UTF-16BE":                        "\xfe\xff\x00C\x00a\x00f\x00\xe9",
		"Windows-1252":                    "Caf\xe9\r\n",
	}
	for name, content := range tests {
		t.Run(name, func(t *testing.T) {
			texts := extractTexts(t, []byte(content))
			assert.Regexp(t, "(^|,)Café$", texts[len(texts)-1])
		})
	}
}

func TestTextIsSplitIntoBlocks(t *testing.T) {
	tests := map[string]struct {
		content  string
		expected []string
	}{
		"wrapped paragraph":  {"Let the oil\r\ncool first.\r\nThen drain it.", []string{"Let the oil cool first.", "Then drain it."}},
		"lettered list":      {"Steps:\ra. wash\rb.\trinse", []string{"Steps:", "a. wash", "b. rinse"}},
		"ligature, fraction": {"Add ½ cup of ﬂour.", []string{"Add ½ cup of flour."}},
		"Markdown table": {
			"| Dish | Allergens |\n|---|---|\n| Caesar | Egg, fish |",
			[]string{"Dish\tAllergens", "Caesar\tEgg, fish"},
		},
		"tab-separated chart": {
			"\tEgg\tFish\tMilk\n\t\t\t\nCaesar\t\tX\t",
			[]string{"Egg | Fish | Milk", "Caesar | Fish: X"},
		},
		"keys and values": {"Lunch\tNoon\nDinner\tSix", []string{"Lunch\tNoon", "Dinner\tSix"}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, extractTexts(t, []byte(test.content))) })
	}
}

func TestTextHeadingsAreRecognised(t *testing.T) {
	for _, heading := range []string{"## CLOSING", "CLOSING\n=======", "CLOSING"} {
		blocks := extractBlocks(t, []byte(heading+"\nLock the door."))

		assert.Equal(t, []textextract.Block{{Text: "CLOSING", HeadingLevel: 1}, {Text: "Lock the door."}}, blocks, heading)
	}
}

func TestTextWithTooManyLinesIsRefused(t *testing.T) {
	assertFailure(t, []byte(strings.Repeat("A\n", 400_001)), textextract.ReasonTooLarge)
}
