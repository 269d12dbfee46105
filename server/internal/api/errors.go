package api

import (
	"context"
	"database/sql/driver"
	"errors"
	"net"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
)

// ErrorBody is the body of every error response.
type ErrorBody struct {
	Code    string       `json:"code" doc:"Stable identifier of the error."`
	Message string       `json:"message" doc:"Technical description, not meant for users."`
	Fields  []FieldError `json:"fields,omitempty"`
	status  int
}

// FieldError names one invalid request field.
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
}

func (e *ErrorBody) Error() string { return e.Message }

// GetStatus implements huma.StatusError.
func (e *ErrorBody) GetStatus() int { return e.status }

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindProRequired:     http.StatusPaymentRequired,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

var (
	errInvalidValue = apperror.New(apperror.KindInvalid, "invalid_request", "the request holds a NUL byte, invalid UTF-8 or an out-of-range value")
	errConflict     = apperror.New(apperror.KindConflict, "conflict", "a concurrent request changed the resource")
	errUnavailable  = apperror.New(apperror.KindUnavailable, "unavailable", "the database did not answer in time")
)

// classifyError returns the client-facing form of err, or nil when err is unexpected.
func classifyError(err error) *apperror.Error {
	if expected, ok := errors.AsType[*apperror.Error](err); ok {
		return expected
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	switch sqlState := database.GetErrorCode(err); {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.ErrNotFound
	case sqlState == "22021", sqlState == "22P05", sqlState == "22003", sqlState == "22008":
		return errInvalidValue
	case sqlState == "23503", database.IsUniqueViolation(err):
		return errConflict
	case strings.HasPrefix(sqlState, "57"), strings.HasPrefix(sqlState, "40"), isNetworkError,
		errors.Is(err, context.DeadlineExceeded), errors.Is(err, driver.ErrBadConn):
		return errUnavailable
	}
	return nil
}

// mapError turns a service error into a response. The cause of an unexpected one is only logged.
func (r *router) mapError(operationID string, err error) *ErrorBody {
	expected := classifyError(err)
	if expected == nil || errors.Is(expected, errUnavailable) {
		r.logger.Error("request failed", "operation", operationID, "error", err)
	}
	if expected == nil {
		return newStatusError(http.StatusInternalServerError)
	}
	body := &ErrorBody{Code: expected.Code, Message: expected.Message, status: statusByKind[expected.Kind]}
	if expected.Field != "" {
		body.Fields = []FieldError{{Field: expected.Field, Code: expected.Code}}
	}
	return body
}

func newStatusError(status int) *ErrorBody {
	code := "invalid_request"
	switch {
	case status == http.StatusNotFound:
		code = "not_found"
	case status == http.StatusRequestEntityTooLarge:
		code = "request_too_large"
	case status >= http.StatusInternalServerError:
		code = "internal_error"
	}
	return &ErrorBody{Code: code, Message: http.StatusText(status), status: status}
}

// newValidationError replaces huma's error constructor, whose default echoes request values.
func newValidationError(status int, _ string, causes ...error) huma.StatusError {
	body := newStatusError(status)
	for _, cause := range causes {
		if detail, ok := errors.AsType[*huma.ErrorDetail](cause); ok {
			body.Fields = append(body.Fields, toFieldError(detail))
		}
	}
	return body
}

var fieldCodeByMessagePrefix = map[string]string{
	"expected length >=":       "too_short",
	"expected array length >=": "too_short",
	"expected length <=":       "too_long",
	"expected array length <=": "too_long",
	"expected number >":        "out_of_range",
	"expected number <":        "out_of_range",
}

func toFieldError(detail *huma.ErrorDetail) FieldError {
	// A location has the form "body.translation.statement" or "query.limit".
	_, field, _ := strings.Cut(detail.Location, ".")
	if rest, isMissing := strings.CutPrefix(detail.Message, "expected required property "); isMissing {
		property, _, _ := strings.Cut(rest, " ")
		return FieldError{Field: strings.TrimPrefix(field+"."+property, "."), Code: "required"}
	}
	if detail.Message == "expected length >= 1" {
		return FieldError{Field: field, Code: "required"}
	}
	for prefix, code := range fieldCodeByMessagePrefix {
		if strings.HasPrefix(detail.Message, prefix) {
			return FieldError{Field: field, Code: code}
		}
	}
	return FieldError{Field: field, Code: "invalid"}
}
