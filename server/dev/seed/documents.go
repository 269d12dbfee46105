package seed

import (
	"context"
	"embed"
	"fmt"
	"time"

	"github.com/google/uuid"

	"truebite.app/server/internal/document"
	"truebite.app/server/internal/model"
)

const (
	extractionTimeout = time.Minute
	pollInterval      = 50 * time.Millisecond
)

//go:embed manuals/*.txt
var manuals embed.FS

// sampleQuestions are asked by the staff member at staffIndex. Those that the manuals do not cover become gaps.
var sampleQuestions = []struct {
	staffIndex int
	text       string
}{
	{0, "When do we drain the fryers?"},
	{0, "Can I swap with a coworker by text?"},
	{2, "Is the Caesar dressing safe for a fish allergy?"},
	{2, "Where can I park my car?"},
	{4, "Where can I park my car?"},
	{6, "What is the wifi password?"},
}

// createProData uploads the manuals, asks the assistant, and starts generating drafts. The job queue must be running.
func (s *seeder) createProData(ctx context.Context, grill restaurant) error {
	if _, err := s.uploadManual(ctx, grill, "Closing checklist.txt"); err != nil {
		return err
	}
	handbookID, err := s.uploadManual(ctx, grill, "Staff handbook.txt")
	if err != nil {
		return err
	}
	if err := s.waitForExtraction(ctx); err != nil {
		return err
	}
	for _, question := range sampleQuestions {
		if _, err := s.services.Assistant.AskQuestion(ctx, grill.staff[question.staffIndex].membership, question.text); err != nil {
			return err
		}
	}
	return s.services.Documents.Generate(ctx, grill.id, handbookID)
}

func (s *seeder) uploadManual(ctx context.Context, grill restaurant, fileName string) (uuid.UUID, error) {
	content, err := manuals.ReadFile("manuals/" + fileName)
	if err != nil {
		return uuid.Nil, err
	}
	return s.services.Documents.Upload(ctx, grill.id, grill.adminID, document.File{Name: fileName, Content: content})
}

func (s *seeder) waitForExtraction(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, extractionTimeout)
	defer cancel()
	for {
		var processingCount int64
		err := s.db.WithContext(ctx).Model(&model.Document{}).Where("status = ?", model.DocumentProcessing).Count(&processingCount).Error
		if err != nil {
			return fmt.Errorf("wait for text extraction: %w", err)
		}
		if processingCount == 0 {
			return nil
		}
		time.Sleep(pollInterval)
	}
}
