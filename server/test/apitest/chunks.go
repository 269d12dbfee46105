package apitest

import (
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textextract"
)

// IndexDocument stores a ready document with exactly the given chunks, without upload or extraction.
func (team *Team) IndexDocument(fileName string, chunks ...textextract.Chunk) model.Document {
	team.server.t.Helper()
	document := model.Document{TeamID: team.ID, FileName: fileName, Status: model.DocumentReady, ChunkCount: len(chunks)}
	require.NoError(team.server.t, team.server.DB.Create(&document).Error)
	require.NoError(team.server.t, retrieval.ReplaceChunks(team.server.DB, document, chunks))
	return document
}
