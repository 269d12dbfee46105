package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"slices"

	"github.com/xuri/excelize/v2"
)

const (
	mediaTypeXLSX    = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	maxUnpackedBytes = 30 << 20
	maxColumnCount   = 100
)

func readXLSX(content []byte, isHeader HeaderMatcher) ([]Table, error) {
	if err := checkUnpackedSize(content); err != nil {
		return nil, err
	}
	// With equal limits, excelize writes no temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, errDamaged
	}
	defer func() { _ = workbook.Close() }()
	if workbook.SheetCount == 0 {
		return nil, errUnsupported
	}

	var tables []Table
	remainingRows := MaxRowCount
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheetName); err == nil && !isVisible {
			continue
		}
		builder := tableBuilder{Table: Table{SheetName: sheetName}, isHeader: isHeader, remainingRows: remainingRows}
		if err := readSheet(workbook, &builder); err != nil && !errors.Is(err, errNoHeader) {
			return nil, err
		}
		if builder.Header != nil {
			tables = append(tables, builder.Table)
			remainingRows -= len(builder.Rows)
		}
	}
	if len(tables) == 0 {
		return nil, errNoHeader
	}
	return tables, nil
}

// checkUnpackedSize gives an oversized archive its own error; excelize's is not distinguishable.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamaged
	}
	var totalBytes uint64
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > maxUnpackedBytes-totalBytes {
			return errTooLarge
		}
		totalBytes += entry.UncompressedSize64
	}
	return nil
}

func readSheet(workbook *excelize.File, builder *tableBuilder) error {
	rows, err := workbook.Rows(builder.SheetName)
	if _, isChartSheet := errors.AsType[excelize.ErrSheetNotExist](err); isChartSheet {
		return errNoHeader
	}
	if err != nil {
		return errDamaged
	}
	defer func() { _ = rows.Close() }()
	for rowNumber := 1; rowNumber <= excelize.TotalRows && rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return errDamaged
		}
		if err := builder.addRow(rowNumber, slices.Clone(cells[:min(len(cells), maxColumnCount)])); err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return errDamaged
	}
	return nil
}
