package retrieval

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/kljensen/snowball/english"
	"github.com/kljensen/snowball/spanish"
	"golang.org/x/text/unicode/norm"

	"truebite.app/server/internal/model"
)

// Letters and digits form separate words, so "165F" matches "165 °F". The length
// bound keeps index entries small.
var wordPattern = regexp.MustCompile(`\pL{1,40}|\pN{1,40}`)

var stopWords = map[model.Language][]string{
	model.English: strings.Fields(`a about after again all also am an and any anyone anything are as at be because been
		before being but by can cant could d did didn didnt do does doesn doesnt doing don dont for from get gets getting
		go goes going gonna got had has have having he her here him his how i if im in into is isn isnt it its ive just
		ll m many may me might much must my need needs no not of off ok okay on or our out please re really s say says
		shall she should so some somebody someone something still supposed t than that the their them then there these
		they theyre this those to too up us ve very want wants was we were what whats when where which while who whos why
		will with won would you your actually already another anybody anymore arent else even ever everyone gotta hes
		now other others shes shouldnt thats theres thing things wanna wasnt way wheres without wont yet youre`),
	model.Spanish: strings.Fields(`a al algo alguien algun alguna antes cada como con cual cuales cuando cuanta cuantas
		cuanto cuantos de debe debemos deben debo del desde despues donde e el ella en entre es esa ese eso esta estan
		estar este esto estoy ha hace hacer hago hasta hay la las le les lo los mas me mi mis muy necesito no nos o para
		pero podemos por porque puede pueden puedo que quien se ser si sin sobre son su sus te tenemos tener tengo tiene
		tienen tu un una uno y ya yo`),
}

// SplitWords returns the words of text in lower case, without accents or punctuation.
func SplitWords(text string) []string {
	return wordPattern.FindAllString(strings.Map(foldRune, norm.NFKD.String(text)), -1)
}

func foldRune(character rune) rune {
	if unicode.Is(unicode.Mn, character) {
		return -1
	}
	return unicode.ToLower(character)
}

// stem is a word's root under one language's stemmer.
type stem struct {
	language model.Language
	text     string
}

// phrase is a sequence of stems that match consecutive words.
type phrase []stem

func stemWord(word string, language model.Language) stem {
	if language == model.English {
		return stem{language, english.Stem(word, true)}
	}
	// The Spanish stemmer recognises this suffix only with its accent.
	if root, hasSuffix := strings.CutSuffix(word, "cion"); hasSuffix {
		word = root + "ción"
	}
	return stem{language, spanish.Stem(word, true)}
}

func stemPhrase(words []string, language model.Language) phrase {
	stems := make(phrase, len(words))
	for index, word := range words {
		stems[index] = stemWord(word, language)
	}
	return stems
}

func isStopWord(word string, language model.Language) bool {
	return slices.Contains(stopWords[language], word)
}

// DetectLanguage returns the language of text, or English when its words do not tell.
func DetectLanguage(text string) model.Language {
	return detectLanguages(SplitWords(text))[0]
}

// detectLanguages returns the language with more stop words among words, or both on a tie.
func detectLanguages(words []string) []model.Language {
	counts := map[model.Language]int{}
	for _, word := range words {
		for language := range stopWords {
			if isStopWord(word, language) {
				counts[language]++
			}
		}
	}
	highestCount := max(counts[model.English], counts[model.Spanish])
	return slices.DeleteFunc([]model.Language{model.English, model.Spanish}, func(language model.Language) bool {
		return counts[language] < highestCount
	})
}
