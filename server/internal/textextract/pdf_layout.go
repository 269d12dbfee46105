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

var (
	brokenWordPattern     = regexp.MustCompile(`(\pL+)\x02(\pL+)`)
	hyphenatedWordPattern = regexp.MustCompile(`\pL+-\pL+`)
)

// buildPDFBlocks infers the headings, paragraphs and tables that a PDF only draws.
func buildPDFBlocks(pages [][]pdfLine) []Block {
	for index := range pages {
		pages[index] = attachPrices(pages[index])
	}
	lines := removeRunningLines(pages)
	bodyFont := findBodyFont(lines)
	isHeading := func(line pdfLine) bool {
		isProminent := line.font.size >= bodyFont.size*headingSizeRatio || line.font.isBold && !bodyFont.isBold && line.font.size >= bodyFont.size ||
			line.font.size > bodyFont.size && isUpperCase(line.getText())
		return isProminent && len(line.segments) == 1 && isHeadingText(line.getText())
	}

	var blocks []Block
	for len(lines) > 0 {
		if rows, lineCount := readPDFTable(lines, isHeading); lineCount > 0 {
			blocks, lines = append(blocks, rows...), lines[lineCount:]
			continue
		}
		first := lines[0]
		texts := []string{first.getText()}
		for len(texts) < len(lines) && isWrapped(lines[len(texts)-1], lines[len(texts)]) {
			texts = append(texts, lines[len(texts)].getText())
		}
		block := Block{Text: joinPDFLines(texts), Page: first.page, IsTableRow: len(first.segments) > 1}
		if isHeading(first) && isHeadingText(block.Text) {
			block.HeadingLevel = max(1, maxHeadingSize-int(first.font.size))
		}
		blocks, lines = append(blocks, block), lines[len(texts):]
	}
	repairBrokenWords(blocks)
	return blocks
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
	return isAdjacent && previous.font == next.font && len(next.segments) == 1 && (endsMidSentence || strings.HasSuffix(previousText, ","))
}

func joinPDFLines(texts []string) string {
	return strings.ReplaceAll(strings.Join(texts, " "), string(lineEndHyphen)+" ", string(lineEndHyphen))
}

// repairBrokenWords joins the words that a line end split. The hyphen stays in a word
// that has one elsewhere in the document, such as "cross-contamination".
func repairBrokenWords(blocks []Block) {
	isHyphenated := map[string]bool{}
	for _, block := range blocks {
		if strings.Contains(block.Text, "-") {
			for _, word := range hyphenatedWordPattern.FindAllString(block.Text, -1) {
				isHyphenated[strings.ToLower(word)] = true
			}
		}
	}
	hyphen := string(lineEndHyphen)
	for index, block := range blocks {
		if !strings.Contains(block.Text, hyphen) {
			continue
		}
		text := brokenWordPattern.ReplaceAllStringFunc(block.Text, func(word string) string {
			if isHyphenated[strings.ToLower(strings.Replace(word, hyphen, "-", 1))] {
				return word
			}
			return strings.Replace(word, hyphen, "", 1)
		})
		blocks[index].Text = strings.ReplaceAll(text, hyphen, "-")
	}
}
