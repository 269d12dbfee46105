// React Native provides this global without declaring its type.
declare const performance: {now(): number};

const MIN_CARD_DURATION_MS = 300;
const MAX_CARD_DURATION_MS = 60_000;

/** Returns a reading that changes to the phone's clock do not affect. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}

/** Returns the monotonic time since `shownAtMs`, up to the per-card maximum. */
export function getWaitingTimeMs(shownAtMs: number): number {
  return Math.min(getMonotonicTimeMs() - shownAtMs, MAX_CARD_DURATION_MS);
}

/** Returns the duration to record for a card that is answered now. */
export function measureCardDurationMs(shownAtMs: number): number {
  const waitingTimeMs = Math.round(getWaitingTimeMs(shownAtMs));
  return Math.max(waitingTimeMs, MIN_CARD_DURATION_MS);
}
