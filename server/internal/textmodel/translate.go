package textmodel

import (
	"context"
	"fmt"
)

const translateInstructions = `You translate a true/false quiz question for restaurant staff into %s.
Keep the meaning, numbers, units and names exactly; a false statement stays false.
Reply with "statement", under 200 characters, and "explanation", under 300 characters.`

var languageNames = map[string]string{"en": "English", "es": "Latin American Spanish"}

// TranslateQuestion implements TextModel.
func (c *Client) TranslateQuestion(ctx context.Context, question QuestionText, language string) (QuestionText, error) {
	languageName, isSupported := languageNames[language]
	if !isSupported {
		return QuestionText{}, fmt.Errorf("language %q is not supported", language)
	}
	return requestCompletion[QuestionText](ctx, c, fmt.Sprintf(translateInstructions, languageName), question)
}
