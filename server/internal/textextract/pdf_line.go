package textextract

// box is a rectangle in points.
type box struct{ left, right, bottom, top float64 }

func (b box) union(other box) box {
	return box{min(b.left, other.left), max(b.right, other.right), min(b.bottom, other.bottom), max(b.top, other.top)}
}

func (b box) getHeight() float64 { return b.top - b.bottom }

// isLeftOf reports whether other is further right on the same line of text.
func (b box) isLeftOf(other box) bool {
	return other.left > b.left && -measureVerticalGap(b, other) > min(b.getHeight(), other.getHeight())/2
}

// measureHorizontalGap is negative when the boxes overlap horizontally.
func measureHorizontalGap(first, second box) float64 {
	return max(first.left, second.left) - min(first.right, second.right)
}

// measureVerticalGap is negative when the boxes overlap vertically.
func measureVerticalGap(first, second box) float64 {
	return max(first.bottom, second.bottom) - min(first.top, second.top)
}

type pdfWord struct {
	text           string
	box            box
	characterIndex int
	// lineHeight is the longer side of the first character, which also holds for a rotated column heading.
	lineHeight float64
}

type pdfFont struct {
	size   float64
	isBold bool
}

// pdfSegment is the text between two wide gaps of a line: a table cell, or else the whole line.
type pdfSegment struct {
	words []string
	box   box
}

func (s pdfSegment) getText() string { return joinPDFLines(s.words) }

type pdfLine struct {
	segments []pdfSegment
	box      box
	font     pdfFont
	page     int
	// The indexes of the first characters of the line's first and last words, a list marker aside.
	firstCharacterIndex, lastCharacterIndex int
}

func (l pdfLine) listCells() []string {
	cells := make([]string, len(l.segments))
	for index, segment := range l.segments {
		cells[index] = segment.getText()
	}
	return cells
}

func (l pdfLine) getText() string { return formatRow(nil, l.listCells()) }

// groupWordsIntoLines keeps the order in which the file draws its text, which follows its columns.
func groupWordsIntoLines(words []pdfWord) []pdfLine {
	var lines []pdfLine
	for index, word := range words {
		segment := pdfSegment{words: []string{word.text}, box: word.box}
		if index == 0 || !words[index-1].box.isLeftOf(word.box) {
			lines = append(lines, pdfLine{
				segments: []pdfSegment{segment}, box: word.box,
				firstCharacterIndex: word.characterIndex, lastCharacterIndex: word.characterIndex,
			})
			continue
		}
		line, previous := &lines[len(lines)-1], words[index-1]
		followsListMarker := previous.characterIndex == line.firstCharacterIndex && listMarkerPattern.MatchString(previous.text)
		if followsListMarker {
			line.firstCharacterIndex = word.characterIndex
		}
		if followsListMarker || !isCellGap(previous, word) {
			last := &line.segments[len(line.segments)-1]
			last.words, last.box = append(last.words, word.text), last.box.union(word.box)
		} else {
			line.segments = append(line.segments, segment)
		}
		line.box, line.lastCharacterIndex = line.box.union(word.box), word.characterIndex
	}
	return lines
}

// cellGapRatio lies between a space, about a quarter of the line height, and the padding of two table cells.
const cellGapRatio = 0.6

// isCellGap reports whether two words of a line are in different table cells.
func isCellGap(previous, next pdfWord) bool {
	return next.box.left-previous.box.right > min(previous.lineHeight, next.lineHeight)*cellGapRatio
}
