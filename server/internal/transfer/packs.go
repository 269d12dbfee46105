package transfer

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/starterpack"
)

var loadPacks = sync.OnceValues(starterpack.LoadPacks)

// PackOffer is a starter pack as one team sees it.
type PackOffer struct {
	starterpack.Pack
	IsSuggested bool
	// IsAdded means that the team has a quiz with each of the pack's titles.
	IsAdded bool
}

// ListPacks returns every starter pack in display order.
func (s *Service) ListPacks(ctx context.Context, teamID uuid.UUID) ([]PackOffer, error) {
	packs, err := loadPacks()
	if err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	var team model.Team
	if err := db.Take(&team, "id = ?", teamID).Error; err != nil {
		return nil, err
	}
	quizzes, err := loadUnarchivedQuizzes(db, teamID)
	if err != nil {
		return nil, err
	}
	isMissing := func(packQuiz starterpack.Quiz) bool {
		return !slices.ContainsFunc(quizzes, func(quiz model.Quiz) bool { return hasTitle(quiz, packQuiz.Title.English) })
	}
	offers := make([]PackOffer, len(packs))
	for index, pack := range packs {
		offers[index] = PackOffer{
			Pack:        pack,
			IsSuggested: slices.Contains(pack.SuggestedFor, team.RestaurantType),
			IsAdded:     !slices.ContainsFunc(pack.Quizzes, isMissing),
		}
	}
	return offers, nil
}

// AddPacks adds the packs' questions and activates their quizzes. The text in
// language becomes the original and the other language its translation.
func (s *Service) AddPacks(ctx context.Context, teamID uuid.UUID, packIDs []string, language model.Language) (Result, error) {
	packs, err := loadPacks()
	if err != nil {
		return Result{}, err
	}
	var templates []quizTemplate
	for _, packID := range packIDs {
		index := slices.IndexFunc(packs, func(pack starterpack.Pack) bool { return pack.ID == packID })
		if index < 0 {
			return Result{}, apperror.ErrNotFound
		}
		for _, quiz := range packs[index].Quizzes {
			templates = append(templates, buildPackTemplate(packs[index].Topic, quiz, language))
		}
	}
	return s.addQuizzes(ctx, teamID, templates)
}

func buildPackTemplate(topic starterpack.Text, quiz starterpack.Quiz, language model.Language) quizTemplate {
	otherLanguage := model.Spanish
	if language == model.Spanish {
		otherLanguage = model.English
	}
	template := quizTemplate{quiz: content.QuizInput{
		Title: quiz.Title.Localize(language), TranslatedTitle: quiz.Title.Localize(otherLanguage), Language: language, Status: model.QuizActive,
	}}
	for _, question := range quiz.Questions {
		getText := func(textLanguage model.Language) content.QuestionText {
			return content.QuestionText{Statement: question.Statement.Localize(textLanguage), Explanation: question.Explanation.Localize(textLanguage)}
		}
		template.questions = append(template.questions, content.QuestionInput{
			QuestionText: getText(language), Translation: getText(otherLanguage), ConfirmTranslation: true,
			TopicName: topic.Localize(language), TranslatedTopicName: topic.Localize(otherLanguage),
			Answer: question.Answer, Language: language,
		})
	}
	return template
}
