package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/test/testdb"
)

func TestScoreQuestionsCountsFilesAndEvidenceOfAnswerableQuestions(t *testing.T) {
	db, directory := testdb.Open(t), t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "closing.txt"), []byte("Drain the fryers\nbefore mopping."), 0o600))
	teamID, err := ingestManuals(t.Context(), db, directory)
	require.NoError(t, err)
	files := []string{"closing.txt"}

	actual, err := scoreQuestions(db, teamID, []labelledQuestion{
		{Question: "fryers", Answerable: true, Files: files, Evidence: []string{"fryers before"}},
		{Question: "fryers", Answerable: true, Files: files, Evidence: []string{"absent phrase"}},
		{Question: "fryers", Answerable: true, Files: []string{"other.txt"}, Evidence: []string{"fryers before"}},
		{Question: "fryers"},
	})

	require.NoError(t, err)
	assert.Equal(t, score{AnswerableCount: 3, CorrectFileCount: 2, EvidenceCount: 1}, actual)
}
