package knowledge_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/api"
	"truebite.app/server/test/apitest"
)

// newPartitionedFixture has Ana, who answered nothing, and more members than
// there are partitions. Member n missed the first n questions in both attempts.
func newPartitionedFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	for wrongCount := range 6 {
		f.takeQuiz(f.AddStaff(fmt.Sprintf("Member %d", wrongCount)), wrongCount, wrongCount)
	}
	return f
}

func TestTeamMapHasTheCellsOfEveryPartition(t *testing.T) {
	t.Parallel()
	var percents []int
	for _, member := range newPartitionedFixture(t).getTeamMap().Members {
		percents = append(percents, *member.Cells[0].PercentKnown)
	}

	assert.Equal(t, []int{0, 100, 80, 60, 40, 20, 0}, percents)
}

func TestTeamMistakesSumEveryPartition(t *testing.T) {
	t.Parallel()
	f := newPartitionedFixture(t)

	assert.Equal(t, [][2]int{{10, 12}, {8, 12}, {6, 12}, {4, 12}, {2, 12}}, listCounts(f.getMistakes(f.Admin, "/team-mistakes")))
}

func TestSharedGapEqualsTheTeamMapAverage(t *testing.T) {
	t.Parallel()
	f := newPartitionedFixture(t)

	gaps := apitest.Decode[api.Overview](f.Admin.Get(f.BuildPath("/overview"))).SharedGaps

	require.Len(t, gaps, 1)
	assert.Equal(t, 42, gaps[0].PercentKnown)
	assert.Equal(t, new(42), f.getTeamMap().Topics[0].PercentKnown)
}
