// Package trainingrecord exports a team's attempts as proof of training.
package trainingrecord

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/infra"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/spreadsheet"
)

const maxRowCount = 100_000

var (
	errInvalidRange = apperror.NewFieldError("to", "invalid_date_range", "from and to must be dates, with to not before from")
	errTooManyRows  = apperror.NewFieldError("from", "training_record_too_long", fmt.Sprintf("the range holds more than %d attempts", maxRowCount))
)

type labels struct {
	header       []string
	formerMember string
	reviewTitle  string
	kinds        map[model.AttemptKind]string
}

// The score has three columns, because spreadsheet programs read "9/10" as a date.
var labelsByLanguage = map[model.Language]labels{
	model.English: {
		header:       []string{"Person", "Quiz", "Date", "Correct", "Questions", "Score (%)", "Time spent (seconds)", "Type"},
		formerMember: "Former member", reviewTitle: "Review",
		kinds: map[model.AttemptKind]string{model.AttemptCounted: "counted", model.AttemptPractice: "practice", model.AttemptLate: "late", model.AttemptReview: "practice"},
	},
	model.Spanish: {
		header:       []string{"Persona", "Quiz", "Fecha", "Correctas", "Preguntas", "Puntaje (%)", "Tiempo (segundos)", "Tipo"},
		formerMember: "Exmiembro", reviewTitle: "Repaso",
		kinds: map[model.AttemptKind]string{model.AttemptCounted: "contó", model.AttemptPractice: "práctica", model.AttemptLate: "tarde", model.AttemptReview: "práctica"},
	},
}

// Service is the training record service.
type Service struct {
	infra.Resources
}

// NewService returns the training record service.
func NewService(resources infra.Resources) *Service {
	return &Service{Resources: resources}
}

// Filter selects attempts. From and To are inclusive YYYY-MM-DD dates in the
// team's timezone. A zero MembershipID selects everyone.
type Filter struct {
	From, To     string
	MembershipID uuid.UUID
}

type entry struct {
	// DisplayName is nil for a removed member.
	DisplayName  *string
	Quiz         model.Quiz `gorm:"embedded;embeddedPrefix:quiz_"`
	Kind         model.AttemptKind
	FinishedAt   time.Time
	CorrectCount int
	AnswerCount  int
	DurationMs   int
}

// Export returns a CSV file with one row per attempt, oldest first.
func (s *Service) Export(ctx context.Context, teamID uuid.UUID, filter Filter, language model.Language) ([]byte, error) {
	var team model.Team
	if err := s.DB.WithContext(ctx).Take(&team, "id = ?", teamID).Error; err != nil {
		return nil, err
	}
	location, err := team.LoadLocation()
	if err != nil {
		return nil, err
	}
	entries, err := s.loadEntries(ctx, teamID, filter, location)
	if err != nil {
		return nil, err
	}
	rows := [][]string{labelsByLanguage[language].header}
	for _, entry := range entries {
		rows = append(rows, entry.format(language, location))
	}
	return spreadsheet.WriteCSV(rows)
}

func (s *Service) loadEntries(ctx context.Context, teamID uuid.UUID, filter Filter, location *time.Location) ([]entry, error) {
	firstDay, fromError := time.ParseInLocation(time.DateOnly, filter.From, location)
	lastDay, toError := time.ParseInLocation(time.DateOnly, filter.To, location)
	if fromError != nil || toError != nil || lastDay.Before(firstDay) {
		return nil, errInvalidRange
	}
	db := s.DB.WithContext(ctx)
	query := db.Table("attempts").
		Select(`users.display_name, quizzes.title AS quiz_title, quizzes.translated_title AS quiz_translated_title,
			quizzes.language AS quiz_language, kind, finished_at, correct_count, answer_count, duration_ms`).
		Joins("JOIN memberships ON memberships.id = attempts.membership_id").
		Joins("LEFT JOIN users ON users.id = memberships.user_id AND memberships.status = 'active'").
		Joins("LEFT JOIN quizzes ON quizzes.id = attempts.quiz_id").
		Where("memberships.team_id = ? AND finished_at >= ? AND finished_at < ?", teamID, firstDay, lastDay.AddDate(0, 0, 1))
	if filter.MembershipID != uuid.Nil {
		// A removed member is anonymous, so their record cannot be selected.
		err := db.Take(&model.Membership{}, "team_id = ? AND id = ? AND status = ?", teamID, filter.MembershipID, model.MembershipActive).Error
		if err != nil {
			return nil, err
		}
		query = query.Where("memberships.id = ?", filter.MembershipID)
	}
	var entries []entry
	if err := query.Order("finished_at, attempts.id").Limit(maxRowCount + 1).Scan(&entries).Error; err != nil {
		return nil, err
	}
	if len(entries) > maxRowCount {
		return nil, errTooManyRows
	}
	return entries, nil
}

func (e entry) format(language model.Language, location *time.Location) []string {
	text := labelsByLanguage[language]
	person, quiz := text.formerMember, e.Quiz.LocalizeTitle(language)
	if e.DisplayName != nil {
		person = *e.DisplayName
	}
	if e.Kind == model.AttemptReview {
		quiz = text.reviewTitle
	}
	return []string{
		person, quiz, e.FinishedAt.In(location).Format("2006-01-02 15:04"),
		strconv.Itoa(e.CorrectCount), strconv.Itoa(e.AnswerCount),
		formatPercent(e.CorrectCount, e.AnswerCount), strconv.Itoa(e.DurationMs / 1000),
		text.kinds[e.Kind],
	}
}

func formatPercent(count, total int) string {
	return strconv.Itoa((100*count + total/2) / total)
}
