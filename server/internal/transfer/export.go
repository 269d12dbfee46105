package transfer

import (
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/spreadsheet"
)

// templateRows holds example values for the first four columns.
var templateRows = map[model.Language][][]string{
	model.English: {
		{"Raw chicken is stored below ready-to-eat food.", "TRUE", "Its juices must not drip onto food that won't be cooked.", "Storage"},
		{"A glass makes a good ice scoop.", "FALSE", "Glass can chip into the ice. Use the scoop.", "Bar"},
	},
	model.Spanish: {
		{"El pollo crudo se guarda debajo de la comida lista para comer.", "VERDADERO", "Su jugo no debe gotear sobre comida que ya no se cocina.", "Almacén"},
		{"Un vaso sirve como pala para el hielo.", "FALSO", "El vidrio puede astillarse en el hielo. Usa la pala.", "Bar"},
	},
}

// BuildTemplate returns a CSV file with the main columns and two example rows.
func BuildTemplate(language model.Language) ([]byte, error) {
	header := headersByLanguage[language][:columnLanguage]
	return spreadsheet.WriteCSV(append([][]string{header}, templateRows[language]...))
}

// Export returns the team's approved and draft questions in the import format.
func (s *Service) Export(ctx context.Context, teamID uuid.UUID, language model.Language) ([]byte, error) {
	statuses := []model.QuestionStatus{model.QuestionApproved, model.QuestionDraft}
	questions, err := loadQuestions(s.DB.WithContext(ctx).Where("questions.status IN ?", statuses), teamID)
	if err != nil {
		return nil, err
	}
	rows := [][]string{headersByLanguage[language]}
	for _, question := range questions {
		input := question.toInput()
		// Importing confirms a translation, so an unconfirmed one is left out.
		if !input.ConfirmTranslation {
			input.Translation = content.QuestionText{}
		}
		rows = append(rows, []string{
			columnStatement:             input.Statement,
			columnAnswer:                strings.ToUpper(strconv.FormatBool(input.Answer)),
			columnExplanation:           input.Explanation,
			columnTopic:                 input.TopicName,
			columnLanguage:              string(input.Language),
			columnTranslatedStatement:   input.Translation.Statement,
			columnTranslatedExplanation: input.Translation.Explanation,
			columnStatus:                string(input.Status),
		})
	}
	return spreadsheet.WriteCSV(rows)
}

type questionWithTopic struct {
	model.Question
	TopicName           string
	TranslatedTopicName string
}

// loadQuestions returns the team's questions that query matches. A topic's
// translated name is kept only when it is in the language of the question's translation.
func loadQuestions(query *gorm.DB, teamID uuid.UUID) ([]questionWithTopic, error) {
	var questions []questionWithTopic
	err := query.Table("questions").
		Select("questions.*, topics.name AS topic_name, CASE WHEN topics.language = questions.language THEN topics.translated_name ELSE '' END AS translated_topic_name").
		Joins("JOIN topics ON topics.id = questions.topic_id").
		Where("questions.team_id = ?", teamID).
		Order("lower(topics.name), questions.created_at, questions.id").
		Scan(&questions).Error
	return questions, err
}

func (q questionWithTopic) toInput() content.QuestionInput {
	return content.QuestionInput{
		QuestionText:       content.QuestionText{Statement: q.Statement, Explanation: q.Explanation},
		Translation:        content.QuestionText{Statement: q.TranslatedStatement, Explanation: q.TranslatedExplanation},
		ConfirmTranslation: q.TranslationStatus == model.TranslationConfirmed,
		Answer:             q.Answer, Language: q.Language, Status: q.Status,
		TopicName: q.TopicName, TranslatedTopicName: q.TranslatedTopicName,
	}
}
