// Package devenv provides the settings and databases of the development commands and tests.
package devenv

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"truebite.app/server/internal/config"
)

// GetEnvironment returns the process environment over the development defaults.
func GetEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":   "postgres://postgres@127.0.0.1:5432/truebite_dev?sslmode=disable",
		"HOST":           "127.0.0.1",
		"PORT":           "8080",
		"TOKEN_SECRET":   "development-token-secret-0123456789",
		"RECEIPT_SECRET": "development-receipt-secret-0123456789",
		"MAIL_FROM":      "Truebite <no-reply@truebite.example>",
		"LOG_LEVEL":      "warn",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	if environment["PUBLIC_URL"] == "" {
		environment["PUBLIC_URL"] = "http://localhost:" + environment["PORT"]
	}
	return environment
}

// LoadConfig returns the configuration of GetEnvironment.
func LoadConfig() (config.Config, error) {
	return config.Load(GetEnvironment())
}
