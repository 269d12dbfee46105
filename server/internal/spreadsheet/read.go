// Package spreadsheet reads tables from CSV and XLSX files and writes CSV.
package spreadsheet

import (
	"fmt"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"truebite.app/server/internal/apperror"
)

// The limits of one file. MaxRowCount does not count headers and blank rows.
const (
	MaxFileBytes = 5 << 20
	MaxRowCount  = 2000
	// maxPreambleRows is the number of non-blank rows that may precede the header.
	maxPreambleRows = 20
)

var (
	errTooLarge    = newFileError("spreadsheet_too_large", fmt.Sprintf("file exceeds %d bytes, or unpacks to more than %d", MaxFileBytes, maxUnpackedBytes))
	errTooManyRows = newFileError("spreadsheet_too_many_rows", fmt.Sprintf("file has more than %d rows", MaxRowCount))
	errNoHeader    = newFileError("spreadsheet_no_header", "no row names the required columns")
	errUnsupported = newFileError("spreadsheet_unsupported", "file is not CSV or XLSX; save it in one of these formats, without a password")
	errDamaged     = newFileError("spreadsheet_damaged", "file cannot be parsed")
)

// Row is one non-blank row. Number is the row number that a spreadsheet program shows.
type Row struct {
	Number int
	Cells  []string
}

// Table is a header with the rows below it. SheetName is empty for CSV.
type Table struct {
	SheetName string
	Header    []string
	Rows      []Row
}

// HeaderMatcher reports whether cells is the header row of a table.
type HeaderMatcher func(cells []string) bool

// ReadTables returns one table for each visible sheet of content that has a header.
func ReadTables(content []byte, isHeader HeaderMatcher) ([]Table, error) {
	if len(content) > MaxFileBytes {
		return nil, errTooLarge
	}
	switch mediaType := mimetype.Detect(content); {
	case mediaType.Is(mediaTypeXLSX), mediaType.Is("application/zip"):
		return readXLSX(content, isHeader)
	case strings.HasPrefix(mediaType.String(), "text/"):
		return readCSV(content, isHeader)
	default:
		return nil, errUnsupported
	}
}

func newFileError(code, message string) error {
	return apperror.NewFieldError("file", code, message)
}

// tableBuilder collects one sheet's rows as they are read.
type tableBuilder struct {
	Table
	isHeader      HeaderMatcher
	remainingRows int
	preambleCount int
}

// addRow returns errNoHeader or errTooManyRows as soon as the sheet cannot be a valid table.
func (b *tableBuilder) addRow(number int, cells []string) error {
	for index, cell := range cells {
		cells[index] = unescapeFormula(strings.TrimSpace(cell))
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	switch {
	case len(cells) == 0:
	case b.Header == nil && b.isHeader(cells):
		b.Header = cells
	case b.Header == nil:
		if b.preambleCount++; b.preambleCount > maxPreambleRows {
			return errNoHeader
		}
	case slices.Equal(cells, b.Header):
		// Printed and concatenated files repeat their header.
	case len(b.Rows) == b.remainingRows:
		return errTooManyRows
	default:
		b.Rows = append(b.Rows, Row{Number: number, Cells: cells})
	}
	return nil
}
