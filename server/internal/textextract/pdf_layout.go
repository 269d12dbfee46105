package textextract

import (
	"regexp"
	"strings"
)

const (
	// A line is a heading when its font is this much larger than the body text.
	headingSizeRatio = 1.15
	// A shorter line that ends without punctuation was not wrapped.
	minWrappedLineWords = 6
	// Heading levels count down from this font size.
	maxHeadingSize = 200
)

var sectionNumberPattern = regexp.MustCompile(`^\d+(\.\d+)+\.? `)

// buildPDFBlocks infers the headings, paragraphs and tables that a PDF only draws.
func buildPDFBlocks(pages [][]pdfLine) []Block {
	for index := range pages {
		pages[index] = mergeWrappedRows(attachPrices(pages[index]))
	}
	lines := removeRunningLines(pages)
	bodyFont := findBodyFont(lines)

	var blocks []Block
	isAfterRow := false
	for len(lines) > 0 {
		// A regular line in the middle of a table whose columns were not recognised is not a header.
		if !isAfterRow || lines[0].font.isBold {
			if rows := readPDFTable(lines, bodyFont); len(rows) > 0 {
				blocks, lines, isAfterRow = append(blocks, rows...), lines[len(rows):], true
				continue
			}
		}
		first := lines[0]
		texts := []string{strings.Join(first.listCells(), " ")}
		for len(texts) < len(lines) && isWrapped(lines[len(texts)-1], lines[len(texts)]) {
			texts = append(texts, strings.Join(lines[len(texts)].listCells(), " "))
		}
		block := Block{Text: first.getText(), Page: first.page, IsTableRow: len(first.segments) > 1}
		if len(texts) > 1 {
			// The wide gaps of a wrapped paragraph come from justification, not from columns.
			block.Text, block.IsTableRow = joinPDFLines(texts), false
		}
		if isHeading(first, bodyFont) && isHeadingText(block.Text) {
			block.HeadingLevel = max(1, maxHeadingSize-int(first.font.size))
		}
		isAfterRow = block.IsTableRow || isAfterRow && block.HeadingLevel == 0 && countWords(block.Text) < minWrappedLineWords
		blocks, lines = append(blocks, block), lines[len(texts):]
	}
	repairBrokenWords(blocks)
	restoreLigatures(blocks)
	return blocks
}

func isHeading(line pdfLine, bodyFont pdfFont) bool {
	text := line.getText()
	if len(line.segments) > 1 || line.font.size < bodyFont.size || !isHeadingText(text) {
		return false
	}
	return line.font.size >= bodyFont.size*headingSizeRatio ||
		line.font.isBold && !bodyFont.isBold ||
		line.font.size > bodyFont.size && (isUpperCase(text) || sectionNumberPattern.MatchString(text))
}

// findBodyFont returns the font of the most words.
func findBodyFont(lines []pdfLine) pdfFont {
	wordCounts := map[pdfFont]int{}
	var bodyFont pdfFont
	for _, line := range lines {
		if wordCounts[line.font] += countWords(line.getText()); wordCounts[line.font] > wordCounts[bodyFont] {
			bodyFont = line.font
		}
	}
	return bodyFont
}

// isWrapped reports whether next continues the paragraph of previous.
func isWrapped(previous, next pdfLine) bool {
	previousText, nextText := previous.getText(), next.getText()
	switch {
	case previous.page != next.page:
		return false
	case strings.HasSuffix(previousText, string(lineEndHyphen)):
		return true
	case previous.font.size != next.font.size || listMarkerPattern.MatchString(nextText):
		return false
	case startsWithLowerCase(nextText):
		return true
	}
	isAdjacent := previous.box.bottom-next.box.top < next.box.getHeight()
	endsMidSentence := countWords(previousText) >= minWrappedLineWords && !strings.ContainsAny(previousText[len(previousText)-1:], ".:!?")
	return isAdjacent && previous.font == next.font && len(previous.segments)+len(next.segments) == 2 && (endsMidSentence || strings.HasSuffix(previousText, ","))
}

func joinPDFLines(texts []string) string {
	return strings.ReplaceAll(strings.Join(texts, " "), string(lineEndHyphen)+" ", string(lineEndHyphen))
}
