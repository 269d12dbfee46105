package textmodel

import "context"

const answerInstructions = `You answer a restaurant employee's question using only the numbered passages.
If no passage states the answer, set "answered" to false. Never use outside knowledge and never guess.
Otherwise set "answered" to true and fill in:
"passage": the number of the passage that states the answer;
"excerpt": the sentence of that passage that states it, copied exactly;
"answer": at most three short sentences, in the language of the question.`

type numberedPassageInput struct {
	Number int `json:"number"`
	passageInput
}

type answerInput struct {
	Passages []numberedPassageInput `json:"passages"`
	Question string                 `json:"question"`
}

type answerReply struct {
	Answered bool   `json:"answered"`
	Passage  int    `json:"passage"`
	Excerpt  string `json:"excerpt"`
	Answer   string `json:"answer"`
}

// AnswerQuestion implements TextModel. It omits trailing passages that exceed the context.
func (c *Client) AnswerQuestion(ctx context.Context, request AnswerRequest) (Answer, error) {
	input := answerInput{Question: request.Question}
	byteCount := 0
	for index, passage := range request.Passages {
		numbered := numberedPassageInput{Number: index + 1, passageInput: newPassageInput(passage)}
		byteCount += len(numbered.Text)
		if byteCount > maxPassageBytes {
			break
		}
		input.Passages = append(input.Passages, numbered)
	}
	reply, err := requestCompletion[answerReply](ctx, c, answerInstructions, input)
	if err != nil || !reply.Answered {
		return Answer{}, err
	}
	return Answer{Answered: true, Text: reply.Answer, Excerpt: reply.Excerpt, PassageIndex: reply.Passage - 1}, nil
}
