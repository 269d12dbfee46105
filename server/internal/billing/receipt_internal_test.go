package billing

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var (
	testSecret  = []byte("a receipt secret of at least 32 bytes")
	testReceipt = Receipt{
		TeamID:    uuid.MustParse("6f1c0a52-7d0e-4a53-9f0b-0f5f5f2f6c11"),
		IssuedAt:  time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC),
		ExpiresAt: time.Date(2027, 2, 1, 0, 0, 0, 0, time.UTC),
	}
)

func signTestReceipt(t *testing.T, secret []byte) string {
	t.Helper()
	signed, err := SignReceipt(secret, testReceipt)
	require.NoError(t, err)
	return signed
}

func signClaims(t *testing.T, method jwt.SigningMethod, key any, audience string) string {
	t.Helper()
	signed, err := jwt.NewWithClaims(method, jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{audience},
		Subject:   testReceipt.TeamID.String(),
		IssuedAt:  jwt.NewNumericDate(testReceipt.IssuedAt),
		ExpiresAt: jwt.NewNumericDate(testReceipt.ExpiresAt),
	}).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestVerifyReceiptReturnsTheSignedExpiry(t *testing.T) {
	receipt, err := verifyReceipt(testSecret, signTestReceipt(t, testSecret), testReceipt.TeamID, testReceipt.IssuedAt)

	require.NoError(t, err)
	require.WithinDuration(t, testReceipt.ExpiresAt, receipt.ExpiresAt, 0)
}

func TestVerifyReceiptRejectsAnotherTeam(t *testing.T) {
	_, err := verifyReceipt(testSecret, signTestReceipt(t, testSecret), uuid.New(), testReceipt.IssuedAt)

	require.ErrorIs(t, err, errReceiptWrongTeam)
}

func TestVerifyReceiptRejectsAtTheExpiry(t *testing.T) {
	_, err := verifyReceipt(testSecret, signTestReceipt(t, testSecret), testReceipt.TeamID, testReceipt.ExpiresAt)

	require.ErrorIs(t, err, errReceiptExpired)
}

func TestVerifyReceiptRejectsWhatTheServerDidNotIssue(t *testing.T) {
	valid := signTestReceipt(t, testSecret)
	cases := map[string]string{
		"plain text":       "PRO",
		"truncated":        valid[:len(valid)-4],
		"another secret":   signTestReceipt(t, []byte("another secret")),
		"unsigned":         signClaims(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, receiptAudience),
		"another audience": signClaims(t, jwt.SigningMethodHS256, testSecret, "access"),
	}
	for name, signed := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := verifyReceipt(testSecret, signed, testReceipt.TeamID, testReceipt.IssuedAt)

			require.ErrorIs(t, err, errReceiptInvalid)
		})
	}
}
