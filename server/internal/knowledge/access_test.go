package knowledge_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func (f fixture) listMemberPaths(memberID uuid.UUID) []string {
	return []string{
		f.BuildPath("/map?memberId=%s", memberID),
		f.BuildPath("/map/topics/%s?memberId=%s", f.topicID, memberID),
		f.BuildPath("/mistakes?memberId=%s", memberID),
	}
}

func TestStaffCannotReadAnotherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paths := append(f.listMemberPaths(f.AddStaff("Ben").MembershipID), f.BuildPath("/team-map"), f.BuildPath("/team-mistakes"))
	for _, path := range paths {
		f.ana.Get(path).RequireError(http.StatusForbidden, "admin_required")
	}
}

func TestAdminReadsWhatTheMemberSees(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 0, 2)
	for _, path := range f.listMemberPaths(f.ana.MembershipID) {
		response := f.Admin.Get(path)
		response.RequireOK()
		assert.JSONEq(t, string(f.ana.Get(path).Body), string(response.Body), path)
	}
}

func TestAdminCannotReadAnotherTeamsMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, path := range f.listMemberPaths(f.server.CreateTeam().AddStaff("Ben").MembershipID) {
		f.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestAdminCannotReadRemovedMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Delete(f.BuildPath("/members/%s", f.ana.MembershipID)).RequireOK()
	for _, path := range f.listMemberPaths(f.ana.MembershipID) {
		f.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestAnotherTeamsTopicIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	topicID := f.server.CreateTeam().CreateQuestion("Wine").TopicID
	f.ana.Get(f.BuildPath("/map/topics/%s", topicID)).RequireError(http.StatusNotFound, "not_found")
}

func TestMalformedMemberIDIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, http.StatusUnprocessableEntity, f.Admin.Get(f.BuildPath("/map?memberId=ana")).Status)
}
