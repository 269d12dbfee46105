package account

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
)

// SignIn is the result of every way of signing in.
type SignIn struct {
	User   model.User
	Tokens Tokens
	// PasswordRevoked is true when a magic link proved an unconfirmed address and removed its password.
	PasswordRevoked bool
}

// Identity is the authenticated origin of a request.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

var errTokenReused = errors.New("refresh token was reused")

// StartSession opens a new session for user.
func (s *Service) StartSession(tx *gorm.DB, user model.User) (SignIn, error) {
	session := model.Session{UserID: user.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return SignIn{}, err
	}
	tokens, err := s.signTokens(session)
	return SignIn{User: user, Tokens: tokens}, err
}

// Authenticate verifies accessToken and that its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	token, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Identity{}, err
	}
	db := s.DB.WithContext(ctx)
	identity := Identity{SessionID: token.SessionID}
	var receivedGeneration int
	err = db.Raw("SELECT user_id, received_generation FROM sessions WHERE id = ?", token.SessionID).
		Row().Scan(&identity.UserID, &receivedGeneration)
	if errors.Is(err, sql.ErrNoRows) {
		return Identity{}, apperror.ErrUnauthenticated
	}
	if err == nil && token.Generation > receivedGeneration {
		err = db.Exec("UPDATE sessions SET received_generation = GREATEST(received_generation, ?) WHERE id = ?",
			token.Generation, token.SessionID).Error
	}
	return identity, err
}

// Refresh rotates a session's tokens. The previous refresh token keeps working
// until the phone has used its successor, so a retry after a lost response
// succeeds. Any later use of it revokes the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (SignIn, error) {
	token, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return SignIn{}, err
	}
	var result SignIn
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		session, err := s.rotateSession(tx, token)
		if err != nil {
			return err
		}
		if result.Tokens, err = s.signTokens(session); err != nil {
			return err
		}
		return tx.Take(&result.User, "id = ?", session.UserID).Error
	})
	if errors.Is(err, errTokenReused) {
		if err := s.SignOut(ctx, refreshToken); err != nil {
			return SignIn{}, err
		}
		return SignIn{}, apperror.ErrUnauthenticated
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return SignIn{}, apperror.ErrUnauthenticated
	}
	return result, err
}

func (s *Service) rotateSession(tx *gorm.DB, token claims) (model.Session, error) {
	var session model.Session
	if err := tx.Clauses(database.ForUpdate).Take(&session, "id = ?", token.SessionID).Error; err != nil {
		return model.Session{}, err
	}
	if token.Generation < session.ReceivedGeneration {
		return model.Session{}, errTokenReused
	}
	session.ReceivedGeneration = token.Generation
	session.Generation = token.Generation + 1
	session.ExpiresAt = s.Clock.Now().Add(sessionLifetime)
	return session, tx.Save(&session).Error
}

// SignOut revokes the session of refreshToken and closes its user's sockets.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	token, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	userID, err := uuid.Parse(token.Subject)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&model.Session{}, "id = ?", token.SessionID).Error; err != nil {
		return err
	}
	s.Events.Disconnect(db, userID)
	return nil
}

// revokeSessions deletes the user's sessions except keptSessionID, which may be uuid.Nil.
func (s *Service) revokeSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	s.Events.Disconnect(tx, userID)
	return tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error
}
