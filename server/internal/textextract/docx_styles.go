package textextract

import (
	"strconv"
	"strings"
)

const (
	// maxStyleDepth ends a cycle of styles based on each other.
	maxStyleDepth = 10
	// bodyOutlineLevel is the outlineLvl value of body text; headings have 0 to 8.
	bodyOutlineLevel = 9
)

// docxStyles maps a style id to its definition.
type docxStyles map[string]*element

func newDOCXStyles(stylesPart *element) docxStyles {
	styles := docxStyles{}
	for _, style := range stylesPart.findAll("style") {
		styles[style.value] = style
	}
	return styles
}

// listAncestors returns the style of paragraph followed by the styles that it is based on.
func (s docxStyles) listAncestors(paragraph *element) []*element {
	var ancestors []*element
	style := s[paragraph.find("pPr", "pStyle").getValue()]
	for style != nil && len(ancestors) < maxStyleDepth {
		ancestors = append(ancestors, style)
		style = s[style.find("basedOn").getValue()]
	}
	return ancestors
}

// getHeadingLevel returns 1 for a title, 2 to 10 for Word's headings 1 to 9, and 0 for body text.
// Word stores built-in style names in English whatever the user's language.
func (s docxStyles) getHeadingLevel(paragraph *element) int {
	for _, source := range append([]*element{paragraph}, s.listAncestors(paragraph)...) {
		name := strings.ToLower(source.find("name").getValue())
		if name == "title" {
			return 1
		}
		if number, err := strconv.Atoi(strings.TrimPrefix(name, "heading ")); err == nil && strings.HasPrefix(name, "heading ") {
			return max(number, 0) + 1
		}
		if level, err := strconv.Atoi(source.find("pPr", "outlineLvl").getValue()); err == nil {
			if level < 0 || level >= bodyOutlineLevel {
				return 0
			}
			return level + 2
		}
	}
	return 0
}

// isBold reports whether the style of paragraph makes its text bold.
func (s docxStyles) isBold(paragraph *element) bool {
	for _, style := range s.listAncestors(paragraph) {
		if bold := style.find("rPr", "b"); bold != nil {
			return bold.isEnabled()
		}
	}
	return false
}
