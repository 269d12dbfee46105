package textmodelfake

import (
	"context"
	"strings"

	"truebite.app/server/internal/textmodel"
)

// maxAnswerSentenceCount is the cited sentence and those that follow it.
const maxAnswerSentenceCount = 2

// AnswerQuestion quotes the sentence that shares the most words with the question. Only a passage
// that holds more than half of the question's words, its document name and heading included, answers.
func (m *Model) AnswerQuestion(ctx context.Context, request textmodel.AnswerRequest) (textmodel.Answer, error) {
	if err := m.simulateFailure(ctx); err != nil {
		return textmodel.Answer{}, err
	}
	stems := extractStems(request.Question)
	var answer textmodel.Answer
	bestMatchCount := -1
	for passageIndex, passage := range request.Passages {
		if 2*countMatches(stems, passage.DocumentName+" "+passage.Heading+" "+passage.Text) <= len(stems) {
			continue
		}
		sentences := splitSentences(passage.Text)
		for index, sentence := range sentences {
			if matchCount := countMatches(stems, sentence); matchCount > bestMatchCount {
				bestMatchCount = matchCount
				answer = textmodel.Answer{
					Answered:     true,
					Text:         joinSentences(sentences[index:min(len(sentences), index+maxAnswerSentenceCount)]),
					Excerpt:      sentence,
					PassageIndex: passageIndex,
				}
			}
		}
	}
	return answer, nil
}

// joinSentences joins sentences into prose, adding the full stop that list items lack.
func joinSentences(sentences []string) string {
	terminated := make([]string, len(sentences))
	for index, sentence := range sentences {
		terminated[index] = sentence
		if strings.TrimRight(sentence, ".!?:") == sentence {
			terminated[index] += "."
		}
	}
	return removeEmphasis(strings.Join(terminated, " "))
}
