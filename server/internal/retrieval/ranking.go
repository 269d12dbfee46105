package retrieval

import (
	"bytes"
	"cmp"
	"math"
	"slices"
)

const (
	// saturation is BM25's k1: the lower it is, the less a repeated word adds.
	saturation = 3
	// windowWordCount is about one sentence, list item or table row.
	windowWordCount = 12
	// titleFrequencyBonus is added to the frequency of a term in the file name or heading.
	titleFrequencyBonus = 2
	// correctionWeight discounts a corrected word, which may have been a real word that no manual uses.
	correctionWeight = 0.7
	// matchThreshold is the share of a question's term weight that a chunk must match.
	// It is lenient, because the model and the citation check make the final decision.
	matchThreshold = 0.08
)

// termMatch is the occurrence of one variant of a term in a chunk.
type termMatch struct {
	termIndex int
	weight    float64
	positions []int
}

type scoredChunk struct {
	key   chunkKey
	score float64
}

// rankChunks returns the chunks above matchThreshold, best first. A score is BM25
// plus the weight of the terms in the chunk's best window. Chunks are of similar length,
// so BM25's length normalisation is omitted.
func rankChunks(terms []term, index invertedIndex, chunkCount int) []scoredChunk {
	matchesByChunk, totalWeight := matchTerms(terms, index, chunkCount)
	var ranked []scoredChunk
	for key, matches := range matchesByChunk {
		if sumBestPerTerm(matches, scorePresence) >= matchThreshold*totalWeight {
			score := sumBestPerTerm(matches, scoreFrequency) + scoreBestWindow(matches)
			ranked = append(ranked, scoredChunk{key, score})
		}
	}
	slices.SortFunc(ranked, func(a, b scoredChunk) int {
		return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.key.index, b.key.index), bytes.Compare(a.key.documentID[:], b.key.documentID[:]))
	})
	return ranked
}

// matchTerms returns each chunk's matches in term order, and the summed weight of the terms.
func matchTerms(terms []term, index invertedIndex, chunkCount int) (map[chunkKey][]termMatch, float64) {
	matchesByChunk := map[chunkKey][]termMatch{}
	totalWeight := 0.0
	for termIndex, term := range terms {
		// A rare synonym must not outweigh the word that was asked.
		termRarity := computeRarity(len(index.findPhrase(term.variants[0].phrase)), chunkCount)
		termWeight := 1.0
		if term.isCorrected {
			termWeight = correctionWeight
		}
		totalWeight += termWeight * termRarity
		for _, variant := range term.variants {
			occurrences := index.findPhrase(variant.phrase)
			weight := termWeight * variant.weight * min(termRarity, computeRarity(len(occurrences), chunkCount))
			for key, positions := range occurrences {
				matchesByChunk[key] = append(matchesByChunk[key], termMatch{termIndex, weight, positions})
			}
		}
	}
	return matchesByChunk, totalWeight
}

// computeRarity is the inverse document frequency of a term that occurs in matchCount chunks.
// It stays well above zero for a team whose few chunks all hold the term.
func computeRarity(matchCount, chunkCount int) float64 {
	return math.Log(1 + float64(chunkCount)/float64(max(matchCount, 1)))
}

// sumBestPerTerm sums, over the terms, the highest score among each term's matches.
func sumBestPerTerm(matches []termMatch, score func(termMatch) float64) float64 {
	var bestScores [maxTermCount]float64
	for _, match := range matches {
		bestScores[match.termIndex] = max(bestScores[match.termIndex], score(match))
	}
	sum := 0.0
	for _, bestScore := range bestScores {
		sum += bestScore
	}
	return sum
}

func scorePresence(match termMatch) float64 {
	return match.weight
}

func scoreFrequency(match termMatch) float64 {
	frequency := float64(len(match.positions))
	if slices.Min(match.positions) < 0 {
		frequency += titleFrequencyBonus
	}
	return match.weight * frequency * (saturation + 1) / (frequency + saturation)
}

// scoreBestWindow rewards terms that occur close together. The file name and heading are part of every window.
func scoreBestWindow(matches []termMatch) float64 {
	bestScore := 0.0
	for _, first := range matches {
		for _, start := range first.positions {
			isInWindow := func(position int) bool {
				return position < 0 || (position >= start && position < start+windowWordCount)
			}
			bestScore = max(bestScore, sumBestPerTerm(matches, func(match termMatch) float64 {
				if slices.ContainsFunc(match.positions, isInWindow) {
					return match.weight
				}
				return 0
			}))
		}
	}
	return bestScore
}
