package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/billing"
	"truebite.app/server/internal/cycle"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/team"
)

const (
	daysPerWeek      = 7
	closedCycleCount = 9
	// openCycleAgeDays puts the present well inside the open cycle on any day of the week.
	openCycleAgeDays = 4
	requiredPerCycle = 3
)

// restaurant is the main sample team.
type restaurant struct {
	id      uuid.UUID
	adminID uuid.UUID
	staff   []member
	quizzes []model.Quiz
}

// createGrill creates the Pro team, with its people and content, on the first day of its history.
func (s *seeder) createGrill(ctx context.Context) (grill restaurant, err error) {
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return grill, err
	}
	year, month, day := s.now.In(location).Date()
	createdAt := time.Date(year, month, day-openCycleAgeDays-closedCycleCount*daysPerWeek, 10, 0, 0, 0, location)
	s.SetTime(createdAt)

	if grill.adminID, err = s.createUser(manager); err != nil {
		return grill, err
	}
	created, err := s.services.Teams.Create(ctx, grill.adminID, team.Details{Name: "Harbor Grill", RestaurantType: "casual"}, timezone)
	if err != nil {
		return grill, err
	}
	grill.id = created.ID
	if err := s.db.Model(&created.Team).Update("invite_code", InviteCode).Error; err != nil {
		return grill, err
	}
	err = s.services.Cycles.UpdateRules(ctx, grill.id, cycle.Rules{
		CycleLength: model.Weekly, Timezone: timezone, BoundaryHour: created.BoundaryHour, BoundaryWeekday: createdAt.Weekday(),
		RequiredPerCycle: requiredPerCycle, AccuracyGoal: created.AccuracyGoal,
	})
	if err != nil {
		return grill, err
	}
	for _, p := range staff {
		joined, err := s.addStaff(ctx, p)
		if err != nil {
			return grill, err
		}
		grill.staff = append(grill.staff, joined)
	}
	if grill.quizzes, err = s.createGrillContent(ctx, grill.id); err != nil {
		return grill, err
	}
	return grill, s.grantPro(ctx, grill.id, createdAt)
}

func (s *seeder) grantPro(ctx context.Context, teamID uuid.UUID, issuedAt time.Time) error {
	receipt, err := billing.SignReceipt([]byte(s.ReceiptSecret), billing.Receipt{TeamID: teamID, IssuedAt: issuedAt, ExpiresAt: s.now.AddDate(1, 0, 0)})
	if err != nil {
		return err
	}
	_, err = s.services.Billing.Redeem(ctx, teamID, receipt)
	return err
}

// createBar creates a new team on the free plan for the same admin and the first staff member.
func (s *seeder) createBar(ctx context.Context, grill restaurant) error {
	bar, err := s.services.Teams.Create(ctx, grill.adminID, team.Details{Name: "Dockside Bar", RestaurantType: "bar"}, timezone)
	if err != nil {
		return err
	}
	if _, err := s.services.Teams.Join(ctx, grill.staff[0].membership.UserID, bar.InviteCode, clientIP); err != nil {
		return err
	}
	_, err = s.services.Transfer.AddPacks(ctx, bar.ID, []string{"bar"}, model.English)
	return err
}
