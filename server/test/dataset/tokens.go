package dataset

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/account"
	"truebite.app/server/internal/model"
)

// SignIn starts a session for every member of teams and returns the access tokens by user id.
func SignIn(ctx context.Context, accounts *account.Service, teams []Team) (map[uuid.UUID]string, error) {
	tokens := map[uuid.UUID]string{}
	return tokens, accounts.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, team := range teams {
			for _, member := range append([]model.Membership{team.Admin}, team.Staff...) {
				signIn, err := accounts.StartSession(tx, model.User{ID: member.UserID})
				if err != nil {
					return err
				}
				tokens[member.UserID] = signIn.Tokens.Access
			}
		}
		return nil
	})
}
