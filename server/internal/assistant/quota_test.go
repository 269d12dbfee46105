package assistant_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/assistant"
	"truebite.app/server/test/apitest"
)

func (f fixture) askQuestions(count int) {
	for range count {
		f.askQuestion(f.ana, coveredQuestion)
	}
}

func TestQuotaHoldsUnderConcurrentRequestsToTwoReplicas(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	members := []*apitest.Member{f.ana, {Client: f.ana.Via(f.server.StartReplica())}}

	var acceptedCount atomic.Int32
	var group sync.WaitGroup
	for index := range assistant.DailyQuestionLimit + 10 {
		group.Go(func() {
			if f.postQuestion(members[index%2], coveredQuestion).Status == http.StatusOK {
				acceptedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, assistant.DailyQuestionLimit, acceptedCount.Load())
}

func TestQuotaWindowRolls(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.askQuestions(1)
	f.server.Clock.Advance(23 * time.Hour)
	f.askQuestions(assistant.DailyQuestionLimit - 1)
	f.postQuestion(f.ana, coveredQuestion).RequireError(http.StatusTooManyRequests, "question_limit_reached")

	f.server.Clock.Advance(time.Hour)

	f.postQuestion(f.ana, coveredQuestion).RequireOK()
	f.postQuestion(f.ana, coveredQuestion).RequireError(http.StatusTooManyRequests, "question_limit_reached")
}

func TestQuotaIsPerUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.askQuestions(2)

	assert.Equal(t, assistant.DailyQuestionLimit-2, f.getStatus(f.ana).RemainingCount)
	assert.Equal(t, assistant.DailyQuestionLimit, f.getStatus(f.team.Admin).RemainingCount)
}

func TestStatusTellsWhenExhaustedQuotaReopens(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.askQuestions(assistant.DailyQuestionLimit)

	assert.WithinDuration(t, apitest.StartTime.Add(24*time.Hour), *f.getStatus(f.ana).NextQuestionAt, 0)
}
