// Command evaluate measures retrieval on a directory of manuals and a file of labelled questions.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"

	"github.com/jonboulle/clockwork"

	"truebite.app/server/dev/devenv"
	"truebite.app/server/internal/database"
)

func main() {
	manualsDirectory := flag.String("manuals", "", "directory of PDF, DOCX and TXT files")
	questionsPath := flag.String("questions", "", "JSON Lines file of {question, answerable, files, evidence}")
	flag.Parse()
	if err := runEvaluation(context.Background(), *manualsDirectory, *questionsPath); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context, manualsDirectory, questionsPath string) (err error) {
	if manualsDirectory == "" || questionsPath == "" {
		return errors.New("usage: evaluate -manuals DIRECTORY -questions FILE")
	}
	questions, err := readQuestions(questionsPath)
	if err != nil {
		return err
	}
	databaseURL, err := devenv.CreateTemporaryDatabase(ctx, "truebite_evaluate")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, devenv.DropDatabase(ctx, databaseURL)) }()
	db, err := database.Open(databaseURL, 1, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	teamID, err := ingestManuals(ctx, db, manualsDirectory)
	if err != nil {
		return err
	}
	result, err := scoreQuestions(db, teamID, questions)
	if err != nil {
		return err
	}
	return json.NewEncoder(os.Stdout).Encode(result)
}
