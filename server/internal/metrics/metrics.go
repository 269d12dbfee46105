// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds one server's metrics.
type Registry struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns the request, socket, connection pool and runtime metrics.
func NewRegistry(pool *sql.DB, countSockets func() int) *Registry {
	requestDurations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "truebite_http_request_duration_seconds", Help: "Duration of HTTP requests.",
	}, []string{"method", "route", "status"})
	openSockets := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "truebite_open_sockets", Help: "Number of open WebSockets.",
	}, func() float64 { return float64(countSockets()) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(requestDurations, openSockets, collectors.NewDBStatsCollector(pool, "truebite"),
		collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return &Registry{registry: registry, requestDurations: requestDurations}
}

// ObserveRequest records one finished request.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// Handler serves the metrics in the Prometheus text format.
func (r *Registry) Handler() http.Handler {
	return promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{})
}
