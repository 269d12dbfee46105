package seed

import (
	"context"

	"github.com/google/uuid"

	"truebite.app/server/internal/model"
)

// person describes a sample account and how it answers.
type person struct {
	name, mailbox string
	language      model.Language
	// errorRate is the probability of a wrong answer to a new question of average difficulty.
	errorRate      float64
	cardDurationMs int
	// skipRate is the probability of skipping a quiz in a closed cycle.
	skipRate float64
	// openQuizCount is the number of quizzes taken in the open cycle.
	openQuizCount int
}

var manager = person{name: "Maya Okafor", mailbox: "maya", language: model.English}

// staff is in join order. The second and the eighth rest in the open cycle.
var staff = []person{
	{"Ana Ruiz", "ana", model.English, 0.08, 4400, 0, 2},
	{"Gus Thompson", "gus", model.English, 0.13, 5800, 0.1, 0},
	{"Ben Kowalski", "ben", model.English, 0.07, 3900, 0.03, 3},
	{"Carla Méndez", "carla", model.Spanish, 0.06, 3400, 0, 3},
	{"Dev Patel", "dev", model.English, 0.17, 5400, 0.12, 3},
	{"Eli Sandoval", "eli", model.Spanish, 0.09, 4500, 0.03, 3},
	{"Fay Lin", "fay", model.English, 0.14, 4900, 0.25, 1},
	{"Lucía Navarro", "lucia", model.Spanish, 0.09, 4700, 0.05, 0},
	{"Hana Yoshida", "hana", model.English, 0.07, 4100, 0.05, 3},
	{"Iván Herrera", "ivan", model.Spanish, 0.12, 5100, 0.05, 3},
	{"Jordan Brooks", "jordan", model.English, 0.1, 3600, 0.08, 3},
}

type member struct {
	person
	membership model.Membership
}

// createUser inserts a confirmed account. Signing up would hash the same password again for each one.
func (s *seeder) createUser(p person) (uuid.UUID, error) {
	user := model.User{
		DisplayName: p.name, Email: p.mailbox + "@" + emailDomain, PasswordHash: &s.passwordHash,
		Language: p.language, Toggles: model.AllNotifications, EmailConfirmedAt: new(s.db.NowFunc()),
	}
	err := s.db.Create(&user).Error
	return user.ID, err
}

func (s *seeder) addStaff(ctx context.Context, p person) (member, error) {
	userID, err := s.createUser(p)
	if err != nil {
		return member{}, err
	}
	joined, err := s.services.Teams.Join(ctx, userID, InviteCode, clientIP)
	if err != nil {
		return member{}, err
	}
	membership, err := s.services.Teams.GetMembership(ctx, joined.ID, userID)
	return member{person: p, membership: membership}, err
}
