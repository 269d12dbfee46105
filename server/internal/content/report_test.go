package content_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func reportQuestion(team *apitest.Team, member *apitest.Member, questionID uuid.UUID, comment string) apitest.Response {
	return member.Post(team.BuildPath("/questions/%s/reports", questionID), api.QuestionReportRequest{Reason: "outdated", Comment: comment})
}

func listReports(team *apitest.Team) []api.QuestionReport {
	return apitest.Decode[api.QuestionReportPage](team.Admin.Get(team.BuildPath("/question-reports"))).Items
}

// arrangeReport starts a team in which Ana has reported one question.
func arrangeReport(t *testing.T) (*apitest.Server, *apitest.Team, *apitest.Member, api.Question) {
	t.Helper()
	server, team := startTeam(t)
	ana, question := team.AddStaff("Ana"), team.CreateQuestion("Closing")
	reportQuestion(team, ana, question.ID, "We changed this.").RequireOK()
	return server, team, ana, question
}

func TestReportIsListedWithItsQuestionAndAuthor(t *testing.T) {
	t.Parallel()
	_, team, _, question := arrangeReport(t)

	reports := listReports(team)

	require.Len(t, reports, 1)
	expected := api.QuestionReport{
		ID: reports[0].ID, Question: question, Reason: "outdated", Comment: "We changed this.",
		ReporterName: new("Ana"), CreatedAt: reports[0].CreatedAt,
	}
	assert.Equal(t, expected, reports[0])
}

func TestRepeatedReportReplacesTheOpenOne(t *testing.T) {
	t.Parallel()
	_, team, ana, question := arrangeReport(t)

	reportQuestion(team, ana, question.ID, "Second thought.").RequireOK()

	reports := listReports(team)
	require.Len(t, reports, 1)
	assert.Equal(t, "Second thought.", reports[0].Comment)
}

func TestAdminIsNotifiedOncePerOpenReport(t *testing.T) {
	t.Parallel()
	server, team, ana, question := arrangeReport(t)

	reportQuestion(team, ana, question.ID, "").RequireOK()

	var recipientIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Notification{}).Where("kind = ?", model.KindQuestionReported).Pluck("user_id", &recipientIDs).Error)
	assert.Equal(t, []uuid.UUID{team.Admin.User.ID}, recipientIDs)
}

func TestEditClosesReportsAsFixed(t *testing.T) {
	t.Parallel()
	server, team, _, question := arrangeReport(t)

	team.UpdateQuestion(question, func(request *api.QuestionRequest) { request.Explanation = "Corrected." }).RequireOK()

	assert.Equal(t, 1, server.CountRows("question_reports", "status = ?", model.ReportFixed))
}

func TestTopicChangeLeavesReportsOpen(t *testing.T) {
	t.Parallel()
	_, team, _, question := arrangeReport(t)

	team.UpdateQuestion(question, func(request *api.QuestionRequest) { request.TopicName = "Bar" }).RequireOK()

	assert.Len(t, listReports(team), 1)
}

func TestRetirementClosesReports(t *testing.T) {
	t.Parallel()
	server, team, _, question := arrangeReport(t)

	team.SetQuestionStatus(question.ID, "retired").RequireOK()

	assert.Equal(t, 1, server.CountRows("question_reports", "status = ?", model.ReportRetired))
}

func TestDismissalClosesOnlyThatReport(t *testing.T) {
	t.Parallel()
	_, team, _, question := arrangeReport(t)
	reportQuestion(team, team.AddStaff("Ben"), question.ID, "").RequireOK()
	reports := listReports(team)

	team.Admin.Post(team.BuildPath("/question-reports/%s/dismiss", reports[0].ID), nil).RequireOK()

	assert.Equal(t, reports[1:], listReports(team))
}

func TestRemovedReporterIsAnonymous(t *testing.T) {
	t.Parallel()
	_, team, ana, _ := arrangeReport(t)

	team.Admin.Delete(team.BuildPath("/members/%s", ana.MembershipID)).RequireOK()

	assert.Nil(t, listReports(team)[0].ReporterName)
}

func TestReportOfARetiredQuestionIsNotFiled(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	question := team.CreateQuestion("Closing")
	team.SetQuestionStatus(question.ID, "retired").RequireOK()

	reportQuestion(team, team.AddStaff("Ana"), question.ID, "").RequireOK()

	assert.Empty(t, listReports(team))
}

func TestDraftCannotBeReported(t *testing.T) {
	t.Parallel()
	_, team := startTeam(t)
	draft := createQuestion(team, api.QuestionRequest{Statement: "a", Status: model.QuestionDraft})

	reportQuestion(team, team.AddStaff("Ana"), draft.ID, "").RequireError(http.StatusNotFound, "not_found")
}
