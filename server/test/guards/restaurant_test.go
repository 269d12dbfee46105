package guards

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

// restaurant is a Pro team with one record of every kind. Its texts contain marker.
type restaurant struct {
	*apitest.Team
	marker         string
	staff, removed *apitest.Member
	ids            map[string]uuid.UUID
}

func createRestaurant(t *testing.T, server *apitest.Server, marker string) *restaurant {
	team := server.CreateTeam()
	team.GrantPro()
	r := &restaurant{Team: team, marker: marker, staff: team.AddStaff("Staff " + marker), removed: team.AddStaff("Removed " + marker)}
	quiz := team.CreateActiveQuiz("Quiz "+marker, 5)
	team.TakeQuiz(r.staff, quiz.ID, 2)
	team.TakeQuiz(r.removed, quiz.ID, 1)
	team.Admin.Delete(team.BuildPath("/members/%s", r.removed.MembershipID)).RequireOK()
	document := team.UploadDocument(marker+".txt", []byte("The walk-in of "+marker+" is locked at midnight."))
	r.staff.Post(team.BuildPath("/questions/%s/reports", quiz.QuestionIDs[0]), apitest.Object{"reason": "other", "comment": "Comment by staff " + marker}).RequireOK()
	r.staff.Post(team.BuildPath("/assistant/messages"), apitest.Object{"question": "Parking for staff " + marker + " bicycles?"}).RequireOK()
	server.WaitForJobs()

	findID := func(table any) (id uuid.UUID) {
		require.NoError(t, server.DB.Model(table).Select("id").Where("team_id = ?", team.ID).Row().Scan(&id))
		return id
	}
	r.ids = map[string]uuid.UUID{
		"team": team.ID, "member": r.staff.MembershipID, "quiz": quiz.ID, "question": quiz.QuestionIDs[0], "document": document.ID,
		"topic": findID(&model.Topic{}), "cycle": findID(&model.Cycle{}), "gap": findID(&model.GapReport{}), "report": findID(&model.QuestionReport{}),
	}
	return r
}

// getID returns the id that suits a field name such as "targetTopicId". It panics
// for a new kind of record, which createRestaurant must then create.
func (r *restaurant) getID(fieldName string) uuid.UUID {
	switch fieldName {
	case "id":
		return r.ids["quiz"]
	case "ids":
		return r.ids["question"]
	}
	for kind, id := range r.ids {
		if strings.HasSuffix(strings.TrimSuffix(strings.ToLower(fieldName), "s"), kind+"id") {
			return id
		}
	}
	panic("restaurant has no record for field " + fieldName)
}

// findRows returns every row of every table whose text contains one of needles, ignoring case.
func findRows(t *testing.T, server *apitest.Server, needles ...string) []string {
	var tables, matches []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tables).Error)
	for _, table := range tables {
		var rows []string
		require.NoError(t, server.DB.Raw(fmt.Sprintf("SELECT record::text FROM %q AS record ORDER BY 1", table)).Scan(&rows).Error)
		for _, row := range rows {
			if slices.ContainsFunc(needles, func(needle string) bool { return strings.Contains(strings.ToLower(row), strings.ToLower(needle)) }) {
				matches = append(matches, table+row)
			}
		}
	}
	return matches
}

// snapshotRows returns the rows that refer to one of the restaurant's records.
func (r *restaurant) snapshotRows(t *testing.T, server *apitest.Server) []string {
	server.WaitForJobs()
	return findRows(t, server, uuid.UUIDs(slices.Collect(maps.Values(r.ids))).Strings()...)
}
