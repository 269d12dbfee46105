// Package transfer moves content in bulk: starter packs, spreadsheet import and export, and copies between teams.
package transfer

import (
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/infra"
)

// Service is the transfer service.
type Service struct {
	infra.Resources
	content *content.Service
}

// NewService returns the transfer service.
func NewService(resources infra.Resources, contentService *content.Service) *Service {
	return &Service{Resources: resources, content: contentService}
}

// Result counts what an operation added. Duplicates are not added and not counted.
type Result struct {
	QuestionCount int
	QuizCount     int
}

func countAdded(outcomes []content.CreatedQuestion) int {
	addedCount := 0
	for _, outcome := range outcomes {
		if !outcome.IsDuplicate {
			addedCount++
		}
	}
	return addedCount
}
