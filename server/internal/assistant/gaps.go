package assistant

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/notification"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/retrieval"
)

// ListGaps returns a page of the team's gaps with status. A cursor of 0 selects the first page.
func (s *Service) ListGaps(ctx context.Context, teamID uuid.UUID, status model.GapStatus, cursor int64) (Page[model.GapReport], error) {
	query := s.DB.WithContext(ctx).Preload("Document").Where("team_id = ? AND status = ?", teamID, status)
	return loadPage(query, cursor, func(gap model.GapReport) int64 { return gap.Sequence })
}

// ResolveGap resolves a gap, links documentID to it unless that is nil, and notifies those who asked.
// Resolving a gap again notifies nobody twice.
func (s *Service) ResolveGap(ctx context.Context, teamID, gapID uuid.UUID, documentID *uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if documentID != nil {
			if err := tx.Clauses(database.ForUpdate).Take(&model.Document{}, "team_id = ? AND id = ?", teamID, documentID).Error; err != nil {
				return fmt.Errorf("load document %s: %w", documentID, err)
			}
		}
		var gap model.GapReport
		if err := tx.Clauses(database.ForUpdate).Take(&gap, "team_id = ? AND id = ?", teamID, gapID).Error; err != nil {
			return fmt.Errorf("load gap %s: %w", gapID, err)
		}
		if err := tx.Model(&gap).Updates(model.GapReport{Status: model.GapResolved, DocumentID: documentID}).Error; err != nil {
			return fmt.Errorf("resolve gap %s: %w", gapID, err)
		}
		var askerIDs []uuid.UUID
		if err := tx.Model(&model.GapAsker{}).Where("gap_report_id = ?", gapID).Pluck("user_id", &askerIDs).Error; err != nil {
			return fmt.Errorf("load askers of gap %s: %w", gapID, err)
		}
		s.Events.Publish(tx, teamID, realtime.ResourceGaps, realtime.ResourceProgress)
		return s.notifications.Notify(tx, buildGapEvent(gap, model.KindGapResolved), askerIDs)
	})
}

// reportGap opens a gap for the question of message and notifies the admins.
// A repeat of an open gap's question only raises its count.
func (s *Service) reportGap(tx *gorm.DB, message model.AssistantMessage, reason model.GapReason) error {
	gap := model.GapReport{
		TeamID: message.TeamID, MessageID: message.ID, Question: message.Question, QuestionHash: hashQuestion(message.Question),
		Reason: reason, Status: model.GapOpen, AskCount: 1, LastAskedAt: message.CreatedAt,
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:     []clause.Column{{Name: "team_id"}, {Name: "question_hash"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("status = 'open'")}},
		DoUpdates: clause.Assignments(map[string]any{
			"ask_count": gorm.Expr("gap_reports.ask_count + 1"), "reason": reason, "last_asked_at": gap.LastAskedAt,
		}),
	}, clause.Returning{}).Create(&gap).Error
	if err != nil {
		return fmt.Errorf("store gap: %w", err)
	}
	asker := model.GapAsker{GapReportID: gap.ID, UserID: message.UserID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&asker).Error; err != nil {
		return fmt.Errorf("store asker of gap %s: %w", gap.ID, err)
	}
	s.Events.Publish(tx, gap.TeamID, realtime.ResourceGaps, realtime.ResourceProgress)
	if gap.AskCount > 1 {
		return nil
	}
	return s.notifications.NotifyAdmins(tx, buildGapEvent(gap, model.KindGapReported))
}

// hashQuestion is equal for questions that differ only in letter case, accents, punctuation or spacing.
func hashQuestion(question string) []byte {
	hash := sha256.Sum256([]byte(strings.Join(retrieval.SplitWords(question), " ")))
	return hash[:]
}

func buildGapEvent(gap model.GapReport, kind model.NotificationKind) notification.Event {
	return notification.Event{
		TeamID: gap.TeamID, Kind: kind, Key: string(kind) + ":" + gap.ID.String(), Subject: gap.Question, GapReportID: &gap.ID,
	}
}
