// Package textextract reads the text of PDF, DOCX and TXT files and splits it into chunks.
package textextract

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// MaxFileBytes is the size limit of a document.
	MaxFileBytes = 10 << 20
	// Timeout limits one call of Extract, including the wait for a free PDFium instance.
	Timeout = 2 * time.Minute

	maxTextBytes  = 16 << 20
	maxBlockCount = 200_000
)

// Block is one paragraph, list item, table row or heading.
type Block struct {
	Text string
	// HeadingLevel is 1 for the most prominent heading and 0 for body text.
	HeadingLevel int
	// Page starts at 1. It is 0 when the file does not record pages.
	Page int
	// IsTableRow marks text whose cells must stay in one chunk.
	IsTableRow bool
	// IsTableHeader marks the row that holds the column headings of the rows after it.
	IsTableHeader bool
}

// Extract returns the text of a file in reading order. The format is detected from content.
// A failure caused by the file is an *Error; any other failure may succeed on a retry.
func Extract(ctx context.Context, content []byte) ([]Block, error) {
	if len(content) > MaxFileBytes {
		return nil, newError(ReasonTooLarge, "file has %d bytes, limit is %d", len(content), MaxFileBytes)
	}
	mediaType, err := DetectMediaType(content)
	if err != nil {
		return nil, err
	}

	readCtx, cancel := context.WithTimeout(ctx, Timeout)
	defer cancel()
	blocks, err := readBlocks(readCtx, mediaType, content)
	switch {
	case ctx.Err() != nil:
		return nil, fmt.Errorf("extract text: %w", ctx.Err())
	case errors.Is(readCtx.Err(), context.DeadlineExceeded):
		return nil, newError(ReasonTooLarge, "extraction exceeded the timeout of %s", Timeout)
	case err != nil:
		return nil, err
	}
	return normalizeBlocks(blocks)
}

func readBlocks(ctx context.Context, mediaType string, content []byte) ([]Block, error) {
	switch mediaType {
	case MediaTypePDF:
		return readPDF(ctx, content)
	case MediaTypeDOCX:
		return readDOCX(content)
	default:
		return readText(content)
	}
}

// normalizeBlocks cleans each block, drops the empty ones and enforces the text limits.
func normalizeBlocks(blocks []Block) ([]Block, error) {
	if len(blocks) > maxBlockCount {
		return nil, newError(ReasonTooLarge, "file has more than %d paragraphs", maxBlockCount)
	}
	normalized := make([]Block, 0, len(blocks))
	byteCount, hasWords := 0, false
	for _, block := range blocks {
		if byteCount += len(block.Text); byteCount > maxTextBytes {
			return nil, newError(ReasonTooLarge, "text exceeds %d bytes", maxTextBytes)
		}
		if key, value, isPair := strings.Cut(block.Text, pairSeparator); isPair && block.IsTableRow {
			block.Text = strings.TrimSpace(normalizeText(key) + pairSeparator + normalizeText(value))
		} else {
			block.Text = normalizeText(block.Text)
		}
		if strings.ContainsFunc(block.Text, isAlphanumeric) {
			normalized = append(normalized, block)
			hasWords = hasWords || strings.ContainsFunc(block.Text, unicode.IsLetter)
		}
	}
	if !hasWords {
		return nil, newError(ReasonNoText, "No readable text")
	}
	rankHeadings(normalized)
	return normalized, nil
}

// rankHeadings renumbers the heading levels that a file uses as 1, 2, 3 and so on.
func rankHeadings(blocks []Block) {
	isUsed := map[int]bool{0: true}
	for _, block := range blocks {
		isUsed[block.HeadingLevel] = true
	}
	levels := slices.Sorted(maps.Keys(isUsed))
	for index, block := range blocks {
		blocks[index].HeadingLevel, _ = slices.BinarySearch(levels, block.HeadingLevel)
	}
}

// NFKC would expand these too, but it also rewrites "½" and "º", which recipes depend on.
var ligatureReplacer = strings.NewReplacer("ﬀ", "ff", "ﬁ", "fi", "ﬂ", "fl", "ﬃ", "ffi", "ﬄ", "ffl", "ﬅ", "st", "ﬆ", "st")

// normalizeText collapses whitespace and removes characters that have no glyph. PostgreSQL rejects NUL.
func normalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return ' '
		case !unicode.IsGraphic(character), character == unicode.ReplacementChar:
			return -1
		default:
			return character
		}
	}, text)
	return norm.NFC.String(ligatureReplacer.Replace(strings.Join(strings.Fields(visibleText), " ")))
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

func countWords(text string) int {
	wordCount := 0
	for range strings.FieldsSeq(text) {
		wordCount++
	}
	return wordCount
}
