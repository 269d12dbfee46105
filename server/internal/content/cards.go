package content

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// Card is a question in the reader's language, with all that the phone needs to give feedback offline.
type Card struct {
	QuestionID  uuid.UUID
	Revision    int
	Statement   string
	Answer      bool
	Explanation string
	TopicName   string
}

// LoadCards returns the cards of those of questionIDs that are the team's, by question id.
func LoadCards(db *gorm.DB, teamID uuid.UUID, questionIDs model.IDList, language model.Language) (map[uuid.UUID]Card, error) {
	var rows []struct {
		model.Question
		Topic model.Topic `gorm:"embedded;embeddedPrefix:topic_"`
	}
	err := db.Raw(`
		SELECT q.id, q.revision, q.statement, q.answer, q.explanation, q.language,
		       q.translated_statement, q.translated_explanation, q.translation_status,
		       t.name AS topic_name, t.language AS topic_language, t.translated_name AS topic_translated_name
		FROM questions q JOIN topics t ON t.id = q.topic_id
		WHERE q.team_id = ? AND q.id = ANY(?)`, teamID, questionIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load cards of team %s: %w", teamID, err)
	}
	cards := make(map[uuid.UUID]Card, len(rows))
	for _, row := range rows {
		statement, explanation := row.LocalizeText(language)
		cards[row.ID] = Card{
			QuestionID: row.ID, Revision: row.Revision, Statement: statement, Answer: row.Answer,
			Explanation: explanation, TopicName: row.Topic.LocalizeName(language),
		}
	}
	return cards, nil
}
