// Package api is the HTTP layer: routes, request and response types, authorisation and error mapping.
package api

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/valyala/fasthttp"

	"truebite.app/server/internal/config"
	"truebite.app/server/internal/metrics"
)

const (
	uploadReadTimeout = 5 * time.Minute
	readinessTimeout  = 2 * time.Second
)

func init() {
	huma.NewError = newValidationError
	huma.DefaultArrayNullable = false
}

// Options configures the HTTP server.
type Options struct {
	Config       config.Config
	Logger       *slog.Logger
	Metrics      *metrics.Registry
	PingDatabase func(context.Context) error
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewServer returns the HTTP server for services.
func NewServer(services Services, options Options) *fiber.App {
	server := fiber.New(fiber.Config{
		Immutable:          true,
		BodyLimit:          maxUploadBodyBytes,
		ReadTimeout:        30 * time.Second,
		WriteTimeout:       60 * time.Second,
		IdleTimeout:        75 * time.Second,
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.Config.TrustedProxies},
		ErrorHandler:       writeServerError,
	})
	server.Server().HeaderReceived = getRequestLimits
	server.Use(observeRequests(options.Logger, options.Metrics))
	server.Use(recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: func(_ fiber.Ctx, cause any) {
		options.Logger.Error("request panicked", "cause", cause, "stack", string(debug.Stack()))
	}}))
	for _, middleware := range options.Middleware {
		server.Use(middleware)
	}

	registerProbes(server, options.PingDatabase)
	registerAppLinks(server)
	r := newRouter(server, services, options.Logger)
	r.registerSocket(server)
	return server
}

// GenerateOpenAPI returns the API description as YAML.
func GenerateOpenAPI() ([]byte, error) {
	return newRouter(fiber.New(), Services{}, slog.Default()).api.OpenAPI().YAML()
}

func newRouter(server *fiber.App, services Services, logger *slog.Logger) *router {
	apiConfig := huma.DefaultConfig("Truebite API", "1.0.0")
	apiConfig.OpenAPIPath, apiConfig.DocsPath, apiConfig.SchemasPath, apiConfig.CreateHooks = "", "", "", nil
	apiConfig.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		"bearer": {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	r := &router{api: humafiber.New(server, apiConfig), services: services, logger: logger}
	r.registerRoutes()
	r.documentSocketMessage()
	return r
}

func registerProbes(server *fiber.App, pingDatabase func(context.Context) error) {
	server.Get("/healthz", func(c fiber.Ctx) error { return c.SendStatus(http.StatusOK) })
	server.Get("/readyz", func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.Context(), readinessTimeout)
		defer cancel()
		if pingDatabase(ctx) != nil {
			return c.SendStatus(http.StatusServiceUnavailable)
		}
		return c.SendStatus(http.StatusOK)
	})
}

// getRequestLimits lets only multipart requests be large and slow.
func getRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if bytes.HasPrefix(header.ContentType(), []byte(fiber.MIMEMultipartForm)) {
		return fasthttp.RequestConfig{ReadTimeout: uploadReadTimeout}
	}
	// Past this size the connection is closed unread, which can cost the client the
	// response. The margin lets a merely oversized body receive the operation's 413.
	return fasthttp.RequestConfig{MaxRequestBodySize: 4 * maxJSONBodyBytes}
}

// writeServerError answers the failures that occur outside an operation.
func writeServerError(c fiber.Ctx, err error) error {
	status := http.StatusInternalServerError
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		status = fiberError.Code
	}
	return c.Status(status).JSON(newStatusError(status))
}

// observeRequests logs and measures each request by its route pattern, which
// unlike the URL holds no code or address.
func observeRequests(logger *slog.Logger, registry *metrics.Registry) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		if err := c.Next(); err != nil {
			if err := writeServerError(c, err); err != nil {
				return err
			}
		}
		method, pattern, status, duration := c.Method(), c.Route().Path, c.Response().StatusCode(), time.Since(startTime)
		registry.ObserveRequest(method, pattern, status, duration)
		logger.Info("request", "method", method, "route", pattern, "status", status, "durationMs", duration.Milliseconds())
		return nil
	}
}
