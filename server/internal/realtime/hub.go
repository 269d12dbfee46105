package realtime

import (
	"encoding/json"
	"sync"

	"github.com/google/uuid"
)

const subscriptionBufferSize = 32

// Subscription is one socket's stream of encoded messages.
type Subscription struct {
	messages chan []byte
	// addresses holds the user's id followed by the ids of their teams.
	addresses []uuid.UUID
}

// Messages yields encoded SocketMessage values. It is closed when the socket must be closed.
func (s *Subscription) Messages() <-chan []byte { return s.messages }

type subscriptionSet map[*Subscription]struct{}

// Hub holds this replica's subscriptions.
type Hub struct {
	mutex     sync.Mutex
	open      subscriptionSet
	byAddress map[uuid.UUID]subscriptionSet
}

// NewHub returns an empty hub.
func NewHub() *Hub {
	return &Hub{open: subscriptionSet{}, byAddress: map[uuid.UUID]subscriptionSet{}}
}

// Subscribe opens a subscription to the events addressed to userID.
func (h *Hub) Subscribe(userID uuid.UUID) *Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscription := &Subscription{messages: make(chan []byte, subscriptionBufferSize)}
	h.open[subscription] = struct{}{}
	h.addAddress(subscription, userID)
	return subscription
}

// AddTeams extends subscription to the events of teamIDs.
func (h *Hub) AddTeams(subscription *Subscription, teamIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isOpen := h.open[subscription]; !isOpen {
		return
	}
	for _, teamID := range teamIDs {
		h.addAddress(subscription, teamID)
	}
}

// Unsubscribe closes subscription. It may be called more than once.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.remove(subscription)
}

// DisconnectAll closes every subscription.
func (h *Hub) DisconnectAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.open {
		h.remove(subscription)
	}
}

// CountSubscriptions returns the number of open subscriptions.
func (h *Hub) CountSubscriptions() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.open)
}

func (h *Hub) deliver(payload string) error {
	var event envelope
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		return err
	}
	message, err := json.Marshal(event.Message)
	if err != nil {
		return err
	}
	addresses := event.UserIDs
	if len(addresses) == 0 {
		addresses = []uuid.UUID{event.Message.TeamID}
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, address := range addresses {
		for subscription := range h.byAddress[address] {
			// A phone that cannot keep up is disconnected; it refetches everything when it reconnects.
			if event.Disconnect || len(subscription.messages) == subscriptionBufferSize {
				h.remove(subscription)
			} else {
				subscription.messages <- message
			}
		}
	}
	return nil
}

func (h *Hub) addAddress(subscription *Subscription, address uuid.UUID) {
	if h.byAddress[address] == nil {
		h.byAddress[address] = subscriptionSet{}
	}
	h.byAddress[address][subscription] = struct{}{}
	subscription.addresses = append(subscription.addresses, address)
}

func (h *Hub) remove(subscription *Subscription) {
	if _, isOpen := h.open[subscription]; !isOpen {
		return
	}
	delete(h.open, subscription)
	for _, address := range subscription.addresses {
		delete(h.byAddress[address], subscription)
		if len(h.byAddress[address]) == 0 {
			delete(h.byAddress, address)
		}
	}
	close(subscription.messages)
}
