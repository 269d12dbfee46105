package textextract_test

import (
	"bytes"
	"context"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textextract"
	"truebite.app/server/test/samplefile"
)

func extractBlocks(t *testing.T, content []byte) []textextract.Block {
	t.Helper()
	blocks, err := textextract.Extract(t.Context(), content)
	require.NoError(t, err)
	return blocks
}

func extractTexts(t *testing.T, content []byte) []string {
	t.Helper()
	var texts []string
	for _, block := range extractBlocks(t, content) {
		texts = append(texts, block.Text)
	}
	return texts
}

func assertFailure(t *testing.T, content []byte, expected textextract.Reason) {
	t.Helper()
	_, err := textextract.Extract(t.Context(), content)
	var failure *textextract.Error
	require.ErrorAs(t, err, &failure)
	assert.Equal(t, expected, failure.Reason, failure.Detail)
}

func TestExtractReportsWhyAFileIsUnusable(t *testing.T) {
	encryptedDOCX := slices.Concat(samplefile.BuildLegacyWordFile()[:512], []byte("E\x00n\x00c\x00r\x00y\x00p\x00t\x00e\x00d\x00P\x00a\x00c\x00k\x00a\x00g\x00e\x00"))
	tests := map[string]struct {
		content  []byte
		expected textextract.Reason
	}{
		"empty file":       {nil, textextract.ReasonNoText},
		"only whitespace":  {[]byte(" \n\t\n"), textextract.ReasonNoText},
		"PDF without text": {samplefile.BuildPDF(samplefile.Page{}), textextract.ReasonNoText},
		"locked PDF":       {samplefile.BuildLockedPDF(), textextract.ReasonPasswordProtected},
		"truncated PDF":    {[]byte("%PDF-1.4\n1 0 obj\n<<"), textextract.ReasonDamaged},
		"encrypted DOCX":   {encryptedDOCX, textextract.ReasonPasswordProtected},
		"truncated DOCX":   {samplefile.BuildDOCX(t, "<w:p/>")[:100], textextract.ReasonDamaged},
		"Word 97-2003":     {samplefile.BuildLegacyWordFile(), textextract.ReasonLegacyWord},
		"image":            {[]byte("\x89PNG\r\n\x1a\n\x00\x00"), textextract.ReasonUnsupportedType},
		"RTF":              {[]byte(`{\rtf1\ansi Closing}`), textextract.ReasonUnsupportedType},
		"spreadsheet":      {samplefile.BuildArchive(t, map[string]string{"xl/workbook.xml": "<a/>"}), textextract.ReasonUnsupportedType},
		"one byte too big": {bytes.Repeat([]byte("a"), textextract.MaxFileBytes+1), textextract.ReasonTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) { assertFailure(t, test.content, test.expected) })
	}
}

func TestExtractDoesNotBlameTheFileForACancellation(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := textextract.Extract(ctx, samplefile.BuildPDF(samplefile.Page{{X: 50, Y: 50, Content: "Closing"}}))

	assert.ErrorIs(t, err, context.Canceled)
}
