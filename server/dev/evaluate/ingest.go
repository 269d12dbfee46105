package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textextract"
)

// ingestManuals stores every file of directory as a ready document of a new team, and returns the team's id.
func ingestManuals(ctx context.Context, db *gorm.DB, directory string) (uuid.UUID, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return uuid.Nil, err
	}
	team := model.Team{Name: "Evaluation", CycleLength: "weekly", RequiredPerCycle: 1, AccuracyGoal: 80, ActivePerCycle: 1}
	if err := db.Create(&team).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create team: %w", err)
	}
	chunkCount, wordCount := 0, 0
	for _, entry := range entries {
		if entry.IsDir() || strings.HasPrefix(entry.Name(), ".") {
			continue
		}
		chunks, err := ingestManual(ctx, db, team.ID, filepath.Join(directory, entry.Name()))
		if err != nil {
			return uuid.Nil, fmt.Errorf("ingest %s: %w", entry.Name(), err)
		}
		chunkCount += len(chunks)
		for _, chunk := range chunks {
			wordCount += len(strings.Fields(chunk.Heading + " " + chunk.Text))
		}
	}
	fmt.Printf("%d chunks averaging %d words, headings included\n", chunkCount, wordCount/max(chunkCount, 1))
	// A running database has planner statistics; a new one has none yet.
	return team.ID, db.Exec("ANALYZE").Error
}

func ingestManual(ctx context.Context, db *gorm.DB, teamID uuid.UUID, path string) ([]textextract.Chunk, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	blocks, err := textextract.Extract(ctx, content)
	if err != nil {
		return nil, err
	}
	chunks := textextract.SplitChunks(blocks)
	document := model.Document{TeamID: teamID, FileName: filepath.Base(path), Status: model.DocumentReady, ChunkCount: len(chunks)}
	if err := db.Create(&document).Error; err != nil {
		return nil, err
	}
	return chunks, retrieval.ReplaceChunks(db, document, chunks)
}
