// Package starterpack holds the ready-made quizzes that a team can add, in English and Spanish.
package starterpack

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"

	"go.yaml.in/yaml/v3"

	"truebite.app/server/internal/model"
)

// Edition is the regulation that Question.Section refers to.
const Edition = "FDA Food Code 2022"

//go:embed packs/*.yaml
var packFiles embed.FS

// Text is one string in both supported languages.
type Text struct {
	English string `yaml:"en"`
	Spanish string `yaml:"es"`
}

// Localize returns the text in language.
func (t Text) Localize(language model.Language) string {
	if language == model.Spanish {
		return t.Spanish
	}
	return t.English
}

// Pack is a set of quizzes on one topic.
type Pack struct {
	ID          string `yaml:"id"`
	Title       Text   `yaml:"title"`
	Description Text   `yaml:"description"`
	Topic       Text   `yaml:"topic"`
	// SuggestedFor lists the restaurant types that see the pack as a suggestion.
	SuggestedFor []string `yaml:"suggestedFor"`
	Quizzes      []Quiz   `yaml:"quizzes"`
}

// Quiz is a titled list of questions that is large enough to activate.
type Quiz struct {
	Title     Text       `yaml:"title"`
	Questions []Question `yaml:"questions"`
}

// Question is a true/false statement with its explanation.
type Question struct {
	Statement Text `yaml:"statement"`
	Answer    bool `yaml:"answer"`
	// Explanation ends with a citation of Edition and Section when Section is set.
	Explanation Text `yaml:"explanation"`
	// Section is empty for a question on general practice rather than regulation.
	Section string `yaml:"section"`
}

// LoadPacks parses the embedded packs and returns them in display order, which is file name order.
func LoadPacks() ([]Pack, error) {
	paths, err := fs.Glob(packFiles, "packs/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list starter pack files: %w", err)
	}
	packs := make([]Pack, len(paths))
	for index, path := range paths {
		if packs[index], err = loadPack(path); err != nil {
			return nil, fmt.Errorf("load starter pack %s: %w", path, err)
		}
	}
	return packs, nil
}

func loadPack(path string) (Pack, error) {
	data, err := packFiles.ReadFile(path)
	if err != nil {
		return Pack{}, err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	var pack Pack
	if err := decoder.Decode(&pack); err != nil {
		return Pack{}, err
	}
	for _, quiz := range pack.Quizzes {
		for index := range quiz.Questions {
			quiz.Questions[index].appendCitation()
		}
	}
	return pack, nil
}

func (q *Question) appendCitation() {
	if q.Section == "" {
		return
	}
	citation := fmt.Sprintf(" (%s, §%s)", Edition, q.Section)
	q.Explanation.English += citation
	q.Explanation.Spanish += citation
}
