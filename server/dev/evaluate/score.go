package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"truebite.app/server/internal/retrieval"
)

// labelledQuestion is answered by any of Files, in a passage that holds any of the Evidence phrases.
type labelledQuestion struct {
	Question   string   `json:"question"`
	Answerable bool     `json:"answerable"`
	Files      []string `json:"files"`
	Evidence   []string `json:"evidence"`
}

type score struct {
	AnswerableCount  int `json:"answerableCount"`
	CorrectFileCount int `json:"correctFileCount"`
	EvidenceCount    int `json:"evidenceCount"`
}

func readQuestions(path string) ([]labelledQuestion, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	var questions []labelledQuestion
	for decoder := json.NewDecoder(bytes.NewReader(content)); decoder.More(); {
		var question labelledQuestion
		if err := decoder.Decode(&question); err != nil {
			return nil, fmt.Errorf("decode question %d of %s: %w", len(questions)+1, path, err)
		}
		questions = append(questions, question)
	}
	if len(questions) == 0 {
		return nil, fmt.Errorf("%s holds no questions", path)
	}
	return questions, nil
}

// scoreQuestions searches for every question, and prints each miss and the search latency.
func scoreQuestions(db *gorm.DB, teamID uuid.UUID, questions []labelledQuestion) (score, error) {
	var total score
	var durations []time.Duration
	for _, question := range questions {
		startedAt := time.Now()
		results, err := retrieval.SearchChunks(db, teamID, question.Question)
		if err != nil {
			return score{}, err
		}
		durations = append(durations, time.Since(startedAt))
		if !question.Answerable {
			continue
		}
		total.AnswerableCount++
		if len(results) > 0 && slices.Contains(question.Files, results[0].FileName) {
			total.CorrectFileCount++
		}
		if slices.ContainsFunc(results, question.isEvidence) {
			total.EvidenceCount++
		} else {
			fmt.Println("missed:", question.Question)
		}
	}
	slices.Sort(durations)
	fmt.Println("search p95:", durations[len(durations)*95/100].Round(100*time.Microsecond))
	return total, nil
}

// isEvidence checks the text that the model reads: the chunk with its heading.
func (q labelledQuestion) isEvidence(result retrieval.Result) bool {
	text := normalizeWhitespace(result.Heading + " " + result.Text)
	return slices.Contains(q.Files, result.FileName) && slices.ContainsFunc(q.Evidence, func(phrase string) bool {
		return strings.Contains(text, normalizeWhitespace(phrase))
	})
}

func normalizeWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
