package notification

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"truebite.app/server/internal/model"
)

func TestGetPushTime(t *testing.T) {
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	getTime := func(day, hour, minute int) time.Time {
		return time.Date(2027, time.March, day, hour, minute, 0, 0, location)
	}
	cases := map[string]struct {
		kind          model.NotificationKind
		now, expected time.Time
	}{
		"at 09:00 is immediate":                  {model.KindWinner, getTime(1, 9, 0), getTime(1, 9, 0)},
		"at 21:59 is immediate":                  {model.KindWinner, getTime(1, 21, 59), getTime(1, 21, 59)},
		"at 22:00 waits for the next morning":    {model.KindWinner, getTime(1, 22, 0), getTime(2, 9, 0)},
		"at 04:00 waits for the same morning":    {model.KindQuizDue, getTime(1, 4, 0), getTime(1, 9, 0)},
		"follows a daylight-saving change":       {model.KindReminder, getTime(13, 23, 0), getTime(14, 9, 0)},
		"a gap report is immediate during night": {model.KindGapReported, getTime(1, 23, 0), getTime(1, 23, 0)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, getPushTime(testCase.kind, testCase.now))
		})
	}
}
