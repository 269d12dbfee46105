package textmodel_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/sashabaranov/go-openai"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/textmodel"
)

type recordedRequest struct {
	authorization string
	body          openai.ChatCompletionRequest
}

// startMock serves the nth chat completion with the nth handler, repeating the last one.
func startMock(t *testing.T, handlers ...http.HandlerFunc) (*textmodel.Client, *[]recordedRequest) {
	t.Helper()
	var requests []recordedRequest
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		recorded := recordedRequest{authorization: request.Header.Get("Authorization")}
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&recorded.body))
		requests = append(requests, recorded)
		handlers[min(len(requests), len(handlers))-1](writer, request)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	client, err := textmodel.NewClient(textmodel.Config{URL: server.URL + "/v1", Model: "test-model", APIKey: "test-key"})
	require.NoError(t, err)
	return client, &requests
}

func replyWithChoices(choices ...openai.ChatCompletionChoice) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(writer).Encode(openai.ChatCompletionResponse{Choices: choices})
	}
}

func replyWithContent(content string) http.HandlerFunc {
	return replyWithChoices(openai.ChatCompletionChoice{
		Message:      openai.ChatCompletionMessage{Content: content},
		FinishReason: openai.FinishReasonStop,
	})
}

func replyWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, `{"error":{"message":"failed"}}`, status)
	}
}

func blockUntilCanceled(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}
