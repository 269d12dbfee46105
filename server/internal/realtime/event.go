// Package realtime tells connected phones what to refetch. A Publisher sends
// events through PostgreSQL NOTIFY, and each replica's Hub delivers them.
package realtime

import "github.com/google/uuid"

const notifyChannel = "truebite_events"

// Resource names a group of queries that the app refetches together.
type Resource string

// The live resources.
const (
	ResourceTeam          Resource = "team"
	ResourceContent       Resource = "content"
	ResourceProgress      Resource = "progress"
	ResourceKnowledge     Resource = "knowledge"
	ResourceDocuments     Resource = "documents"
	ResourceGaps          Resource = "gaps"
	ResourceNotifications Resource = "notifications"
)

// SocketMessage is the JSON message that a phone receives on its WebSocket.
type SocketMessage struct {
	TeamID    uuid.UUID  `json:"teamId"`
	Resources []Resource `json:"resources" enum:"team,content,progress,knowledge,documents,gaps,notifications"`
	Push      *Push      `json:"push,omitempty"`
}

// Push is a notification to display on the phone.
type Push struct {
	// EventKey is equal for a push and the local notification of the same event.
	EventKey string     `json:"eventKey"`
	Kind     string     `json:"kind" enum:"quiz_due,reminder,manager_reminder,winner,gap_reported,gap_resolved,member_joined,question_reported,document_failed"`
	TargetID *uuid.UUID `json:"targetId,omitempty"`
	Title    string     `json:"title"`
	Body     string     `json:"body"`
}

// envelope is a NOTIFY payload. It addresses UserIDs or, when that is empty, the message's team.
type envelope struct {
	UserIDs    []uuid.UUID   `json:"userIds,omitempty"`
	Disconnect bool          `json:"disconnect,omitempty"`
	Message    SocketMessage `json:"message"`
}
