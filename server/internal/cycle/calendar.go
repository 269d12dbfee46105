package cycle

import (
	"time"

	"truebite.app/server/internal/model"
)

const (
	daysPerWeek = 7
	dayDuration = 24 * time.Hour
)

// calendar places cycle boundaries at a wall-clock hour in a team's timezone.
type calendar struct {
	length   model.CycleLength
	location *time.Location
	weekday  time.Weekday
	hour     int
}

func loadCalendar(team model.Team) (calendar, error) {
	location, err := team.LoadLocation()
	if err != nil {
		return calendar{}, err
	}
	return calendar{length: team.CycleLength, location: location, weekday: team.BoundaryWeekday, hour: team.BoundaryHour}, nil
}

// computeEnd returns the exclusive end of a cycle that starts at startsAt.
// A cycle that would last less than half its length extends to the next boundary.
func (c calendar) computeEnd(startsAt time.Time) time.Time {
	boundary := c.findNextBoundary(startsAt)
	var isTooShort bool
	switch c.length {
	case model.Daily:
		isTooShort = boundary.Sub(startsAt) < dayDuration/2
	case model.Weekly:
		isTooShort = boundary.Sub(startsAt) < daysPerWeek*dayDuration/2
	case model.Fortnightly:
		// The next weekly boundary is at most half a fortnight away.
		isTooShort = true
	}
	if isTooShort {
		return c.findNextBoundary(boundary)
	}
	return boundary
}

// findPeriodContaining follows consecutive cycles from startsAt and returns the one that contains now.
func (c calendar) findPeriodContaining(startsAt, now time.Time) (start, end time.Time) {
	start, end = startsAt, c.computeEnd(startsAt)
	for !end.After(now) {
		start, end = end, c.computeEnd(end)
	}
	return start, end
}

// computeRescheduledEnd returns the end of a running cycle that adopts this calendar at now.
func (c calendar) computeRescheduledEnd(startsAt, now time.Time) time.Time {
	if end := c.computeEnd(startsAt); end.After(now) {
		return end
	}
	return c.computeEnd(now)
}

// findNextBoundary returns the first daily or weekly boundary strictly after instant.
func (c calendar) findNextBoundary(instant time.Time) time.Time {
	year, month, day := instant.In(c.location).Date()
	// The dates are iterated in UTC, where every day has 24 hours.
	for date := time.Date(year, month, day, c.hour, 0, 0, 0, time.UTC); ; date = date.Add(dayDuration) {
		if c.length != model.Daily && date.Weekday() != c.weekday {
			continue
		}
		if boundary := c.resolveBoundary(date); boundary.After(instant) {
			return boundary.UTC()
		}
	}
}

// resolveBoundary returns the boundary on date. When a daylight-saving
// transition skips the boundary hour, the boundary is the transition itself.
func (c calendar) resolveBoundary(date time.Time) time.Time {
	boundary := time.Date(date.Year(), date.Month(), date.Day(), c.hour, 0, 0, 0, c.location)
	_, offsetSeconds := boundary.Zone()
	wallClock := boundary.Add(time.Duration(offsetSeconds) * time.Second)
	zoneStart, zoneEnd := boundary.ZoneBounds()
	switch {
	case wallClock.Before(date):
		return zoneEnd
	case wallClock.After(date):
		return zoneStart
	default:
		return boundary
	}
}
