package textextract

import (
	"math"
	"slices"
)

// maxCellLines tells a wrapped table cell from a column of a two-column page.
const maxCellLines = 8

// mergeWrappedRows joins the lines of each table row into one line with a segment for each cell.
// Word processors and browsers draw a table cell by cell, so a wrapped cell breaks its row into several lines.
func mergeWrappedRows(lines []pdfLine) []pdfLine {
	var mergedLines []pdfLine
	for len(lines) > 0 {
		row, lineCount := readWrappedRow(lines)
		mergedLines, lines = append(mergedLines, row), lines[lineCount:]
	}
	return mergedLines
}

// readWrappedRow returns the row that starts at lines[0] and its line count, or else lines[0] alone.
func readWrappedRow(lines []pdfLine) (row pdfLine, lineCount int) {
	row = lines[0]
	row.segments = slices.Clone(row.segments)
	cellLineCount := 1
	for lineCount = 1; lineCount < len(lines) && len(row.segments) <= maxColumnCount; lineCount++ {
		line := lines[lineCount]
		segments, cell := line.segments, &row.segments[len(row.segments)-1]
		if continuesLastCell(row, line) {
			if cellLineCount++; cellLineCount > maxCellLines {
				return lines[0], 1
			}
			cell.words, cell.box = slices.Concat(cell.words, segments[0].words), cell.box.union(segments[0].box)
			segments = segments[1:]
		} else if !startsNextCell(row, line) {
			break
		}
		if len(segments) > 0 {
			row.segments, cellLineCount = append(row.segments, segments...), 1
		}
		row.box = row.box.union(line.box)
	}
	if len(row.segments) < 2 || !areCellsAligned(row.segments[0].box, row.segments[1].box, lines[0].box.getHeight()) {
		return lines[0], 1
	}
	return row, lineCount
}

func continuesLastCell(row, line pdfLine) bool {
	cellCount, next := len(row.segments), line.segments[0].box
	cell := row.segments[cellCount-1].box
	isInColumn := measureHorizontalGap(cell, next) < 0 && (cellCount == 1 || next.left > row.segments[cellCount-2].box.right)
	return isInColumn && line.font.size == row.font.size && measureVerticalGap(cell, next) < next.getHeight()/2
}

// startsNextCell allows the first line of a taller cell to lie above the cells before it.
func startsNextCell(row, line pdfLine) bool {
	next := line.segments[0].box
	isRightOfRow := next.left > row.segments[len(row.segments)-1].box.right
	return isRightOfRow && next.top > row.box.bottom && next.bottom-row.box.top < next.getHeight()*maxCellLines/2
}

// areCellsAligned reports whether two cells share their top or their middle. If they do not,
// the first one has taken in text from above the row.
func areCellsAligned(first, second box, lineHeight float64) bool {
	tolerance := lineHeight / 3
	middleOffset := (first.top + first.bottom - second.top - second.bottom) / 2
	isSingleLine := first.getHeight() < lineHeight+tolerance
	return math.Abs(first.top-second.top) < tolerance || math.Abs(middleOffset) < tolerance ||
		isSingleLine && measureVerticalGap(first, second) < 0
}
