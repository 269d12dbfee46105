package document_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/app"
	"truebite.app/server/internal/textmodel"
	"truebite.app/server/test/apitest"
)

const checklist = `# Closing
Switch off the grill. Let the oil cool before you drain the fryers. Sign the log.
Hold cold food at 41 degrees or below overnight.
Never leave the back door open after dark.`

// buildManual returns a text in which each section is long enough for a chunk of its own.
func buildManual(sectionCount int) []byte {
	var manual strings.Builder
	for section := range sectionCount {
		fmt.Fprintf(&manual, "# Station %d\n", section)
		for step := range 12 {
			fmt.Fprintf(&manual, "Always wipe shelf %d of station %d before the shift starts.\n", step, section)
		}
	}
	return []byte(manual.String())
}

type scenario struct {
	*apitest.Team
	server *apitest.Server
}

func startScenario(t *testing.T, options ...apitest.Option) scenario {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t, options...)
	team := server.CreateTeam()
	team.GrantPro()
	return scenario{Team: team, server: server}
}

func (s scenario) sendUpload(fileName string, content []byte) apitest.Response {
	return s.Admin.Upload(http.MethodPost, s.BuildPath("/documents"), fileName, content)
}

func (s scenario) sendReplacement(documentID uuid.UUID, fileName string, content []byte) apitest.Response {
	return s.Admin.Upload(http.MethodPost, s.BuildPath("/documents/%s/replace", documentID), fileName, content)
}

func (s scenario) sendAction(documentID uuid.UUID, action string) apitest.Response {
	return s.Admin.Post(s.BuildPath("/documents/%s/%s", documentID, action), nil)
}

// runAction returns the document after the action's job has finished.
func (s scenario) runAction(documentID uuid.UUID, action string) api.Document {
	s.sendAction(documentID, action).RequireOK()
	s.server.WaitForJobs()
	return s.GetDocument(documentID)
}

func (s scenario) listDrafts() []api.Draft {
	return apitest.Decode[api.DraftList](s.Admin.Get(s.BuildPath("/drafts"))).Items
}

func (s scenario) countFailureNotifications() int {
	return s.server.CountRows("notifications", "kind = 'document_failed' AND user_id = ?", s.Admin.User.ID)
}

type draftFunc func(context.Context, textmodel.DraftRequest) ([]textmodel.Draft, error)

// scriptedModel replaces the fake's drafts.
type scriptedModel struct {
	textmodel.TextModel
	draft draftFunc
}

func (m scriptedModel) DraftQuestions(ctx context.Context, request textmodel.DraftRequest) ([]textmodel.Draft, error) {
	return m.draft(ctx, request)
}

func withDraftFunc(draft draftFunc) apitest.Option {
	return func(deps *app.Dependencies) { deps.TextModel = scriptedModel{TextModel: deps.TextModel, draft: draft} }
}

func withDrafts(drafts ...textmodel.Draft) apitest.Option {
	return withDraftFunc(func(context.Context, textmodel.DraftRequest) ([]textmodel.Draft, error) { return drafts, nil })
}

func buildDraft(statement string, answer bool) textmodel.Draft {
	return textmodel.Draft{
		Statement: statement, Answer: answer, Explanation: "Hot oil burns.", Topic: "Closing",
		Excerpt: "Let the oil cool before you drain the fryers.",
	}
}
