package textextract

import (
	"strings"
	"unicode"
)

const (
	cellSeparator = " | "
	pairSeparator = "\t"

	maxColumnHeadingWords = 8
	maxColumnHeadingBytes = 100
	// With two columns an unmarked first row is as likely to be a key and its value.
	minUnmarkedHeaderColumns = 3
)

// formatRow joins the non-empty cells of a row, each prefixed with its column heading if there is one:
// "Dish: Caesar salad | Egg: X | Fish: X". Two columns cannot be confused, so they are only joined by a tab.
func formatRow(columnHeadings, cells []string) string {
	if len(cells) <= 2 {
		return strings.Join(cells, pairSeparator)
	}
	var labelledCells []string
	for index, cell := range cells {
		if cell = strings.TrimSpace(cell); cell == "" {
			continue
		}
		if index < len(columnHeadings) {
			heading := strings.TrimSuffix(strings.TrimSpace(columnHeadings[index]), ":")
			if heading != "" && len(heading) <= maxColumnHeadingBytes {
				cell = heading + ": " + cell
			}
		}
		labelledCells = append(labelledCells, cell)
	}
	return strings.Join(labelledCells, cellSeparator)
}

// isHeaderRow reports whether the first row of a table holds column headings.
// isMarked says that the file sets the row apart, for example in bold.
func isHeaderRow(cells []string, isMarked bool) bool {
	headingCount := 0
	isSeen := map[string]bool{}
	for _, cell := range cells {
		wordCount := countWords(cell)
		if isSeen[cell] || wordCount > maxColumnHeadingWords || !isMarked && strings.ContainsFunc(cell, unicode.IsDigit) {
			return false
		}
		if wordCount > 0 {
			headingCount++
			isSeen[cell] = true
		}
	}
	return headingCount >= minUnmarkedHeaderColumns || isMarked && headingCount > 1
}
