package home

import (
	"fmt"

	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

const maxReviewCardCount = 10

// selectReviewQuestions returns the member's review deck: first the questions still being
// learned, then the known ones, each group starting with the one unseen for longest.
func selectReviewQuestions(db *gorm.DB, member model.Membership) (questionIDs model.IDList, learningCount int, err error) {
	var states []model.QuestionState
	err = db.Raw(`
		SELECT s.* FROM question_states s JOIN questions q ON q.id = s.question_id
		WHERE s.membership_id = ? AND q.team_id = ? AND q.status = 'approved'
		ORDER BY s.streak >= ?, s.last_answered_at, s.question_id
		LIMIT ?`, member.ID, member.TeamID, model.KnownStreak, maxReviewCardCount).Scan(&states).Error
	if err != nil {
		return nil, 0, fmt.Errorf("select review questions of membership %s: %w", member.ID, err)
	}
	for _, state := range states {
		questionIDs = append(questionIDs, state.QuestionID)
		if state.Streak < model.KnownStreak {
			learningCount++
		}
	}
	return questionIDs, learningCount, nil
}
