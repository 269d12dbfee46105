package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// needsReviewCondition matches the questions in use whose source document changed or whose translation is withheld.
const needsReviewCondition = `questions.status IN ('draft', 'approved')
	AND (questions.needs_review OR questions.translation_status = 'unconfirmed')`

// Summary counts a team's content by what it needs from an admin.
type Summary struct {
	ApprovedCount    int
	DraftCount       int
	NeedsReviewCount int
	OpenReportCount  int
}

// GetSummary returns the team's content counts.
func (s *Service) GetSummary(ctx context.Context, teamID uuid.UUID) (Summary, error) {
	var summary Summary
	err := queryQuestions(s.DB.WithContext(ctx), teamID).Select(`
		count(*) FILTER (WHERE status = 'approved') AS approved_count,
		count(*) FILTER (WHERE status = 'draft') AS draft_count,
		count(*) FILTER (WHERE `+needsReviewCondition+`) AS needs_review_count,
		(SELECT count(*) FROM question_reports WHERE team_id = ? AND status = 'open') AS open_report_count`,
		teamID).Scan(&summary).Error
	if err != nil {
		return Summary{}, fmt.Errorf("summarize content of team %s: %w", teamID, err)
	}
	return summary, nil
}
