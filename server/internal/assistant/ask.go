package assistant

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textmodel"
)

// storageReserve is the part of the request's deadline that the model may not use.
const storageReserve = 1500 * time.Millisecond

// AskQuestion answers question from the team's ready documents and stores the exchange.
// Without a cited answer it files a gap, and the returned message is unanswered.
func (s *Service) AskQuestion(ctx context.Context, member model.Membership, question string) (model.AssistantMessage, error) {
	question, err := apperror.RequireText("question", question)
	if err != nil {
		return model.AssistantMessage{}, err
	}
	if s.textModel == nil {
		return model.AssistantMessage{}, textmodel.ErrNotConfigured
	}
	db := s.DB.WithContext(ctx)
	if err := spendQuota(db, member.UserID, s.Clock.Now()); err != nil {
		return model.AssistantMessage{}, err
	}
	results, err := retrieval.SearchChunks(db, member.TeamID, question)
	if err != nil {
		return model.AssistantMessage{}, err
	}

	gapReason := model.GapNotCovered
	answer, err := s.requestAnswer(ctx, question, results)
	if err != nil {
		s.Logger.Warn("text model failed to answer", "teamId", member.TeamID, "error", err)
		gapReason = model.GapModelUnavailable
	}
	message := model.AssistantMessage{TeamID: member.TeamID, UserID: member.UserID, Question: question}
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		message, err = storeMessage(tx, applyAnswer(message, answer, results))
		if err != nil || message.IsAnswered() {
			return err
		}
		return s.reportGap(tx, message, gapReason)
	})
	return message, err
}

func (s *Service) requestAnswer(ctx context.Context, question string, results []retrieval.Result) (textmodel.Answer, error) {
	if len(results) == 0 {
		return textmodel.Answer{}, nil
	}
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		var cancel context.CancelFunc
		ctx, cancel = context.WithDeadline(ctx, deadline.Add(-storageReserve))
		defer cancel()
	}
	passages := make([]textmodel.Passage, len(results))
	for index, result := range results {
		passages[index] = textmodel.Passage{DocumentName: result.FileName, Heading: result.Heading, Text: result.Text}
	}
	return s.textModel.AnswerQuestion(ctx, textmodel.AnswerRequest{Question: question, Passages: passages})
}

// storeMessage inserts message. It withholds an answer whose document was deleted while the model ran.
func storeMessage(tx *gorm.DB, message model.AssistantMessage) (model.AssistantMessage, error) {
	if message.IsAnswered() {
		source := tx.Exec("SELECT FROM documents WHERE id = ? FOR KEY SHARE", message.SourceDocumentID)
		if source.Error != nil {
			return message, fmt.Errorf("lock source document: %w", source.Error)
		}
		if source.RowsAffected == 0 {
			message = model.AssistantMessage{TeamID: message.TeamID, UserID: message.UserID, Question: message.Question}
		}
	}
	if err := tx.Create(&message).Error; err != nil {
		return message, fmt.Errorf("store assistant message: %w", err)
	}
	return message, nil
}
