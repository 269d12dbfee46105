package recorder

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
)

// PushSender records each push and forwards it to the production sender.
type PushSender struct {
	next notification.PushSender

	mutex        sync.Mutex
	pushesByUser map[uuid.UUID][]realtime.Push
	failure      error
}

// NewPushSender returns a sender that must be connected with Attach before use.
func NewPushSender() *PushSender {
	return &PushSender{pushesByUser: map[uuid.UUID][]realtime.Push{}}
}

// Attach has the signature of app.Dependencies.NewPushSender.
func (p *PushSender) Attach(publisher *realtime.Publisher) notification.PushSender {
	p.next = notification.NewSocketSender(publisher)
	return p
}

// Register forwards the token.
func (p *PushSender) Register(ctx context.Context, userID uuid.UUID, token string) error {
	return p.next.Register(ctx, userID, token)
}

// Send records and forwards push, or returns the error given to SetError.
func (p *PushSender) Send(ctx context.Context, userIDs []uuid.UUID, teamID uuid.UUID, push realtime.Push) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.failure != nil {
		return p.failure
	}
	for _, userID := range userIDs {
		p.pushesByUser[userID] = append(p.pushesByUser[userID], push)
	}
	return p.next.Send(ctx, userIDs, teamID, push)
}

// SetError makes Send fail with err until it is called with nil.
func (p *PushSender) SetError(err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.failure = err
}

// ListPushes returns the pushes sent to userID, oldest first.
func (p *PushSender) ListPushes(userID uuid.UUID) []realtime.Push {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return append([]realtime.Push{}, p.pushesByUser[userID]...)
}
