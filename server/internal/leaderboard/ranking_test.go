package leaderboard

import (
	"math/big"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"

	"truebite.app/server/internal/model"
)

var noon = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

func buildCycle(requiredPerCycle, dueCount int) model.Cycle {
	return model.Cycle{Index: 1, RequiredPerCycle: requiredPerCycle, AccuracyGoal: 80, DueQuizIDs: make(model.IDList, dueCount)}
}

func buildEntry(name string, correctCount, answerCount, durationMs int) Entry {
	return Entry{DisplayName: name, Standing: model.Standing{
		MembershipID: new(uuid.New()), QuizCount: 1, CorrectCount: correctCount, AnswerCount: answerCount,
		DurationMs: durationMs, LastFinishedAt: &noon,
	}}
}

func listNames(entries []Entry) []string {
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = entry.DisplayName
	}
	return names
}

func TestRankingOrder(t *testing.T) {
	earlier := buildEntry("first", 9, 10, 80_000)
	earlier.LastFinishedAt = new(noon.Add(-time.Second))
	cases := map[string][]Entry{
		"higher accuracy beats a shorter time": {buildEntry("second", 8, 10, 10_000), buildEntry("first", 9, 10, 95_000)},
		"shorter time breaks an accuracy tie":  {buildEntry("second", 18, 20, 95_000), buildEntry("first", 9, 10, 80_000)},
		"earlier finish breaks a time tie":     {buildEntry("second", 9, 10, 80_000), earlier},
		"accuracy is not rounded":              {buildEntry("second", 16, 18, 10_000), buildEntry("first", 17, 19, 95_000)},
	}
	for name, entries := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"first", "second"}, listNames(rankEntries(buildCycle(1, 1), entries)))
		})
	}
}

func TestRankOneNeedNotMeetTheGoal(t *testing.T) {
	entries := rankEntries(buildCycle(1, 1), []Entry{buildEntry("Ana", 3, 10, 1000)})

	assert.Equal(t, new(1), entries[0].Rank)
	assert.Equal(t, model.MemberBelowGoal, entries[0].Status)
}

func TestFormerMemberIsUnranked(t *testing.T) {
	former := buildEntry("", 10, 10, 1000)
	former.IsFormer = true

	entries := rankEntries(buildCycle(1, 1), []Entry{former, buildEntry("Ana", 5, 10, 9000)})

	assert.Equal(t, []*int{new(1), nil}, []*int{entries[0].Rank, entries[1].Rank})
	assert.Equal(t, model.MemberFormer, entries[1].Status)
}

func TestRestingMemberWhoCompletesTheRequirementRanks(t *testing.T) {
	cycle := buildCycle(1, 1)
	cycle.RestInterval = new(2)
	resting := buildEntry("Gus", 5, 10, 1000)
	resting.JoinOrder = 1

	entries := rankEntries(cycle, []Entry{resting})

	assert.Equal(t, new(1), entries[0].Rank)
}

func TestUnrankedEntriesListIncompleteMembersBeforeRestingOnes(t *testing.T) {
	cycle := buildCycle(3, 3)
	cycle.RestInterval = new(4)

	entries := rankEntries(cycle, []Entry{
		{DisplayName: "Abe", JoinOrder: 3}, {DisplayName: "Cal"}, {DisplayName: "bea"}, buildEntry("Zoe", 5, 5, 1000),
	})

	assert.Equal(t, []string{"Zoe", "bea", "Cal", "Abe"}, listNames(entries))
}

// The ranges are narrow so that ties are frequent.
var entriesGenerator = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Entry {
	answerCount := rapid.IntRange(5, 7).Draw(t, "answerCount")
	entry := buildEntry("", rapid.IntRange(3, answerCount).Draw(t, "correctCount"), answerCount, rapid.IntRange(1, 2).Draw(t, "durationMs"))
	entry.QuizCount = rapid.IntRange(1, 3).Draw(t, "quizCount")
	entry.IsFormer = rapid.Bool().Draw(t, "isFormer")
	return entry
}), 0, 20)

func mapRanks(entries []Entry) map[uuid.UUID]int {
	ranks := map[uuid.UUID]int{}
	for _, entry := range entries {
		if entry.Rank != nil {
			ranks[*entry.MembershipID] = *entry.Rank
		}
	}
	return ranks
}

func TestRanksDoNotDependOnInputOrder(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		entries := entriesGenerator.Draw(t, "entries")
		shuffled := rapid.Permutation(entries).Draw(t, "shuffled")

		assert.Equal(t, mapRanks(rankEntries(buildCycle(2, 3), entries)), mapRanks(rankEntries(buildCycle(2, 3), shuffled)))
	})
}

func TestOnlyCompleteCurrentMembersGetConsecutiveRanks(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		for index, entry := range rankEntries(buildCycle(2, 3), entriesGenerator.Draw(t, "entries")) {
			if entry.QuizCount >= 2 && !entry.IsFormer {
				require.Equal(t, new(index+1), entry.Rank)
			} else {
				require.Nil(t, entry.Rank)
			}
		}
	})
}

func TestNobodyRanksBelowAWorseResult(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		entries := rankEntries(buildCycle(1, 1), entriesGenerator.Draw(t, "entries"))
		for index := 1; index < len(entries) && entries[index].Rank != nil; index++ {
			above, below := entries[index-1], entries[index]
			comparison := big.NewRat(int64(above.CorrectCount), int64(above.AnswerCount)).
				Cmp(big.NewRat(int64(below.CorrectCount), int64(below.AnswerCount)))
			require.True(t, comparison > 0 || comparison == 0 && above.DurationMs <= below.DurationMs)
		}
	})
}
