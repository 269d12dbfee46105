package document

import (
	"strings"
	"unicode/utf8"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textmodel"
)

const (
	// MaxDraftCount limits the drafts of one request.
	MaxDraftCount = 20

	// A shorter quote, such as "the", occurs in any passage and proves nothing.
	minExcerptLength = 10
	// maxAnswerRatio is how many drafts may share an answer for each draft with the other one.
	maxAnswerRatio  = 3
	maxContextWords = 16
)

// verifiedDraft is a draft that fits the limits and quotes its document.
type verifiedDraft struct {
	question content.QuestionInput
	context  model.ExcerptContext
}

// verifyDraft checks the model's draft against chunks, the passages of its request.
func verifyDraft(draft textmodel.Draft, chunks []model.Chunk) (verifiedDraft, bool) {
	if draft.PassageIndex < 0 || draft.PassageIndex >= len(chunks) {
		return verifiedDraft{}, false
	}
	chunk := chunks[draft.PassageIndex]
	excerpt, isQuoted := textmodel.FindExcerpt(chunk.Text, draft.Excerpt)
	question := content.QuestionInput{
		QuestionText: content.QuestionText{Statement: strings.TrimSpace(draft.Statement), Explanation: strings.TrimSpace(draft.Explanation)},
		Answer:       draft.Answer,
		TopicName:    strings.TrimSpace(draft.Topic),
		Language:     retrieval.DetectLanguage(draft.Statement + " " + draft.Explanation),
		Status:       model.QuestionDraft,
		Source:       &content.QuestionSource{DocumentID: chunk.DocumentID, Page: chunk.Page, Excerpt: excerpt},
	}
	// PostgreSQL rejects NUL, which would fail the whole batch.
	hasNUL := strings.ContainsRune(draft.Statement+draft.Explanation+draft.Topic, 0)
	if !isQuoted || utf8.RuneCountInString(excerpt) < minExcerptLength || hasNUL || question.Validate() != nil {
		return verifiedDraft{}, false
	}
	return verifiedDraft{question: question, context: buildExcerptContext(chunk, excerpt)}, true
}

// listUnusedIndexes returns the chunk indexes below chunkCount that are not in usedIndexes.
func listUnusedIndexes(chunkCount int, usedIndexes []int) []int {
	isUsed := map[int]bool{}
	for _, index := range usedIndexes {
		isUsed[index] = true
	}
	var unusedIndexes []int
	for index := range chunkCount {
		if !isUsed[index] {
			unusedIndexes = append(unusedIndexes, index)
		}
	}
	return unusedIndexes
}

// sampleEvenly returns at most count of indexes, spread over their whole range, so that
// the first batch is not all about the title page.
func sampleEvenly(indexes []int, count int) []int {
	count = min(count, len(indexes))
	sample := make([]int, count)
	for position := range sample {
		sample[position] = indexes[(2*position+1)*len(indexes)/(2*count)]
	}
	return sample
}

// balanceAnswers drops the last drafts of an answer that is too common.
// Any batch of two or more drafts then holds both answers.
func balanceAnswers(drafts []verifiedDraft) []verifiedDraft {
	totals := map[bool]int{}
	for _, draft := range drafts {
		totals[draft.question.Answer]++
	}
	var balanced []verifiedDraft
	keptCounts := map[bool]int{}
	for _, draft := range drafts {
		answer := draft.question.Answer
		if keptCounts[answer] <= maxAnswerRatio*totals[!answer] {
			balanced = append(balanced, draft)
			keptCounts[answer]++
		}
	}
	return balanced
}

// buildExcerptContext returns the words of chunk on both sides of excerpt, which must occur in it.
func buildExcerptContext(chunk model.Chunk, excerpt string) model.ExcerptContext {
	before, after, _ := strings.Cut(chunk.Text, excerpt)
	if words := strings.SplitAfter(before, " "); len(words) > maxContextWords {
		before = "…" + strings.Join(words[len(words)-maxContextWords:], "")
	}
	if words := strings.SplitAfter(after, " "); len(words) > maxContextWords {
		after = strings.TrimRight(strings.Join(words[:maxContextWords], ""), " ") + "…"
	}
	return model.ExcerptContext{DocumentID: chunk.DocumentID, TextBefore: before, TextAfter: after}
}
