package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
)

// PushSender delivers pushes to phones.
type PushSender interface {
	Register(ctx context.Context, userID uuid.UUID, token string) error
	Send(ctx context.Context, userIDs []uuid.UUID, teamID uuid.UUID, push realtime.Push) error
}

type socketSender struct {
	publisher *realtime.Publisher
}

// NewSocketSender returns the production PushSender, which delivers over open WebSockets.
func NewSocketSender(publisher *realtime.Publisher) PushSender {
	return socketSender{publisher: publisher}
}

// Register accepts every token, because sockets are addressed by user id.
func (socketSender) Register(context.Context, uuid.UUID, string) error { return nil }

// Send delivers push to the users' sockets on every replica.
func (s socketSender) Send(ctx context.Context, userIDs []uuid.UUID, teamID uuid.UUID, push realtime.Push) error {
	return s.publisher.SendPush(ctx, userIDs, teamID, push)
}

// RegisterToken makes token the session's only push token, taking it from any
// earlier user of the phone. Ending the session unregisters it.
func (s *Service) RegisterToken(ctx context.Context, token model.PushToken) error {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&model.PushToken{}, "session_id = ?", token.SessionID).Error; err != nil {
		return err
	}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error; err != nil {
		return err
	}
	return s.sender.Register(ctx, token.UserID, token.Token)
}
