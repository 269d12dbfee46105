package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
)

// UploadDocument uploads a file as the admin of a Pro team and returns the document once it is processed.
func (team *Team) UploadDocument(fileName string, content []byte) api.Document {
	team.server.t.Helper()
	uploaded := Decode[api.Document](team.Admin.Upload(http.MethodPost, team.BuildPath("/documents"), fileName, content))
	team.server.WaitForJobs()
	return team.GetDocument(uploaded.ID)
}

// GetDocument returns a document as the admin's list shows it.
func (team *Team) GetDocument(documentID uuid.UUID) api.Document {
	team.server.t.Helper()
	for _, document := range Decode[api.DocumentList](team.Admin.Get(team.BuildPath("/documents"))).Items {
		if document.ID == documentID {
			return document
		}
	}
	require.FailNow(team.server.t, "the list lacks document "+documentID.String())
	return api.Document{}
}
