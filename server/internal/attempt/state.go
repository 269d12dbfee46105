package attempt

import (
	"slices"

	"truebite.app/server/internal/model"
)

// applyAnswer returns state after an answer that is not older than state.LastAnsweredAt.
// A correct answer to a revision before relearnRevision does not extend the streak.
func applyAnswer(state model.QuestionState, answer model.AnswerRecord, relearnRevision int) model.QuestionState {
	state.LastAnsweredAt = answer.AnsweredAt
	state.AnswerCount++
	switch {
	case !answer.Correct:
		state.Streak = 0
		state.WrongCount++
	case answer.Revision >= relearnRevision:
		state.Streak++
	}
	return state
}

// replayAnswers returns the state that all of a member's answers to one question produce.
// Answers apply in AnsweredAt order; those with equal times keep their order in answers.
func replayAnswers(answers []model.AnswerRecord, relearnRevision int) model.QuestionState {
	ordered := slices.SortedStableFunc(slices.Values(answers), func(a, b model.AnswerRecord) int {
		return a.AnsweredAt.Compare(b.AnsweredAt)
	})
	var state model.QuestionState
	for _, answer := range ordered {
		state = applyAnswer(state, answer, relearnRevision)
	}
	return state
}
