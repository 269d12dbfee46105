// Package samplefile builds small PDF and DOCX files for tests.
package samplefile

import (
	"bytes"
	"cmp"
	"fmt"
	"strings"
)

// Text is one string drawn on a PDF page, in points from the top left corner.
type Text struct {
	X, Y    int
	Content string
	// Size defaults to 10.
	Size   int
	IsBold bool
}

// Page is the content of a PDF page in drawing order.
type Page []Text

const pageHeight = 792

var pdfStringReplacer = strings.NewReplacer(`\`, `\\`, "(", `\(`, ")", `\)`)

// BuildPDF returns a PDF that draws ASCII text in Helvetica.
func BuildPDF(pages ...Page) []byte {
	return buildPDF("", pages)
}

// BuildLockedPDF returns a PDF that the empty password does not open.
func BuildLockedPDF() []byte {
	hash := strings.Repeat("ab", 32)
	trailer := fmt.Sprintf("/ID [<01><01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <%s> /U <%s> >>", hash, hash)
	return buildPDF(trailer, []Page{{}})
}

func buildPDF(trailerEntries string, pages []Page) []byte {
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>",
	}
	var pageReferences []string
	for _, page := range pages {
		stream := buildContentStream(page)
		objects = append(objects,
			fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(stream), stream),
			fmt.Sprintf("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 %d] /Contents %d 0 R "+
				"/Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>", pageHeight, len(objects)+1))
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", len(objects)))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Count %d /Kids [%s] >>", len(pages), strings.Join(pageReferences, " "))

	file := bytes.NewBufferString("%PDF-1.4\n")
	var crossReferences strings.Builder
	for index, object := range objects {
		fmt.Fprintf(&crossReferences, "%010d 00000 n \n", file.Len())
		fmt.Fprintf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(file, "xref\n0 %[1]d\n0000000000 65535 f \n%[2]strailer\n<< /Size %[1]d /Root 1 0 R %[3]s >>\nstartxref\n%[4]d\n%%%%EOF\n",
		len(objects)+1, crossReferences.String(), trailerEntries, file.Len())
	return file.Bytes()
}

func buildContentStream(page Page) string {
	var stream strings.Builder
	for _, text := range page {
		font := "Regular"
		if text.IsBold {
			font = "Bold"
		}
		fmt.Fprintf(&stream, "BT /%s %d Tf %d %d Td (%s) Tj ET\n",
			font, cmp.Or(text.Size, 10), text.X, pageHeight-text.Y, pdfStringReplacer.Replace(text.Content))
	}
	return stream.String()
}
