package textmodel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textmodel"
)

const (
	draftJSON = `{"excerpt":"Let oil cool.","statement":"Oil is drained hot.","answer":false,"explanation":"Let it cool.","topic":"Closing"}`
	oneDraft  = `{"drafts":[` + draftJSON + `]}`
	twoDrafts = `{"drafts":[` + draftJSON + `,` + draftJSON + `]}`
)

var draftRequest = textmodel.DraftRequest{
	Passages: []textmodel.Passage{{Text: "Sign the log."}, {Text: "Let oil cool."}},
	Count:    2,
}

func TestDraftQuestionsSkipsPassageWithInvalidReply(t *testing.T) {
	client, _ := startMock(t, replyWithContent("Sorry."), replyWithContent(oneDraft))

	drafts, err := client.DraftQuestions(t.Context(), draftRequest)

	require.NoError(t, err)
	expected := textmodel.Draft{
		Statement: "Oil is drained hot.", Explanation: "Let it cool.", Topic: "Closing", Excerpt: "Let oil cool.", PassageIndex: 1,
	}
	assert.Equal(t, []textmodel.Draft{expected}, drafts)
}

func TestDraftQuestionsReturnsAtMostCount(t *testing.T) {
	client, _ := startMock(t, replyWithContent(twoDrafts))

	drafts, err := client.DraftQuestions(t.Context(), draftRequest)

	require.NoError(t, err)
	assert.Len(t, drafts, draftRequest.Count)
}

func TestDraftQuestionsAlternatesTrueAndFalse(t *testing.T) {
	client, requests := startMock(t, replyWithContent(oneDraft))

	_, err := client.DraftQuestions(t.Context(), draftRequest)

	require.NoError(t, err)
	assert.Contains(t, (*requests)[0].body.Messages[0].Content, "1 true and 0 false")
	assert.Contains(t, (*requests)[1].body.Messages[0].Content, "0 true and 1 false")
}

func TestDraftQuestionsFailsWhenEveryReplyIsInvalid(t *testing.T) {
	client, _ := startMock(t, replyWithContent("Sorry."))

	_, err := client.DraftQuestions(t.Context(), draftRequest)

	assert.ErrorIs(t, err, textmodel.ErrInvalidReply)
}

func TestDraftQuestionsStopsWhenServerFails(t *testing.T) {
	client, requests := startMock(t, replyWithStatus(http.StatusInternalServerError))

	_, err := client.DraftQuestions(t.Context(), draftRequest)

	require.ErrorIs(t, err, textmodel.ErrUnavailable)
	assert.Len(t, *requests, 1)
}
