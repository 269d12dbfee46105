package retrieval

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

type chunkKey struct {
	documentID uuid.UUID
	index      int
}

// postings holds word positions by chunk. Positions in the file name and heading are negative.
type postings map[chunkKey][]int

// invertedIndex is the part of a team's keyword index that one question needs.
type invertedIndex map[stem]postings

// selectKeywords scopes a query to the keywords of the team's ready documents.
func selectKeywords(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Keyword{}).
		Where("team_id = ? AND document_id IN (?)", teamID, selectReadyDocuments(db, teamID).Select("id"))
}

func selectReadyDocuments(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Document{}).Where("team_id = ? AND status = ?", teamID, model.DocumentReady)
}

func loadIndex(db *gorm.DB, teamID uuid.UUID, terms []term) (invertedIndex, error) {
	var keywords []model.Keyword
	err := selectKeywords(db, teamID).
		Where("english_stem IN ? OR spanish_stem IN ?", listStems(terms, model.English), listStems(terms, model.Spanish)).
		Find(&keywords).Error
	if err != nil {
		return nil, fmt.Errorf("load keywords: %w", err)
	}
	index := invertedIndex{}
	for _, keyword := range keywords {
		index.addKeyword(stem{model.English, keyword.EnglishStem}, keyword)
		index.addKeyword(stem{model.Spanish, keyword.SpanishStem}, keyword)
	}
	return index, nil
}

func (index invertedIndex) addKeyword(key stem, keyword model.Keyword) {
	if index[key] == nil {
		index[key] = postings{}
	}
	for chunkIndex, positions := range keyword.Positions {
		chunk := chunkKey{keyword.DocumentID, chunkIndex}
		index[key][chunk] = append(index[key][chunk], positions...)
	}
}

// findPhrase returns the positions at which the stems occur consecutively.
func (index invertedIndex) findPhrase(stems phrase) postings {
	if len(stems) == 1 {
		return index[stems[0]]
	}
	remainder := index.findPhrase(stems[1:])
	matches := postings{}
	for chunk, positions := range index[stems[0]] {
		for _, position := range positions {
			if slices.Contains(remainder[chunk], position+1) {
				matches[chunk] = append(matches[chunk], position)
			}
		}
	}
	return matches
}
