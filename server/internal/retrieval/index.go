package retrieval

import (
	"fmt"
	"path"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textextract"
)

const insertBatchSize = 2000

// ReplaceChunks stores and indexes the chunks of document, deleting its earlier ones.
// The caller sets the document's status and chunk count in the same transaction.
func ReplaceChunks(tx *gorm.DB, document model.Document, extracted []textextract.Chunk) error {
	chunks := make([]model.Chunk, len(extracted))
	for index, chunk := range extracted {
		chunks[index] = model.Chunk{TeamID: document.TeamID, DocumentID: document.ID, Index: index, Heading: chunk.Heading, Text: chunk.Text}
		if chunk.Page > 0 {
			chunks[index].Page = &chunk.Page
		}
	}
	if err := replaceRows(tx, document.ID, chunks); err != nil {
		return fmt.Errorf("replace chunks of document %s: %w", document.ID, err)
	}
	if err := replaceRows(tx, document.ID, buildKeywords(document, chunks)); err != nil {
		return fmt.Errorf("replace keywords of document %s: %w", document.ID, err)
	}
	return nil
}

func replaceRows[Row any](tx *gorm.DB, documentID uuid.UUID, rows []Row) error {
	if err := tx.Delete(new(Row), "document_id = ?", documentID).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(rows, insertBatchSize).Error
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
