package api

import (
	"context"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/starterpack"
	"truebite.app/server/internal/transfer"
)

// StarterPack is a set of ready-made quizzes, in the request's language.
type StarterPack struct {
	ID          string            `json:"id"`
	Title       string            `json:"title"`
	Description string            `json:"description"`
	Suggested   bool              `json:"suggested" doc:"The pack suits the team's restaurant type."`
	Added       bool              `json:"added"`
	Quizzes     []StarterPackQuiz `json:"quizzes"`
}

// StarterPackQuiz is one quiz of a starter pack.
type StarterPackQuiz struct {
	Title     string                `json:"title"`
	Questions []StarterPackQuestion `json:"questions"`
}

// StarterPackQuestion is one question of a starter pack.
type StarterPackQuestion struct {
	Statement   string `json:"statement"`
	Answer      bool   `json:"answer"`
	Explanation string `json:"explanation"`
}

// StarterPackList holds every starter pack.
type StarterPackList struct {
	Edition string        `json:"edition" doc:"The regulation that explanations cite."`
	Items   []StarterPack `json:"items"`
}

// AddStarterPacksRequest names the packs to add.
type AddStarterPacksRequest struct {
	PackIDs []string `json:"packIds" minItems:"1" maxItems:"20" uniqueItems:"true"`
}

func (r *router) registerStarterPackRoutes() {
	register(r, route{ID: "listStarterPacks", Pattern: "GET /teams/{teamId}/starter-packs", Summary: "List the starter packs with their questions", Access: accessAdmin}, r.listStarterPacks)
	register(r, route{ID: "addStarterPacks", Pattern: "POST /teams/{teamId}/starter-packs", Summary: "Add packs and activate their quizzes", Access: accessAdmin}, r.addStarterPacks)
}

func (r *router) listStarterPacks(ctx context.Context, c caller, _ *noInput) (StarterPackList, error) {
	offers, err := r.services.Transfer.ListPacks(ctx, c.TeamID)
	return StarterPackList{Edition: starterpack.Edition, Items: mapSlice(offers, func(offer transfer.PackOffer) StarterPack {
		return StarterPack{
			ID: offer.ID, Title: offer.Title.Localize(c.Language), Description: offer.Description.Localize(c.Language),
			Suggested: offer.IsSuggested, Added: offer.IsAdded,
			Quizzes: mapSlice(offer.Quizzes, func(quiz starterpack.Quiz) StarterPackQuiz { return toStarterPackQuiz(quiz, c.Language) }),
		}
	})}, err
}

func (r *router) addStarterPacks(ctx context.Context, c caller, input *bodyInput[AddStarterPacksRequest]) (TransferResult, error) {
	result, err := r.services.Transfer.AddPacks(ctx, c.TeamID, input.Body.PackIDs, c.Language)
	return TransferResult(result), err
}

func toStarterPackQuiz(quiz starterpack.Quiz, language model.Language) StarterPackQuiz {
	return StarterPackQuiz{Title: quiz.Title.Localize(language), Questions: mapSlice(quiz.Questions, func(question starterpack.Question) StarterPackQuestion {
		return StarterPackQuestion{Statement: question.Statement.Localize(language), Answer: question.Answer, Explanation: question.Explanation.Localize(language)}
	})}
}
