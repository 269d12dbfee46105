// Package apperror declares the errors that services report to API clients.
package apperror

import "strings"

// Kind classifies an error; the api package maps each kind to one HTTP status.
type Kind int

// The error kinds.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindProRequired
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is an expected failure. Code is stable and the app translates it;
// Message is technical and must hold no secret.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Field is the JSON name of the request field at fault, if there is one.
	Field string
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// New returns an error that concerns the request as a whole.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns an error that the app shows beside field.
func NewFieldError(field, code, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: message, Field: field}
}

// Errors that several services share. ErrNotFound also answers for another team's records.
var (
	ErrNotFound        = New(KindNotFound, "not_found", "the resource does not exist")
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "the token is missing, invalid or expired")
	ErrAdminRequired   = New(KindForbidden, "admin_required", "the operation requires the admin role")
	ErrProRequired     = New(KindProRequired, "pro_required", "the operation requires the Pro plan")
	ErrRateLimited     = New(KindRateLimited, "rate_limited", "too many requests; retry later")
)

// RequireText returns value without surrounding whitespace, or a field error when nothing remains.
func RequireText(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", NewFieldError(field, "required", field+" must not be blank")
	}
	return trimmed, nil
}
