package knowledge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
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
	return loadMap(db, reader, []Member{member}, 1)
}

// GetTeamMap returns the map of the active staff, sorted by name.
func (s *Service) GetTeamMap(ctx context.Context, reader Reader) (Map, error) {
	db := s.DB.WithContext(ctx)
	staff, err := listStaff(db, reader.TeamID)
	if err != nil {
		return Map{}, err
	}
	return loadMap(db, reader, staff, staffPartitionCount)
}

const cellsQuery = `
SELECT s.membership_id, q.topic_id, ` + progressColumns + `
FROM question_states s
JOIN questions q ON q.id = s.question_id
WHERE s.membership_id = ANY(@members) AND q.team_id = @team AND q.status = 'approved'
GROUP BY s.membership_id, q.topic_id`

func loadMap(db *gorm.DB, reader Reader, members []Member, partitionCount int) (Map, error) {
	var team model.Team
	if err := db.Select("accuracy_goal").Take(&team, "id = ?", reader.TeamID).Error; err != nil {
		return Map{}, fmt.Errorf("load goal of team %s: %w", reader.TeamID, err)
	}
	topics, err := loadTopics(db, reader)
	if err != nil {
		return Map{}, err
	}
	cells, err := loadCells(db, reader.TeamID, partitionMembers(members, partitionCount))
	if err != nil {
		return Map{}, err
	}

	result := Map{AccuracyGoal: team.AccuracyGoal, Members: members}
	for _, topic := range topics {
		column := Topic{ID: topic.ID, Name: topic.Name, Cells: make([]Progress, len(members))}
		for index, member := range members {
			column.Cells[index] = cells[cellKey{MembershipID: member.ID, TopicID: topic.ID}]
			column.Cells[index].QuestionCount = topic.QuestionCount
		}
		result.Topics = append(result.Topics, column)
	}
	return result, nil
}

type cellKey struct {
	MembershipID uuid.UUID
	TopicID      uuid.UUID
}

// loadCells returns AskedCount and KnownCount for each member and topic that has an answer.
func loadCells(db *gorm.DB, teamID uuid.UUID, partitions []model.IDList) (map[cellKey]Progress, error) {
	type cell struct {
		Key cellKey `gorm:"embedded"`
		Progress
	}
	rows, err := loadProgress[cell](db, teamID, cellsQuery, partitions)
	cells := make(map[cellKey]Progress, len(rows))
	for _, row := range rows {
		cells[row.Key] = row.Progress
	}
	return cells, err
}
