package assistant_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
)

func TestAnswerNamesDocumentPageAndPassage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	message := f.askQuestion(f.ana, coveredQuestion)

	assert.Equal(t, fryerSentence, message.Answer)
	expected := api.AssistantSource{DocumentID: &f.document.ID, FileName: "Closing checklist.pdf", Page: new(2), Excerpt: fryerSentence}
	assert.Equal(t, &expected, message.Source)
	assert.Empty(t, f.listGaps(model.GapOpen))
}

func TestUnmatchedQuestionGetsNotCoveredReplyWithoutModelCall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.TextModel.SetError(textmodel.ErrUnavailable)

	message := f.askQuestion(f.ana, uncoveredQuestion)

	assert.Equal(t, notCoveredReply, message.Answer)
	assert.Nil(t, message.Source)
	assert.Equal(t, model.GapNotCovered, f.listGaps(model.GapOpen)[0].Reason)
}

func TestNotCoveredReplyFollowsRequestLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.Language = model.Spanish

	message := f.askQuestion(f.ana, "¿Dónde estaciono mi bici?")

	assert.Equal(t, "Esto aún no aparece en tus documentos. Ya le avisamos a tu administrador.", message.Answer)
}

func TestAnswerWithoutValidCitationIsWithheld(t *testing.T) {
	t.Parallel()
	cases := map[string]textmodel.Answer{
		"not answered":        {Text: "Probably at close."},
		"unretrieved passage": {Answered: true, Text: "At close.", PassageIndex: 1},
		"negative index":      {Answered: true, Text: "At close.", PassageIndex: -1},
		"blank text":          {Answered: true, Text: " \x00"},
	}
	for name, answer := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, withAnswer(func() textmodel.Answer { return answer }))

			assert.Equal(t, notCoveredReply, f.askQuestion(f.ana, coveredQuestion).Answer)
			assert.Equal(t, model.GapNotCovered, f.listGaps(model.GapOpen)[0].Reason)
		})
	}
}

func TestMisquotedExcerptIsReplacedByChunkText(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withAnswer(func() textmodel.Answer {
		return textmodel.Answer{Answered: true, Text: "Before mopping.", Excerpt: "Drain hot oil."}
	}))

	assert.Equal(t, checklistText, f.askQuestion(f.ana, coveredQuestion).Source.Excerpt)
}

func TestAnswerIsWithheldWhenDocumentIsDeletedDuringModelCall(t *testing.T) {
	t.Parallel()
	var f fixture
	f = newFixture(t, withAnswer(func() textmodel.Answer {
		assert.NoError(t, f.server.DB.Delete(&f.document).Error)
		return textmodel.Answer{Answered: true, Text: "Before mopping."}
	}))

	assert.Equal(t, notCoveredReply, f.askQuestion(f.ana, coveredQuestion).Answer)
}

func TestModelFailureFilesGapWithItsReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.TextModel.SetError(textmodel.ErrRefused)

	message := f.askQuestion(f.ana, coveredQuestion)

	assert.Equal(t, notCoveredReply, message.Answer)
	assert.Equal(t, model.GapModelUnavailable, f.listGaps(model.GapOpen)[0].Reason)
}

func TestSlowModelLeavesTimeToFileGap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.TextModel.SetBlocked(true)
	ctx, cancel := context.WithTimeout(t.Context(), 2500*time.Millisecond)
	defer cancel()

	_, err := f.server.Services.Assistant.AskQuestion(ctx, model.Membership{TeamID: f.team.ID, UserID: f.ana.User.ID}, coveredQuestion)

	require.NoError(t, err)
	assert.Equal(t, model.GapModelUnavailable, f.listGaps(model.GapOpen)[0].Reason)
}

func TestWithoutModelAssistantIsNotSetUpAndFilesNoGap(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withoutTextModel)

	f.postQuestion(f.ana, uncoveredQuestion).RequireError(http.StatusConflict, "model_not_configured")

	assert.False(t, f.getStatus(f.ana).IsConfigured)
	assert.Empty(t, f.listGaps(model.GapOpen))
}

func TestQuestionLimitIs500Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postQuestion(f.ana, strings.Repeat("ñ", 500)).RequireOK()
	f.postQuestion(f.ana, strings.Repeat("ñ", 501)).RequireFieldError("question", "too_long")
}

func TestBlankQuestionIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postQuestion(f.ana, " \n").RequireFieldError("question", "required")
}

func TestFreeTeamCannotAsk(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	response := team.Admin.Post(team.BuildPath("/assistant/messages"), apitest.Object{"question": coveredQuestion})

	response.RequireError(http.StatusPaymentRequired, "pro_required")
}
