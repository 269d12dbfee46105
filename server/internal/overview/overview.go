package overview

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"truebite.app/server/internal/knowledge"
	"truebite.app/server/internal/model"
)

const (
	trendCycleCount   = 6
	maxSharedGapCount = 3
	briefingSize      = 3
	briefingPeriod    = 7 * 24 * time.Hour
)

// Overview is the admin's Home.
type Overview struct {
	Counters
	Cycle      model.Cycle
	Members    []Member
	SharedGaps []SharedGap
	// Trend runs from the oldest cycle to the open one.
	Trend    []TrendPoint
	Briefing []knowledge.Mistake
}

// Counters are the set-up checklist and the numbers of open items.
type Counters struct {
	HasQuestions    bool
	HasActiveQuiz   bool
	HasAttempt      bool
	OpenGapCount    int
	OpenReportCount int
}

// SharedGap is a topic that staff were asked about and whose average is below the goal.
type SharedGap struct {
	TopicID      uuid.UUID
	Name         string
	PercentKnown int
}

// TrendPoint totals the staff's counted answers in one cycle.
type TrendPoint struct {
	StartsAt     time.Time
	IsOpen       bool
	CorrectCount int
	AnswerCount  int
}

const countersQuery = `
SELECT EXISTS (SELECT FROM questions WHERE team_id = @team AND status = 'approved') AS has_questions,
       EXISTS (SELECT FROM quizzes WHERE team_id = @team AND status = 'active') AS has_active_quiz,
       EXISTS (SELECT FROM memberships m WHERE team_id = @team
               AND (SELECT true FROM attempts WHERE membership_id = m.id LIMIT 1)) AS has_attempt,
       (SELECT count(*) FROM gap_reports WHERE team_id = @team AND status = 'open') AS open_gap_count,
       (SELECT count(*) FROM question_reports WHERE team_id = @team AND status = 'open') AS open_report_count`

const closedTrendQuery = `
SELECT c.starts_at, sum(s.correct_count) AS correct_count, sum(s.answer_count) AS answer_count
FROM cycles c
LEFT JOIN standings s ON s.cycle_id = c.id
WHERE c.team_id = ? AND c.index >= ? AND c.index < ?
GROUP BY c.id
ORDER BY c.index`

// Get returns the overview of reader's team.
func (s *Service) Get(ctx context.Context, reader knowledge.Reader) (Overview, error) {
	db := s.DB.WithContext(ctx)
	staff, err := s.loadRoster(db, reader.TeamID)
	if err != nil {
		return Overview{}, err
	}
	result := Overview{Cycle: staff.cycle, Members: staff.members}
	// Each function sets its own fields of result.
	var group errgroup.Group
	group.Go(func() (err error) {
		if err := db.Raw(countersQuery, map[string]any{"team": reader.TeamID}).Scan(&result.Counters).Error; err != nil {
			return fmt.Errorf("load counters of team %s: %w", reader.TeamID, err)
		}
		result.Trend, err = loadTrend(db, staff)
		return err
	})
	group.Go(func() error {
		topics, err := s.knowledge.ListStaffProgress(ctx, reader)
		result.SharedGaps = findSharedGaps(topics, staff.team.AccuracyGoal)
		return err
	})
	group.Go(func() (err error) {
		result.Briefing, err = s.knowledge.ListMostMissed(ctx, reader, s.Clock.Now().Add(-briefingPeriod), briefingSize)
		return err
	})
	err = group.Wait()
	return result, err
}

func loadTrend(db *gorm.DB, staff roster) ([]TrendPoint, error) {
	cycle := staff.cycle
	var trend []TrendPoint
	if err := db.Raw(closedTrendQuery, cycle.TeamID, cycle.Index-(trendCycleCount-1), cycle.Index).Scan(&trend).Error; err != nil {
		return nil, fmt.Errorf("load accuracy trend of team %s: %w", cycle.TeamID, err)
	}
	open := TrendPoint{StartsAt: cycle.StartsAt, IsOpen: true}
	for _, member := range staff.members {
		open.CorrectCount += member.CorrectCount
		open.AnswerCount += member.AnswerCount
	}
	return append(trend, open), nil
}

// findSharedGaps returns the weakest topics first.
func findSharedGaps(topics []knowledge.TopicProgress, accuracyGoal int) []SharedGap {
	var gaps []SharedGap
	for _, topic := range topics {
		if topic.ComputeState(accuracyGoal) == knowledge.Learning {
			gaps = append(gaps, SharedGap{TopicID: topic.ID, Name: topic.Name, PercentKnown: *topic.ComputePercentKnown()})
		}
	}
	slices.SortStableFunc(gaps, func(a, b SharedGap) int { return cmp.Compare(a.PercentKnown, b.PercentKnown) })
	return gaps[:min(len(gaps), maxSharedGapCount)]
}
