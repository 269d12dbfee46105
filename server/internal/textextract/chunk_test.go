package textextract_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textextract"
)

func repeatWord(word string, count int) string {
	return strings.TrimSpace(strings.Repeat(word+" ", count))
}

func TestSplitChunksStartsChunkAtHeadingOfLongSection(t *testing.T) {
	text := repeatWord("wipe", textextract.MaxChunkWords-2)

	chunks := textextract.SplitChunks([]textextract.Block{
		{Text: "Closing", HeadingLevel: 1},
		{Text: "Bar", HeadingLevel: 2}, {Text: text},
		{Text: "Grill", HeadingLevel: 2}, {Text: text},
	})

	assert.Equal(t, []textextract.Chunk{{Heading: "Closing › Bar", Text: text}, {Heading: "Closing › Grill", Text: text}}, chunks)
}

func TestSplitChunksMergesShortSectionsUnderSharedHeading(t *testing.T) {
	chunks := textextract.SplitChunks([]textextract.Block{
		{Text: "Menu", HeadingLevel: 1},
		{Text: "Caesar", HeadingLevel: 2}, {Text: "Anchovy dressing."},
		{Text: "Chowder", HeadingLevel: 2}, {Text: "Clams and cream."},
	})

	assert.Equal(t, []textextract.Chunk{{Heading: "Menu", Text: "Caesar\nAnchovy dressing.\nChowder\nClams and cream."}}, chunks)
}

func TestSplitChunksNeverCrossesPage(t *testing.T) {
	chunks := textextract.SplitChunks([]textextract.Block{
		{Text: "Closing", HeadingLevel: 1, Page: 1}, {Text: "Drain the fryers.", Page: 1}, {Text: "Sign the log.", Page: 2},
	})

	assert.Equal(t, []textextract.Chunk{
		{Heading: "Closing", Page: 1, Text: "Drain the fryers."},
		{Heading: "Closing", Page: 2, Text: "Sign the log."},
	}, chunks)
}

func TestSplitChunksCutsLongParagraphAfterSentence(t *testing.T) {
	sentence := repeatWord("wipe", textextract.MaxChunkWords*2/3) + "."

	chunks := textextract.SplitChunks([]textextract.Block{{Text: sentence + " " + sentence}})

	assert.Equal(t, []textextract.Chunk{{Text: sentence}, {Text: sentence}}, chunks)
}

func TestSplitChunksKeepsLongTableRowTogether(t *testing.T) {
	row := "Paella " + repeatWord("rice", textextract.MaxChunkWords) + " shellfish"

	chunks := textextract.SplitChunks([]textextract.Block{{Text: row, IsTableRow: true}})

	assert.Equal(t, []textextract.Chunk{{Text: row}}, chunks)
}

func TestSplitChunksRepeatsHeaderOfContinuedTable(t *testing.T) {
	chunks := textextract.SplitChunks([]textextract.Block{
		{Text: "Dish\tAllergens", Page: 1, IsTableRow: true, IsTableHeader: true},
		{Text: "Caesar\tFish", Page: 1, IsTableRow: true},
		{Text: "Chowder\tMilk", Page: 2, IsTableRow: true},
		{Text: "Ask the chef.", Page: 3},
	})

	assert.Equal(t, []textextract.Chunk{
		{Page: 1, Text: "Dish\tAllergens\nCaesar\tFish"},
		{Page: 2, Text: "Dish\tAllergens\nChowder\tMilk"},
		{Page: 3, Text: "Ask the chef."},
	}, chunks)
}

func TestSplitChunksKeepsHeadingWithoutContentAsText(t *testing.T) {
	chunks := textextract.SplitChunks([]textextract.Block{{Text: "Lock the door at 11", HeadingLevel: 1}})

	assert.Equal(t, []textextract.Chunk{{Text: "Lock the door at 11"}}, chunks)
}

func TestSplitChunksBoundsTextWithoutSpaces(t *testing.T) {
	chunks := textextract.SplitChunks([]textextract.Block{{Text: strings.Repeat("x", 100_000)}})

	require.NotEmpty(t, chunks)
	assert.Less(t, len(chunks[0].Text), 15_000)
}
