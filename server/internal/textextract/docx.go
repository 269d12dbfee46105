package textextract

import (
	"strconv"
	"strings"
)

const (
	// Word for the web names the main part document2.xml.
	mainPartPrefix = "word/document"
	// maxColumnCount is Word's own limit, rounded up.
	maxColumnCount = 64
)

// docxReader turns the paragraphs and tables of a DOCX part into blocks.
type docxReader struct {
	styles docxStyles
	// page is 0 when Word recorded no page breaks in the part.
	page int
	// rowByteCount bounds the text that repeating column headings and merged cells can produce.
	rowByteCount int
}

func readDOCX(content []byte) ([]Block, error) {
	archive, err := openDOCX(content)
	if err != nil {
		return nil, err
	}
	stylesPart, err := archive.parseParts("word/styles")
	if err != nil {
		return nil, err
	}

	reader := docxReader{styles: newDOCXStyles(stylesPart)}
	var blocks []Block
	for _, prefix := range []string{"word/header", mainPartPrefix, "word/footnotes", "word/endnotes", "word/footer"} {
		parts, err := archive.parseParts(prefix)
		if err != nil {
			return nil, err
		}
		reader.page = min(len(parts.findAll("lastRenderedPageBreak")), 1)
		blocks = append(blocks, reader.readContainer(parts)...)
	}
	if reader.rowByteCount > maxTextBytes {
		return nil, newError(ReasonTooLarge, "table text exceeds %d bytes", maxTextBytes)
	}
	return blocks, nil
}

func (r *docxReader) readContainer(container *element) []Block {
	var blocks []Block
	for _, child := range container.findAll("p", "tbl") {
		if child.name == "tbl" {
			blocks = append(blocks, r.readTable(child)...)
		} else {
			blocks = append(blocks, r.readParagraph(child)...)
		}
	}
	return blocks
}

// readParagraph returns one block for each line of paragraph, followed by its text boxes.
func (r *docxReader) readParagraph(paragraph *element) []Block {
	var blocks, textBoxBlocks []Block
	var line strings.Builder
	headingLevel, isStyleBold := r.styles.getHeadingLevel(paragraph), r.styles.isBold(paragraph)
	isListItem := paragraph.find("pPr", "numPr") != nil
	page, isLineBold := r.page, true

	endLine := func() {
		block := Block{Text: line.String(), Page: page, HeadingLevel: headingLevel}
		if headingLevel == 0 && isLineBold && !isListItem && isHeadingText(block.Text) && !listMarkerPattern.MatchString(block.Text) {
			block.HeadingLevel = inferredHeadingLevel
		}
		blocks = append(blocks, block)
		line.Reset()
		page, isLineBold = r.page, true
	}
	for _, run := range paragraph.findAll("r") {
		if run.find("rPr", "vanish").isEnabled() {
			continue
		}
		for _, content := range run.findAll("t", "tab", "noBreakHyphen", "sym", "br", "cr", "lastRenderedPageBreak", "txbxContent") {
			switch content.name {
			case "t":
				line.WriteString(content.text)
				isLineBold = isLineBold && isBoldRun(run, isStyleBold)
			case "tab":
				line.WriteByte(' ')
			case "noBreakHyphen":
				line.WriteByte('-')
			case "sym":
				// A symbol font has no Unicode text, and in a table a symbol is nearly always a mark.
				line.WriteString("•")
			case "br", "cr":
				endLine()
			case "lastRenderedPageBreak":
				if r.page++; line.Len() == 0 {
					page = r.page
				}
			case "txbxContent":
				textBoxBlocks = append(textBoxBlocks, r.readContainer(content)...)
			}
		}
	}
	endLine()
	return append(blocks, textBoxBlocks...)
}

// isBoldRun reports whether run is bold or has no visible text.
func isBoldRun(run *element, isStyleBold bool) bool {
	if text := run.find("t"); text == nil || strings.TrimSpace(text.text) == "" {
		return true
	}
	if bold := run.find("rPr", "b"); bold != nil {
		return bold.isEnabled()
	}
	return isStyleBold
}

// readTable returns one block for each row. A row of one cell is a frame around ordinary paragraphs.
func (r *docxReader) readTable(table *element) []Block {
	var blocks []Block
	var columnHeadings, previousCells []string
	for _, row := range table.findAll("tr") {
		if r.rowByteCount > maxTextBytes {
			break
		}
		if len(row.findAll("tc")) == 1 {
			blocks = append(blocks, r.readContainer(row)...)
			continue
		}
		cells := r.readCells(row, previousCells)
		text := formatRow(columnHeadings, cells)
		r.rowByteCount += len(text)
		blocks = append(blocks, Block{Text: text, Page: r.page, IsTableRow: true})
		if previousCells == nil && isHeaderRow(cells, isMarkedAsHeader(row)) {
			columnHeadings, blocks[len(blocks)-1].IsTableHeader = cells, true
		}
		previousCells = cells
	}
	return blocks
}

// readCells returns the text of row by grid column. A vertically merged cell repeats the cell above it.
func (r *docxReader) readCells(row *element, previousCells []string) []string {
	startPage, endPage := r.page, r.page
	cells := make([]string, parseColumnCount(row.find("trPr", "gridBefore")))
	for _, cell := range row.findAll("tc") {
		// Word repeats a page break in every cell of the row that it falls in.
		r.page = startPage
		var texts []string
		for _, block := range r.readContainer(cell) {
			texts = append(texts, block.Text)
		}
		endPage = max(endPage, r.page)

		text := strings.Join(texts, " ")
		if merge := cell.find("tcPr", "vMerge"); merge != nil && merge.value != "restart" && len(cells) < len(previousCells) {
			text = previousCells[len(cells)]
		}
		cells = append(cells, text)
		for span := parseColumnCount(cell.find("tcPr", "gridSpan")); span > 1 && len(cells) < maxColumnCount; span-- {
			cells = append(cells, "")
		}
	}
	r.page = endPage
	return cells
}

func parseColumnCount(property *element) int {
	columnCount, err := strconv.Atoi(property.getValue())
	if err != nil {
		return 0
	}
	return min(max(columnCount, 0), maxColumnCount)
}

// isMarkedAsHeader reports whether row repeats on each page or is entirely bold.
func isMarkedAsHeader(row *element) bool {
	if row.find("trPr", "tblHeader").isEnabled() {
		return true
	}
	for _, run := range row.findAll("r") {
		if !isBoldRun(run, false) {
			return false
		}
	}
	return true
}
