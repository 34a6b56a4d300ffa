/** Gives a number its thousands separators and a true minus sign. Text is unchanged. */
export const formatExhibitValue = (value) =>
  typeof value === 'number' ? value.toLocaleString('en-US').replace('-', '−') : value;

/** Returns all of a chart's data in words, for a screen reader. */
export function describeChart({ type, xLabel, yLabel, categories, series }) {
  const sentences = series.map(({ name, values, points }) => {
    const pairs = points ?? values.map((value, index) => [categories[index], value]);
    return `${name}: ${pairs.map(([x, y]) => `${formatExhibitValue(y)} at ${x}`).join(', ')}.`;
  });
  return [`A ${type} chart of ${yLabel} against ${xLabel}.`, ...sentences].join(' ');
}
