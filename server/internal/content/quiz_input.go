package content

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// The size of a quiz. The minimum applies to active quizzes only.
const (
	MinQuizSize = 5
	MaxQuizSize = 10
)

// QuizInput holds the values of a new or edited quiz.
type QuizInput struct {
	Title string
	// Language is the language of Title, fixed at creation. TranslatedTitle is in the other one.
	Language        model.Language
	TranslatedTitle string
	QuestionIDs     []uuid.UUID
	// Status defaults to draft.
	Status model.QuizStatus
}

// Validate checks the rules that need no database: text limits, size and distinct questions.
func (input QuizInput) Validate() error {
	err := validateText(
		textRule{"title", input.Title, MaxQuizTitleLength, true},
		textRule{"translatedTitle", input.TranslatedTitle, MaxQuizTitleLength, false},
	)
	if err != nil {
		return err
	}
	if len(input.QuestionIDs) > MaxQuizSize {
		return errTooManyQuestions
	}
	for index, questionID := range input.QuestionIDs {
		if slices.Contains(input.QuestionIDs[:index], questionID) {
			return errRepeatedQuestion
		}
	}
	if input.Status == model.QuizActive && len(input.QuestionIDs) < MinQuizSize {
		return errTooFewQuestions
	}
	return nil
}

func applyQuizInput(quiz model.Quiz, input QuizInput) model.Quiz {
	quiz.Title = collapseWhitespace(input.Title)
	quiz.Language = cmp.Or(quiz.Language, input.Language)
	quiz.TranslatedTitle = collapseWhitespace(input.TranslatedTitle)
	quiz.QuestionIDs = input.QuestionIDs
	quiz.Status = cmp.Or(input.Status, model.QuizDraft)
	return quiz
}

// removeQuestion returns quiz without the question. An active quiz that becomes too small returns to draft.
func removeQuestion(quiz model.Quiz, questionID uuid.UUID) model.Quiz {
	quiz.QuestionIDs = slices.DeleteFunc(slices.Clone(quiz.QuestionIDs), func(id uuid.UUID) bool { return id == questionID })
	if quiz.Status == model.QuizActive && len(quiz.QuestionIDs) < MinQuizSize {
		quiz.Status = model.QuizDraft
	}
	return quiz
}

func buildQuizVersion(quiz model.Quiz) model.QuizVersion {
	return model.QuizVersion{QuizID: quiz.ID, Version: quiz.Version, QuestionIDs: quiz.QuestionIDs}
}
