interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

/**
 * Doubles the delay with each earlier retry. The jitter keeps phones from
 * retrying together after an outage.
 */
export function getBackoffDelayMs(
  retryCount: number,
  {firstDelayMs, maxDelayMs}: Backoff,
): number {
  const delayMs = Math.min(firstDelayMs * 2 ** retryCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
