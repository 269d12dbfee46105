package textextract

import "strings"

// box is a rectangle in points.
type box struct{ left, right, bottom, top float64 }

func (b box) union(other box) box {
	return box{min(b.left, other.left), max(b.right, other.right), min(b.bottom, other.bottom), max(b.top, other.top)}
}

func (b box) getHeight() float64 { return b.top - b.bottom }

// isLeftOf reports whether other is further right on the same line of text.
func (b box) isLeftOf(other box) bool {
	verticalOverlap := min(b.top, other.top) - max(b.bottom, other.bottom)
	return other.left > b.left && verticalOverlap > min(b.getHeight(), other.getHeight())/2
}

type pdfWord struct {
	text           string
	box            box
	characterIndex int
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

func (s pdfSegment) getText() string { return strings.Join(s.words, " ") }

type pdfLine struct {
	segments []pdfSegment
	box      box
	font     pdfFont
	page     int
	// The indexes of the first characters of the line's first and last words.
	firstCharacterIndex, lastCharacterIndex int
}

func (l pdfLine) listCells() []string {
	cells := make([]string, len(l.segments))
	for index, segment := range l.segments {
		cells[index] = segment.getText()
	}
	return cells
}

func (l pdfLine) getText() string { return strings.Join(l.listCells(), cellSeparator) }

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
		if followsListMarker || !isCellGap(previous.box, word.box) {
			last := &line.segments[len(line.segments)-1]
			last.words, last.box = append(last.words, word.text), last.box.union(word.box)
		} else {
			line.segments = append(line.segments, segment)
		}
		line.box, line.lastCharacterIndex = line.box.union(word.box), word.characterIndex
	}
	return lines
}

// isCellGap reports whether two words are more than a line height apart.
// The narrower side of a box stands for its height, because column headings are often rotated.
func isCellGap(previous, next box) bool {
	lineHeight := next.getHeight()
	if width := next.right - next.left; lineHeight > 2*width && previous.getHeight() > 2*(previous.right-previous.left) {
		lineHeight = width
	}
	return next.left-previous.right > lineHeight
}
