package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/mail"
	"truebite.app/server/internal/model"
)

// MailReason selects the wording of a code mail.
type MailReason string

// The mail reasons.
const (
	ReasonSignIn        MailReason = "sign_in"
	ReasonResetPassword MailReason = "reset_password"
	ReasonConfirmEmail  MailReason = "confirm_email"
)

// mailAttemptCount spreads River's retries over about 40 minutes.
const mailAttemptCount = 7

// mailTexts holds a subject and a body per reason and language; {code} and {link} are placeholders.
var mailTexts = map[MailReason]map[model.Language]mail.Message{
	ReasonSignIn: {
		model.English: {Subject: "{code} is your Truebite sign-in code", Body: "Open this link on your phone to sign in to Truebite:\n\n{link}\n\nOr enter this code in the app: {code}"},
		model.Spanish: {Subject: "{code} es tu código para entrar a Truebite", Body: "Abre este enlace en tu teléfono para entrar a Truebite:\n\n{link}\n\nO escribe este código en la app: {code}"},
	},
	ReasonResetPassword: {
		model.English: {Subject: "{code} is your Truebite password code", Body: "Enter this code in the Truebite app to choose a new password: {code}"},
		model.Spanish: {Subject: "{code} es tu código para cambiar la contraseña", Body: "Escribe este código en la app de Truebite para elegir una contraseña nueva: {code}"},
	},
	ReasonConfirmEmail: {
		model.English: {Subject: "{code} confirms your e-mail for Truebite", Body: "Welcome to Truebite! To confirm your e-mail, open Profile in the app and enter this code: {code}"},
		model.Spanish: {Subject: "{code} confirma tu correo en Truebite", Body: "¡Te damos la bienvenida a Truebite! Para confirmar tu correo, abre Perfil en la app y escribe este código: {code}"},
	},
}

var mailFooters = map[model.Language]string{
	model.English: "\n\nThe code works once, for 10 minutes. If you didn't ask for it, ignore this message.\n",
	model.Spanish: "\n\nEl código sirve una sola vez, durante 10 minutos. Si no lo pediste, ignora este mensaje.\n",
}

type codeMailArgs struct {
	UserID uuid.UUID  `json:"userId"`
	Reason MailReason `json:"reason"`
}

func (codeMailArgs) Kind() string { return "code_mail" }

// RequestCode queues a code mail. It succeeds for an unknown address too, and sends nothing.
func (s *Service) RequestCode(ctx context.Context, email string, reason MailReason, clientIP string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codeMailsPerAccount, email); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codeMailsPerIP, clientIP); err != nil {
		return err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var user model.User
		if result := tx.Find(&user, "email = ?", email); result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.enqueueCodeMail(tx, user.ID, reason)
	})
}

func (s *Service) enqueueCodeMail(tx *gorm.DB, userID uuid.UUID, reason MailReason) error {
	return s.Jobs.Enqueue(tx, codeMailArgs{UserID: userID, Reason: reason},
		&river.InsertOpts{Queue: jobs.QueueMail, MaxAttempts: mailAttemptCount})
}

// sendCodeMail creates the code in the worker, so that no job row holds it
// and its lifetime starts when the mail leaves.
func (s *Service) sendCodeMail(ctx context.Context, job *river.Job[codeMailArgs]) error {
	db := s.DB.WithContext(ctx)
	var user model.User
	if result := db.Find(&user, "id = ?", job.Args.UserID); result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)

	purpose := model.PurposeSignIn
	if job.Args.Reason == ReasonConfirmEmail {
		purpose = model.PurposeConfirmEmail
	}
	err = db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.EmailCode{
		UserID: user.ID, Purpose: purpose, CodeHash: s.hashCode(user.ID, code), ExpiresAt: s.Clock.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return err
	}

	link := s.publicURL + "/open/sign-in?" + url.Values{"email": {user.Email}, "code": {code}}.Encode()
	replacer := strings.NewReplacer("{code}", code, "{link}", link)
	text := mailTexts[job.Args.Reason][user.Language]
	return s.mailer.Send(ctx, mail.Message{
		To: user.Email, Subject: replacer.Replace(text.Subject), Body: replacer.Replace(text.Body) + mailFooters[user.Language],
	})
}
