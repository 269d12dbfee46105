package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/knowledge"
)

// KnowledgeProgress counts one member's approved questions by state.
type KnowledgeProgress struct {
	QuestionCount int             `json:"questionCount"`
	KnownCount    int             `json:"knownCount"`
	LearningCount int             `json:"learningCount"`
	UnaskedCount  int             `json:"unaskedCount"`
	PercentKnown  *int            `json:"percentKnown,omitempty" doc:"Rounded down. Absent when there is no question."`
	State         knowledge.State `json:"state" enum:"unasked,learning,known"`
}

// TopicKnowledge is one tile of a member's map.
type TopicKnowledge struct {
	ID       uuid.UUID         `json:"id"`
	Name     string            `json:"name"`
	Progress KnowledgeProgress `json:"progress"`
}

// KnowledgeMap is one member's progress in every topic.
type KnowledgeMap struct {
	Total  KnowledgeProgress `json:"total"`
	Topics []TopicKnowledge  `json:"topics"`
}

// QuestionKnowledge is a question with one member's state.
type QuestionKnowledge struct {
	ID          uuid.UUID       `json:"id"`
	Statement   string          `json:"statement"`
	State       knowledge.State `json:"state" enum:"unasked,learning,known"`
	WrongCount  int             `json:"wrongCount"`
	AnswerCount int             `json:"answerCount"`
	Answer      *bool           `json:"answer,omitempty" doc:"Withheld from staff until they have been asked."`
	Explanation string          `json:"explanation,omitempty" doc:"Withheld like answer."`
}

// TopicQuestionPage is a page of a topic's questions.
type TopicQuestionPage struct {
	MemberName string              `json:"memberName"`
	Topic      TopicKnowledge      `json:"topic"`
	Items      []QuestionKnowledge `json:"items"`
	PageInfo
}

// TeamMapTopic is a column of the team map with the staff average.
type TeamMapTopic struct {
	ID            uuid.UUID `json:"id"`
	Name          string    `json:"name"`
	PercentKnown  *int      `json:"percentKnown,omitempty"`
	IsHighlighted bool      `json:"isHighlighted"`
}

// TeamMapCell is one member's result in one topic.
type TeamMapCell struct {
	PercentKnown *int            `json:"percentKnown,omitempty"`
	State        knowledge.State `json:"state" enum:"unasked,learning,known"`
}

// TeamMapMember is a row of the team map.
type TeamMapMember struct {
	ID          uuid.UUID     `json:"id"`
	DisplayName string        `json:"displayName"`
	Cells       []TeamMapCell `json:"cells" doc:"One per topic, in the order of topics."`
}

// TeamMap is the active staff by topic.
type TeamMap struct {
	AccuracyGoal int             `json:"accuracyGoal"`
	Topics       []TeamMapTopic  `json:"topics"`
	Members      []TeamMapMember `json:"members"`
}

// SubjectInput names the member whose records are read. It is exported because huma skips unexported embedded fields.
type SubjectInput struct {
	MemberID uuid.UUID `query:"memberId" format:"uuid" doc:"Defaults to the caller. Only an admin may name another member."`
}

type topicQuestionsInput struct {
	SubjectInput
	PageQuery
	TopicID uuid.UUID `path:"topicId" format:"uuid"`
}

func (r *router) registerKnowledgeMapRoutes() {
	register(r, route{ID: "getKnowledgeMap", Pattern: "GET /teams/{teamId}/map", Summary: "Get a member's knowledge map", Access: accessMember}, r.getKnowledgeMap)
	register(r, route{ID: "listTopicQuestions", Pattern: "GET /teams/{teamId}/map/topics/{topicId}", Summary: "List a topic's questions with a member's states", Access: accessMember}, r.listTopicQuestions)
	register(r, route{ID: "getTeamMap", Pattern: "GET /teams/{teamId}/team-map", Summary: "Get the team map", Access: accessAdmin}, r.getTeamMap)
}

func (c caller) toReader() knowledge.Reader {
	return knowledge.Reader{Membership: c.Membership, Language: c.Language}
}

func (r *router) getKnowledgeMap(ctx context.Context, c caller, input *SubjectInput) (KnowledgeMap, error) {
	memberMap, err := r.services.Knowledge.GetMemberMap(ctx, c.toReader(), input.MemberID)
	var total knowledge.Progress
	for _, topic := range memberMap.Topics {
		total = total.Add(topic.SumProgress())
	}
	return KnowledgeMap{
		Total:  toKnowledgeProgress(total, memberMap.AccuracyGoal),
		Topics: mapSlice(memberMap.Topics, func(topic knowledge.Topic) TopicKnowledge { return toTopicKnowledge(topic, memberMap.AccuracyGoal) }),
	}, err
}

func (r *router) listTopicQuestions(ctx context.Context, c caller, input *topicQuestionsInput) (TopicQuestionPage, error) {
	page, err := r.services.Knowledge.ListTopicQuestions(ctx, c.toReader(), input.MemberID, input.TopicID, content.PageRange(input.PageQuery))
	return TopicQuestionPage{
		MemberName: page.Member.DisplayName,
		Topic:      toTopicKnowledge(page.Topic, page.AccuracyGoal),
		Items:      mapSlice(page.Items, func(question knowledge.Question) QuestionKnowledge { return QuestionKnowledge(question) }),
		PageInfo:   toPageInfo(input.PageQuery, page.Page),
	}, err
}

func (r *router) getTeamMap(ctx context.Context, c caller, _ *noInput) (TeamMap, error) {
	teamMap, err := r.services.Knowledge.GetTeamMap(ctx, c.toReader())
	goal := teamMap.AccuracyGoal
	topics := mapSlice(teamMap.Topics, func(topic knowledge.Topic) TeamMapTopic {
		progress := topic.SumProgress()
		return TeamMapTopic{ID: topic.ID, Name: topic.Name, PercentKnown: progress.ComputePercentKnown(), IsHighlighted: progress.IsBelowGoal(goal)}
	})
	members := make([]TeamMapMember, len(teamMap.Members))
	for index, member := range teamMap.Members {
		cells := mapSlice(teamMap.Topics, func(topic knowledge.Topic) TeamMapCell {
			return TeamMapCell{PercentKnown: topic.Cells[index].ComputePercentKnown(), State: topic.Cells[index].ComputeState(goal)}
		})
		members[index] = TeamMapMember{ID: member.ID, DisplayName: member.DisplayName, Cells: cells}
	}
	return TeamMap{AccuracyGoal: goal, Topics: topics, Members: members}, err
}

func toTopicKnowledge(topic knowledge.Topic, goal int) TopicKnowledge {
	return TopicKnowledge{ID: topic.ID, Name: topic.Name, Progress: toKnowledgeProgress(topic.SumProgress(), goal)}
}

func toKnowledgeProgress(progress knowledge.Progress, goal int) KnowledgeProgress {
	return KnowledgeProgress{
		QuestionCount: progress.QuestionCount,
		KnownCount:    progress.KnownCount,
		LearningCount: progress.AskedCount - progress.KnownCount,
		UnaskedCount:  progress.QuestionCount - progress.AskedCount,
		PercentKnown:  progress.ComputePercentKnown(),
		State:         progress.ComputeState(goal),
	}
}
