package knowledge

import (
	"bytes"
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"slices"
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

// answerTotal counts the answers to one question.
type answerTotal struct {
	QuestionID  uuid.UUID
	WrongCount  int
	AnswerCount int
}

const allTimeTotalsQuery = `
SELECT question_id, sum(wrong_count) AS wrong_count, sum(answer_count) AS answer_count
FROM question_states
WHERE membership_id = ANY(@members)
GROUP BY question_id`

// ANY(ARRAY(...)) reads each table through its index, which a join cannot do without a nested loop.
const recentTotalsQuery = `
SELECT question_id, count(*) FILTER (WHERE NOT correct) AS wrong_count, count(*) AS answer_count
FROM answer_records
WHERE attempt_id = ANY(ARRAY(
    SELECT id FROM attempts
    WHERE kind = 'counted' AND membership_id = ANY(@members)
      AND cycle_id = ANY(ARRAY(SELECT id FROM cycles WHERE team_id = @team AND ends_at > @since))))
GROUP BY question_id`

// ListMemberMistakes returns the mistakes of memberID, or of reader when it is uuid.Nil, highest error rate first.
func (s *Service) ListMemberMistakes(ctx context.Context, reader Reader, memberID uuid.UUID, pageRange content.PageRange) (content.Page[Mistake], error) {
	db := s.DB.WithContext(ctx)
	member, err := loadSubject(db, reader, memberID)
	if err != nil {
		return content.Page[Mistake]{}, err
	}
	totals, err := loadTotals(db, reader.TeamID, allTimeTotalsQuery, []model.IDList{{member.ID}})
	if err != nil {
		return content.Page[Mistake]{}, err
	}
	return loadMistakes(db, reader, totals, compareByErrorRate, pageRange)
}

// ListTeamMistakes returns the mistakes of the active staff together, highest error rate first.
func (s *Service) ListTeamMistakes(ctx context.Context, reader Reader, pageRange content.PageRange) (content.Page[Mistake], error) {
	db := s.DB.WithContext(ctx)
	totals, err := loadStaffTotals(db, reader.TeamID, allTimeTotalsQuery)
	if err != nil {
		return content.Page[Mistake]{}, err
	}
	return loadMistakes(db, reader, totals, compareByErrorRate, pageRange)
}

// ListMostMissed returns the limit questions with the most wrong answers
// in the active staff's counted attempts, in the cycles that end after since.
func (s *Service) ListMostMissed(ctx context.Context, reader Reader, since time.Time, limit int) ([]Mistake, error) {
	db := s.DB.WithContext(ctx)
	totals, err := loadStaffTotals(db, reader.TeamID, recentTotalsQuery, sql.Named("team", reader.TeamID), sql.Named("since", since))
	if err != nil {
		return nil, err
	}
	page, err := loadMistakes(db, reader, totals, compareByWrongCount, content.PageRange{Limit: limit})
	return page.Items, err
}

// compareByErrorRate is negative when a has the higher exact error rate, then the higher wrong count.
func compareByErrorRate(a, b answerTotal) int {
	return cmp.Or(
		cmp.Compare(b.WrongCount*a.AnswerCount, a.WrongCount*b.AnswerCount),
		cmp.Compare(b.WrongCount, a.WrongCount),
		bytes.Compare(a.QuestionID[:], b.QuestionID[:]),
	)
}

func compareByWrongCount(a, b answerTotal) int {
	return cmp.Or(cmp.Compare(b.WrongCount, a.WrongCount), compareByErrorRate(a, b))
}

func loadStaffTotals(db *gorm.DB, teamID uuid.UUID, query string, namedArguments ...any) (map[uuid.UUID]answerTotal, error) {
	staff, err := listStaff(db, teamID)
	if err != nil {
		return nil, err
	}
	return loadTotals(db, teamID, query, partitionMembers(staff, staffPartitionCount), namedArguments...)
}

// loadTotals returns the rows of query by question id, summed over partitions.
func loadTotals(db *gorm.DB, teamID uuid.UUID, query string, partitions []model.IDList, namedArguments ...any) (map[uuid.UUID]answerTotal, error) {
	rows, err := runAggregate[answerTotal](db, query, partitions, namedArguments...)
	if err != nil {
		return nil, fmt.Errorf("load answer totals of team %s: %w", teamID, err)
	}
	totals := map[uuid.UUID]answerTotal{}
	for _, row := range rows {
		row.WrongCount += totals[row.QuestionID].WrongCount
		row.AnswerCount += totals[row.QuestionID].AnswerCount
		totals[row.QuestionID] = row
	}
	return totals, nil
}

// loadMistakes returns a page of the approved questions that totals counts a wrong answer for, sorted by compare.
func loadMistakes(
	db *gorm.DB, reader Reader, totals map[uuid.UUID]answerTotal, compare func(a, b answerTotal) int, pageRange content.PageRange,
) (content.Page[Mistake], error) {
	var questionIDs model.IDList
	err := db.Raw("SELECT array_agg(id) FROM questions WHERE team_id = ? AND status = 'approved'", reader.TeamID).Row().Scan(&questionIDs)
	if err != nil {
		return content.Page[Mistake]{}, fmt.Errorf("list approved questions of team %s: %w", reader.TeamID, err)
	}
	questionIDs = slices.DeleteFunc(questionIDs, func(id uuid.UUID) bool { return totals[id].WrongCount == 0 })
	slices.SortFunc(questionIDs, func(a, b uuid.UUID) int { return compare(totals[a], totals[b]) })

	pageIDs := questionIDs[min(pageRange.Offset, len(questionIDs)):]
	pageIDs = pageIDs[:min(pageRange.Limit, len(pageIDs))]
	cards, err := content.LoadCards(db, reader.TeamID, pageIDs, reader.Language)
	page := content.Page[Mistake]{Items: make([]Mistake, len(pageIDs)), TotalCount: len(questionIDs)}
	for index, id := range pageIDs {
		card := cards[id]
		page.Items[index] = Mistake{
			QuestionID: id, Statement: card.Statement, Answer: card.Answer, Explanation: card.Explanation,
			TopicName: card.TopicName, WrongCount: totals[id].WrongCount, AnswerCount: totals[id].AnswerCount,
		}
	}
	return page, err
}
