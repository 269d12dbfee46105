// Package retrieval finds the chunks of a team's documents that match a question.
// PostgreSQL holds the inverted index; analysis and ranking are pure functions.
package retrieval

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// maxResultCount is the number of chunks that fit the model's context.
const maxResultCount = 5

// Result is a matching chunk with the file name of its document.
type Result struct {
	model.Chunk
	FileName string
}

// SearchChunks returns up to 5 chunks of the team's ready documents that match question, best first.
func SearchChunks(db *gorm.DB, teamID uuid.UUID, question string) ([]Result, error) {
	terms, index, err := analyzeQuestion(db, teamID, question)
	if err != nil {
		return nil, err
	}
	chunkCount, err := CountChunks(db, teamID)
	if err != nil {
		return nil, err
	}
	ranked := rankChunks(terms, index, chunkCount)
	return loadResults(db, teamID, ranked[:min(len(ranked), maxResultCount)])
}

// CountChunks returns the number of chunks in the team's ready documents.
func CountChunks(db *gorm.DB, teamID uuid.UUID) (int, error) {
	var chunkCount int
	if err := selectReadyDocuments(db, teamID).Select("coalesce(sum(chunk_count), 0)").Scan(&chunkCount).Error; err != nil {
		return 0, fmt.Errorf("count chunks: %w", err)
	}
	return chunkCount, nil
}

// analyzeQuestion returns the terms of question, with typos corrected, and their postings.
func analyzeQuestion(db *gorm.DB, teamID uuid.UUID, question string) ([]term, invertedIndex, error) {
	words := SplitWords(question)
	terms := parseQuery(words)
	index, err := loadIndex(db, teamID, terms)
	if err != nil {
		return nil, nil, err
	}
	unknownWords := listUnknownWords(terms, index)
	if len(unknownWords) == 0 {
		return terms, index, nil
	}
	correctedWords, err := correctSpelling(db, teamID, words, unknownWords)
	if err != nil || slices.Equal(correctedWords, words) {
		return terms, index, err
	}
	terms = parseQuery(correctedWords)
	for termIndex, term := range terms {
		terms[termIndex].isCorrected = !slices.Contains(words, term.word)
	}
	index, err = loadIndex(db, teamID, terms)
	return terms, index, err
}

func loadResults(db *gorm.DB, teamID uuid.UUID, ranked []scoredChunk) ([]Result, error) {
	if len(ranked) == 0 {
		return nil, nil
	}
	keys := make([][]any, len(ranked))
	ranks := map[chunkKey]int{}
	for rank, chunk := range ranked {
		keys[rank] = []any{chunk.key.documentID, chunk.key.index}
		ranks[chunk.key] = rank
	}
	var results []Result
	err := db.Table("chunks").Select("chunks.*, documents.file_name").
		Joins("JOIN documents ON documents.id = chunks.document_id").
		Where("chunks.team_id = ? AND (chunks.document_id, chunks.index) IN ?", teamID, keys).
		Scan(&results).Error
	if err != nil {
		return nil, fmt.Errorf("load chunks: %w", err)
	}
	slices.SortFunc(results, func(a, b Result) int {
		return ranks[chunkKey{a.DocumentID, a.Index}] - ranks[chunkKey{b.DocumentID, b.Index}]
	})
	return results, nil
}
