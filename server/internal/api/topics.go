package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/model"
)

// Topic is an admin's view of a topic.
type Topic struct {
	ID             uuid.UUID      `json:"id"`
	Name           string         `json:"name"`
	Language       model.Language `json:"language" enum:"en,es"`
	TranslatedName string         `json:"translatedName"`
	QuestionCount  int            `json:"questionCount" doc:"Draft and approved questions."`
}

// TopicList holds a team's topics; a team has at most 200.
type TopicList struct {
	Items []Topic `json:"items"`
}

// TopicRequest renames a topic.
type TopicRequest struct {
	Name           string `json:"name" minLength:"1" maxLength:"40"`
	TranslatedName string `json:"translatedName,omitempty" maxLength:"40"`
}

// MergeTopicRequest names the topic that receives the questions.
type MergeTopicRequest struct {
	TargetTopicID uuid.UUID `json:"targetTopicId"`
}

type topicBodyInput[T any] struct {
	TopicID uuid.UUID `path:"topicId" format:"uuid"`
	Body    T
}

func (r *router) registerTopicRoutes() {
	register(r, route{ID: "listTopics", Pattern: "GET /teams/{teamId}/topics", Summary: "List topics", Access: accessAdmin}, r.listTopics)
	registerEmpty(r, route{ID: "renameTopic", Pattern: "PUT /teams/{teamId}/topics/{topicId}", Summary: "Rename a topic", Access: accessAdmin}, r.renameTopic)
	registerEmpty(r, route{ID: "mergeTopic", Pattern: "POST /teams/{teamId}/topics/{topicId}/merge", Summary: "Merge a topic into another", Access: accessAdmin}, r.mergeTopic)
}

func (r *router) listTopics(ctx context.Context, c caller, _ *noInput) (TopicList, error) {
	details, err := r.services.Content.ListTopics(ctx, c.TeamID)
	return TopicList{Items: mapSlice(details, func(detail content.TopicDetail) Topic {
		return Topic{
			ID:             detail.ID,
			Name:           detail.Name,
			Language:       detail.Language,
			TranslatedName: detail.TranslatedName,
			QuestionCount:  detail.QuestionCount,
		}
	})}, err
}

func (r *router) renameTopic(ctx context.Context, c caller, input *topicBodyInput[TopicRequest]) error {
	return r.services.Content.RenameTopic(ctx, c.TeamID, input.TopicID, input.Body.Name, input.Body.TranslatedName)
}

func (r *router) mergeTopic(ctx context.Context, c caller, input *topicBodyInput[MergeTopicRequest]) error {
	return r.services.Content.MergeTopic(ctx, c.TeamID, input.TopicID, input.Body.TargetTopicID)
}
