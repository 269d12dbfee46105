package attempt_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"truebite.app/server/internal/api"
	"truebite.app/server/internal/model"
	"truebite.app/server/test/apitest"
)

func TestFirstAttemptIsGradedAndRanked(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, api.AttemptResult{
		QuizScore: api.QuizScore{CorrectCount: 7, AnswerCount: cardCount, DurationMs: cardCount * apitest.CardDurationMs},
		Kind:      model.AttemptCounted, RankAfter: new(1),
	}, f.takeQuiz(3))
}

func TestRetakeIsPracticeAndKeepsTheStanding(t *testing.T) {
	f := newFixture(t)
	f.takeQuiz(3)
	expected := f.getProgress()

	assert.Equal(t, model.AttemptPractice, f.takeQuiz(0).Kind)
	assert.Equal(t, expected, f.getProgress())
}

func TestResultReportsTheRankChange(t *testing.T) {
	f := newFixture(t)
	secondQuizID := f.team.CreateActiveQuiz("Closing", cardCount).ID
	f.team.TakeQuiz(f.team.AddStaff("Ben"), f.quizID, 2)
	f.takeQuiz(3)

	result := f.team.TakeQuiz(f.ana, secondQuizID, 0)

	assert.Equal(t, new(2), result.RankBefore)
	assert.Equal(t, new(1), result.RankAfter)
}

func TestRemovedMemberDoesNotAffectTheRank(t *testing.T) {
	f := newFixture(t)
	ben := f.team.AddStaff("Ben")
	f.team.TakeQuiz(ben, f.quizID, 0)
	f.team.Admin.Delete(f.team.BuildPath("/members/%s", ben.MembershipID)).RequireOK()

	assert.Equal(t, new(1), f.takeQuiz(3).RankAfter)
}

func TestMemberIsUnrankedBelowTheRequiredCount(t *testing.T) {
	f := newFixture(t)
	f.team.CreateActiveQuiz("Closing", cardCount)
	assert.NoError(t, f.server.DB.Exec("UPDATE cycles SET required_per_cycle = 2").Error)

	assert.Nil(t, f.takeQuiz(0).RankAfter)
}

func TestResendAfterADroppedReplyReturnsTheOriginalResult(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(3)
	expected := f.ana.SubmitAttempt(request)
	f.team.TakeQuiz(f.team.AddStaff("Ben"), f.quizID, 0)
	f.closeCycle()

	assert.Equal(t, expected, f.ana.SubmitAttempt(request))
	assert.Equal(t, 1, f.server.CountRows("attempts", "membership_id = ?", f.ana.MembershipID))
}

func TestConcurrentResendsStoreOneAttempt(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)

	results := f.submitConcurrently(request, request, request, request)

	assert.Equal(t, slices.Repeat(results[:1], len(results)), results)
	assert.Equal(t, 1, f.getFirstCardState(request).AnswerCount)
}

func TestTwoPhonesStoreTwoAttemptsAndOneCounts(t *testing.T) {
	f := newFixture(t)

	results := f.submitConcurrently(f.buildAttempt(3), f.buildAttempt(5))

	assert.ElementsMatch(t, []model.AttemptKind{model.AttemptCounted, model.AttemptPractice}, []model.AttemptKind{results[0].Kind, results[1].Kind})
	assert.Equal(t, 2, f.server.CountRows("attempts", "membership_id = ?", f.ana.MembershipID))
	assert.Equal(t, cardCount, f.getProgress().AnswerCount)
}

func TestClientIDIsScopedToTheMember(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.ana.SubmitAttempt(request)
	ben := f.team.AddStaff("Ben")
	bensRequest := f.team.BuildAttempt(ben, f.quizID, 4)
	bensRequest.ClientID = request.ClientID

	assert.Equal(t, 6, ben.SubmitAttempt(bensRequest).CorrectCount)
}

func TestReviewUpdatesStatesButNotTheStanding(t *testing.T) {
	f := newFixture(t)
	f.takeQuiz(0)
	expected := f.getProgress()
	review := f.team.BuildReview(f.ana, 0)

	assert.Equal(t, model.AttemptReview, f.ana.SubmitAttempt(review).Kind)
	assert.Equal(t, model.KnownStreak, f.getFirstCardState(review).Streak)
	assert.Equal(t, expected, f.getProgress())
}

func TestAttemptOfAnAdminIsPractice(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, model.AttemptPractice, f.team.TakeQuiz(f.team.Admin, f.quizID, 0).Kind)
}

func TestMismatchedAttemptIsRefused(t *testing.T) {
	f := newFixture(t)
	otherTeam := f.server.CreateTeam()
	foreign := otherTeam.BuildAttempt(otherTeam.Admin, otherTeam.CreateActiveQuiz("Wine", cardCount).ID, 0)
	changes := map[string]func(*api.SubmitAttemptRequest){
		"missing answer":        func(r *api.SubmitAttemptRequest) { r.Answers = r.Answers[1:] },
		"repeated answer":       func(r *api.SubmitAttemptRequest) { r.Answers[0] = r.Answers[1] },
		"unknown revision":      func(r *api.SubmitAttemptRequest) { r.Answers[0].Revision = 99 },
		"unknown quiz version":  func(r *api.SubmitAttemptRequest) { r.Quiz.Version = 99 },
		"another team's quiz":   func(r *api.SubmitAttemptRequest) { r.Quiz, r.Answers = foreign.Quiz, foreign.Answers },
		"another team's review": func(r *api.SubmitAttemptRequest) { r.Quiz, r.Answers = nil, foreign.Answers },
	}
	for name, change := range changes {
		request := f.buildAttempt(0)
		change(&request)

		t.Log(name)
		f.ana.Post("/attempts", request).RequireError(http.StatusUnprocessableEntity, "attempt_mismatch")
	}
	assert.Zero(t, f.server.CountRows("attempts", "true"))
}

func TestScoreInTheRequestIsRefused(t *testing.T) {
	f := newFixture(t)
	request := struct {
		api.SubmitAttemptRequest
		CorrectCount int `json:"correctCount"`
	}{f.buildAttempt(cardCount), cardCount}

	f.ana.Post("/attempts", request).RequireFieldError("correctCount", "invalid")
}

func TestOutsiderCannotSubmit(t *testing.T) {
	f := newFixture(t)

	f.server.CreateTeam().Admin.Post("/attempts", f.buildAttempt(0)).RequireError(http.StatusNotFound, "not_found")
}

func TestRemovedMemberCannotSubmit(t *testing.T) {
	f := newFixture(t)
	request := f.buildAttempt(0)
	f.team.Admin.Delete(f.team.BuildPath("/members/%s", f.ana.MembershipID)).RequireOK()

	f.ana.Post("/attempts", request).RequireError(http.StatusNotFound, "not_found")
}

func TestAnotherTeamsCycleIsRefused(t *testing.T) {
	f := newFixture(t)
	otherTeam := f.server.CreateTeam()
	request := f.buildAttempt(0)
	request.CycleID = otherTeam.GetHome(otherTeam.Admin).Cycle.ID

	f.ana.Post("/attempts", request).RequireError(http.StatusNotFound, "not_found")
}
