package content

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
)

// ReportDetail is an open report with its question and author.
type ReportDetail struct {
	model.QuestionReport
	// ReporterName is nil when the author has been removed from the team.
	ReporterName *string
	Question     QuestionDetail `gorm:"-"`
}

// ReportQuestion files reporter's report and notifies the admins. A second report
// by the same member replaces their open one and sends no second notification.
func (s *Service) ReportQuestion(ctx context.Context, reporter model.Membership, questionID uuid.UUID, reason, comment string) error {
	teamID := reporter.TeamID
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := lockContent(tx, teamID); err != nil {
			return err
		}
		servedStatuses := []model.QuestionStatus{model.QuestionApproved, model.QuestionRetired}
		question, err := findRecord[model.Question](tx.Where("status IN ?", servedStatuses), teamID, questionID)
		// A question retired since the phone showed it leaves nothing for an admin to do.
		if err != nil || question.Status == model.QuestionRetired {
			return err
		}
		var report model.QuestionReport
		err = tx.Where(model.QuestionReport{TeamID: teamID, QuestionID: questionID, MembershipID: reporter.ID, Status: model.ReportOpen}).
			Assign(map[string]any{"reason": reason, "comment": strings.TrimSpace(comment)}).
			FirstOrCreate(&report).Error
		if err != nil {
			return fmt.Errorf("save report of question %s: %w", questionID, err)
		}
		s.Events.Publish(tx, teamID, realtime.ResourceContent)
		return s.notifications.NotifyAdmins(tx, notification.Event{
			TeamID: teamID, Kind: model.KindQuestionReported, Key: "question_reported:" + report.ID.String(),
			Subject: question.Statement, TargetID: &questionID,
		})
	})
}

// ListReports returns one page of the team's open reports, newest first.
func (s *Service) ListReports(ctx context.Context, teamID uuid.UUID, pageRange PageRange) (Page[ReportDetail], error) {
	db := s.DB.WithContext(ctx)
	query := db.Model(&model.QuestionReport{}).
		Where("question_reports.team_id = ? AND question_reports.status = ?", teamID, model.ReportOpen)
	page, err := loadPage[ReportDetail](query, pageRange, selectReportDetails)
	if err != nil {
		return page, err
	}
	return page, attachQuestions(db, teamID, page.Items)
}

func selectReportDetails(query *gorm.DB) *gorm.DB {
	return query.Select("question_reports.*, users.display_name AS reporter_name").
		Joins("JOIN memberships ON memberships.id = question_reports.membership_id").
		Joins("LEFT JOIN users ON users.id = memberships.user_id AND memberships.status = ?", model.MembershipActive).
		Order("question_reports.created_at DESC, question_reports.id")
}

func attachQuestions(db *gorm.DB, teamID uuid.UUID, reports []ReportDetail) error {
	questionIDs := make(model.IDList, len(reports))
	for index, report := range reports {
		questionIDs[index] = report.QuestionID
	}
	var questions []QuestionDetail
	err := selectQuestionDetails(queryQuestions(db, teamID)).Where("questions.id = ANY(?)", questionIDs).Scan(&questions).Error
	if err != nil {
		return fmt.Errorf("load reported questions: %w", err)
	}
	questionsByID := make(map[uuid.UUID]QuestionDetail, len(questions))
	for _, question := range questions {
		questionsByID[question.ID] = question
	}
	for index, report := range reports {
		reports[index].Question = questionsByID[report.QuestionID]
	}
	return nil
}

// DismissReport closes a report and leaves its question as it is. A closed report is not changed.
func (s *Service) DismissReport(ctx context.Context, teamID, reportID uuid.UUID) error {
	return s.changeContent(ctx, teamID, func(tx *gorm.DB) error {
		report, err := findRecord[model.QuestionReport](tx, teamID, reportID)
		if err != nil {
			return err
		}
		return closeReports(tx.Where("id = ?", reportID), report.QuestionID, model.ReportDismissed)
	})
}

// closeReports gives the question's open reports their outcome.
func closeReports(tx *gorm.DB, questionID uuid.UUID, outcome model.ReportStatus) error {
	err := tx.Model(&model.QuestionReport{}).
		Where("question_id = ? AND status = ?", questionID, model.ReportOpen).
		Update("status", outcome).Error
	if err != nil {
		return fmt.Errorf("close reports of question %s as %s: %w", questionID, outcome, err)
	}
	return nil
}
