/** A clock that can be moved, or stopped at an instant to test an exact boundary. */
export function createMovableClock() {
  let offsetMs = 0;
  let frozenAt = null;
  const now = () => (frozenAt ?? Date.now()) + offsetMs;
  const advance = (durationMs) => {
    offsetMs += durationMs;
  };
  const set = (instant) => advance(new Date(instant).getTime() - now());
  return {
    now,
    advance,
    set,
    getOffset: () => now() - Date.now(),
    freeze(instant = now()) {
      frozenAt = Date.now();
      set(instant);
    },
  };
}
