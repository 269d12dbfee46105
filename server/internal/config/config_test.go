package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":   "postgres://127.0.0.1/truebite",
		"PUBLIC_URL":     "https://truebite.example/",
		"TOKEN_SECRET":   strings.Repeat("t", 32),
		"RECEIPT_SECRET": strings.Repeat("r", 32),
		"MAIL_FROM":      "no-reply@truebite.example",
	}
}

func TestLoadRemovesTheTrailingSlashOfPublicURL(t *testing.T) {
	cfg, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	require.Equal(t, "https://truebite.example", cfg.PublicURL)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildEnvironment() {
		require.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":       "short",
		"RECEIPT_SECRET":     "short",
		"PUBLIC_URL":         "truebite.example",
		"DATABASE_POOL_SIZE": "1",
		"TEXT_MODEL_URL":     "http://127.0.0.1:11434/v1",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildEnvironment()
			environment[name] = value

			_, err := config.Load(environment)

			require.ErrorContains(t, err, name)
		})
	}
}
