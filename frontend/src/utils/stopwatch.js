export function createStopwatch(clock, initialMs = 0) {
  let accumulatedMs = initialMs;
  let startedAt = null;

  // The clock can be set backward while the stopwatch runs.
  const getElapsedMs = () =>
    accumulatedMs + (startedAt === null ? 0 : Math.max(0, clock.now() - startedAt));

  return {
    getElapsedMs,
    start() {
      startedAt ??= clock.now();
    },
    pause() {
      accumulatedMs = getElapsedMs();
      startedAt = null;
    },
  };
}
