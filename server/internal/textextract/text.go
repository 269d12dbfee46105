package textextract

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const maxHeadingWords = 14

var (
	lineBreakReplacer      = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\f", "\n", "\ufeff", "")
	markdownHeadingPattern = regexp.MustCompile(`^(#{1,6})\s+(.+)`)
	markdownRulePattern    = regexp.MustCompile(`^\|?(\s*:?-{2,}:?\s*\|)+(\s*:?-{2,}:?)?$`)
	underlinePattern       = regexp.MustCompile(`^(={3,}|-{3,})$`)
	listMarkerPattern      = regexp.MustCompile(`^([-*–•·▪◦●○■□☐☑✓➢\p{Co}]|\(?(\d{1,2}|[a-z])[.)])([\s\p{Z}]|$)`)
)

// readText reads plain text. It understands Markdown headings and tables, tab-separated
// rows, underlined or upper-case headings, and paragraphs wrapped at a fixed width.
func readText(content []byte) ([]Block, error) {
	text, err := DecodeText(content)
	if err != nil {
		return nil, newError(ReasonDamaged, "decode text: %v", err)
	}
	if strings.Count(text, "\n") > 2*maxBlockCount {
		return nil, newError(ReasonTooLarge, "file has more than %d lines", 2*maxBlockCount)
	}

	var blocks []Block
	var lines []string
	for line := range strings.SplitSeq(strings.ReplaceAll(text, "\u00a0", " ")+"\n", "\n") {
		// A line of tabs is an empty table row, which does not end its table.
		if strings.TrimSpace(line) != "" || strings.Contains(line, "\t\t") {
			lines = append(lines, line)
			continue
		}
		blocks = append(blocks, parseTextLines(lines)...)
		lines = nil
	}
	return blocks, nil
}

// DecodeText converts a text file to UTF-8 with LF line breaks and no byte order mark.
func DecodeText(content []byte) (string, error) {
	// The charset and mimetype packages judge by the first 1,024 bytes only, which corrupts later accents.
	encodingWithoutMark := unicodeencoding.UTF8
	if !utf8.Valid(content) {
		encodingWithoutMark = charmap.Windows1252
	}
	text, _, err := transform.Bytes(unicodeencoding.BOMOverride(encodingWithoutMark.NewDecoder()), content)
	return lineBreakReplacer.Replace(string(text)), err
}

// parseTextLines turns a run of non-blank lines into blocks.
func parseTextLines(lines []string) []Block {
	var blocks []Block
	for len(lines) > 0 {
		lineCount := 1
		line := strings.TrimSpace(lines[0])
		match := markdownHeadingPattern.FindStringSubmatch(line)
		switch {
		case match != nil:
			blocks = append(blocks, Block{Text: match[2], HeadingLevel: len(match[1])})
		case len(lines) > 1 && len(splitCells(lines[0])) > 1 && len(splitCells(lines[1])) > 1:
			var rows []Block
			rows, lineCount = parseTextTable(lines)
			blocks = append(blocks, rows...)
		case len(lines) > 1 && underlinePattern.MatchString(strings.TrimSpace(lines[1])) && isHeadingText(line) && !strings.Contains(line, ": "):
			blocks = append(blocks, Block{Text: line, HeadingLevel: 1})
		case len(blocks) == 0 && isHeadingText(line) && isUpperCase(line):
			blocks = append(blocks, Block{Text: line, HeadingLevel: inferredHeadingLevel})
		default:
			for lineCount < len(lines) && startsWithLowerCase(lines[lineCount]) && len(splitCells(lines[lineCount])) == 1 {
				lineCount++
			}
			blocks = append(blocks, Block{Text: strings.Join(lines[:lineCount], " ")})
		}
		lines = lines[lineCount:]
	}
	return blocks
}

// parseTextTable reads the table that starts at lines[0] and returns its rows and line count.
func parseTextTable(lines []string) (rows []Block, lineCount int) {
	var columnHeadings []string
	for _, line := range lines {
		cells := splitCells(line)
		if len(cells) < 2 {
			break
		}
		rows = append(rows, Block{Text: formatRow(columnHeadings, cells), IsTableRow: true})
		if lineCount == 0 && isHeaderRow(cells, markdownRulePattern.MatchString(strings.TrimSpace(lines[1]))) {
			columnHeadings, rows[0].IsTableHeader = cells, true
		}
		if markdownRulePattern.MatchString(strings.TrimSpace(line)) {
			rows = rows[:len(rows)-1]
		}
		lineCount++
	}
	return rows, lineCount
}

// splitCells splits a line at vertical bars or tabs. A tab after a list marker is indentation.
func splitCells(line string) []string {
	trimmedLine := strings.TrimSpace(line)
	switch {
	case strings.Contains(trimmedLine, "|"):
		return strings.Split(strings.TrimSuffix(strings.TrimPrefix(trimmedLine, "|"), "|"), "|")
	case (trimmedLine == "" || strings.Contains(trimmedLine, "\t")) && !listMarkerPattern.MatchString(trimmedLine):
		return strings.Split(line, "\t")
	default:
		return []string{line}
	}
}

// inferredHeadingLevel ranks a heading known only by its bold or upper-case text below the declared ones.
const inferredHeadingLevel = 10

// isHeadingText reports whether text is short enough for a heading and is not a sentence.
func isHeadingText(text string) bool {
	text = strings.TrimSpace(text)
	return countWords(text) <= maxHeadingWords && strings.ContainsFunc(text, unicode.IsLetter) && !strings.HasSuffix(text, ".")
}

func isUpperCase(text string) bool {
	return strings.ContainsFunc(text, unicode.IsUpper) && !strings.ContainsFunc(text, unicode.IsLower) && !listMarkerPattern.MatchString(text)
}

// startsWithLowerCase reports whether line continues a sentence, unlike the list item "a. Rinse".
func startsWithLowerCase(line string) bool {
	line = strings.TrimSpace(line)
	firstCharacter, _ := utf8.DecodeRuneInString(line)
	return unicode.IsLower(firstCharacter) && !listMarkerPattern.MatchString(line)
}
