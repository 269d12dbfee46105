// Package mail sends plain-text mail by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 15 * time.Second

// Message is one plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer sends mail.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer sends through one SMTP server.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer parses smtpURL, whose scheme selects the transport: smtps for
// implicit TLS, smtp for mandatory STARTTLS, smtp+insecure for a local relay.
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Port() == "" {
		return nil, errors.New("SMTP_URL must have the form smtp://user:password@host:port")
	}
	port, err := strconv.Atoi(parsed.Port())
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL port: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(sendTimeout)}
	switch parsed.Scheme {
	case "smtps":
		options = append(options, gomail.WithSSL())
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_URL has scheme %q, expected smtp, smtps or smtp+insecure", parsed.Scheme)
	}
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM: %w", err)
	}
	client, err := gomail.NewClient(parsed.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// Send delivers message on a new connection.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := errors.Join(encoded.From(m.from), encoded.To(message.To)); err != nil {
		return errors.New("send mail: the recipient address is invalid")
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.client.DialAndSendWithContext(ctx, encoded)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		// The library's text lists the recipients, which must stay out of logs.
		return fmt.Errorf("send mail: %s (SMTP code %d)", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
