package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"strings"
)

// CSVContentType is the media type of WriteCSV's result.
const CSVContentType = "text/csv; charset=utf-8"

// formulaPrefixes are the characters that make a spreadsheet program evaluate a cell.
const formulaPrefixes = "=+-@\t\r"

// WriteCSV encodes rows so that Excel reads them as UTF-8 and evaluates no cell.
func WriteCSV(rows [][]string) ([]byte, error) {
	output := bytes.NewBufferString("\ufeff")
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	for _, row := range rows {
		escaped := make([]string, len(row))
		for index, cell := range row {
			escaped[index] = escapeFormula(cell)
		}
		if err := writer.Write(escaped); err != nil {
			return nil, err
		}
	}
	writer.Flush()
	return output.Bytes(), writer.Error()
}

func isFormula(cell string) bool {
	return strings.IndexAny(strings.TrimLeft(cell, "'"), formulaPrefixes) == 0
}

func escapeFormula(cell string) string {
	if isFormula(cell) {
		return "'" + cell
	}
	return cell
}

// unescapeFormula reverses escapeFormula, so that an exported file imports unchanged.
func unescapeFormula(cell string) string {
	if isFormula(cell) {
		return strings.TrimPrefix(cell, "'")
	}
	return cell
}
