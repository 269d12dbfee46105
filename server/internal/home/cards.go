package home

import (
	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Deck is one version of a quiz with its cards.
type Deck struct {
	QuizID  uuid.UUID
	Version int
	Title   string
	Cards   []content.Card
}

func selectCards(index map[uuid.UUID]content.Card, questionIDs model.IDList) []content.Card {
	cards := make([]content.Card, len(questionIDs))
	for position, questionID := range questionIDs {
		cards[position] = index[questionID]
	}
	return cards
}

func buildDeck(index map[uuid.UUID]content.Card, quiz model.Quiz, language model.Language) Deck {
	return Deck{QuizID: quiz.ID, Version: quiz.Version, Title: quiz.LocalizeTitle(language), Cards: selectCards(index, quiz.QuestionIDs)}
}
