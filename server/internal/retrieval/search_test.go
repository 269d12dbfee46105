package retrieval_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
	"truebite.app/server/internal/retrieval"
	"truebite.app/server/internal/textextract"
	"truebite.app/server/test/apitest"
)

type fixture struct {
	t      testing.TB
	server *apitest.Server
	team   *apitest.Team
}

func newFixture(t testing.TB) fixture {
	server := apitest.Start(t)
	return fixture{t: t, server: server, team: server.CreateTeam()}
}

func (f fixture) searchTexts(question string) []string {
	results, err := retrieval.SearchChunks(f.server.DB, f.team.ID, question)
	require.NoError(f.t, err)
	var texts []string
	for _, result := range results {
		texts = append(texts, result.Text)
	}
	return texts
}

func (f fixture) addDocument(fileName string, texts ...string) model.Document {
	chunks := make([]textextract.Chunk, len(texts))
	for index, text := range texts {
		chunks[index].Text = text
	}
	return f.team.IndexDocument(fileName, chunks...)
}

func TestSearchChunksMatchesOtherWording(t *testing.T) {
	t.Parallel()
	const (
		fryers    = "Drain both fryers before mopping."
		fridge    = "The refrigerator stays below 41 °F."
		knives    = "La desinfección de los cuchillos es diaria."
		sidework  = "Sidework is posted on the whiteboard."
		fullTime  = "Full-time means 35 hours."
		oldStock  = "Use old stock first."
		signature = "A signature is required."
	)
	f := newFixture(t)
	f.addDocument("Manual.txt", fryers, fridge, knives, sidework, fullTime, oldStock)
	f.addDocument("Catering.pdf", signature)
	f.team.IndexDocument("Bar.txt", textextract.Chunk{Heading: "Garnishes", Text: "Slice six lemons."})

	cases := map[string]struct{ question, expected string }{
		"English stem":        {"when are they drained?", fryers},
		"Spanish stem":        {"¿cómo es el cuchillo?", knives},
		"missing accent":      {"desinfeccion", knives},
		"substituted letter":  {"whitebaard", sidework},
		"transposed letters":  {"fyrers", fryers},
		"synonym":             {"fridge", fridge},
		"misspelt synonym":    {"frige", fridge},
		"translation":         {"¿y la freidora?", fryers},
		"number with unit":    {"41F", fridge},
		"compound in manual":  {"white board", sidework},
		"compound in query":   {"fulltime", fullTime},
		"superlative":         {"which is oldest", oldStock},
		"file name":           {"catering", signature},
		"heading":             {"garnish", "Slice six lemons."},
		"SQL metacharacters":  {`fryers'; -- % _ \ ?`, fryers},
		"full-width spelling": {"ＦＲＹＥＲＳ", fryers},
	}
	for name, testCase := range cases {
		assert.Equal(t, []string{testCase.expected}, f.searchTexts(testCase.question), name)
	}
}

func TestSearchChunksReturnsNothingWithoutMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDocument("Manual.txt", "What is the use of the fryers?")

	for _, question := range []string{"Where is the parking garage?", "what is the", "🍟", strings.Repeat("ﷺ", 500)} {
		assert.Empty(t, f.searchTexts(question), question)
	}
}

func TestSearchChunksOmitsChunkBelowMatchThreshold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDocument("Manual.txt", slices.Repeat([]string{"Wipe the table."}, 40)...)

	assert.Empty(t, f.searchTexts("Who tunes the piano beside the aquarium table?"))
}

func TestSearchChunksRanksRareWordHigher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDocument("Menu.txt", "Pizza with basil.", "Pizza with olives.", "Salad with anchovies.", "Pizza with ham.")

	assert.Equal(t, "Salad with anchovies.", f.searchTexts("pizza anchovies")[0])
}

func TestSearchChunksRanksExactWordAboveSynonym(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDocument("Manual.txt", "Label the refrigerator.", "Label the fridge.")

	assert.Equal(t, []string{"Label the fridge.", "Label the refrigerator."}, f.searchTexts("fridge"))
}

func TestSearchChunksRanksNearbyWordsHigher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	filler := strings.Repeat("lorem ", 30)
	f.addDocument("Menu.txt", "Caesar "+filler+"anchovies", filler+"Caesar anchovies")

	assert.Equal(t, filler+"Caesar anchovies", f.searchTexts("caesar anchovies")[0])
}

func TestSearchChunksReturnsAtMostFive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDocument("Manual.txt", slices.Repeat([]string{"Drain the fryers."}, 8)...)

	assert.Len(t, f.searchTexts("fryers"), 5)
}

func TestSearchChunksIgnoresOtherTeams(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.CreateTeam().IndexDocument("Manual.txt", textextract.Chunk{Text: "Drain the fryers."})

	assert.Empty(t, f.searchTexts("fryers"))
}

func TestSearchChunksIgnoresDocumentThatIsNotReady(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	document := f.addDocument("Manual.txt", "Drain the fryers.")

	require.NoError(t, f.server.DB.Model(&document).Update("status", model.DocumentProcessing).Error)

	assert.Empty(t, f.searchTexts("fryers"))
}

func TestReplaceChunksRemovesEarlierText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	document := f.addDocument("Manual.txt", "Drain the fryers.")

	require.NoError(t, retrieval.ReplaceChunks(f.server.DB, document, []textextract.Chunk{{Text: "Scrape the grill."}}))

	assert.Empty(t, f.searchTexts("fryers"))
	assert.Equal(t, []string{"Scrape the grill."}, f.searchTexts("grill"))
}

func BenchmarkSearchChunks(b *testing.B) {
	f := newFixture(b)
	texts := make([]string, 1000)
	for index := range texts {
		texts[index] = strings.Repeat(fmt.Sprintf("At station %d, wipe the counter and check that the cooler is cold. ", index), 3)
	}
	f.addDocument("Manual.txt", texts...)

	for b.Loop() {
		f.searchTexts("How cold should the fridge at staton 12 be?")
	}
}
