package content

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
)

// TopicDetail is a topic with the number of its draft and approved questions.
type TopicDetail struct {
	model.Topic
	QuestionCount int
}

// ListTopics returns the team's topics by name.
func (s *Service) ListTopics(ctx context.Context, teamID uuid.UUID) ([]TopicDetail, error) {
	var details []TopicDetail
	err := s.DB.WithContext(ctx).Model(&model.Topic{}).
		Select(`topics.*, (
			SELECT count(*) FROM questions WHERE topic_id = topics.id AND status IN ('draft', 'approved')
		) AS question_count`).
		Where("team_id = ?", teamID).Order("lower(name)").Scan(&details).Error
	if err != nil {
		return nil, fmt.Errorf("list topics of team %s: %w", teamID, err)
	}
	return details, nil
}

// RenameTopic sets a topic's name and translated name. The name of another topic is refused.
func (s *Service) RenameTopic(ctx context.Context, teamID, topicID uuid.UUID, name, translatedName string) error {
	err := validateText(
		textRule{"name", name, MaxTopicNameLength, true},
		textRule{"translatedName", translatedName, MaxTopicNameLength, false},
	)
	if err != nil {
		return err
	}
	return s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		topic, err := findRecord[model.Topic](tx, teamID, topicID)
		if err != nil {
			return err
		}
		topic.Name, topic.TranslatedName = collapseWhitespace(name), collapseWhitespace(translatedName)
		topics, err := loadTopics(tx, teamID)
		if err != nil {
			return err
		}
		otherTopics := slices.DeleteFunc(topics, func(other model.Topic) bool { return other.ID == topicID })
		if findTopicIndex(otherTopics, topic.Name) >= 0 {
			return errTopicNameTaken
		}
		if err := tx.Save(&topic).Error; err != nil {
			return fmt.Errorf("rename topic %s: %w", topicID, err)
		}
		return nil
	})
}

// MergeTopic moves every question of the source topic to the target topic and deletes the source.
func (s *Service) MergeTopic(ctx context.Context, teamID, sourceID, targetID uuid.UUID) error {
	return s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		source, err := findRecord[model.Topic](tx, teamID, sourceID)
		if err != nil {
			return err
		}
		if targetID == sourceID {
			return errMergeIntoItself
		}
		if _, err := findRecord[model.Topic](tx, teamID, targetID); err != nil {
			return err
		}
		if err := queryQuestions(tx, teamID).Where("topic_id = ?", sourceID).Update("topic_id", targetID).Error; err != nil {
			return fmt.Errorf("move questions from topic %s to %s: %w", sourceID, targetID, err)
		}
		if err := tx.Delete(&source).Error; err != nil {
			return fmt.Errorf("delete topic %s: %w", sourceID, err)
		}
		return nil
	})
}

func loadTopics(tx *gorm.DB, teamID uuid.UUID) ([]model.Topic, error) {
	var topics []model.Topic
	if err := tx.Where("team_id = ?", teamID).Find(&topics).Error; err != nil {
		return nil, fmt.Errorf("load topics of team %s: %w", teamID, err)
	}
	return topics, nil
}
