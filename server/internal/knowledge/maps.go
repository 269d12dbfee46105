package knowledge

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// Map is the progress of a set of members in each of the team's topics.
type Map struct {
	AccuracyGoal int
	Members      []Member
	// Topics are sorted by name.
	Topics []Topic
}

// Topic is one column of a Map.
type Topic struct {
	ID   uuid.UUID
	Name string
	// Cells has one entry per member, in the order of Map.Members.
	Cells []Progress
}

// SumProgress returns the progress of the map's members together. Every member has
// the same questions, so its share of known questions equals the members' average.
func (t Topic) SumProgress() Progress {
	var total Progress
	for _, cell := range t.Cells {
		total = total.Add(cell)
	}
	return total
}

// GetMemberMap returns the map of memberID, or of reader when memberID is uuid.Nil.
func (s *Service) GetMemberMap(ctx context.Context, reader Reader, memberID uuid.UUID) (Map, error) {
	db := s.DB.WithContext(ctx)
	member, err := loadSubject(db, reader, memberID)
	if err != nil {
		return Map{}, err
	}
	return loadMap(db, reader, []Member{member})
}

// GetTeamMap returns the map of the active staff, sorted by name.
func (s *Service) GetTeamMap(ctx context.Context, reader Reader) (Map, error) {
	db := s.DB.WithContext(ctx)
	staff, err := listStaff(db, reader.TeamID)
	if err != nil {
		return Map{}, err
	}
	return loadMap(db, reader, staff)
}

const topicsQuery = `
SELECT t.*, q.question_count
FROM topics t
LEFT JOIN (
    SELECT topic_id, count(*) AS question_count FROM questions WHERE team_id = @team AND status = 'approved' GROUP BY topic_id
) q ON q.topic_id = t.id
WHERE t.team_id = @team`

const cellsQuery = `
SELECT s.membership_id, q.topic_id, count(*), count(*) FILTER (WHERE s.streak >= ?)
FROM question_states s
JOIN questions q ON q.id = s.question_id
WHERE s.membership_id = ANY(?) AND q.team_id = ? AND q.status = 'approved'
GROUP BY s.membership_id, q.topic_id`

func loadMap(db *gorm.DB, reader Reader, members []Member) (Map, error) {
	var team model.Team
	if err := db.Select("accuracy_goal").Take(&team, "id = ?", reader.TeamID).Error; err != nil {
		return Map{}, fmt.Errorf("load goal of team %s: %w", reader.TeamID, err)
	}
	var topics []struct {
		model.Topic
		QuestionCount int
	}
	if err := db.Raw(topicsQuery, map[string]any{"team": reader.TeamID}).Scan(&topics).Error; err != nil {
		return Map{}, fmt.Errorf("load topics of team %s: %w", reader.TeamID, err)
	}
	cells, err := loadCells(db, reader.TeamID, members)
	if err != nil {
		return Map{}, err
	}

	result := Map{AccuracyGoal: team.AccuracyGoal, Members: members}
	for _, topic := range topics {
		column := Topic{ID: topic.ID, Name: topic.LocalizeName(reader.Language), Cells: make([]Progress, len(members))}
		for index, member := range members {
			column.Cells[index] = cells[cellKey{MemberID: member.ID, TopicID: topic.ID}]
			column.Cells[index].QuestionCount = topic.QuestionCount
		}
		result.Topics = append(result.Topics, column)
	}
	collator := collate.New(language.Make(string(reader.Language)))
	slices.SortFunc(result.Topics, func(a, b Topic) int { return collator.CompareString(a.Name, b.Name) })
	return result, nil
}

type cellKey struct {
	MemberID uuid.UUID
	TopicID  uuid.UUID
}

// loadCells returns AskedCount and KnownCount for each member and topic that has an answer.
func loadCells(db *gorm.DB, teamID uuid.UUID, members []Member) (map[cellKey]Progress, error) {
	rows, err := db.Raw(cellsQuery, model.KnownStreak, collectIDs(members), teamID).Rows()
	if err != nil {
		return nil, fmt.Errorf("load progress of team %s: %w", teamID, err)
	}
	defer func() { _ = rows.Close() }()
	cells := map[cellKey]Progress{}
	for rows.Next() {
		var key cellKey
		var progress Progress
		if err := rows.Scan(&key.MemberID, &key.TopicID, &progress.AskedCount, &progress.KnownCount); err != nil {
			return nil, fmt.Errorf("scan progress of team %s: %w", teamID, err)
		}
		cells[key] = progress
	}
	return cells, rows.Err()
}
