package document

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/database"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/realtime"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textextract"
)

const (
	maxDocumentCount  = 200
	maxFileNameLength = 200
)

var (
	errFileTooLarge     = apperror.NewFieldError("file", "document_too_large", fmt.Sprintf("file exceeds %d bytes", textextract.MaxFileBytes))
	errTooManyDocuments = apperror.New(apperror.KindConflict, "too_many_documents", fmt.Sprintf("a team has at most %d documents", maxDocumentCount))
)

// File is an uploaded file.
type File struct {
	Name    string
	Content []byte
}

// Upload stores a file and queues the extraction of its text.
func (s *Service) Upload(ctx context.Context, teamID, userID uuid.UUID, file File) (uuid.UUID, error) {
	document := model.Document{ID: uuid.New(), TeamID: teamID, UploadedBy: &userID}
	if err := describeFile(&document, file); err != nil {
		return uuid.Nil, err
	}
	return document.ID, database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := checkDocumentLimit(tx, teamID); err != nil {
			return err
		}
		if err := s.startExtraction(tx, &document); err != nil {
			return err
		}
		if err := tx.Create(&document).Error; err != nil {
			return fmt.Errorf("create document: %w", err)
		}
		s.Events.Publish(tx, teamID, realtime.ResourceDocuments)
		return tx.Create(&model.DocumentFile{DocumentID: document.ID, Content: file.Content}).Error
	})
}

// Replace swaps a document's file. The old text stops answering at once.
func (s *Service) Replace(ctx context.Context, teamID, userID, documentID uuid.UUID, file File) error {
	return s.updateDocument(ctx, teamID, documentID, func(tx *gorm.DB, document *model.Document) error {
		*document = model.Document{
			ID: documentID, TeamID: teamID, JobNumber: document.JobNumber, UploadedBy: &userID, CreatedAt: s.Clock.Now(),
		}
		if err := describeFile(document, file); err != nil {
			return err
		}
		if err := s.flagQuestions(tx, *document); err != nil {
			return err
		}
		if err := retrieval.ReplaceChunks(tx, *document, nil); err != nil {
			return err
		}
		if err := tx.Save(&model.DocumentFile{DocumentID: documentID, Content: file.Content}).Error; err != nil {
			return fmt.Errorf("replace file of document %s: %w", documentID, err)
		}
		return s.startExtraction(tx, document)
	})
}

// Delete removes a document with its file and chunks. Its questions are kept.
func (s *Service) Delete(ctx context.Context, teamID, documentID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		document, err := lockDocument(tx, teamID, documentID)
		if err != nil {
			return err
		}
		if err := s.flagQuestions(tx, document); err != nil {
			return err
		}
		s.Events.Publish(tx, teamID, realtime.ResourceDocuments, realtime.ResourceGaps)
		return tx.Delete(&document).Error
	})
}

// flagQuestions marks the questions drawn from document for review, because its text is going away.
func (s *Service) flagQuestions(tx *gorm.DB, document model.Document) error {
	err := tx.Model(&model.Question{}).
		Where("team_id = ? AND source_document_id = ?", document.TeamID, document.ID).
		Update("needs_review", true).Error
	if err != nil {
		return fmt.Errorf("flag questions of document %s: %w", document.ID, err)
	}
	s.Events.Publish(tx, document.TeamID, realtime.ResourceContent)
	return tx.Delete(&model.ExcerptContext{}, "document_id = ?", document.ID).Error
}

func checkDocumentLimit(tx *gorm.DB, teamID uuid.UUID) error {
	// The team's row serialises concurrent uploads.
	if err := tx.Clauses(database.ForUpdate).Select("id").Take(&model.Team{}, "id = ?", teamID).Error; err != nil {
		return fmt.Errorf("lock team %s: %w", teamID, err)
	}
	var documentCount int64
	if err := tx.Model(&model.Document{}).Where("team_id = ?", teamID).Count(&documentCount).Error; err != nil {
		return fmt.Errorf("count documents: %w", err)
	}
	if documentCount >= maxDocumentCount {
		return errTooManyDocuments
	}
	return nil
}

// describeFile validates file and copies its name, size and media type to document.
func describeFile(document *model.Document, file File) error {
	if len(file.Content) > textextract.MaxFileBytes {
		return errFileTooLarge
	}
	mediaType, err := textextract.DetectMediaType(file.Content)
	if failure, ok := errors.AsType[*textextract.Error](err); ok {
		return apperror.NewFieldError("file", string(failure.Reason), failure.Detail)
	}
	if err != nil {
		return err
	}
	name, err := apperror.RequireText("file", cleanFileName(file.Name))
	if err != nil {
		return err
	}
	document.FileName, document.SizeBytes, document.Mime = name, len(file.Content), mediaType
	return nil
}

func cleanFileName(name string) string {
	characters := slices.DeleteFunc([]rune(norm.NFC.String(name)), unicode.IsControl)
	return string(characters[:min(len(characters), maxFileNameLength)])
}
