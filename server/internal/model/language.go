package model

// Language is a supported ISO 639-1 code.
type Language string

// The supported languages.
const (
	English Language = "en"
	Spanish Language = "es"
)

// selectText returns translated when the reader's language differs from the
// original's and a translation exists, and original otherwise.
func selectText(original, translated string, originalLanguage, readerLanguage Language) string {
	if readerLanguage != originalLanguage && translated != "" {
		return translated
	}
	return original
}
