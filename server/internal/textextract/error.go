package textextract

import "fmt"

// Reason is a stable code that says why a file has no usable text.
type Reason string

// The reasons that Extract and DetectMediaType report.
const (
	ReasonNoText            Reason = "no_readable_text"
	ReasonPasswordProtected Reason = "password_protected"
	ReasonLegacyWord        Reason = "legacy_word_format"
	ReasonUnsupportedType   Reason = "unsupported_file_type"
	ReasonDamaged           Reason = "damaged_file"
	ReasonTooLarge          Reason = "content_too_large"
)

// Error is a failure caused by the file itself, so a retry gives the same result.
type Error struct {
	Reason Reason
	Detail string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Reason, e.Detail)
}

func newError(reason Reason, format string, arguments ...any) *Error {
	return &Error{Reason: reason, Detail: fmt.Sprintf(format, arguments...)}
}
