// Formats Integrated Reasoning items for a terminal.

const OPTION_LETTERS = 'ABCDEF';

function formatChart({ type, xLabel, yLabel, categories, series }) {
  const lines = series.map(({ name, values, points }) => {
    const pairs = points ?? values.map((value, index) => [categories[index], value]);
    return `${name}: ${pairs.map((pair) => `(${pair.join(', ')})`).join(' ')}`;
  });
  return [`[${type} chart; x: ${xLabel}; y: ${yLabel}]`, ...lines].join('\n');
}

function formatExhibit(exhibit) {
  switch (exhibit.kind) {
    case 'source':
      return `[${exhibit.title}]\n${exhibit.text}`;
    case 'table':
      return [exhibit.columns, ...exhibit.rows].map((cells) => cells.join(' | ')).join('\n');
    case 'chart':
      return formatChart(exhibit);
    default:
      return exhibit.text;
  }
}

export const formatExhibits = ({ exhibits }) => exhibits.map(formatExhibit).join('\n\n');

/** Formats the stem, parts and options of `item`, without the key. */
export function formatReasoningQuestion({ stem, parts }) {
  const lines = parts.flatMap(({ text, options }, partIndex) => [
    `Part ${partIndex + 1}. ${text}`,
    ...options.map((option, index) => `  (${OPTION_LETTERS[index]}) ${option}`),
  ]);
  return [stem, ...lines].join('\n');
}

/** Returns one letter for each part, such as "BAB". */
export const formatReasoningKey = ({ parts }) =>
  parts.map(({ correctIndex }) => OPTION_LETTERS[correctIndex]).join('');
