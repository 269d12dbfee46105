package assistant_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestHistoryHoldsOnlyOwnMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.askQuestion(f.ana, coveredQuestion)
	f.askQuestion(f.team.Admin, uncoveredQuestion)

	messages := f.listMessages(f.ana, 0).Items

	require.Len(t, messages, 1)
	assert.Equal(t, message.ID, messages[0].ID)
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 31 {
		f.askQuestion(f.ana, strconv.Itoa(index))
		f.server.Clock.Advance(time.Hour)
	}

	firstPage := f.listMessages(f.ana, 0)
	secondPage := f.listMessages(f.ana, firstPage.NextCursor)

	require.Len(t, firstPage.Items, 30)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "30", firstPage.Items[0].Question)
	assert.Equal(t, "0", secondPage.Items[0].Question)
	assert.Zero(t, secondPage.NextCursor)
}

func TestHistoryKeepsSourceNameOfDeletedDocument(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.askQuestion(f.ana, coveredQuestion)

	require.NoError(t, f.server.DB.Delete(&f.document).Error)

	source := f.listMessages(f.ana, 0).Items[0].Source
	assert.Equal(t, "Closing checklist.pdf", source.FileName)
	assert.Nil(t, source.DocumentID)
}
