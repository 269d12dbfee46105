package seed

import (
	"context"
	_ "embed"
	"fmt"

	"github.com/google/uuid"
	"go.yaml.in/yaml/v3"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/starterpack"
)

var grillPackIDs = []string{"temperatures", "hygiene", "allergens", "cleaning", "service"}

//go:embed closing.yaml
var closingQuizYAML []byte

// createGrillContent adds starter packs and the house quiz, and returns the quizzes by title.
func (s *seeder) createGrillContent(ctx context.Context, teamID uuid.UUID) ([]model.Quiz, error) {
	if _, err := s.services.Transfer.AddPacks(ctx, teamID, grillPackIDs, model.English); err != nil {
		return nil, err
	}
	if err := database.Transact(ctx, s.db, func(tx *gorm.DB) error { return s.createClosingQuiz(tx, teamID) }); err != nil {
		return nil, err
	}
	var quizzes []model.Quiz
	err := s.db.Order("title").Find(&quizzes, "team_id = ?", teamID).Error
	return quizzes, err
}

func (s *seeder) createClosingQuiz(tx *gorm.DB, teamID uuid.UUID) error {
	var quiz starterpack.Quiz
	if err := yaml.Unmarshal(closingQuizYAML, &quiz); err != nil {
		return fmt.Errorf("parse closing.yaml: %w", err)
	}
	inputs := make([]content.QuestionInput, len(quiz.Questions))
	for index, question := range quiz.Questions {
		inputs[index] = content.QuestionInput{
			QuestionText: content.QuestionText{Statement: question.Statement.English, Explanation: question.Explanation.English},
			Translation:  content.QuestionText{Statement: question.Statement.Spanish, Explanation: question.Explanation.Spanish},
			Answer:       question.Answer, TopicName: "Closing", TranslatedTopicName: "Cierre",
			Language: model.English, ConfirmTranslation: true,
		}
	}
	created, err := s.services.Content.CreateQuestions(tx, teamID, inputs)
	if err != nil {
		return err
	}
	input := content.QuizInput{Title: quiz.Title.English, TranslatedTitle: quiz.Title.Spanish, Language: model.English}
	for _, question := range created {
		input.QuestionIDs = append(input.QuestionIDs, question.ID)
	}
	_, err = s.services.Content.CreateQuizzes(tx, teamID, []content.QuizInput{input})
	return err
}

// activateQuizzes makes the quizzes selected by isActive active and archives the other active ones.
func (s *seeder) activateQuizzes(ctx context.Context, grill restaurant, isActive func(index int) bool) error {
	for index := range grill.quizzes {
		quiz := &grill.quizzes[index]
		if isActive(index) == (quiz.Status == model.QuizActive) {
			continue
		}
		quiz.Status = model.QuizArchived
		if isActive(index) {
			quiz.Status = model.QuizActive
		}
		_, err := s.services.Content.UpdateQuiz(ctx, grill.id, quiz.ID, content.QuizInput{
			Title: quiz.Title, TranslatedTitle: quiz.TranslatedTitle, QuestionIDs: quiz.QuestionIDs, Status: quiz.Status,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) reportQuestion(ctx context.Context, grill restaurant) error {
	var question model.Question
	if err := s.db.Take(&question, "team_id = ? AND statement LIKE 'The patio heaters%'", grill.id).Error; err != nil {
		return err
	}
	return s.services.Content.ReportQuestion(ctx, grill.staff[2].membership, question.ID, "outdated",
		"The new patio heaters are electric, so there is no tank any more.")
}
