package samplefile

import (
	"archive/zip"
	"bytes"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildDOCX returns a DOCX file whose main part has the given body XML.
func BuildDOCX(t testing.TB, body string) []byte {
	t.Helper()
	return BuildArchive(t, map[string]string{"word/document.xml": WrapXML("document", "<w:body>"+body+"</w:body>")})
}

// WrapXML puts content in a root element that declares the WordprocessingML namespace.
func WrapXML(rootName, content string) string {
	return `<w:` + rootName + ` xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">` + content + `</w:` + rootName + `>`
}

// BuildArchive returns a ZIP archive of the given file contents by name.
func BuildArchive(t testing.TB, files map[string]string) []byte {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, name := range slices.Sorted(maps.Keys(files)) {
		file, err := writer.Create(name)
		require.NoError(t, err)
		_, err = file.Write([]byte(files[name]))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

// BuildLegacyWordFile returns the start of a Word 97-2003 file: an OLE header and a root entry with Word's class id.
func BuildLegacyWordFile() []byte {
	const sectorBytes, classIDOffset = 512, 80
	file := make([]byte, 4*sectorBytes)
	copy(file, "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1")
	copy(file[24:], "\x3e\x00\x03\x00\xfe\xff\x09\x00")
	copy(file[sectorBytes+classIDOffset:], "\x06\x09\x02\x00\x00\x00\x00\x00\xc0\x00\x00\x00\x00\x00\x00\x46")
	return file
}
