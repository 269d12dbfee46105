package knowledge

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Mistake is an approved question that was answered wrongly at least once.
type Mistake struct {
	QuestionID  uuid.UUID
	Statement   string
	Answer      bool
	Explanation string
	TopicName   string
	WrongCount  int
	AnswerCount int
}

const (
	errorRate        = "wrong_count::float8 / answer_count"
	orderByErrorRate = errorRate + " DESC, wrong_count DESC"
	orderByCount     = "wrong_count DESC, " + errorRate + " DESC"
)

const allTimeTotalsQuery = `
SELECT question_id, sum(wrong_count) AS wrong_count, sum(answer_count) AS answer_count
FROM question_states
WHERE membership_id = ANY(?)
GROUP BY question_id`

const recentTotalsQuery = `
SELECT r.question_id, count(*) FILTER (WHERE NOT r.correct) AS wrong_count, count(*) AS answer_count
FROM cycles c
JOIN attempts a ON a.cycle_id = c.id AND a.kind = 'counted'
JOIN memberships m ON m.id = a.membership_id AND m.role = 'staff' AND m.status = 'active'
JOIN answer_records r ON r.attempt_id = a.id
WHERE c.team_id = ? AND c.ends_at > ?
GROUP BY r.question_id`

// ListMemberMistakes returns the mistakes of memberID, or of reader when it is uuid.Nil, highest error rate first.
func (s *Service) ListMemberMistakes(ctx context.Context, reader Reader, memberID uuid.UUID, pageRange content.PageRange) (content.Page[Mistake], error) {
	db := s.DB.WithContext(ctx)
	member, err := loadSubject(db, reader, memberID)
	if err != nil {
		return content.Page[Mistake]{}, err
	}
	return loadMistakes(db, reader, db.Raw(allTimeTotalsQuery, model.IDList{member.ID}), orderByErrorRate, pageRange)
}

// ListTeamMistakes returns the mistakes of the active staff together, highest error rate first.
func (s *Service) ListTeamMistakes(ctx context.Context, reader Reader, pageRange content.PageRange) (content.Page[Mistake], error) {
	db := s.DB.WithContext(ctx)
	staff, err := listStaff(db, reader.TeamID)
	if err != nil {
		return content.Page[Mistake]{}, err
	}
	return loadMistakes(db, reader, db.Raw(allTimeTotalsQuery, collectIDs(staff)), orderByErrorRate, pageRange)
}

// ListMostMissed returns the limit questions with the most wrong answers
// in the active staff's counted attempts, in the cycles that end after since.
func (s *Service) ListMostMissed(ctx context.Context, reader Reader, since time.Time, limit int) ([]Mistake, error) {
	db := s.DB.WithContext(ctx)
	page, err := loadMistakes(db, reader, db.Raw(recentTotalsQuery, reader.TeamID, since), orderByCount, content.PageRange{Limit: limit})
	return page.Items, err
}

// loadMistakes joins totals, a subquery of question_id, wrong_count and answer_count, to the questions.
func loadMistakes(db *gorm.DB, reader Reader, totals *gorm.DB, order string, pageRange content.PageRange) (content.Page[Mistake], error) {
	var rows []struct {
		model.Question
		Topic       model.Topic `gorm:"embedded;embeddedPrefix:t_"`
		WrongCount  int
		AnswerCount int
		TotalCount  int
	}
	err := db.Table("(?) AS totals", totals).
		Select("q.*, wrong_count, answer_count, count(*) OVER () AS total_count, "+
			"t.name AS t_name, t.language AS t_language, t.translated_name AS t_translated_name").
		Joins("JOIN questions q ON q.id = totals.question_id").
		Joins("JOIN topics t ON t.id = q.topic_id").
		Where("q.team_id = ? AND q.status = 'approved' AND wrong_count > 0", reader.TeamID).
		Order(order).Order("q.id").Limit(pageRange.Limit).Offset(pageRange.Offset).Scan(&rows).Error
	if err != nil {
		return content.Page[Mistake]{}, fmt.Errorf("load mistakes of team %s: %w", reader.TeamID, err)
	}
	page := content.Page[Mistake]{Items: make([]Mistake, len(rows))}
	for index, row := range rows {
		statement, explanation := row.LocalizeText(reader.Language)
		page.TotalCount = row.TotalCount
		page.Items[index] = Mistake{
			QuestionID: row.ID, Statement: statement, Answer: row.Answer, Explanation: explanation,
			TopicName: row.Topic.LocalizeName(reader.Language), WrongCount: row.WrongCount, AnswerCount: row.AnswerCount,
		}
	}
	return page, nil
}
