package account

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/model"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime is counted from the last refresh.
	sessionLifetime = 180 * 24 * time.Hour

	accessAudience  = "access"
	refreshAudience = "refresh"
)

// Tokens is a session's token pair.
type Tokens struct {
	Access  string
	Refresh string
}

type claims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen"`
}

func (s *Service) signTokens(session model.Session) (Tokens, error) {
	access, err := s.signToken(session, accessAudience, s.Clock.Now().Add(accessTokenLifetime))
	if err != nil {
		return Tokens{}, err
	}
	refresh, err := s.signToken(session, refreshAudience, session.ExpiresAt)
	return Tokens{Access: access, Refresh: refresh}, err
}

func (s *Service) signToken(session model.Session, audience string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.UserID.String(),
			Audience:  jwt.ClaimStrings{audience},
			IssuedAt:  jwt.NewNumericDate(s.Clock.Now()),
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID:  session.ID,
		Generation: session.Generation,
	}).SignedString(s.secret)
}

func (s *Service) parseToken(token, audience string) (claims, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return claims{}, apperror.ErrUnauthenticated
	}
	return parsed, nil
}
