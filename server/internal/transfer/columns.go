package transfer

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

// column identifies a column of the question format by its position in an exported file.
type column int

const (
	columnStatement column = iota
	columnAnswer
	columnExplanation
	columnTopic
	columnLanguage
	columnTranslatedStatement
	columnTranslatedExplanation
	columnStatus
)

var headersByLanguage = map[model.Language][]string{
	model.English: {"Statement", "Answer", "Explanation", "Topic", "Language", "Translated statement", "Translated explanation", "Status"},
	model.Spanish: {"Afirmación", "Respuesta", "Explicación", "Tema", "Idioma", "Afirmación traducida", "Explicación traducida", "Estado"},
}

// The keys of the following maps are results of foldLabel.
var (
	columnsByLabel = buildColumnsByLabel(map[string]column{
		"question": columnStatement, "questiontext": columnStatement, "pregunta": columnStatement, "enunciado": columnStatement,
		"correctanswer": columnAnswer, "truefalse": columnAnswer, "trueorfalse": columnAnswer, "tf": columnAnswer,
		"respuestacorrecta": columnAnswer, "verdaderofalso": columnAnswer, "verdaderoofalso": columnAnswer, "vf": columnAnswer,
		"why": columnExplanation, "reason": columnExplanation, "feedback": columnExplanation,
		"category": columnTopic, "subject": columnTopic, "categoria": columnTopic,
		"translation": columnTranslatedStatement, "traduccion": columnTranslatedStatement,
	})
	answersByLabel = map[string]bool{
		"true": true, "t": true, "yes": true, "y": true, "1": true, "verdadero": true, "verdadera": true, "v": true, "si": true, "cierto": true,
		"false": false, "f": false, "no": false, "n": false, "0": false, "falso": false, "falsa": false,
	}
	languagesByLabel = map[string]model.Language{
		"en": model.English, "english": model.English, "ingles": model.English,
		"es": model.Spanish, "spanish": model.Spanish, "espanol": model.Spanish,
	}
	statusesByLabel = map[string]model.QuestionStatus{
		"": model.QuestionApproved, "approved": model.QuestionApproved, "aprobada": model.QuestionApproved,
		"draft": model.QuestionDraft, "borrador": model.QuestionDraft,
	}
)

func buildColumnsByLabel(aliases map[string]column) map[string]column {
	for _, headers := range headersByLanguage {
		for index, header := range headers {
			aliases[foldLabel(header)] = column(index)
		}
	}
	return aliases
}

// foldLabel keeps only the letters and digits of label, in lower case and without accents.
func foldLabel(label string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKD.String(label))
}

// findColumn ignores a remark in parentheses, as in "Answer (TRUE/FALSE)".
func findColumn(headerCell string) (column, bool) {
	label, _, _ := strings.Cut(headerCell, "(")
	found, isKnown := columnsByLabel[foldLabel(label)]
	return found, isKnown
}

func isQuestionHeader(cells []string) bool {
	hasColumn := func(expected column) bool {
		return slices.ContainsFunc(cells, func(cell string) bool {
			found, isKnown := findColumn(cell)
			return isKnown && found == expected
		})
	}
	return hasColumn(columnStatement) && hasColumn(columnAnswer)
}

// layout maps each column of a table to its cell index.
type layout struct {
	cellIndexes map[column]int
	width       int
}

func parseLayout(header []string) (layout, error) {
	parsed := layout{cellIndexes: map[column]int{}, width: len(header)}
	for index, cell := range header {
		found, isKnown := findColumn(cell)
		if !isKnown {
			continue
		}
		if _, isRepeated := parsed.cellIndexes[found]; isRepeated {
			return layout{}, apperror.NewFieldError("file", "spreadsheet_repeated_column", "the header has two columns for "+headersByLanguage[model.English][found])
		}
		parsed.cellIndexes[found] = index
	}
	return parsed, nil
}

func (l layout) getCell(cells []string, target column) string {
	index, exists := l.cellIndexes[target]
	if !exists || index >= len(cells) {
		return ""
	}
	return cells[index]
}
