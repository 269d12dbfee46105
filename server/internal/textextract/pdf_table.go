package textextract

import (
	"math"
	"slices"
	"strings"
)

// pdfTable assigns text to the columns of a header line by its horizontal position.
type pdfTable struct {
	header pdfLine
	rows   []pdfRow
}

type pdfRow struct {
	cells [][]string
	page  int
	// lastColumn and lastBox locate the text that was added last.
	lastColumn int
	lastBox    box
}

// readPDFTable reads the table whose header is lines[0] and returns its rows and line count.
// It returns no rows when lines[0] is not a header. A table continues across pages.
func readPDFTable(lines []pdfLine, isHeading func(pdfLine) bool) ([]Block, int) {
	table := pdfTable{header: lines[0]}
	columnHeadings := table.header.listCells()
	if len(columnHeadings) > maxColumnCount || !isHeaderRow(columnHeadings, table.header.font.isBold) {
		return nil, 0
	}
	lineCount := 1
	for _, line := range lines[1:] {
		if isHeading(line) && line.font.size > table.header.font.size || !table.fitsColumns(line) {
			break
		}
		lineCount++
		if !slices.Equal(line.listCells(), columnHeadings) {
			table.addLine(line)
		}
	}

	blocks := []Block{{Text: table.header.getText(), Page: table.header.page, IsTableRow: true}}
	hasFullRow := false
	for _, row := range table.rows {
		cells, filledCount := make([]string, len(row.cells)), 0
		for index, texts := range row.cells {
			cells[index] = joinPDFLines(texts)
			filledCount += min(len(texts), 1)
		}
		text := strings.Join(cells, " ")
		if filledCount > 1 {
			text, hasFullRow = formatRow(columnHeadings, cells), true
		}
		blocks = append(blocks, Block{Text: text, Page: row.page, IsTableRow: true})
	}
	if !hasFullRow {
		return nil, 0
	}
	return blocks, lineCount
}

// fitsColumns reports whether no segment of line runs under two column headings.
func (t *pdfTable) fitsColumns(line pdfLine) bool {
	for _, segment := range line.segments {
		coveredCount := 0
		for _, heading := range t.header.segments {
			if measureHorizontalGap(heading.box, segment.box) < 0 {
				coveredCount++
			}
		}
		if coveredCount > 1 {
			return false
		}
	}
	return true
}

// addLine starts a row where the text moves back to an earlier column or skips a line within one.
func (t *pdfTable) addLine(line pdfLine) {
	for _, segment := range line.segments {
		column := t.findColumn(segment.box)
		if len(t.rows) == 0 || !t.rows[len(t.rows)-1].isContinuedBy(line, column, segment.box) {
			t.rows = append(t.rows, pdfRow{cells: make([][]string, len(t.header.segments)), page: line.page})
		}
		row := &t.rows[len(t.rows)-1]
		row.cells[column] = append(row.cells[column], segment.getText())
		row.lastColumn, row.lastBox = column, segment.box
	}
}

func (r pdfRow) isContinuedBy(line pdfLine, column int, position box) bool {
	if line.page != r.page || column < r.lastColumn {
		return false
	}
	// A later cell starts beside the row, and a wrapped cell continues directly below its last line.
	gap := r.lastBox.bottom - position.top
	if column > r.lastColumn {
		return gap < 0
	}
	startsFullRow := column == 0 && len(line.segments) > 1 && gap > position.getHeight()/4
	return gap < position.getHeight()/2 && !startsFullRow
}

func (t *pdfTable) findColumn(position box) int {
	nearestColumn, nearestGap := 0, math.Inf(1)
	for column, heading := range t.header.segments {
		if gap := measureHorizontalGap(heading.box, position); gap < nearestGap {
			nearestColumn, nearestGap = column, gap
		}
	}
	return nearestColumn
}

// measureHorizontalGap is negative when the boxes overlap horizontally.
func measureHorizontalGap(first, second box) float64 {
	return max(first.left, second.left) - min(first.right, second.right)
}
