const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not all retry together after an outage. */
export function getRetryDelay(failureCount) {
  const ceiling = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceiling * (0.5 + Math.random() / 2);
}
