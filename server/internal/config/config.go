// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes  = 32
	minPoolSize     = 4
	defaultHashCost = 11
)

// Config holds every setting of the server.
type Config struct {
	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	Host             string     `env:"HOST" envDefault:"0.0.0.0"`
	Port             int        `env:"PORT" envDefault:"8080"`
	MetricsAddress   string     `env:"METRICS_ADDRESS"`
	PublicURL        string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	TokenSecret      string     `env:"TOKEN_SECRET,notEmpty"`
	ReceiptSecret    string     `env:"RECEIPT_SECRET,notEmpty"`
	SMTPURL          string     `env:"SMTP_URL"`
	MailFrom         string     `env:"MAIL_FROM,notEmpty"`
	TextModelURL     string     `env:"TEXT_MODEL_URL"`
	TextModelName    string     `env:"TEXT_MODEL_NAME"`
	TextModelAPIKey  string     `env:"TEXT_MODEL_API_KEY"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// PasswordHashCost is the bcrypt cost. It is not a setting; tests lower it.
	PasswordHashCost int
}

// Load parses environment and reports every invalid variable.
func Load(environment map[string]string) (Config, error) {
	cfg := Config{PasswordHashCost: defaultHashCost}
	if err := env.ParseWithOptions(&cfg, env.Options{Environment: environment}); err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	cfg.PublicURL = strings.TrimRight(cfg.PublicURL, "/")
	return cfg, cfg.validate()
}

func (c Config) validate() error {
	var problems []error
	if len(c.TokenSecret) < minSecretBytes {
		problems = append(problems, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minSecretBytes))
	}
	if len(c.ReceiptSecret) < minSecretBytes {
		problems = append(problems, fmt.Errorf("RECEIPT_SECRET must have at least %d bytes", minSecretBytes))
	}
	if c.DatabasePoolSize < minPoolSize {
		problems = append(problems, fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least %d", c.DatabasePoolSize, minPoolSize))
	}
	if !isHTTPURL(c.PublicURL) {
		problems = append(problems, errors.New("PUBLIC_URL must be an http or https URL"))
	}
	if c.TextModelURL != "" && (!isHTTPURL(c.TextModelURL) || c.TextModelName == "") {
		problems = append(problems, errors.New("TEXT_MODEL_URL must be an http or https URL and requires TEXT_MODEL_NAME"))
	}
	return errors.Join(problems...)
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
