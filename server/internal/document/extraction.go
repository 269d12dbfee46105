package document

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textextract"
)

const (
	// maxChunkCount is more than 10 MB of prose needs.
	maxChunkCount   = 20_000
	indexingTimeout = time.Minute
)

type extractionArgs struct{ jobTarget }

func (extractionArgs) Kind() string { return "extract_document" }

type extractionWorker struct {
	river.WorkerDefaults[extractionArgs]
	service *Service
}

func (*extractionWorker) Timeout(*river.Job[extractionArgs]) time.Duration {
	return textextract.Timeout + indexingTimeout
}

func (w *extractionWorker) Work(ctx context.Context, job *river.Job[extractionArgs]) error {
	target := job.Args.jobTarget
	return w.service.runJob(ctx, target, func(model.Document) error {
		if job.Attempt > maxJobAttempts {
			return w.service.failJob(ctx, target, ReasonProcessingFailed)
		}
		return w.service.extractText(ctx, target)
	})
}

// startExtraction queues the job. The caller saves document in the same transaction.
func (s *Service) startExtraction(tx *gorm.DB, document *model.Document) error {
	document.Status, document.FailureReason = model.DocumentProcessing, nil
	return s.Jobs.Enqueue(tx, extractionArgs{supersedeJobs(document)}, &river.InsertOpts{Queue: jobs.QueueExtraction})
}

func (s *Service) extractText(ctx context.Context, target jobTarget) error {
	var file model.DocumentFile
	if err := s.DB.WithContext(ctx).Take(&file, "document_id = ?", target.DocumentID).Error; err != nil {
		return fmt.Errorf("load file of document %s: %w", target.DocumentID, err)
	}
	blocks, err := textextract.Extract(ctx, file.Content)
	if failure, ok := errors.AsType[*textextract.Error](err); ok {
		s.Logger.Info("document is unreadable", "documentId", target.DocumentID, "error", failure)
		return s.failJob(ctx, target, string(failure.Reason))
	}
	if err != nil {
		return err
	}
	chunks := textextract.SplitChunks(blocks)
	if len(chunks) > maxChunkCount {
		return s.failJob(ctx, target, string(textextract.ReasonTooLarge))
	}

	return s.finishJob(ctx, target, func(tx *gorm.DB, document *model.Document) error {
		document.Status, document.ChunkCount = model.DocumentReady, len(chunks)
		for _, chunk := range chunks {
			document.PageCount = max(document.PageCount, chunk.Page)
		}
		return retrieval.ReplaceChunks(tx, *document, chunks)
	})
}
