package api

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/content"
	"truebite.app/server/internal/knowledge"
)

// Mistake is a question with its wrong and total answer counts.
type Mistake struct {
	QuestionID  uuid.UUID `json:"questionId"`
	Statement   string    `json:"statement"`
	Answer      bool      `json:"answer"`
	Explanation string    `json:"explanation"`
	TopicName   string    `json:"topicName"`
	WrongCount  int       `json:"wrongCount"`
	AnswerCount int       `json:"answerCount"`
}

// MistakePage is a page of mistakes, highest error rate first.
type MistakePage struct {
	Items []Mistake `json:"items"`
	PageInfo
}

type memberMistakesInput struct {
	SubjectInput
	PageQuery
}

func (r *router) registerMistakeRoutes() {
	register(r, route{ID: "listMistakes", Pattern: "GET /teams/{teamId}/mistakes", Summary: "List a member's mistakes", Access: accessMember}, r.listMistakes)
	register(r, route{ID: "listTeamMistakes", Pattern: "GET /teams/{teamId}/team-mistakes", Summary: "List the staff's mistakes", Access: accessAdmin}, r.listTeamMistakes)
}

func (r *router) listMistakes(ctx context.Context, c caller, input *memberMistakesInput) (MistakePage, error) {
	page, err := r.services.Knowledge.ListMemberMistakes(ctx, c.toReader(), input.MemberID, content.PageRange(input.PageQuery))
	return MistakePage{Items: toMistakes(page.Items), PageInfo: toPageInfo(input.PageQuery, page)}, err
}

func (r *router) listTeamMistakes(ctx context.Context, c caller, input *PageQuery) (MistakePage, error) {
	page, err := r.services.Knowledge.ListTeamMistakes(ctx, c.toReader(), content.PageRange(*input))
	return MistakePage{Items: toMistakes(page.Items), PageInfo: toPageInfo(*input, page)}, err
}

func toMistakes(mistakes []knowledge.Mistake) []Mistake {
	return mapSlice(mistakes, func(mistake knowledge.Mistake) Mistake { return Mistake(mistake) })
}
