package textextract

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	brokenWordPattern     = regexp.MustCompile(`(\pL+)\x02(\pL+)`)
	hyphenatedWordPattern = regexp.MustCompile(`\pL+-\pL+`)
)

// repairBrokenWords joins the words that a line end split. The hyphen stays in a word
// that has one elsewhere in the document, such as "cross-contamination".
func repairBrokenWords(blocks []Block) {
	isHyphenated := map[string]bool{}
	for _, block := range blocks {
		if strings.Contains(block.Text, "-") {
			for _, word := range hyphenatedWordPattern.FindAllString(block.Text, -1) {
				isHyphenated[strings.ToLower(word)] = true
			}
		}
	}
	hyphen := string(lineEndHyphen)
	for index, block := range blocks {
		if !strings.Contains(block.Text, hyphen) {
			continue
		}
		text := brokenWordPattern.ReplaceAllStringFunc(block.Text, func(word string) string {
			if isHyphenated[strings.ToLower(strings.Replace(word, hyphen, "-", 1))] {
				return word
			}
			return strings.Replace(word, hyphen, "", 1)
		})
		blocks[index].Text = strings.ReplaceAll(text, hyphen, "-")
	}
}

// ligatureFragments lists common word fragments for each ligature, with "_" in its place.
var ligatureFragments = []struct {
	letters   string
	fragments []string
}{
	{"ff", []string{"o_er", "co_ee", "sta_", "stu_", "di_er", "e_ect", "bu_", "pu_", "sa_ron", "wa_l", "mu_in", "tru_l", "flu_y"}},
	{"fi", []string{"_rst", "_sh ", "_nish", "_lter", "_nal", "speci_", "certi_", "con_rm"}},
	{"fl", []string{"_avo", "_our ", "_oor", "_ame", "_esh"}},
	{"ft", []string{"a_er ", "cra_", "so_", "shi_", "le_ ", "o_en"}},
	{"ti", []string{"a_on", "c_on", "un_l", "_me ", "sani_z"}},
	{"tt", []string{"be_er", "bu_er", "le_uce", "li_le", "bo_le", "cu_ing"}},
}

// unmappedGlyphPattern matches a word with a control character. PDFium returns the font's
// own code for a glyph that the file does not map to Unicode, which is usually a ligature.
var unmappedGlyphPattern = regexp.MustCompile(`\pL*[\x01-\x08\x0e-\x1f]\pL*`)

// restoreLigatures fills in the unmapped glyphs that complete a known fragment.
func restoreLigatures(blocks []Block) {
	for index, block := range blocks {
		if strings.ContainsFunc(block.Text, unicode.IsControl) {
			blocks[index].Text = unmappedGlyphPattern.ReplaceAllStringFunc(block.Text, restoreLigature)
		}
	}
}

func restoreLigature(word string) string {
	index := strings.IndexFunc(word, unicode.IsControl)
	before, after := word[:index], word[index+1:]
	template := strings.ToLower(before + "_" + after + " ")
	for _, ligature := range ligatureFragments {
		if slices.ContainsFunc(ligature.fragments, func(fragment string) bool { return strings.Contains(template, fragment) }) {
			return before + ligature.letters + after
		}
	}
	return word
}
