package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock is the system clock shifted by an adjustable offset.
type offsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newOffsetClock() *offsetClock {
	return &offsetClock{Clock: clockwork.NewRealClock()}
}

func (c *offsetClock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

func (c *offsetClock) Since(t time.Time) time.Duration { return c.Now().Sub(t) }

func (c *offsetClock) Until(t time.Time) time.Duration { return t.Sub(c.Now()) }

// Set shifts the clock so that it reads now, and lets it run on from there.
func (c *offsetClock) Set(now time.Time) { c.offset.Store(int64(time.Until(now))) }
