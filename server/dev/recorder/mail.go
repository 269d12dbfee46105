// Package recorder holds the stand-ins that record mail and pushes for development and tests.
package recorder

import (
	"context"
	"fmt"
	"io"
	"sync"

	"truebite.app/server/internal/mail"
)

// Mailer records each mail and prints it instead of sending it.
type Mailer struct {
	output io.Writer

	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// NewMailer returns a mailer that prints to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output}
}

// Send records message, or returns the error given to SetError.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return err
}

// SetError makes Send fail with err until it is called with nil.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = err
}

// ListMessages returns the mails sent to address, oldest first.
func (m *Mailer) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []mail.Message{}
	for _, message := range m.messages {
		if message.To == address {
			matches = append(matches, message)
		}
	}
	return matches
}
