package retrieval

import (
	"fmt"
	"path"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

const insertBatchSize = 2000

// IndexDocument rebuilds the keyword index of a document from its file name and
// stored chunks. Call it in the transaction that changes either.
func IndexDocument(tx *gorm.DB, documentID uuid.UUID) error {
	var document model.Document
	if err := tx.Take(&document, "id = ?", documentID).Error; err != nil {
		return fmt.Errorf("load document %s: %w", documentID, err)
	}
	var chunks []model.Chunk
	if err := tx.Find(&chunks, "document_id = ?", documentID).Error; err != nil {
		return fmt.Errorf("load chunks of document %s: %w", documentID, err)
	}
	if err := tx.Delete(&model.Keyword{}, "document_id = ?", documentID).Error; err != nil {
		return fmt.Errorf("delete keywords of document %s: %w", documentID, err)
	}
	if err := tx.CreateInBatches(buildKeywords(document, chunks), insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert keywords of document %s: %w", documentID, err)
	}
	return nil
}

func buildKeywords(document model.Document, chunks []model.Chunk) []model.Keyword {
	title := strings.TrimSuffix(document.FileName, path.Ext(document.FileName))
	positionsByWord := map[string]map[int][]int{}
	for _, chunk := range chunks {
		titleWords := SplitWords(title + " " + chunk.Heading)
		for index, word := range append(titleWords, SplitWords(chunk.Text)...) {
			if positionsByWord[word] == nil {
				positionsByWord[word] = map[int][]int{}
			}
			positionsByWord[word][chunk.Index] = append(positionsByWord[word][chunk.Index], index-len(titleWords))
		}
	}
	keywords := make([]model.Keyword, 0, len(positionsByWord))
	for word, positions := range positionsByWord {
		keywords = append(keywords, model.Keyword{
			DocumentID:  document.ID,
			TeamID:      document.TeamID,
			Word:        word,
			EnglishStem: stemWord(word, model.English).text,
			SpanishStem: stemWord(word, model.Spanish).text,
			Positions:   positions,
		})
	}
	return keywords
}
