package content

import (
	"context"
	"strings"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
)

// DraftTranslation asks the text model to translate original into targetLanguage.
// Nothing is stored: an admin confirms the draft by saving it with the question.
func (s *Service) DraftTranslation(ctx context.Context, original QuestionText, targetLanguage model.Language) (QuestionText, error) {
	if err := validateText(textRule{"statement", original.Statement, MaxStatementLength, true}); err != nil {
		return QuestionText{}, err
	}
	if s.textModel == nil {
		return QuestionText{}, textmodel.ErrNotConfigured
	}
	reply, err := s.textModel.TranslateQuestion(ctx, textmodel.QuestionText(original), string(targetLanguage))
	if err != nil {
		s.Logger.WarnContext(ctx, "translation request failed", "error", err)
		return QuestionText{}, errModelUnavailable
	}
	if strings.TrimSpace(reply.Statement) == "" {
		return QuestionText{}, errModelUnavailable
	}
	// An overlong reply is returned as is, so that the admin can shorten it in the editor.
	return QuestionText(reply), nil
}
