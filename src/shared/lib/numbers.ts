const NO_VALUE = '–';

/** Formats `durationMs` as m:ss, or h:mm:ss from one hour, rounding down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns `count / total`, or 0 when `total` is 0. */
export function getFraction(count: number, total: number): number {
  return total === 0 ? 0 : count / total;
}

/** Formats `count / total` as a whole percentage, or a dash when `total` is 0. */
export function formatPercent(count: number, total = 100): string {
  return total === 0 ? NO_VALUE : `${Math.round((count * 100) / total)}%`;
}
