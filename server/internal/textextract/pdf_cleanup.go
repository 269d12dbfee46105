package textextract

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// maxPricedPageLines bounds the quadratic search of attachPrices.
const maxPricedPageLines = 500

// attachPrices moves a price that stands alone to the text on its left.
// A menu often draws all its prices after all its dishes.
func attachPrices(lines []pdfLine) []pdfLine {
	if len(lines) > maxPricedPageLines {
		return lines
	}
	var textLines, priceLines []pdfLine
	for _, line := range lines {
		hasTextOnLeft := slices.ContainsFunc(lines, func(other pdfLine) bool {
			return other.box.isLeftOf(line.box) && hasLetters(other)
		})
		if hasTextOnLeft && !hasLetters(line) && strings.ContainsAny(line.getText(), "$€£") {
			priceLines = append(priceLines, line)
		} else {
			textLines = append(textLines, line)
		}
	}
	for _, price := range priceLines {
		var nearest *pdfLine
		for index, line := range textLines {
			if line.box.isLeftOf(price.box) && (nearest == nil || line.box.left > nearest.box.left) {
				nearest = &textLines[index]
			}
		}
		last := &nearest.segments[len(nearest.segments)-1]
		last.words = append(last.words, price.listCells()...)
	}
	return textLines
}

func hasLetters(line pdfLine) bool {
	return strings.ContainsFunc(line.getText(), unicode.IsLetter)
}

var pageNumberPattern = regexp.MustCompile(`(?i)^\d+$|\b(page|p[aá]g(ina|\.)?) ?\d+( ?(of|de|/) ?\d+)?`)

const minRunningLinePages = 3

// removeRunningLines drops page numbers, and every repeat of a first or last line that most pages share.
func removeRunningLines(pages [][]pdfLine) []pdfLine {
	pageCounts := map[string]int{}
	for _, lines := range pages {
		for _, key := range findEdgeLines(lines) {
			pageCounts[key]++
		}
	}
	var keptLines []pdfLine
	isSeen := map[string]bool{"": true}
	for _, lines := range pages {
		edgeLines := findEdgeLines(lines)
		for index, line := range lines {
			key, isEdge := edgeLines[index]
			isRunning := isEdge && (key == "" || pageCounts[key] >= max(minRunningLinePages, len(pages)/2))
			if isRunning && isSeen[key] {
				continue
			}
			if isRunning {
				isSeen[key] = true
			}
			keptLines = append(keptLines, line)
		}
	}
	return keptLines
}

// findEdgeLines maps the indexes of the highest and lowest lines of a page to their text without its page number.
func findEdgeLines(lines []pdfLine) map[int]string {
	edgeLines := map[int]string{}
	if len(lines) == 0 {
		return edgeLines
	}
	highestIndex, lowestIndex := 0, 0
	for index, line := range lines {
		if line.box.top > lines[highestIndex].box.top {
			highestIndex = index
		}
		if line.box.bottom < lines[lowestIndex].box.bottom {
			lowestIndex = index
		}
	}
	for _, index := range []int{highestIndex, lowestIndex} {
		edgeLines[index] = strings.TrimSpace(pageNumberPattern.ReplaceAllString(lines[index].getText(), ""))
	}
	return edgeLines
}
