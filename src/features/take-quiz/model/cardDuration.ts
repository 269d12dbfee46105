const MIN_CARD_DURATION_MS = 300;
const MAX_CARD_DURATION_MS = 60_000;

/**
 * Returns how long a card has waited, up to the per-card maximum. `shownAtMs`
 * is a `performance.now()` reading, so changing the phone's clock has no effect.
 */
export function getWaitingTimeMs(shownAtMs: number): number {
  return Math.min(performance.now() - shownAtMs, MAX_CARD_DURATION_MS);
}

/** Returns the duration to record for a card that is answered now. */
export function measureCardDurationMs(shownAtMs: number): number {
  const waitingTimeMs = Math.round(getWaitingTimeMs(shownAtMs));
  return Math.max(waitingTimeMs, MIN_CARD_DURATION_MS);
}
