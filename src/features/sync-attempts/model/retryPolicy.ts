import {ApiError, hasStatus} from '../../../shared/api';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Reports whether sending the same attempt again cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status ?? 0 : 0;
  return status >= 400 && status < 500 && !hasStatus(error, 401, 408, 429);
}

/** Doubles with each failure. The jitter spreads phones out after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
