package textextract_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textextract"
	"truebite.app/server/test/samplefile"
)

func TestPDFLayout(t *testing.T) {
	tests := map[string]struct {
		page     samplefile.Page
		expected []string
	}{
		"wrapped lines form a paragraph": {
			samplefile.Page{
				{X: 50, Y: 100, Content: "Let the oil cool before you fil-"},
				{X: 50, Y: 112, Content: "ter it, then pour it into the"},
				{X: 50, Y: 124, Content: "grease bin."},
			},
			[]string{"Let the oil cool before you filter it, then pour it into the grease bin."},
		},
		"a compound word keeps its hyphen": {
			samplefile.Page{
				{X: 50, Y: 100, Content: "Sign the walk-in log."},
				{X: 50, Y: 130, Content: "Then close the walk-"},
				{X: 50, Y: 142, Content: "in door."},
			},
			[]string{"Sign the walk-in log.", "Then close the walk-in door."},
		},
		"an unmapped ligature is restored": {
			samplefile.Page{{X: 50, Y: 100, Content: "Sta\x1b serve the wa\x1bles with co\x1bee."}},
			[]string{"Staff serve the waffles with coffee."},
		},
		"list markers stay with their items": {
			samplefile.Page{
				{X: 50, Y: 100, Content: "1."}, {X: 80, Y: 100, Content: "Wash"},
				{X: 50, Y: 112, Content: "2."}, {X: 80, Y: 112, Content: "Rinse"},
			},
			[]string{"1. Wash", "2. Rinse"},
		},
		"a wrapped cell stays in its row": {
			samplefile.Page{
				{X: 50, Y: 100, Content: "Dish", IsBold: true}, {X: 200, Y: 100, Content: "Allergens", IsBold: true},
				{X: 50, Y: 120, Content: "Grilled chicken"}, {X: 50, Y: 132, Content: "Caesar"},
				{X: 200, Y: 120, Content: "Egg, milk,"}, {X: 200, Y: 132, Content: "Fish"},
				{X: 50, Y: 144, Content: "Fries"}, {X: 200, Y: 144, Content: "None"},
			},
			[]string{"Dish\tAllergens", "Grilled chicken Caesar\tEgg, milk, Fish", "Fries\tNone"},
		},
		"marks get the heading above them": {
			samplefile.Page{
				{X: 200, Y: 100, Content: "Egg"}, {X: 250, Y: 100, Content: "Tree"}, {X: 250, Y: 112, Content: "nuts"}, {X: 300, Y: 100, Content: "Fish"},
				{X: 50, Y: 130, Content: "Caesar"}, {X: 205, Y: 130, Content: "X"}, {X: 305, Y: 130, Content: "X"},
				{X: 50, Y: 142, Content: "Fries"},
				{X: 50, Y: 154, Content: "Pecan pie"}, {X: 255, Y: 154, Content: "X"},
			},
			[]string{"Egg | Tree nuts | Fish", "Caesar | Egg: X | Fish: X", "Fries", "Pecan pie | Tree nuts: X"},
		},
		"prices drawn last join their dishes": {
			samplefile.Page{
				{X: 50, Y: 100, Content: "Soup"}, {X: 50, Y: 140, Content: "Pie"}, {X: 50, Y: 180, Content: "Ask for specials."},
				{X: 400, Y: 100, Content: "$6"}, {X: 400, Y: 140, Content: "$9"},
			},
			[]string{"Soup $6", "Pie $9", "Ask for specials."},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, extractTexts(t, samplefile.BuildPDF(test.page))) })
	}
}

func TestPDFKeepsHeadingsAndPages(t *testing.T) {
	content := samplefile.BuildPDF(
		samplefile.Page{{X: 50, Y: 60, Content: "Closing", Size: 20}, {X: 50, Y: 100, Content: "Lock the back door."}},
		samplefile.Page{{X: 50, Y: 60, Content: "Fryers", IsBold: true}, {X: 50, Y: 100, Content: "Drain the cold oil."}},
	)

	expected := []textextract.Block{
		{Text: "Closing", Page: 1, HeadingLevel: 1},
		{Text: "Lock the back door.", Page: 1},
		{Text: "Fryers", Page: 2, HeadingLevel: 2},
		{Text: "Drain the cold oil.", Page: 2},
	}
	assert.Equal(t, expected, extractBlocks(t, content))
}

func TestPDFTableContinuesOnTheNextPage(t *testing.T) {
	content := samplefile.BuildPDF(
		samplefile.Page{
			{X: 50, Y: 100, Content: "Dish", IsBold: true}, {X: 200, Y: 100, Content: "Egg", IsBold: true}, {X: 300, Y: 100, Content: "Fish", IsBold: true},
			{X: 50, Y: 120, Content: "Flan"}, {X: 200, Y: 120, Content: "X"},
		},
		samplefile.Page{{X: 50, Y: 100, Content: "Pie"}, {X: 300, Y: 100, Content: "X"}},
	)

	assert.Contains(t, extractBlocks(t, content), textextract.Block{Text: "Dish: Pie | Fish: X", Page: 2, IsTableRow: true})
}

func TestPDFDropsPageNumbersAndRepeatedHeaders(t *testing.T) {
	var pages []samplefile.Page
	for index, text := range []string{"Sweep.", "Mop.", "Lock up."} {
		pages = append(pages, samplefile.Page{
			{X: 50, Y: 30, Content: "Harbor Grill"},
			{X: 50, Y: 100, Content: text},
			{X: 280, Y: 760, Content: fmt.Sprintf("Page %d of 3", index+1)},
		})
	}

	assert.Equal(t, []string{"Harbor Grill", "Sweep.", "Mop.", "Lock up."}, extractTexts(t, samplefile.BuildPDF(pages...)))
}

func TestPDFWithTooManyPagesIsRefused(t *testing.T) {
	assertFailure(t, samplefile.BuildPDF(make([]samplefile.Page, 2001)...), textextract.ReasonTooLarge)
}

func TestInterruptedExtractionReleasesItsInstance(t *testing.T) {
	shortPDF, longPDF := samplefile.BuildPDF(samplefile.Page{{X: 50, Y: 50, Content: "Closing"}}), build300PagePDF()
	extractBlocks(t, shortPDF)

	// The pool has two instances, so a leak would block the last extraction.
	for range 3 {
		ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
		_, err := textextract.Extract(ctx, longPDF)
		cancel()
		require.ErrorIs(t, err, context.DeadlineExceeded)
	}

	assert.Equal(t, []string{"Closing"}, extractTexts(t, shortPDF))
}

func build300PagePDF() []byte {
	pages := make([]samplefile.Page, 300)
	for pageIndex := range pages {
		for lineIndex := range 50 {
			text := fmt.Sprintf("Step %d.%d is to let the oil cool, drain and filter both fryers, and sign the log.", pageIndex, lineIndex)
			pages[pageIndex] = append(pages[pageIndex], samplefile.Text{X: 50, Y: 50 + 14*lineIndex, Content: text})
		}
	}
	return samplefile.BuildPDF(pages...)
}

func BenchmarkExtract300PagePDF(b *testing.B) {
	content := build300PagePDF()
	for b.Loop() {
		_, err := textextract.Extract(b.Context(), content)
		require.NoError(b, err)
	}
}
