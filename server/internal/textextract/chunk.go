package textextract

import (
	"regexp"
	"slices"
	"strings"
)

const (
	// MaxChunkWords limits a chunk of prose. Only a single longer table row exceeds it.
	MaxChunkWords = 230
	// HeadingSeparator joins the levels of Chunk.Heading.
	HeadingSeparator = " › "

	maxRowWords     = 400
	maxWordRunes    = 60
	maxHeadingDepth = 3
	maxHeadingBytes = 200
)

var sentenceEndPattern = regexp.MustCompile(`[.!?]["”)]?$`)

// Chunk is a passage from one page of a document.
type Chunk struct {
	// Heading is the path of the headings above the passage, outermost first.
	Heading string
	// Page starts at 1. It is 0 when the file does not record pages.
	Page int
	// Text has one line for each subheading, paragraph, list item or table row.
	Text string
}

// SplitChunks groups blocks into passages that never cross a page. A section is split only
// if it exceeds MaxChunkWords, and short sections are merged. A continued table repeats its header.
func SplitChunks(blocks []Block) []Chunk {
	var chunks []Chunk
	var headings []Block
	var lines []string
	var tableHeader string
	page, wordCount := 0, 0
	endChunk := func() {
		if len(lines) > 0 {
			chunks = append(chunks, Chunk{Heading: formatHeadingPath(headings), Page: page, Text: strings.Join(lines, "\n")})
		}
		lines, wordCount = nil, 0
	}

	for index, block := range blocks {
		if !block.IsTableRow || block.IsTableHeader {
			tableHeader = ""
		}
		if opensSection(block, blocks[index+1:]) {
			endChunk()
			headings = slices.DeleteFunc(headings, func(heading Block) bool { return heading.HeadingLevel >= block.HeadingLevel })
			headings = append(headings, block)
			continue
		}
		for _, line := range splitBlock(block) {
			lineWordCount := countWords(line)
			if block.Page != page || wordCount+lineWordCount > MaxChunkWords {
				endChunk()
			}
			if len(lines) == 0 && tableHeader != "" {
				lines, wordCount = []string{tableHeader}, countWords(tableHeader)
			}
			lines, page, wordCount = append(lines, line), block.Page, wordCount+lineWordCount
		}
		if block.IsTableHeader && len(block.Text) <= maxHeadingBytes {
			tableHeader = block.Text
		}
	}
	endChunk()
	return mergeSections(chunks)
}

// opensSection reports whether block is a heading with content under it. Any other heading is kept as text.
func opensSection(block Block, followingBlocks []Block) bool {
	if block.HeadingLevel == 0 || len(block.Text) > maxHeadingBytes || len(followingBlocks) == 0 {
		return false
	}
	nextLevel := followingBlocks[0].HeadingLevel
	return nextLevel == 0 || nextLevel > block.HeadingLevel
}

func formatHeadingPath(headings []Block) string {
	var texts []string
	for _, heading := range headings[max(0, len(headings)-maxHeadingDepth):] {
		texts = append(texts, heading.Text)
	}
	return strings.Join(texts, HeadingSeparator)
}

// splitBlock cuts a block that is too long for one chunk, after a sentence where it can.
func splitBlock(block Block) []string {
	words := splitWords(block.Text)
	if block.IsTableRow && len(words) <= maxRowWords {
		return []string{block.Text}
	}
	var parts []string
	for len(words) > 0 {
		endIndex := len(words)
		if endIndex > MaxChunkWords {
			endIndex = findSentenceEnd(words[:MaxChunkWords])
		}
		parts, words = append(parts, strings.Join(words[:endIndex], " ")), words[endIndex:]
	}
	return parts
}

// findSentenceEnd returns the index after the last sentence that ends in the second half of words, or else len(words).
func findSentenceEnd(words []string) int {
	for index := len(words); index > len(words)/2; index-- {
		if sentenceEndPattern.MatchString(words[index-1]) {
			return index
		}
	}
	return len(words)
}

// splitWords also cuts text without spaces, so that the word limit bounds the size of a chunk.
func splitWords(text string) []string {
	var words []string
	for word := range strings.FieldsSeq(text) {
		if len(word) <= maxWordRunes {
			words = append(words, word)
			continue
		}
		for part := range slices.Chunk([]rune(word), maxWordRunes) {
			words = append(words, string(part))
		}
	}
	return words
}
