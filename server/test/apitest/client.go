package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
)

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// Object is a JSON request body.
type Object = map[string]any

// Client calls the API as one user.
type Client struct {
	User model.User
	// Language is sent as Accept-Language.
	Language model.Language

	server *Server
	// getAccessToken returns a token that is valid at the fake clock's current time.
	getAccessToken func() string
}

// Anonymous returns a client without a token.
func (s *Server) Anonymous() *Client {
	return s.NewClientWithToken("")
}

// NewClientWithToken returns a client that always sends accessToken.
func (s *Server) NewClientWithToken(accessToken string) *Client {
	return &Client{server: s, getAccessToken: func() string { return accessToken }}
}

// Via returns the same user's client for another replica.
func (c *Client) Via(replica *Server) *Client {
	moved := *c
	moved.server = replica
	return &moved
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body, unless it is nil, as JSON.
func (c *Client) Send(method, path string, body any) Response {
	var encoded []byte
	if body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	return c.SendRaw(method, path, "application/json", encoded)
}

// Upload sends content as the multipart field "file".
func (c *Client) Upload(method, path, fileName string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.SendRaw(method, path, form.FormDataContentType(), body.Bytes())
}

// SendRaw sends body unchanged.
func (c *Client) SendRaw(method, path, contentType string, body []byte) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Accept-Language", string(c.Language))
	if accessToken := c.getAccessToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireOK fails the test unless the status is 2xx.
func (r Response) RequireOK() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError fails the test unless the response has expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	require.Equal(r.t, expectedCode, decode[api.ErrorBody](r).Code)
}

// RequireFieldError fails the test unless the response is a 422 that names expectedField with expectedCode.
func (r Response) RequireFieldError(expectedField, expectedCode string) {
	r.t.Helper()
	require.Equal(r.t, http.StatusUnprocessableEntity, r.Status, "body: %s", r.Body)
	require.Contains(r.t, decode[api.ErrorBody](r).Fields, api.FieldError{Field: expectedField, Code: expectedCode})
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireOK()
	return decode[T](response)
}

func decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
