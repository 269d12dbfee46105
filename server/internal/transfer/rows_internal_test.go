package transfer

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/spreadsheet"
)

const cleanFile = "Statement,Answer,Topic\nThe jalapeño is “mild”.,TRUE,Menu\nA glass is an ice scoop.,FALSE,Bar\n"

var expectedSummaries = []string{"The jalapeño is “mild”.|true|Menu|", "A glass is an ice scoop.|false|Bar|"}

func summarizeRows(t *testing.T, file []byte) []string {
	t.Helper()
	rows, err := parseRows(file, model.English)
	require.NoError(t, err)
	summaries := make([]string, len(rows))
	for index, row := range rows {
		summaries[index] = fmt.Sprintf("%s|%t|%s|%s", row.Question.Statement, row.Question.Answer, row.Question.TopicName, row.Problem)
	}
	return summaries
}

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func buildWorkbook(t testing.TB) []byte {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Notes for the chef"))
	_, err := workbook.NewSheet("Questions")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Questions", "B3", &[]any{"Statement", "Answer", "Topic"}))
	require.NoError(t, workbook.SetSheetRow("Questions", "B4", &[]any{"The jalapeño is “mild”.", true, "Menu"}))
	require.NoError(t, workbook.SetSheetRow("Questions", "B6", &[]any{"A glass is an ice scoop.", 0, "Bar"}))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestFilesAsPeopleSaveThemReadLikeTheCleanFile(t *testing.T) {
	tabSeparated := strings.ReplaceAll(cleanFile, ",", "\t")
	files := map[string]string{
		"clean":                  cleanFile,
		"semicolons":             strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs":                   tabSeparated,
		"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
		"UTF-8 with BOM":         "\ufeff" + cleanFile,
		"Windows-1252":           encodeText(t, charmap.Windows1252, cleanFile),
		"UTF-16 with BOM":        encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), tabSeparated),
		"title above the header": "Harbor Grill, spring menu\n\n" + cleanFile,
		"blank rows":             strings.ReplaceAll(cleanFile, "\n", ",,\n,,,\n\n"),
		"reordered columns":      "TOPIC,Notes,answer (T/F),Question\nMenu,new,yes,The jalapeño is “mild”.\nBar,,F,A glass is an ice scoop.\n",
		"Spanish labels":         "Afirmación;Respuesta;Tema\nThe jalapeño is “mild”.;Verdadero;Menu\nA glass is an ice scoop.;falso;Bar\n",
		"XLSX with a notes tab":  string(buildWorkbook(t)),
	}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, expectedSummaries, summarizeRows(t, []byte(file)))
		})
	}
}

func TestQuoteInsideAnUnquotedCellIsText(t *testing.T) {
	require.Equal(t, []string{`A large pizza is 14" wide.|true|General|`}, summarizeRows(t, []byte("Statement,Answer\nA large pizza is 14\" wide.,1\n")))
}

func TestHiddenSheetIsNotRead(t *testing.T) {
	workbook, err := excelize.OpenReader(bytes.NewReader(buildWorkbook(t)))
	require.NoError(t, err)
	_, err = workbook.NewSheet("Old menu")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Old menu", "A1", &[]any{"Statement", "Answer"}))
	require.NoError(t, workbook.SetSheetRow("Old menu", "A2", &[]any{"We serve oysters.", true}))
	require.NoError(t, workbook.SetSheetVisible("Old menu", false))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	require.Equal(t, expectedSummaries, summarizeRows(t, buffer.Bytes()))
}

func TestRowNumbersMatchTheSpreadsheet(t *testing.T) {
	rows, err := parseRows([]byte("Title\n\nStatement,Answer,Explanation\nOne.,T,\"Two\nlines\"\n\nThree.,F,\n"), model.English)

	require.NoError(t, err)
	require.Equal(t, []int{4, 6}, []int{rows[0].Number, rows[1].Number})
}

func TestInvalidRowNamesItsProblem(t *testing.T) {
	lines := map[Problem]string{
		ProblemStatementMissing:   ",TRUE",
		ProblemStatementTooLong:   strings.Repeat("ñ", 201) + ",TRUE",
		ProblemAnswerInvalid:      "One.,maybe",
		ProblemExplanationTooLong: "One.,TRUE," + strings.Repeat("a", 301),
		ProblemTopicTooLong:       "One.,TRUE,," + strings.Repeat("a", 41),
		ProblemLanguageInvalid:    "One.,TRUE,,,French",
		ProblemTranslationInvalid: "One.,TRUE,,,," + strings.Repeat("a", 201),
		ProblemStatusInvalid:      "One.,TRUE,,,,,,gone",
		ProblemExtraCells:         "One.,TRUE,,,,,,,extra",
		ProblemGarbledText:        "Jalape\ufffdo.,TRUE",
	}
	for expected, line := range lines {
		t.Run(string(expected), func(t *testing.T) {
			rows, err := parseRows([]byte(strings.Join(headersByLanguage[model.English], ",")+"\n"+line), model.English)

			require.NoError(t, err)
			require.Equal(t, expected, rows[0].Problem)
		})
	}
}

func buildArchiveBomb(t *testing.T) string {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "xl/sharedStrings.xml", Method: zip.Deflate, UncompressedSize64: 4 << 30})
	require.NoError(t, errors.Join(err, writer.Close()))
	return archive.String()
}

func TestUnreadableFileNamesItsCause(t *testing.T) {
	cases := map[string]struct{ file, expectedCode string }{
		"no header":       {"One.,TRUE\n", "spreadsheet_no_header"},
		"header only":     {"Statement,Answer\n", "spreadsheet_empty"},
		"repeated column": {"Statement,Question,Answer\nOne.,Two.,T\n", "spreadsheet_repeated_column"},
		"unclosed quote":  {"Statement,Answer\n\"One.,TRUE\nTwo.,FALSE\n", "spreadsheet_unclosed_quote"},
		"2,001 rows":      {"Statement,Answer\n" + strings.Repeat("One.,T\n", 2001), "spreadsheet_too_many_rows"},
		"over 5 MiB":      {strings.Repeat("a", spreadsheet.MaxFileBytes+1), "spreadsheet_too_large"},
		"archive bomb":    {buildArchiveBomb(t), "spreadsheet_too_large"},
		"PDF":             {"%PDF-1.7\n", "spreadsheet_unsupported"},
		"truncated XLSX":  {string(buildWorkbook(t)[:3000]), "spreadsheet_damaged"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := parseRows([]byte(testCase.file), model.English)

			require.ErrorContains(t, err, testCase.expectedCode)
		})
	}
}

func FuzzParseRows(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("Statement;Answer\n\"One\n\"\"two\"\"\";sí\n"))
	f.Add(buildWorkbook(f))
	f.Fuzz(func(t *testing.T, file []byte) {
		rows, err := parseRows(file, model.English)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
		require.LessOrEqual(t, len(rows), spreadsheet.MaxRowCount)
		for _, row := range rows {
			require.True(t, row.Problem != "" || row.Question.Validate() == nil)
		}
	})
}
