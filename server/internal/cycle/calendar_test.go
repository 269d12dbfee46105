package cycle

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"truebite.app/server/test/propertytest"

	"truebite.app/server/internal/model"
)

func buildCalendar(t require.TestingT, length model.CycleLength, timezone string, hour int) calendar {
	location, err := time.LoadLocation(timezone)
	require.NoError(t, err)
	return calendar{length: length, location: location, weekday: time.Monday, hour: hour}
}

func parseTime(t *testing.T, value string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return instant.UTC()
}

func TestComputeEnd(t *testing.T) {
	// 2027-01-11 is a Monday.
	cases := []struct {
		name               string
		length             model.CycleLength
		startsAt, expected string
	}{
		{"daily from a boundary", model.Daily, "2027-01-11T04:00:00-05:00", "2027-01-12T04:00:00-05:00"},
		{"daily of exactly half a day", model.Daily, "2027-01-11T16:00:00-05:00", "2027-01-12T04:00:00-05:00"},
		{"daily under half a day extends", model.Daily, "2027-01-11T16:00:01-05:00", "2027-01-13T04:00:00-05:00"},
		{"daily lasts 23 hours in spring", model.Daily, "2027-03-13T04:00:00-05:00", "2027-03-14T04:00:00-04:00"},
		{"daily lasts 25 hours in autumn", model.Daily, "2027-11-06T04:00:00-04:00", "2027-11-07T04:00:00-05:00"},
		{"weekly from a boundary", model.Weekly, "2027-01-11T04:00:00-05:00", "2027-01-18T04:00:00-05:00"},
		{"weekly of exactly half a week", model.Weekly, "2027-01-14T16:00:00-05:00", "2027-01-18T04:00:00-05:00"},
		{"weekly under half a week extends", model.Weekly, "2027-01-14T16:00:01-05:00", "2027-01-25T04:00:00-05:00"},
		{"fortnightly from a boundary", model.Fortnightly, "2027-01-11T04:00:00-05:00", "2027-01-25T04:00:00-05:00"},
		{"fortnightly from a Sunday", model.Fortnightly, "2027-01-17T12:00:00-05:00", "2027-01-25T04:00:00-05:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			newYork := buildCalendar(t, testCase.length, "America/New_York", 4)
			assert.Equal(t, parseTime(t, testCase.expected), newYork.computeEnd(parseTime(t, testCase.startsAt)))
		})
	}
}

func TestSkippedBoundaryHourFallsOnTheTransition(t *testing.T) {
	cases := []struct {
		timezone           string
		hour               int
		startsAt, expected string
	}{
		{"America/New_York", 2, "2027-03-13T02:00:00-05:00", "2027-03-14T03:00:00-04:00"},
		{"America/Havana", 0, "2027-03-13T00:00:00-05:00", "2027-03-14T01:00:00-04:00"},
		{"Europe/Madrid", 2, "2027-03-27T02:00:00+01:00", "2027-03-28T03:00:00+02:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.timezone, func(t *testing.T) {
			daily := buildCalendar(t, model.Daily, testCase.timezone, testCase.hour)
			assert.Equal(t, parseTime(t, testCase.expected), daily.computeEnd(parseTime(t, testCase.startsAt)))
		})
	}
}

func TestFindPeriodContainingSkipsMissedCycles(t *testing.T) {
	daily := buildCalendar(t, model.Daily, "America/New_York", 4)

	start, end := daily.findPeriodContaining(parseTime(t, "2027-01-11T04:00:00-05:00"), parseTime(t, "2027-01-14T04:00:00-05:00"))

	assert.Equal(t, parseTime(t, "2027-01-14T04:00:00-05:00"), start)
	assert.Equal(t, parseTime(t, "2027-01-15T04:00:00-05:00"), end)
}

func TestComputeRescheduledEnd(t *testing.T) {
	monday, saturday := parseTime(t, "2027-01-11T04:00:00-05:00"), parseTime(t, "2027-01-16T12:00:00-05:00")

	t.Run("counts from the cycle's start", func(t *testing.T) {
		weekly := buildCalendar(t, model.Weekly, "America/Chicago", 4)
		assert.Equal(t, parseTime(t, "2027-01-18T04:00:00-06:00"), weekly.computeRescheduledEnd(monday, saturday))
	})
	t.Run("counts from now when that end has passed", func(t *testing.T) {
		daily := buildCalendar(t, model.Daily, "America/New_York", 4)
		assert.Equal(t, parseTime(t, "2027-01-17T04:00:00-05:00"), daily.computeRescheduledEnd(monday, saturday))
	})
}

var dayCountByLength = map[model.CycleLength]int{model.Daily: 1, model.Weekly: 7, model.Fortnightly: 14}

func drawCalendar(t *rapid.T) calendar {
	lengths := []model.CycleLength{model.Daily, model.Weekly, model.Fortnightly}
	timezones := []string{
		"UTC", "America/New_York", "America/Havana", "America/Santiago", "Europe/Madrid",
		"Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Kiritimati",
	}
	drawn := buildCalendar(t, rapid.SampledFrom(lengths).Draw(t, "length"),
		rapid.SampledFrom(timezones).Draw(t, "timezone"), rapid.IntRange(0, 23).Draw(t, "hour"))
	drawn.weekday = time.Weekday(rapid.IntRange(0, 6).Draw(t, "weekday"))
	return drawn
}

func drawInstant(t *rapid.T) time.Time {
	minutes := rapid.IntRange(0, 2*365*24*60).Draw(t, "minutes")
	return time.Date(2027, time.January, 1, 0, minutes, 0, 0, time.UTC)
}

func TestFirstCycleLastsAtLeastHalfItsLength(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		drawn, startsAt := drawCalendar(t), drawInstant(t)
		nominalDuration := time.Duration(dayCountByLength[drawn.length]) * dayDuration

		assert.GreaterOrEqual(t, drawn.computeEnd(startsAt).Sub(startsAt), nominalDuration/2-time.Hour)
	})
}

func TestConsecutiveCyclesSpanWholeCalendarDays(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		drawn := drawCalendar(t)
		start := drawn.computeEnd(drawInstant(t))
		for range 60 {
			end := drawn.computeEnd(start)
			year, month, day := start.In(drawn.location).Date()
			expectedDate := time.Date(year, month, day+dayCountByLength[drawn.length], 0, 0, 0, 0, time.UTC)
			require.Equal(t, expectedDate.Format(time.DateOnly), end.In(drawn.location).Format(time.DateOnly))
			start = end
		}
	})
}

func TestPeriodFoundAfterDowntimeContainsNow(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		drawn, startsAt := drawCalendar(t), drawInstant(t)
		now := startsAt.Add(time.Duration(rapid.IntRange(0, 90*24).Draw(t, "downtimeHours")) * time.Hour)

		start, end := drawn.findPeriodContaining(startsAt, now)

		assert.False(t, start.After(now))
		assert.True(t, end.After(now))
	})
}
