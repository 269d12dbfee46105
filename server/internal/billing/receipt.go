package billing

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// receiptAudience keeps other tokens from passing as receipts.
const receiptAudience = "truebite:pro"

// Receipt grants one team the Pro plan until ExpiresAt. Its signed form is the
// activation code. Signing truncates both times to whole seconds.
type Receipt struct {
	TeamID    uuid.UUID
	IssuedAt  time.Time
	ExpiresAt time.Time
}

// SignReceipt returns receipt as a JWT signed with secret.
func SignReceipt(secret []byte, receipt Receipt) (string, error) {
	claims := jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{receiptAudience},
		Subject:   receipt.TeamID.String(),
		IssuedAt:  jwt.NewNumericDate(receipt.IssuedAt),
		ExpiresAt: jwt.NewNumericDate(receipt.ExpiresAt),
	}
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
	if err != nil {
		return "", fmt.Errorf("sign receipt for team %s: %w", receipt.TeamID, err)
	}
	return signed, nil
}

// verifyReceipt returns the receipt in signed if secret signed it for teamID and it has not expired at now.
func verifyReceipt(secret []byte, signed string, teamID uuid.UUID, now time.Time) (Receipt, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signed, &claims,
		func(*jwt.Token) (any, error) { return secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(receiptAudience),
		jwt.WithSubject(teamID.String()),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	switch {
	case errors.Is(err, jwt.ErrTokenInvalidAudience):
		return Receipt{}, errReceiptInvalid
	case errors.Is(err, jwt.ErrTokenInvalidSubject):
		return Receipt{}, errReceiptWrongTeam
	case errors.Is(err, jwt.ErrTokenExpired):
		return Receipt{}, errReceiptExpired
	case err != nil, claims.IssuedAt == nil:
		return Receipt{}, errReceiptInvalid
	}
	return Receipt{TeamID: teamID, IssuedAt: claims.IssuedAt.Time, ExpiresAt: claims.ExpiresAt.Time}, nil
}
