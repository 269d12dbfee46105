package assistant_test

import (
	"context"
	"testing"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textextract"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
)

const (
	coveredQuestion   = "When do we drain the fryers?"
	uncoveredQuestion = "Where can I park my bike?"
	notCoveredReply   = "This isn't covered in your documents yet. Your admin has been told."
	fryerSentence     = "Let oil cool, then drain the fryers before mopping."
	checklistText     = "Switch off the grill.\n" + fryerSentence
)

// fixture is a Pro team with one staff member and one document.
type fixture struct {
	server   *apitest.Server
	team     *apitest.Team
	ana      *apitest.Member
	document model.Document
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	server := apitest.Start(t, options...)
	team := server.CreateTeam()
	team.GrantPro()
	document := team.IndexDocument("Closing checklist.pdf", textextract.Chunk{Page: 2, Text: checklistText})
	return fixture{server: server, team: team, ana: team.AddStaff("Ana"), document: document}
}

func (f fixture) postQuestion(member *apitest.Member, question string) apitest.Response {
	return member.Post(f.team.BuildPath("/assistant/messages"), apitest.Object{"question": question})
}

func (f fixture) askQuestion(member *apitest.Member, question string) api.AssistantMessage {
	return apitest.Decode[api.AssistantMessage](f.postQuestion(member, question))
}

func (f fixture) listMessages(member *apitest.Member, cursor int64) api.AssistantMessagePage {
	return apitest.Decode[api.AssistantMessagePage](member.Get(f.team.BuildPath("/assistant/messages?cursor=%d", cursor)))
}

func (f fixture) getStatus(member *apitest.Member) api.AssistantStatus {
	return apitest.Decode[api.AssistantStatus](member.Get(f.team.BuildPath("/assistant")))
}

func (f fixture) listGaps(status model.GapStatus) []api.Gap {
	return apitest.Decode[api.GapPage](f.team.Admin.Get(f.team.BuildPath("/gaps?status=%s", status))).Items
}

// listPushBodies returns the bodies of the pushes of kind that member has received.
func (f fixture) listPushBodies(member *apitest.Member, kind model.NotificationKind) []string {
	f.server.ReleaseDelayedJobs()
	var bodies []string
	for _, push := range f.server.Pushes.ListPushes(member.User.ID) {
		if push.Kind == string(kind) {
			bodies = append(bodies, push.Body)
		}
	}
	return bodies
}

// stubModel answers with the result of getAnswer.
type stubModel struct {
	textmodel.TextModel
	getAnswer func() textmodel.Answer
}

func (m stubModel) AnswerQuestion(context.Context, textmodel.AnswerRequest) (textmodel.Answer, error) {
	return m.getAnswer(), nil
}

func withAnswer(getAnswer func() textmodel.Answer) apitest.Option {
	return func(deps *app.Dependencies) { deps.TextModel = stubModel{getAnswer: getAnswer} }
}

func withoutTextModel(deps *app.Dependencies) {
	deps.TextModel = nil
}
