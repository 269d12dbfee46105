package textextract_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textextract"
	"truebite.app/server/test/samplefile"
)

func buildRun(text string) string { return "<w:r><w:t>" + text + "</w:t></w:r>" }

func buildParagraph(text string) string { return "<w:p>" + buildRun(text) + "</w:p>" }

func buildCell(properties, text string) string {
	return "<w:tc><w:tcPr>" + properties + "</w:tcPr>" + buildParagraph(text) + "</w:tc>"
}

func buildRow(texts ...string) string {
	var row strings.Builder
	for _, text := range texts {
		row.WriteString(buildCell("", text))
	}
	return "<w:tr>" + row.String() + "</w:tr>"
}

var docxBodyTests = map[string]struct {
	body     string
	expected []string
}{
	"hyperlink stays in its sentence": {
		"<w:p>" + buildRun("Sign ") + "<w:hyperlink>" + buildRun("the log") + "</w:hyperlink>" + buildRun(" &amp; leave.") + "</w:p>",
		[]string{"Sign the log & leave."},
	},
	"tracked changes are applied": {
		"<w:p>" + buildRun("Hold at ") + "<w:del>" + buildRun("130") + "</w:del><w:ins>" + buildRun("135") + "</w:ins></w:p>",
		[]string{"Hold at 135"},
	},
	"hidden text is omitted": {
		"<w:p>" + buildRun("Safe") + "<w:r><w:rPr><w:vanish/></w:rPr><w:t>code 1234</w:t></w:r></w:p>",
		[]string{"Safe"},
	},
	"line break separates items": {
		"<w:p><w:r><w:t>Sweep</w:t><w:br/><w:t>Mop</w:t></w:r></w:p>",
		[]string{"Sweep", "Mop"},
	},
	"text box appears once": {
		"<w:p><w:r><AlternateContent><Choice><w:txbxContent>" + buildParagraph("Hot oil") + "</w:txbxContent></Choice>" +
			"<Fallback><w:txbxContent>" + buildParagraph("Hot oil") + "</w:txbxContent></Fallback></AlternateContent></w:r></w:p>",
		[]string{"Hot oil"},
	},
	"row keeps its column headings": {
		"<w:tbl>" + buildRow("Dish", "Egg", "Fish") + buildRow("Fish pie", "", "X") + "</w:tbl>",
		[]string{"Dish | Egg | Fish", "Dish: Fish pie | Fish: X"},
	},
	"merged cells keep their columns": {
		"<w:tbl>" + buildRow("Menu", "Dish", "Fish") +
			"<w:tr>" + buildCell(`<w:vMerge w:val="restart"/>`, "Lunch") + buildCell("", "Soup") + buildCell("", "No") + "</w:tr>" +
			"<w:tr>" + buildCell("<w:vMerge/>", "") + buildCell("", "Pie") + buildCell("", "Yes") + "</w:tr>" +
			"<w:tr>" + buildCell(`<w:gridSpan w:val="2"/>`, "Specials") + buildCell("", "Ask") + "</w:tr></w:tbl>",
		[]string{"Menu | Dish | Fish", "Menu: Lunch | Dish: Soup | Fish: No", "Menu: Lunch | Dish: Pie | Fish: Yes", "Menu: Specials | Fish: Ask"},
	},
	"first row of data is not a header": {
		"<w:tbl>" + buildRow("Chicken", "165 F", "15 s") + buildRow("Fish", "145 F", "15 s") + "</w:tbl>",
		[]string{"Chicken | 165 F | 15 s", "Fish | 145 F | 15 s"},
	},
}

func TestDOCXBody(t *testing.T) {
	for name, test := range docxBodyTests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, extractTexts(t, samplefile.BuildDOCX(t, test.body)))
		})
	}
}

func TestDOCXIncludesHeadersNotesAndFooters(t *testing.T) {
	content := samplefile.BuildArchive(t, map[string]string{
		"word/document2.xml": samplefile.WrapXML("document", buildParagraph("Body")),
		"word/header1.xml":   samplefile.WrapXML("hdr", buildParagraph("Header")),
		"word/footnotes.xml": samplefile.WrapXML("footnotes", buildParagraph("Footnote")),
		"word/footer1.xml":   samplefile.WrapXML("ftr", buildParagraph("Footer")),
	})

	assert.Equal(t, []string{"Header", "Body", "Footnote", "Footer"}, extractTexts(t, content))
}

func TestDOCXKeepsHeadingsAndPages(t *testing.T) {
	content := samplefile.BuildArchive(t, map[string]string{
		"word/styles.xml": samplefile.WrapXML("styles", `<w:style w:styleId="Titulo1"><w:name w:val="heading 1"/></w:style>`+
			`<w:style w:styleId="Section"><w:basedOn w:val="Titulo1"/></w:style>`),
		"word/document.xml": samplefile.WrapXML("document",
			`<w:p><w:pPr><w:pStyle w:val="Section"/></w:pPr>`+buildRun("Closing")+"</w:p>"+buildParagraph("Lock up.")+
				"<w:p><w:r><w:rPr><w:b/></w:rPr><w:lastRenderedPageBreak/><w:t>Fryers</w:t></w:r></w:p>"+buildParagraph("Drain them.")),
	})

	expected := []textextract.Block{
		{Text: "Closing", Page: 1, HeadingLevel: 1},
		{Text: "Lock up.", Page: 1},
		{Text: "Fryers", Page: 2, HeadingLevel: 2},
		{Text: "Drain them.", Page: 2},
	}
	assert.Equal(t, expected, extractBlocks(t, content))
}

// buildDOCXWithDeclaredSize stores 1,000 bytes under a header that declares another size.
func buildDOCXWithDeclaredSize(t *testing.T, declaredBytes uint64) []byte {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	part, err := writer.CreateRaw(&zip.FileHeader{Name: "word/document.xml", CompressedSize64: 1000, UncompressedSize64: declaredBytes})
	require.NoError(t, err)
	_, err = part.Write(bytes.Repeat([]byte("<a/>"), 250))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

func TestDOCXThatUnpacksToGigabytesIsRefused(t *testing.T) {
	assertFailure(t, buildDOCXWithDeclaredSize(t, 5<<30), textextract.ReasonTooLarge)
}

func TestDOCXThatUnderstatesItsSizeIsRefused(t *testing.T) {
	assertFailure(t, buildDOCXWithDeclaredSize(t, 8), textextract.ReasonDamaged)
}

func TestDeeplyNestedDOCXIsRefused(t *testing.T) {
	assertFailure(t, samplefile.BuildDOCX(t, strings.Repeat("<w:tbl>", 1000)), textextract.ReasonTooLarge)
}

func FuzzDOCX(f *testing.F) {
	for _, test := range docxBodyTests {
		f.Add(test.body)
	}
	f.Fuzz(func(t *testing.T, body string) {
		blocks, err := textextract.Extract(t.Context(), samplefile.BuildDOCX(t, body))
		if err != nil {
			var failure *textextract.Error
			require.ErrorAs(t, err, &failure)
			return
		}
		chunks := textextract.SplitChunks(blocks)
		require.NotEmpty(t, chunks)
		for _, chunk := range chunks {
			require.True(t, utf8.ValidString(chunk.Text))
			require.NotContains(t, chunk.Text, "\x00")
		}
	})
}
