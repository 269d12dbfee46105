package knowledge

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// TopicProgress is a topic with the summed progress of a set of members.
type TopicProgress struct {
	ID   uuid.UUID
	Name string
	Progress
}

const topicsQuery = `
SELECT t.*, (SELECT count(*) FROM questions WHERE topic_id = t.id AND status = 'approved') AS question_count
FROM topics t
WHERE t.team_id = ?`

// Grouping before the join makes this about a third cheaper than cellsQuery.
const topicTotalsQuery = `
SELECT q.topic_id AS id, sum(s.asked_count) AS asked_count, sum(s.known_count) AS known_count
FROM (
    SELECT question_id, ` + progressColumns + ` FROM question_states WHERE membership_id = ANY(@members) GROUP BY question_id
) s
JOIN questions q ON q.id = s.question_id
WHERE q.team_id = @team AND q.status = 'approved'
GROUP BY q.topic_id`

// ListStaffProgress returns the column totals of the team map, sorted by topic name.
func (s *Service) ListStaffProgress(ctx context.Context, reader Reader) ([]TopicProgress, error) {
	db := s.DB.WithContext(ctx)
	staff, err := listStaff(db, reader.TeamID)
	if err != nil {
		return nil, err
	}
	topics, err := loadTopics(db, reader)
	if err != nil {
		return nil, err
	}
	rows, err := loadProgress[TopicProgress](db, reader.TeamID, topicTotalsQuery, partitionMembers(staff, staffPartitionCount))
	totals := map[uuid.UUID]Progress{}
	for _, row := range rows {
		totals[row.ID] = totals[row.ID].Add(row.Progress)
	}
	for index, topic := range topics {
		topics[index].Progress = totals[topic.ID].Add(Progress{QuestionCount: topic.QuestionCount * len(staff)})
	}
	return topics, err
}

// loadTopics returns the team's topics, sorted by name, with the progress of one member who has answered nothing.
func loadTopics(db *gorm.DB, reader Reader) ([]TopicProgress, error) {
	var rows []struct {
		model.Topic
		Progress
	}
	if err := db.Raw(topicsQuery, reader.TeamID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load topics of team %s: %w", reader.TeamID, err)
	}
	topics := make([]TopicProgress, len(rows))
	for index, row := range rows {
		topics[index] = TopicProgress{ID: row.ID, Name: row.LocalizeName(reader.Language), Progress: row.Progress}
	}
	collator := collate.New(language.Make(string(reader.Language)))
	slices.SortFunc(topics, func(a, b TopicProgress) int { return collator.CompareString(a.Name, b.Name) })
	return topics, nil
}

const progressColumns = "count(*) AS asked_count, count(*) FILTER (WHERE streak >= @known_streak) AS known_count"

// loadProgress runs query, an aggregate that uses progressColumns and @team.
func loadProgress[Row any](db *gorm.DB, teamID uuid.UUID, query string, partitions []model.IDList) ([]Row, error) {
	rows, err := runAggregate[Row](db, query, partitions, sql.Named("team", teamID), sql.Named("known_streak", model.KnownStreak))
	if err != nil {
		return nil, fmt.Errorf("load progress of team %s: %w", teamID, err)
	}
	return rows, nil
}
