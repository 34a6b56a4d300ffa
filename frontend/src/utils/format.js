/** (1, 'question') gives "1 question" and (1200, 'question') gives "1,200 questions". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export const formatPercent = (share) => `${Math.round(100 * share)}%`;

/** 225 gives "3.8". */
export const formatHours = (minutes) => String(Math.round(minutes / 6) / 10);

/** 84 gives "1:24". */
export function formatSeconds(seconds) {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
