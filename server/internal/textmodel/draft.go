package textmodel

import (
	"context"
	"errors"
	"fmt"
)

const (
	// maxDraftsPerPassage keeps one reply within maxReplyTokens.
	maxDraftsPerPassage = 5
	// maxTopicCount keeps the topic list within the context.
	maxTopicCount = 30
)

const draftInstructions = `You write true/false quiz questions that train restaurant staff on the passage.
Write %d true and %d false statements, each about a different fact, in the language of the passage.
Return fewer if the passage lacks facts that staff need. Reply with "drafts", a list of:
"excerpt": the sentence of the passage that decides the statement, copied exactly;
"statement": one self-contained sentence under 200 characters; a false one changes one detail and stays plausible;
"answer": whether the statement is true;
"explanation": the correct fact, under 300 characters;
"topic": one of "topics" if it fits, otherwise a new name of one or two words.`

type draftInput struct {
	Passage passageInput `json:"passage"`
	Topics  []string     `json:"topics,omitempty"`
}

type draftReply struct {
	Drafts []struct {
		Excerpt     string `json:"excerpt"`
		Statement   string `json:"statement"`
		Answer      bool   `json:"answer"`
		Explanation string `json:"explanation"`
		Topic       string `json:"topic"`
	} `json:"drafts"`
}

// DraftQuestions implements TextModel with one completion per passage, so any request fits the
// context. A passage whose reply is refused or invalid is skipped, unless no draft results at all.
func (c *Client) DraftQuestions(ctx context.Context, request DraftRequest) ([]Draft, error) {
	var drafts []Draft
	var replyErr error
	for index := 0; index < len(request.Passages) && len(drafts) < request.Count; index++ {
		passageDrafts, err := c.draftFromPassage(ctx, request, index, len(drafts))
		if errors.Is(err, ErrUnavailable) {
			return nil, err
		}
		replyErr = errors.Join(replyErr, err)
		drafts = append(drafts, passageDrafts...)
	}
	if len(drafts) == 0 {
		return nil, replyErr
	}
	return drafts, nil
}

// draftFromPassage requests one passage's share of the drafts that remain after draftedCount.
func (c *Client) draftFromPassage(ctx context.Context, request DraftRequest, index, draftedCount int) ([]Draft, error) {
	remainingPassageCount := len(request.Passages) - index
	count := min(maxDraftsPerPassage, (request.Count-draftedCount+remainingPassageCount-1)/remainingPassageCount)
	// The odd statement alternates between true and false across passages.
	falseCount := (count + draftedCount%2) / 2

	instructions := fmt.Sprintf(draftInstructions, count-falseCount, falseCount)
	reply, err := requestCompletion[draftReply](ctx, c, instructions, draftInput{
		Passage: newPassageInput(request.Passages[index]),
		Topics:  request.Topics[:min(len(request.Topics), maxTopicCount)],
	})
	if err != nil {
		return nil, err
	}
	var drafts []Draft
	for _, draft := range reply.Drafts[:min(len(reply.Drafts), count)] {
		drafts = append(drafts, Draft{
			Statement:    draft.Statement,
			Answer:       draft.Answer,
			Explanation:  draft.Explanation,
			Topic:        draft.Topic,
			Excerpt:      draft.Excerpt,
			PassageIndex: index,
		})
	}
	return drafts, nil
}
