package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
)

const (
	flushInterval = 250 * time.Millisecond
	flushTimeout  = 5 * time.Second
	// maxUsersPerEnvelope keeps a payload below NOTIFY's limit of 8,000 bytes.
	maxUsersPerEnvelope = 100
)

// Publisher coalesces committed changes and sends them to all replicas.
type Publisher struct {
	db     *gorm.DB
	logger *slog.Logger

	mutex             sync.Mutex
	changedResources  map[uuid.UUID][]Resource
	usersToDisconnect []uuid.UUID
}

// NewPublisher returns a publisher that sends nothing until Run is called.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger, changedResources: map[uuid.UUID][]Resource{}}
}

// Publish tells the team's phones to refetch resources once tx has committed.
func (p *Publisher) Publish(tx *gorm.DB, teamID uuid.UUID, resources ...Resource) {
	database.AfterCommit(tx, func() {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		merged := slices.Concat(p.changedResources[teamID], resources)
		slices.Sort(merged)
		p.changedResources[teamID] = slices.Compact(merged)
	})
}

// Disconnect closes the users' sockets once tx has committed. A phone that is
// still signed in reconnects and is subscribed to its current teams.
func (p *Publisher) Disconnect(tx *gorm.DB, userIDs ...uuid.UUID) {
	database.AfterCommit(tx, func() {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.usersToDisconnect = append(p.usersToDisconnect, userIDs...)
	})
}

// SendPush delivers push to the users' open sockets without delay.
func (p *Publisher) SendPush(ctx context.Context, userIDs []uuid.UUID, teamID uuid.UUID, push Push) error {
	message := SocketMessage{TeamID: teamID, Resources: []Resource{ResourceNotifications}, Push: &push}
	return p.send(ctx, addressToUsers(userIDs, envelope{Message: message}))
}

// Run sends the pending events every flushInterval, and once more when ctx ends.
func (p *Publisher) Run(ctx context.Context) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		select {
		case <-ticker.C:
		case <-ctx.Done():
		}
		p.Flush(context.WithoutCancel(ctx))
	}
}

// Flush sends the pending events. Events that cannot be sent stay pending.
func (p *Publisher) Flush(ctx context.Context) {
	p.mutex.Lock()
	changedResources, usersToDisconnect := p.changedResources, p.usersToDisconnect
	p.changedResources, p.usersToDisconnect = map[uuid.UUID][]Resource{}, nil
	p.mutex.Unlock()

	envelopes := addressToUsers(usersToDisconnect, envelope{Disconnect: true})
	for teamID, resources := range changedResources {
		envelopes = append(envelopes, envelope{Message: SocketMessage{TeamID: teamID, Resources: resources}})
	}
	ctx, cancel := context.WithTimeout(ctx, flushTimeout)
	defer cancel()
	if err := p.send(ctx, envelopes); err != nil {
		p.logger.Warn("publishing live events failed; retrying at the next flush", "error", err)
		p.Disconnect(p.db, usersToDisconnect...)
		for teamID, resources := range changedResources {
			p.Publish(p.db, teamID, resources...)
		}
	}
}

func (p *Publisher) send(ctx context.Context, envelopes []envelope) error {
	if len(envelopes) == 0 {
		return nil
	}
	payloads, err := json.Marshal(envelopes)
	if err != nil {
		return err
	}
	return p.db.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload::text) FROM json_array_elements(?::json) AS payload", notifyChannel, string(payloads)).Error
}

func addressToUsers(userIDs []uuid.UUID, template envelope) []envelope {
	var envelopes []envelope
	for batch := range slices.Chunk(userIDs, maxUsersPerEnvelope) {
		template.UserIDs = batch
		envelopes = append(envelopes, template)
	}
	return envelopes
}
