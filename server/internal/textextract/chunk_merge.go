package textextract

import (
	"slices"
	"strings"
)

// mergeSections joins consecutive chunks of one page while they fit MaxChunkWords, so that
// short sections, such as the dishes of a menu, keep their context. A merged chunk has the
// headings that its sections share; their other headings become lines of its text.
func mergeSections(sections []Chunk) []Chunk {
	var chunks []Chunk
	for startIndex := 0; startIndex < len(sections); {
		merged := sections[startIndex]
		endIndex := startIndex + 1
		for ; endIndex < len(sections) && sections[endIndex].Page == merged.Page; endIndex++ {
			candidate := joinSections(sections[startIndex : endIndex+1])
			if countWords(candidate.Text) > MaxChunkWords {
				break
			}
			merged = candidate
		}
		chunks, startIndex = append(chunks, merged), endIndex
	}
	return chunks
}

func joinSections(sections []Chunk) Chunk {
	sharedPath := splitHeadingPath(sections[0].Heading)
	for _, section := range sections {
		sharedPath = sharedPath[:countSharedLevels(sharedPath, splitHeadingPath(section.Heading))]
	}
	var lines []string
	previousPath := sharedPath
	for _, section := range sections {
		path := splitHeadingPath(section.Heading)
		lines = slices.Concat(lines, path[countSharedLevels(previousPath, path):], []string{section.Text})
		previousPath = path
	}
	return Chunk{Heading: strings.Join(sharedPath, HeadingSeparator), Page: sections[0].Page, Text: strings.Join(lines, "\n")}
}

func splitHeadingPath(heading string) []string {
	if heading == "" {
		return nil
	}
	return strings.Split(heading, HeadingSeparator)
}

func countSharedLevels(first, second []string) int {
	count := 0
	for count < min(len(first), len(second)) && first[count] == second[count] {
		count++
	}
	return count
}
