package content

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// topicResolver finds or creates a team's topics by name within one transaction.
type topicResolver struct {
	tx     *gorm.DB
	teamID uuid.UUID
	now    time.Time
	topics []model.Topic
}

func loadTopicResolver(tx *gorm.DB, teamID uuid.UUID, now time.Time) (*topicResolver, error) {
	topics, err := loadTopics(tx, teamID)
	if err != nil {
		return nil, err
	}
	return &topicResolver{tx: tx, teamID: teamID, now: now, topics: topics}, nil
}

// resolveTopic returns the id of the topic that input names, and creates the topic in language if none matches.
func (r *topicResolver) resolveTopic(input QuestionInput, language model.Language) (uuid.UUID, error) {
	name := collapseWhitespace(input.TopicName)
	if index := findTopicIndex(r.topics, name); index >= 0 {
		return r.topics[index].ID, nil
	}
	if len(r.topics) >= MaxTopicCount {
		return uuid.Nil, errTooManyTopics
	}
	topic := model.Topic{
		TeamID:         r.teamID,
		Name:           name,
		Language:       language,
		TranslatedName: collapseWhitespace(input.TranslatedTopicName),
		CreatedAt:      r.now,
	}
	if err := r.tx.Create(&topic).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert topic: %w", err)
	}
	r.topics = append(r.topics, topic)
	return topic.ID, nil
}

// findTopicIndex matches name against names first, then translated names, ignoring case. It returns -1 without a match.
func findTopicIndex(topics []model.Topic, name string) int {
	name = strings.ToLower(name)
	if index := slices.IndexFunc(topics, func(topic model.Topic) bool { return strings.ToLower(topic.Name) == name }); index >= 0 {
		return index
	}
	return slices.IndexFunc(topics, func(topic model.Topic) bool { return strings.ToLower(topic.TranslatedName) == name })
}
