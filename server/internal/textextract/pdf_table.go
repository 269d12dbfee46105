package textextract

import (
	"math"
	"slices"
)

// maxSampledRows is the number of lines below a header that are checked for a column without a heading.
const maxSampledRows = 10

// pdfHeader holds the heading and position of each column of a table, from left to right.
type pdfHeader []pdfSegment

// readPDFTable returns one block for each line of the table whose header is lines[0], or none
// when that is not a header. Cells are assigned to columns by position, also on later pages.
func readPDFTable(lines []pdfLine, bodyFont pdfFont) []Block {
	first := lines[0]
	if len(first.segments) > maxColumnCount || !isHeaderRow(first.listCells(), first.font.isBold) {
		return nil
	}
	sampledRows := lines[1:min(len(lines), maxSampledRows)]
	if index := slices.IndexFunc(sampledRows, func(line pdfLine) bool { return endsTable(line, first, bodyFont) }); index >= 0 {
		sampledRows = sampledRows[:index]
	}
	header := pdfHeader(first.segments).withRowNameColumn(sampledRows)
	if !slices.ContainsFunc(sampledRows, func(line pdfLine) bool { return len(line.segments) > 1 && header.fitsLine(line) }) {
		return nil
	}

	var blocks []Block
	for _, line := range lines {
		if endsTable(line, first, bodyFont) || !header.fitsLine(line) {
			break
		}
		block := Block{Text: line.getText(), Page: line.page, IsTableRow: true, IsTableHeader: line.getText() == first.getText()}
		if len(line.segments) > 1 && !block.IsTableHeader {
			block.Text = header.formatLine(line)
		}
		blocks = append(blocks, block)
	}
	return blocks
}

// endsTable reports whether line is a section heading or the header of another table.
func endsTable(line, headerLine pdfLine, bodyFont pdfFont) bool {
	if len(line.segments) > 1 {
		return line.font.isBold && line.getText() != headerLine.getText() && isHeaderRow(line.listCells(), false)
	}
	return line.font.size > headerLine.font.size && isHeading(line, bodyFont)
}

// withRowNameColumn adds a first column without a heading when rows start left of every heading,
// as in an allergen chart with an empty corner cell.
func (h pdfHeader) withRowNameColumn(rows []pdfLine) pdfHeader {
	var rowNames []box
	for _, row := range rows {
		if len(row.segments) < 2 {
			continue
		}
		if row.segments[0].box.right >= h[0].box.left {
			return h
		}
		rowNames = append(rowNames, row.segments[0].box)
	}
	if len(rowNames) == 0 {
		return h
	}
	column := rowNames[0]
	for _, rowName := range rowNames {
		column = column.union(rowName)
	}
	return append(pdfHeader{{box: column}}, h...)
}

// fitsLine reports whether each segment of line lies in a column of its own and under one heading at most.
func (h pdfHeader) fitsLine(line pdfLine) bool {
	previousColumn := -1
	for _, segment := range line.segments {
		column, coveredCount := h.findColumn(segment.box), 0
		for _, heading := range h {
			if measureHorizontalGap(heading.box, segment.box) < 0 {
				coveredCount++
			}
		}
		if column == previousColumn || coveredCount > 1 {
			return false
		}
		previousColumn = column
	}
	return true
}

func (h pdfHeader) formatLine(line pdfLine) string {
	cells := make([]string, len(h))
	for _, segment := range line.segments {
		cells[h.findColumn(segment.box)] = segment.getText()
	}
	return formatRow(pdfLine{segments: h}.listCells(), cells)
}

func (h pdfHeader) findColumn(position box) int {
	nearestColumn, nearestGap := 0, math.Inf(1)
	for column, heading := range h {
		if gap := measureHorizontalGap(heading.box, position); gap < nearestGap {
			nearestColumn, nearestGap = column, gap
		}
	}
	return nearestColumn
}
