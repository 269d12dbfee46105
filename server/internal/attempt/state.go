package attempt

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

// computeStates returns the member's state of each answered question. A record
// that is older than the stored state is replayed with the question's history.
func computeStates(
	tx *gorm.DB, membershipID uuid.UUID, questions map[uuid.UUID]servedQuestion, records []model.AnswerRecord,
) ([]model.QuestionState, error) {
	var replayIDs model.IDList
	for _, record := range records {
		if record.AnsweredAt.Before(questions[record.QuestionID].LastAnsweredAt) {
			replayIDs = append(replayIDs, record.QuestionID)
		}
	}
	var histories map[uuid.UUID][]model.AnswerRecord
	if len(replayIDs) > 0 {
		var err error
		if histories, err = loadAnswerHistories(tx, membershipID, replayIDs); err != nil {
			return nil, err
		}
	}
	states := make([]model.QuestionState, len(records))
	for index, record := range records {
		question := questions[record.QuestionID]
		if slices.Contains(replayIDs, record.QuestionID) {
			states[index] = replayAnswers(append(histories[record.QuestionID], record), question.RelearnRevision)
		} else {
			states[index] = applyAnswer(question.QuestionState, record, question.RelearnRevision)
		}
	}
	return states, nil
}
