package api

import (
	"context"
	"log/slog"
	"mime"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
)

const (
	// defaultTimeout is below the app's 15 s, so that the app receives an answer.
	defaultTimeout     = 12 * time.Second
	maxJSONBodyBytes   = 256 << 10
	maxUploadBodyBytes = 11 << 20
)

type router struct {
	api      huma.API
	services Services
	logger   *slog.Logger
	// tag is the OpenAPI tag of the routes registered through this router.
	tag string
}

func (r *router) withTag(tag string) *router {
	tagged := *r
	tagged.tag = tag
	return &tagged
}

// route describes one operation.
type route struct {
	ID string
	// Pattern is a method and a path, such as "GET /teams/{teamId}/quizzes".
	Pattern string
	Summary string
	Access  access
	// RequiresPro adds the plan check to member or admin access.
	RequiresPro bool
	// IsUpload raises the body limit for a multipart request.
	IsUpload bool
	Timeout  time.Duration
}

// noInput is the input of an operation without parameters besides teamId.
type noInput struct{}

// bodyInput is the input of an operation that takes only a JSON body.
type bodyInput[T any] struct {
	Body T
}

type bodyOutput[T any] struct {
	Body T
}

// file is a response that the app saves or shares.
type file struct {
	Name        string
	ContentType string
	Content     []byte
}

type fileOutput struct {
	ContentType        string `header:"Content-Type"`
	ContentDisposition string `header:"Content-Disposition"`
	Body               []byte
}

// register adds an operation that answers 200 with a JSON body.
func register[I, O any](r *router, spec route, handle func(context.Context, caller, *I) (O, error)) {
	addOperation(r, spec, r.buildOperation(spec), func(ctx context.Context, c caller, input *I) (*bodyOutput[O], error) {
		body, err := handle(ctx, c, input)
		return &bodyOutput[O]{Body: body}, err
	})
}

// registerEmpty adds an operation that answers 204.
func registerEmpty[I any](r *router, spec route, handle func(context.Context, caller, *I) error) {
	addOperation(r, spec, r.buildOperation(spec), func(ctx context.Context, c caller, input *I) (*struct{}, error) {
		return nil, handle(ctx, c, input)
	})
}

// registerFile adds an operation that answers 200 with a file.
func registerFile[I any](r *router, spec route, handle func(context.Context, caller, *I) (file, error)) {
	operation := r.buildOperation(spec)
	operation.Responses = map[string]*huma.Response{"200": {Content: map[string]*huma.MediaType{
		"application/octet-stream": {Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}},
	}}}
	addOperation(r, spec, operation, func(ctx context.Context, c caller, input *I) (*fileOutput, error) {
		result, err := handle(ctx, c, input)
		disposition := mime.FormatMediaType("attachment", map[string]string{"filename": result.Name})
		return &fileOutput{ContentType: result.ContentType, ContentDisposition: disposition, Body: result.Content}, err
	})
}

func addOperation[I, O any](r *router, spec route, operation huma.Operation, handle func(context.Context, caller, *I) (*O, error)) {
	huma.Register(r.api, operation, func(ctx context.Context, input *I) (*O, error) {
		c, _ := ctx.Value(callerKey{}).(caller)
		output, err := handle(ctx, c, input)
		if err != nil {
			return nil, r.mapError(spec.ID, err)
		}
		return output, nil
	})
}

func (r *router) buildOperation(spec route) huma.Operation {
	method, path, _ := strings.Cut(spec.Pattern, " ")
	if spec.Access == "" || spec.Access.isTeamScoped() != strings.Contains(path, "{teamId}") {
		panic("operation " + spec.ID + ": Access must be set, and be member or admin exactly when the path has {teamId}")
	}
	operation := huma.Operation{
		OperationID:  spec.ID,
		Method:       method,
		Path:         path,
		Summary:      spec.Summary,
		Tags:         []string{r.tag},
		MaxBodyBytes: maxJSONBodyBytes,
		// Fiber has read the body before huma sees the request.
		BodyReadTimeout: -1,
		Extensions:      map[string]any{"x-access": spec.Access, "x-requires-pro": spec.RequiresPro},
		Middlewares:     huma.Middlewares{r.buildGuard(spec)},
	}
	if spec.IsUpload {
		operation.MaxBodyBytes = maxUploadBodyBytes
	}
	if spec.Access != accessPublic {
		operation.Security = []map[string][]string{{"bearer": {}}}
	}
	if spec.Access.isTeamScoped() {
		operation.Parameters = []*huma.Param{
			{Name: "teamId", In: "path", Required: true, Schema: &huma.Schema{Type: huma.TypeString, Format: "uuid"}},
		}
	}
	return operation
}

// mapSlice converts each element. The result is never nil, so it encodes as [] rather than null.
func mapSlice[S, T any](source []S, convert func(S) T) []T {
	result := make([]T, len(source))
	for index, element := range source {
		result[index] = convert(element)
	}
	return result
}
