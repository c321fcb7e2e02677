const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from returning all at once after an outage. */
export function computeBackoffDelay(failureCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
