package mail_test

import (
	"bytes"
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/mail"
)

const (
	sender           = "Truebite <no-reply@truebite.example>"
	refusedRecipient = "refused@example.com"
)

type inboxSession struct{ received chan []byte }

func (inboxSession) Reset()                               {}
func (inboxSession) Logout() error                        { return nil }
func (inboxSession) Mail(string, *smtp.MailOptions) error { return nil }

func (inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user " + recipient}
	}
	return nil
}

func (s inboxSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.received <- data
	return err
}

// startInbox runs an SMTP server without TLS and returns a mailer that uses scheme to reach it.
func startInbox(t *testing.T, scheme string) (*mail.SMTPMailer, <-chan []byte) {
	session := inboxSession{received: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	mailer, err := mail.NewSMTPMailer(scheme+"://"+listener.Addr().String(), sender)
	require.NoError(t, err)
	return mailer, session.received
}

func TestSendDeliversANonASCIISubject(t *testing.T) {
	mailer, received := startInbox(t, "smtp+insecure")

	require.NoError(t, mailer.Send(t.Context(), mail.Message{To: "luz@example.com", Subject: "Tu código", Body: "123456"}))

	message, err := netmail.ReadMessage(bytes.NewReader(<-received))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, "Tu código", subject)
}

func TestSMTPSchemeRefusesAServerWithoutTLS(t *testing.T) {
	mailer, _ := startInbox(t, "smtp")

	require.ErrorContains(t, mailer.Send(t.Context(), mail.Message{To: "luz@example.com"}), "STARTTLS")
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	mailer, _ := startInbox(t, "smtp+insecure")

	err := mailer.Send(t.Context(), mail.Message{To: refusedRecipient})

	require.ErrorContains(t, err, "550")
	require.NotContains(t, err.Error(), refusedRecipient)
}

func TestInvalidSMTPURLIsRefused(t *testing.T) {
	for _, smtpURL := range []string{"", "smtp://127.0.0.1", "http://127.0.0.1:25"} {
		_, err := mail.NewSMTPMailer(smtpURL, sender)

		require.ErrorContains(t, err, "SMTP_URL")
	}
}
