package document

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"truebite.app/server/internal/apperror"
	"truebite.app/server/internal/content"
	"truebite.app/server/internal/jobs"
	"truebite.app/server/internal/model"
	"truebite.app/server/internal/textmodel"
)

const (
	draftingTimeout = 5 * time.Minute
	savingTimeout   = 30 * time.Second
)

type generationArgs struct{ jobTarget }

func (generationArgs) Kind() string { return "generate_drafts" }

type generationWorker struct {
	river.WorkerDefaults[generationArgs]
	service *Service
}

func (*generationWorker) Timeout(*river.Job[generationArgs]) time.Duration {
	return draftingTimeout + savingTimeout
}

func (w *generationWorker) Work(ctx context.Context, job *river.Job[generationArgs]) error {
	target := job.Args.jobTarget
	return w.service.runJob(ctx, target, func(document model.Document) error {
		if job.Attempt > maxJobAttempts || !w.service.CanGenerate() {
			return w.service.failJob(ctx, target, ReasonGenerationFailed)
		}
		return w.service.generateDrafts(ctx, target, document)
	})
}

// startGeneration queues the job. The caller saves document in the same transaction.
func (s *Service) startGeneration(tx *gorm.DB, document *model.Document) error {
	if !s.CanGenerate() {
		return textmodel.ErrNotConfigured
	}
	document.Status, document.FailureReason = model.DocumentReady, nil
	document.IsGenerating, document.LastDraftCount = true, nil
	if len(document.UsedChunkIndexes) >= document.ChunkCount {
		document.UsedChunkIndexes = nil
	}
	return s.Jobs.Enqueue(tx, generationArgs{supersedeJobs(document)}, &river.InsertOpts{Queue: jobs.QueueGeneration})
}

func (s *Service) generateDrafts(ctx context.Context, target jobTarget, document model.Document) error {
	draftingCtx, cancel := context.WithTimeout(ctx, draftingTimeout)
	defer cancel()
	batch := draftBatch{db: s.DB.WithContext(draftingCtx), textModel: s.textModel, document: document}
	if err := batch.collectDrafts(draftingCtx); err != nil {
		if ctx.Err() != nil {
			// The server is stopping, so the job runs again later.
			return errors.Join(err, ctx.Err())
		}
		s.Logger.Warn("drafting failed", "documentId", document.ID, "keptDraftCount", len(batch.drafts), "error", err)
		if len(batch.drafts) == 0 {
			return s.failJob(ctx, target, ReasonGenerationFailed)
		}
	}

	err := s.finishJob(ctx, target, func(tx *gorm.DB, locked *model.Document) error {
		draftCount, err := s.saveDrafts(tx, *locked, balanceAnswers(batch.drafts))
		locked.IsGenerating, locked.LastDraftCount, locked.UsedChunkIndexes = false, &draftCount, batch.document.UsedChunkIndexes
		return err
	})
	// A retry would call the model again and exceed the same content limit.
	if refusal, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		s.Logger.Warn("drafts were refused", "documentId", document.ID, "error", refusal)
		return s.failJob(ctx, target, ReasonGenerationFailed)
	}
	return err
}

// saveDrafts returns the number of drafts stored, which leaves out statements added since they were checked.
func (s *Service) saveDrafts(tx *gorm.DB, document model.Document, drafts []verifiedDraft) (int, error) {
	inputs := make([]content.QuestionInput, len(drafts))
	for index, draft := range drafts {
		inputs[index] = draft.question
	}
	questions, err := s.content.CreateQuestions(tx, document.TeamID, inputs)
	if err != nil {
		return 0, err
	}
	var contexts []model.ExcerptContext
	for index, question := range questions {
		if !question.IsDuplicate {
			drafts[index].context.QuestionID = question.ID
			contexts = append(contexts, drafts[index].context)
		}
	}
	if err := tx.CreateInBatches(contexts, MaxDraftCount).Error; err != nil {
		return 0, fmt.Errorf("store excerpt contexts: %w", err)
	}
	return len(contexts), nil
}
