package knowledge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
)

// listCounts returns the wrong and total answer counts of each mistake.
func listCounts(page api.MistakePage) [][2]int {
	var counts [][2]int
	for _, mistake := range page.Items {
		counts = append(counts, [2]int{mistake.WrongCount, mistake.AnswerCount})
	}
	return counts
}

func TestMistakesAreOrderedByErrorRateThenWrongCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 2, 1, 1, 0)
	f.takeQuiz(f.ana, 2, 0)
	f.quiz = f.CreateActiveQuiz("Closing", 5)
	f.takeQuiz(f.ana, 2, 1, 1)

	assert.Equal(t, [][2]int{{3, 3}, {4, 6}, {2, 6}, {1, 3}}, listCounts(f.getMistakes(f.ana, "/mistakes")))
}

func TestOwnMistakesExcludeOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.AddStaff("Ben"), 5)

	assert.Empty(t, f.getMistakes(f.ana, "/mistakes").Items)
}

func TestTeamMistakesSumActiveStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	removed := f.AddStaff("Cam")
	f.takeQuiz(f.ana, 1)
	f.takeQuiz(f.AddStaff("Ben"), 2)
	f.takeQuiz(removed, 5)
	f.Admin.Delete(f.BuildPath("/members/%s", removed.MembershipID)).RequireOK()

	assert.Equal(t, [][2]int{{2, 2}, {1, 2}}, listCounts(f.getMistakes(f.Admin, "/team-mistakes")))
}

func TestMistakesExcludeRetiredQuestions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 1)
	f.SetQuestionStatus(f.quiz.QuestionIDs[0], "retired").RequireOK()

	assert.Empty(t, f.getMistakes(f.ana, "/mistakes").Items)
}

func TestMistakesArePaged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 3)

	assert.Equal(t, api.PageInfo{TotalCount: 3, NextOffset: 2}, f.getMistakes(f.ana, "/mistakes?limit=2").PageInfo)
	assert.Len(t, f.getMistakes(f.ana, "/mistakes?limit=2&offset=2").Items, 1)
}

func TestMistakesPastTheLastPageAreEmpty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.takeQuiz(f.ana, 3)

	assert.Empty(t, f.getMistakes(f.ana, "/mistakes?offset=10").Items)
}
