package assistant_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

// openGap has Ana ask an uncovered question, and returns the path that resolves its gap.
func (f fixture) openGap() string {
	f.askQuestion(f.ana, uncoveredQuestion)
	return f.team.BuildPath("/gaps/%s/resolve", f.listGaps(model.GapOpen)[0].ID)
}

func TestNewGapIsPushedToAdminsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.openGap()

	bodies := f.listPushBodies(f.team.Admin, model.KindGapReported)
	require.Len(t, bodies, 1)
	assert.Contains(t, bodies[0], uncoveredQuestion)
	assert.Empty(t, f.listPushBodies(f.ana, model.KindGapReported))
}

func TestRepeatedQuestionRaisesCountWithoutSecondPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.openGap()

	f.askQuestion(f.team.AddStaff("Ben"), "where can i  párk my bike")

	gaps := f.listGaps(model.GapOpen)
	require.Len(t, gaps, 1)
	assert.Equal(t, uncoveredQuestion, gaps[0].Question)
	assert.Equal(t, 2, gaps[0].AskCount)
	assert.Len(t, f.listPushBodies(f.team.Admin, model.KindGapReported), 1)
}

func TestResolvingGapNotifiesEachAskerOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ben, carla := f.team.AddStaff("Ben"), f.team.AddStaff("Carla")
	resolvePath := f.openGap()
	f.askQuestion(ben, uncoveredQuestion)

	f.team.Admin.Post(resolvePath, apitest.Object{}).RequireOK()
	f.team.Admin.Post(resolvePath, apitest.Object{}).RequireOK()

	assert.Len(t, f.listPushBodies(f.ana, model.KindGapResolved), 1)
	assert.Len(t, f.listPushBodies(ben, model.KindGapResolved), 1)
	assert.Empty(t, f.listPushBodies(carla, model.KindGapResolved))
}

func TestLinkingDocumentResolvesGap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.team.Admin.Post(f.openGap(), apitest.Object{"documentId": f.document.ID}).RequireOK()

	assert.Empty(t, f.listGaps(model.GapOpen))
	assert.Equal(t, "Closing checklist.pdf", f.listGaps(model.GapResolved)[0].DocumentName)
}

func TestLinkingAnotherTeamsDocumentIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreignDocument := f.server.CreateTeam().IndexDocument("Other.txt")

	f.team.Admin.Post(f.openGap(), apitest.Object{"documentId": foreignDocument.ID}).RequireError(http.StatusNotFound, "not_found")

	assert.Len(t, f.listGaps(model.GapOpen), 1)
}

func TestQuestionOfResolvedGapOpensNewGap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.team.Admin.Post(f.openGap(), apitest.Object{}).RequireOK()

	f.askQuestion(f.ana, uncoveredQuestion)

	assert.Equal(t, 1, f.listGaps(model.GapOpen)[0].AskCount)
	assert.Len(t, f.listPushBodies(f.team.Admin, model.KindGapReported), 2)
}

func TestStaffCannotListGaps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.ana.Get(f.team.BuildPath("/gaps")).RequireError(http.StatusForbidden, "admin_required")
}

func TestAccountDeletionErasesQuestionText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.openGap()

	f.ana.Delete("/me").RequireOK()

	assert.Zero(t, f.server.CountRows("assistant_messages", "question = ?", uncoveredQuestion))
	assert.Zero(t, f.server.CountRows("gap_reports", "question = ?", uncoveredQuestion))
	assert.Zero(t, f.server.CountRows("notifications", "subject = ?", uncoveredQuestion))
}

func TestAccountDeletionKeepsGapWrittenByAnotherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ben := f.team.AddStaff("Ben")
	f.openGap()
	f.askQuestion(ben, uncoveredQuestion)

	ben.Delete("/me").RequireOK()

	assert.Len(t, f.listGaps(model.GapOpen), 1)
}
