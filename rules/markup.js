// Parses the course's Markdown subset into a small tree. The content build validates this tree and
// the app renders it, so both agree on what a string means.
import { Marked } from 'marked';
import { curlQuotes } from './typography.js';

const formulaExtension = {
  name: 'formula',
  level: 'inline',
  start: (source) => source.indexOf('\\('),
  tokenizer(source) {
    const match = /^\\\(([\s\S]+?)\\\)/.exec(source);
    return match ? { type: 'formula', raw: match[0], tex: match[1].trim() } : undefined;
  },
};

const underlineExtension = {
  name: 'underline',
  level: 'inline',
  start: (source) => source.indexOf('<u>'),
  tokenizer(source) {
    const match = /^<u>([\s\S]+?)<\/u>/.exec(source);
    if (!match) return undefined;
    return { type: 'underline', raw: match[0], tokens: this.lexer.inlineTokens(match[1]) };
  },
};

// Syntax outside the subset stays literal, so "x<y and y>z" or "# of units" read as typed.
const DISABLED_TOKENIZERS =
  'autolink blockquote code codespan def del fences heading hr html lheading tag url'.split(' ');

const parser = new Marked({
  extensions: [formulaExtension, underlineExtension],
  tokenizer: Object.fromEntries(DISABLED_TOKENIZERS.map((name) => [name, () => undefined])),
});

function convertSpan(token) {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'underline':
      return { type: token.type, spans: token.tokens.map(convertSpan) };
    case 'formula':
      return { type: 'formula', tex: token.tex };
    case 'br':
      return { type: 'text', text: '\n' };
    case 'escape':
      return { type: 'text', text: token.text };
    default:
      return { type: 'text', text: token.raw.replace(/\s*\n\s*/g, ' ') };
  }
}

const convertSpans = (token) => (token.tokens ?? []).map(convertSpan);

function convertBlock(token) {
  if (token.type === 'list') {
    const items = token.items.map((item) => item.tokens.flatMap(convertSpans));
    return { type: 'list', start: token.ordered ? token.start : null, items };
  }
  if (token.type === 'table') {
    const rows = token.rows.map((row) => row.map(convertSpans));
    return { type: 'table', header: token.header.map(convertSpans), rows };
  }
  const [first] = token.tokens;
  if (token.tokens.length === 1 && first.type === 'image') {
    return { type: 'figure', id: first.href, alt: first.text };
  }
  return { type: 'paragraph', spans: convertSpans(token) };
}

/** Returns the `paragraph`, `list`, `table` and `figure` blocks of `text`. */
export function parseMarkup(text) {
  return parser
    .lexer(text)
    .filter((token) => token.type !== 'space')
    .map(convertBlock);
}

const flattenSpan = (span) => (span.spans ? span.spans.flatMap(flattenSpan) : [span]);

/** Returns the `text` and `formula` leaves of `block` in reading order. */
export function listLeafSpans(block) {
  if (block.type === 'figure') return [{ type: 'text', text: block.alt }];
  if (block.type === 'paragraph') return block.spans.flatMap(flattenSpan);
  const cells = block.type === 'list' ? block.items : [...block.header, ...block.rows.flat()];
  return cells.flatMap((spans) => [...spans.flatMap(flattenSpan), { type: 'text', text: ' ' }]);
}

/** Approximates `tex` in linear notation. */
export function convertTexToText(tex) {
  return tex
    .replace(/\^\{([^{}]*)\}/g, '^($1)')
    .replace(/\\sqrt\{([^{}]*)\}/g, '√($1)')
    .replace(/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g, '($1)/($2)')
    .replace(/\((\w+)\)/g, '$1')
    .replace(/\\(times|cdot)\b/g, '×')
    .replace(/\\(left|right|text|[,;!])|[\\{}]/g, ' ');
}

function joinBlocks(blocks) {
  const convertLeaf = (span) => (span.type === 'formula' ? convertTexToText(span.tex) : span.text);
  return blocks
    .map((block) => listLeafSpans(block).map(convertLeaf).join(''))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` on one line without markup. A figure becomes its description. */
export const convertToPlainText = (text) => joinBlocks(parseMarkup(text));

/** Like convertToPlainText, for display. Figures and tables do not read as sentences, so they go. */
export function convertToPreview(text) {
  const blocks = parseMarkup(text).filter(({ type }) => type !== 'figure' && type !== 'table');
  return curlQuotes(joinBlocks(blocks));
}
