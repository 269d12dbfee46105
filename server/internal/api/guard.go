package api

import (
	"bytes"
	"cmp"
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
)

// buildGuard sets the request deadline and authorises the request before its input is parsed.
func (r *router) buildGuard(spec route) func(huma.Context, func(huma.Context)) {
	return func(request huma.Context, next func(huma.Context)) {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(request.Context()), cmp.Or(spec.Timeout, defaultTimeout))
		defer cancel()
		c, err := r.authorize(ctx, request, spec)
		if err == nil && !spec.IsUpload && hasNULEscape(humafiber.Unwrap(request).Body()) {
			err = errInvalidValue
		}
		if err != nil {
			body := r.mapError(spec.ID, err)
			request.SetHeader("Content-Type", "application/json")
			request.SetStatus(body.status)
			_ = r.api.Marshal(request.BodyWriter(), "application/json", body)
			return
		}
		next(huma.WithContext(request, context.WithValue(ctx, callerKey{}, c)))
	}
}

// hasNULEscape reports whether a string in the JSON text holds NUL, which PostgreSQL cannot store.
func hasNULEscape(body []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`))
}
