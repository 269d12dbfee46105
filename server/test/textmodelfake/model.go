// Package textmodelfake is a deterministic TextModel for tests and the dev server.
// It derives its output from the text that it is given.
package textmodelfake

import (
	"context"
	"sync"

	"truebite.app/server/internal/textmodel"
)

// Model is the fake. It is safe for concurrent use.
type Model struct {
	mutex     sync.Mutex
	err       error
	isBlocked bool
}

// New returns a fake that succeeds.
func New() *Model {
	return &Model{}
}

// SetError makes every call return err. A nil err restores success.
func (m *Model) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.err = err
}

// SetBlocked makes every call block until its context ends, like a slow model server.
func (m *Model) SetBlocked(isBlocked bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.isBlocked = isBlocked
}

func (m *Model) simulateFailure(ctx context.Context) error {
	m.mutex.Lock()
	err, isBlocked := m.err, m.isBlocked
	m.mutex.Unlock()
	if isBlocked {
		<-ctx.Done()
		return textmodel.ErrUnavailable
	}
	return err
}

// TranslateQuestion prefixes each non-empty text with the language code, such as "[es] ".
func (m *Model) TranslateQuestion(ctx context.Context, question textmodel.QuestionText, language string) (textmodel.QuestionText, error) {
	if err := m.simulateFailure(ctx); err != nil {
		return textmodel.QuestionText{}, err
	}
	prefix := "[" + language + "] "
	translation := textmodel.QuestionText{Statement: prefix + question.Statement}
	if question.Explanation != "" {
		translation.Explanation = prefix + question.Explanation
	}
	return translation, nil
}
