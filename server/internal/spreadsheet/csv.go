package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"truebite.app/server/internal/textextract"
)

const delimiters = ",;\t|"

// readCSV uses the first delimiter that yields a header row.
func readCSV(content []byte, isHeader HeaderMatcher) ([]Table, error) {
	text, err := textextract.DecodeText(content)
	if err != nil {
		return nil, errDamaged
	}
	for _, delimiter := range delimiters {
		table, err := readDelimited(text, delimiter, isHeader)
		if errors.Is(err, errNoHeader) {
			continue
		}
		if err != nil {
			return nil, err
		}
		return []Table{table}, checkQuotes(text, delimiter)
	}
	return nil, errNoHeader
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	// Trimming would swallow the empty cells of a tab-separated row.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func readDelimited(text string, delimiter rune, isHeader HeaderMatcher) (Table, error) {
	reader := newCSVReader(text, delimiter)
	// A quote inside an unquoted cell, as in `12" pizza`, is text.
	reader.LazyQuotes = true
	builder := tableBuilder{isHeader: isHeader, remainingRows: MaxRowCount}
	embeddedLineCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Table{}, errDamaged
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line - embeddedLineCount
		embeddedLineCount += strings.Count(strings.Join(cells, ""), "\n")
		if err := builder.addRow(rowNumber, cells); err != nil {
			return Table{}, err
		}
	}
	if builder.Header == nil {
		return Table{}, errNoHeader
	}
	return builder.Table, nil
}

// checkQuotes refuses a quoted cell that is not closed properly, because it swallows the rows after it.
func checkQuotes(text string, delimiter rune) error {
	reader := newCSVReader(text, delimiter)
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newFileError("spreadsheet_unclosed_quote", fmt.Sprintf("line %d has a quoted cell that is not closed", parseError.StartLine))
		}
	}
}
