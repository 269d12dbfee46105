package document

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
)

const (
	// Each round calls the model once; short rounds lose little when it fails midway.
	maxRoundCount       = 6
	maxPassagesPerRound = 5
	draftsPerPassage    = 2
)

// draftBatch collects the drafts of one generation request.
type draftBatch struct {
	db        *gorm.DB
	textModel textmodel.TextModel
	// document.UsedChunkIndexes grows with each round.
	document model.Document
	topics   []string
	drafts   []verifiedDraft
}

// collectDrafts asks the model for drafts until the batch is full or the passages run out.
// The drafts of earlier rounds are kept when it returns an error.
func (b *draftBatch) collectDrafts(ctx context.Context) error {
	if err := b.db.Model(&model.Topic{}).Where("team_id = ?", b.document.TeamID).Order("created_at").Pluck("name", &b.topics).Error; err != nil {
		return fmt.Errorf("list topics: %w", err)
	}
	for range maxRoundCount {
		unusedIndexes := listUnusedIndexes(b.document.ChunkCount, b.document.UsedChunkIndexes)
		draftCount := MaxDraftCount - len(b.drafts)
		if draftCount == 0 || len(unusedIndexes) == 0 {
			break
		}
		// The last passages of a document share all the drafts that are still missing.
		passageCount := min(maxPassagesPerRound, (draftCount+1)/draftsPerPassage)
		if passageCount < len(unusedIndexes) {
			draftCount = min(draftCount, passageCount*draftsPerPassage)
		}
		if err := b.runRound(ctx, sampleEvenly(unusedIndexes, passageCount), draftCount); err != nil {
			return err
		}
	}
	return nil
}

func (b *draftBatch) runRound(ctx context.Context, chunkIndexes []int, draftCount int) error {
	var chunks []model.Chunk
	if err := b.db.Order("index").Find(&chunks, "document_id = ? AND index IN ?", b.document.ID, chunkIndexes).Error; err != nil {
		return fmt.Errorf("load chunks: %w", err)
	}
	request := textmodel.DraftRequest{Count: draftCount, Topics: b.topics}
	for _, chunk := range chunks {
		request.Passages = append(request.Passages, textmodel.Passage{DocumentName: b.document.FileName, Heading: chunk.Heading, Text: chunk.Text})
	}
	proposals, err := b.textModel.DraftQuestions(ctx, request)
	if err != nil {
		return fmt.Errorf("draft questions: %w", err)
	}

	candidates := slices.Clone(b.drafts)
	for _, proposal := range proposals {
		if draft, isValid := verifyDraft(proposal, chunks); isValid {
			candidates = append(candidates, draft)
		}
	}
	b.document.UsedChunkIndexes = append(b.document.UsedChunkIndexes, chunkIndexes...)
	return b.keepDistinctDrafts(candidates)
}

// keepDistinctDrafts sets the batch to the candidates that repeat neither each other nor a question of the team.
func (b *draftBatch) keepDistinctDrafts(candidates []verifiedDraft) error {
	statements := make([]string, len(candidates))
	for index, candidate := range candidates {
		statements[index] = candidate.question.Statement
	}
	isDuplicate, err := content.FindDuplicates(b.db, b.document.TeamID, statements)
	if err != nil {
		return err
	}
	b.drafts = nil
	for index, candidate := range candidates {
		if isDuplicate[index] || len(b.drafts) == MaxDraftCount {
			continue
		}
		b.drafts = append(b.drafts, candidate)
		if !slices.Contains(b.topics, candidate.question.TopicName) {
			b.topics = append(b.topics, candidate.question.TopicName)
		}
	}
	return nil
}
