package assistant

import (
	"strings"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textmodel"
)

var notCoveredReplies = map[model.Language]string{
	model.English: "This isn't covered in your documents yet. Your admin has been told.",
	model.Spanish: "Esto aún no aparece en tus documentos. Ya le avisamos a tu administrador.",
}

// FormatReply returns the answer of message, or the not-covered reply in language.
func FormatReply(message model.AssistantMessage, language model.Language) string {
	if message.IsAnswered() {
		return message.Answer
	}
	return notCoveredReplies[language]
}

// applyAnswer returns message with the answer and its source, or unchanged if the answer cites none of results.
// The excerpt is always the document's own text: a misquoted one is replaced by the whole chunk.
func applyAnswer(message model.AssistantMessage, answer textmodel.Answer, results []retrieval.Result) model.AssistantMessage {
	// PostgreSQL rejects NUL in text.
	text := strings.TrimSpace(strings.ReplaceAll(answer.Text, "\x00", ""))
	if !answer.Answered || text == "" || answer.PassageIndex < 0 || answer.PassageIndex >= len(results) {
		return message
	}
	source := results[answer.PassageIndex]
	excerpt, isQuoted := textmodel.FindExcerpt(source.Text, answer.Excerpt)
	if !isQuoted {
		excerpt = source.Text
	}
	message.Answer = text
	message.SourceDocumentID = &source.DocumentID
	message.SourceFileName = source.FileName
	message.SourcePage = source.Page
	message.SourceExcerpt = excerpt
	return message
}
