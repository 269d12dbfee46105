package content

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// QuestionText is the translatable part of a question.
type QuestionText struct {
	Statement   string
	Explanation string
}

// QuestionSource is the passage of a document that a question was drawn from.
type QuestionSource struct {
	DocumentID uuid.UUID
	Page       *int
	Excerpt    string
}

// QuestionInput holds the values of a new or edited question.
type QuestionInput struct {
	QuestionText
	Answer bool
	// TopicName selects the team's topic of that name, ignoring case, or creates it.
	TopicName string
	// TranslatedTopicName is stored only when the topic is created.
	TranslatedTopicName string
	// Language is the language of QuestionText; Translation is in the other one.
	// An edit may leave it empty to keep the current one.
	Language model.Language
	// Translation is absent when its Statement is empty.
	Translation QuestionText
	// ConfirmTranslation asserts that Translation matches QuestionText.
	ConfirmTranslation bool
	// Status and Source apply to a new question only. Status defaults to approved.
	Status model.QuestionStatus
	Source *QuestionSource
	// Relearn applies to an edit only. It returns the question from known to learning for everyone.
	Relearn bool
}

// Validate returns a field error for the first missing or overlong field, or nil.
func (input QuestionInput) Validate() error {
	hasTranslatedExplanation := strings.TrimSpace(input.Translation.Explanation) != ""
	return validateText(
		textRule{"statement", input.Statement, MaxStatementLength, true},
		textRule{"explanation", input.Explanation, MaxExplanationLength, false},
		textRule{"topicName", input.TopicName, MaxTopicNameLength, true},
		textRule{"translatedTopicName", input.TranslatedTopicName, MaxTopicNameLength, false},
		textRule{"translatedStatement", input.Translation.Statement, MaxStatementLength, hasTranslatedExplanation},
		textRule{"translatedExplanation", input.Translation.Explanation, MaxExplanationLength, false},
	)
}

// buildQuestion returns revision 1 of a question, without its team, topic and timestamps.
func buildQuestion(input QuestionInput) model.Question {
	question := model.Question{
		ID:              uuid.Must(uuid.NewV7()),
		Status:          cmp.Or(input.Status, model.QuestionApproved),
		Revision:        1,
		RelearnRevision: 1,
	}
	if source := input.Source; source != nil {
		question.SourceDocumentID = &source.DocumentID
		question.SourcePage = source.Page
		question.SourceExcerpt = &source.Excerpt
	}
	return applyText(question, input)
}

// applyEdit returns the question after an edit, with its revision numbers advanced.
func applyEdit(previous model.Question, input QuestionInput) model.Question {
	edited := applyText(previous, input)
	edited.NeedsReview = false
	if input.Relearn || !hasSameOriginal(previous, edited) {
		edited.Revision++
	}
	if input.Relearn || edited.Answer != previous.Answer {
		edited.RelearnRevision = edited.Revision
	}
	return edited
}

// applyText copies the input's text and answer. A translation keeps its status
// only while neither it nor the original changes.
func applyText(previous model.Question, input QuestionInput) model.Question {
	edited := previous
	edited.Statement = collapseWhitespace(input.Statement)
	edited.Explanation = strings.TrimSpace(input.Explanation)
	edited.Answer = input.Answer
	edited.Language = cmp.Or(input.Language, previous.Language)
	edited.TranslatedStatement = collapseWhitespace(input.Translation.Statement)
	edited.TranslatedExplanation = strings.TrimSpace(input.Translation.Explanation)

	switch {
	case edited.TranslatedStatement == "":
		edited.TranslationStatus = model.TranslationNone
	case input.ConfirmTranslation:
		edited.TranslationStatus = model.TranslationConfirmed
	case !hasSameOriginal(previous, edited) || !hasSameTranslation(previous, edited):
		edited.TranslationStatus = model.TranslationUnconfirmed
	}
	return edited
}

func hasSameOriginal(a, b model.Question) bool {
	return a.Statement == b.Statement && a.Explanation == b.Explanation && a.Answer == b.Answer
}

func hasSameTranslation(a, b model.Question) bool {
	return a.Language == b.Language &&
		a.TranslatedStatement == b.TranslatedStatement &&
		a.TranslatedExplanation == b.TranslatedExplanation
}

func buildRevision(question model.Question) model.QuestionRevision {
	return model.QuestionRevision{
		QuestionID:  question.ID,
		Revision:    question.Revision,
		Statement:   question.Statement,
		Answer:      question.Answer,
		Explanation: question.Explanation,
		CreatedAt:   question.UpdatedAt,
	}
}
