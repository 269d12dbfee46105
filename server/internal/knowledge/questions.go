package knowledge

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Question is an approved question with one member's state.
type Question struct {
	ID          uuid.UUID
	Statement   string
	State       State
	WrongCount  int
	AnswerCount int
	// Answer is nil, and Explanation empty, when the reader is staff and has not been asked.
	Answer      *bool
	Explanation string
}

// TopicQuestions is a page of one topic's questions, with the member's progress in the whole topic.
type TopicQuestions struct {
	content.Page[Question]
	AccuracyGoal int
	Member       Member
	Topic        Topic
}

// Questions being learned come first, then unasked ones, then known ones.
const topicQuestionsQuery = `
SELECT q.*, s.streak, s.wrong_count, s.answer_count
FROM questions q
LEFT JOIN question_states s ON s.question_id = q.id AND s.membership_id = ?
WHERE q.team_id = ? AND q.topic_id = ? AND q.status = 'approved'
ORDER BY CASE WHEN s.streak < ? THEN 0 WHEN s.streak IS NULL THEN 1 ELSE 2 END, q.created_at, q.id
LIMIT ? OFFSET ?`

// ListTopicQuestions returns a topic's questions with the states of memberID, or of reader when it is uuid.Nil.
func (s *Service) ListTopicQuestions(ctx context.Context, reader Reader, memberID, topicID uuid.UUID, pageRange content.PageRange) (TopicQuestions, error) {
	memberMap, err := s.GetMemberMap(ctx, reader, memberID)
	if err != nil {
		return TopicQuestions{}, err
	}
	topicIndex := slices.IndexFunc(memberMap.Topics, func(topic Topic) bool { return topic.ID == topicID })
	if topicIndex < 0 {
		return TopicQuestions{}, apperror.ErrNotFound
	}
	member, topic := memberMap.Members[0], memberMap.Topics[topicIndex]

	var rows []questionRow
	err = s.DB.WithContext(ctx).
		Raw(topicQuestionsQuery, member.ID, reader.TeamID, topicID, model.KnownStreak, pageRange.Limit, pageRange.Offset).Scan(&rows).Error
	if err != nil {
		return TopicQuestions{}, fmt.Errorf("load questions of topic %s: %w", topicID, err)
	}
	questions := make([]Question, len(rows))
	for index, row := range rows {
		questions[index] = row.buildQuestion(reader)
	}
	page := content.Page[Question]{Items: questions, TotalCount: topic.SumProgress().QuestionCount}
	return TopicQuestions{Page: page, AccuracyGoal: memberMap.AccuracyGoal, Member: member, Topic: topic}, nil
}

type questionRow struct {
	model.Question
	Streak      int
	WrongCount  int
	AnswerCount int
}

func (row questionRow) buildQuestion(reader Reader) Question {
	statement, explanation := row.LocalizeText(reader.Language)
	question := Question{
		ID: row.ID, Statement: statement, State: computeQuestionState(row.AnswerCount, row.Streak),
		WrongCount: row.WrongCount, AnswerCount: row.AnswerCount,
	}
	if question.State != Unasked || reader.Role == model.RoleAdmin {
		question.Answer, question.Explanation = &row.Answer, explanation
	}
	return question
}
