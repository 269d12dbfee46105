package transfer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/transfer"
	"truebite.app/server/test/apitest"
)

const mixedFile = "Statement,Answer\nSoup is held hot.,TRUE\nsoup is held hot,FALSE\nIce is food.,maybe\n"

func importFile(team *apitest.Team, file string) api.TransferResult {
	return apitest.Decode[api.TransferResult](team.Admin.Upload(http.MethodPost, team.BuildPath("/question-import"), "questions.csv", []byte(file)))
}

func download(team *apitest.Team, path string) string {
	response := team.Admin.Get(team.BuildPath("%s", path))
	response.RequireOK()
	return string(response.Body)
}

func TestPreviewShowsEachRowsProblemAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	team := server.CreateTeam()

	rows := apitest.Decode[api.ImportPreview](team.Admin.Upload(http.MethodPost, team.BuildPath("/question-import/preview"), "questions.csv", []byte(mixedFile))).Rows

	require.Len(t, rows, 3)
	require.Equal(t, []transfer.Problem{"", transfer.ProblemDuplicate, transfer.ProblemAnswerInvalid}, []transfer.Problem{rows[0].Problem, rows[1].Problem, rows[2].Problem})
	require.Zero(t, server.CountRows("questions", "true"))
}

func TestImportSkipsDuplicatesAndInvalidRows(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	require.Equal(t, 1, importFile(team, mixedFile).QuestionCount)
	require.Zero(t, importFile(team, mixedFile).QuestionCount)
}

func TestImportAcceptsTwoThousandRows(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	lines := []string{"Statement,Answer"}
	for index := range 2000 {
		lines = append(lines, fmt.Sprintf("Table %d seats four.,TRUE", index))
	}

	require.Equal(t, 2000, importFile(team, strings.Join(lines, "\n")).QuestionCount)
}

func TestTemplateImportsInBothLanguages(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()

	for _, language := range []model.Language{model.English, model.Spanish} {
		team.Admin.Language = language
		require.Equal(t, 2, importFile(team, download(team, "/question-import/template")).QuestionCount)
	}
}

func TestExportImportsUnchangedIntoAnotherTeam(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	source, target := server.CreateTeam(), server.CreateTeam()
	addPacks(source, "allergens")
	importFile(source, "Statement,Answer,Status\n\"-18°C, \"\"frozen\"\"\",TRUE,draft\n")
	exported := download(source, "/question-export")

	importFile(target, exported)

	require.Equal(t, exported, download(target, "/question-export"))
}

func TestExportKeepsFormulasAsText(t *testing.T) {
	t.Parallel()
	team := apitest.Start(t).CreateTeam()
	importFile(team, "Statement,Answer,Topic\n=1+1,TRUE,@bar\n")

	require.Contains(t, download(team, "/question-export"), "\r\n'=1+1,TRUE,,'@bar,")
}
