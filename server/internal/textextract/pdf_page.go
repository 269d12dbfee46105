package textextract

import (
	"math"
	"regexp"
	"slices"
	"unicode"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// lineEndHyphen is the character that PDFium puts in place of a hyphen at the end of a line.
const lineEndHyphen = '\x02'

// maskedCharacter stands for a line-end hyphen or an unmapped glyph in the result of FPDFText_GetText.
const maskedCharacter = '\ufffe'

var boldFontPattern = regexp.MustCompile(`(?i)bold|black|heavy|demi|CMBX`)

// pdfTextPage reads words from a page. Each WebAssembly call is slow next to the work it does,
// so it asks for positions once a word and for fonts once a line.
type pdfTextPage struct {
	instance pdfium.Pdfium
	handle   references.FPDF_TEXTPAGE
	rotation enums.FPDF_PAGE_ROTATION
}

func readPDFLines(instance pdfium.Pdfium, pageIndex requests.PageByIndex) ([]pdfLine, error) {
	page := requests.Page{ByIndex: &pageIndex}
	rotation, err := instance.FPDFPage_GetRotation(&requests.FPDFPage_GetRotation{Page: page})
	if err != nil {
		return nil, err
	}
	loaded, err := instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return nil, err
	}
	textPage := pdfTextPage{instance: instance, handle: loaded.TextPage, rotation: rotation.PageRotation}
	words, err := textPage.readWords()
	if err != nil {
		return nil, err
	}
	lines := groupWordsIntoLines(words)
	for index := range lines {
		lines[index].page = pageIndex.Index + 1
		if lines[index].font, err = textPage.readLineFont(lines[index]); err != nil {
			return nil, err
		}
	}
	_, err = instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return lines, err
}

// readCharacters returns one rune for each of PDFium's character indexes.
func (p pdfTextPage) readCharacters() ([]rune, error) {
	counted, err := p.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: p.handle})
	if err != nil || counted.Count <= 0 {
		return nil, err
	}
	whole, err := p.instance.FPDFText_GetText(&requests.FPDFText_GetText{TextPage: p.handle, Count: counted.Count})
	if err != nil {
		return nil, err
	}
	if characters := []rune(whole.Text); len(characters) == counted.Count && !slices.Contains(characters, maskedCharacter) {
		return characters, nil
	}

	// The bulk call has dropped or masked characters that the layout needs.
	characters := make([]rune, counted.Count)
	for index := range characters {
		response, err := p.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: p.handle, Index: index})
		if err != nil {
			return nil, err
		}
		characters[index] = rune(response.Unicode)
	}
	return characters, nil
}

func (p pdfTextPage) readWords() ([]pdfWord, error) {
	characters, err := p.readCharacters()
	if err != nil {
		return nil, err
	}
	var words []pdfWord
	startIndex := 0
	for index, character := range append(characters, ' ') {
		endIndex := index
		if character == lineEndHyphen {
			endIndex++
		} else if !unicode.IsSpace(character) {
			continue
		}
		if endIndex > startIndex {
			word, err := p.locateWord(string(characters[startIndex:endIndex]), startIndex, endIndex-1)
			if err != nil {
				return nil, err
			}
			words = append(words, word)
		}
		startIndex = index + 1
	}
	return words, nil
}

func (p pdfTextPage) locateWord(text string, firstIndex, lastIndex int) (pdfWord, error) {
	firstBox, err := p.readBox(firstIndex)
	if err != nil {
		return pdfWord{}, err
	}
	lastBox, err := p.readBox(lastIndex)
	lineHeight := max(firstBox.getHeight(), firstBox.right-firstBox.left)
	return pdfWord{text: text, box: firstBox.union(lastBox), characterIndex: firstIndex, lineHeight: lineHeight}, err
}

// readBox returns the font-high box of a character as it is displayed, with y growing upwards.
func (p pdfTextPage) readBox(index int) (box, error) {
	response, err := p.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: p.handle, Index: index})
	if err != nil {
		return box{}, err
	}
	rect := response.Rect
	result := box{left: float64(rect.Left), right: float64(rect.Right), bottom: float64(rect.Bottom), top: float64(rect.Top)}
	for range p.rotation {
		result = box{left: result.bottom, right: result.top, bottom: -result.right, top: -result.left}
	}
	return result, nil
}

// readLineFont returns the font of the first word. It is bold only if the last word is too,
// so that a bold lead-in does not make a heading of the line.
func (p pdfTextPage) readLineFont(line pdfLine) (pdfFont, error) {
	first, err := p.readFont(line.firstCharacterIndex)
	if err != nil {
		return pdfFont{}, err
	}
	last, err := p.readFont(line.lastCharacterIndex)
	return pdfFont{size: first.size, isBold: first.isBold && last.isBold}, err
}

func (p pdfTextPage) readFont(index int) (pdfFont, error) {
	size, err := p.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: p.handle, Index: index})
	if err != nil {
		return pdfFont{}, err
	}
	transform, err := p.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: p.handle, Index: index})
	if err != nil {
		return pdfFont{}, err
	}
	scale := math.Hypot(float64(transform.Matrix.C), float64(transform.Matrix.D))
	// PDFium reports an error for a font without a name, which counts as regular.
	info, err := p.instance.FPDFText_GetFontInfo(&requests.FPDFText_GetFontInfo{TextPage: p.handle, Index: index})
	return pdfFont{size: math.Round(size.FontSize * scale), isBold: err == nil && boldFontPattern.MatchString(info.FontName)}, nil
}
