// Sets course text for display: curly quotes, and plain-text maths that wraps only where it must.

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

// A private-use character. It marks where one span ends while the spans are set as one string.
const SPAN_BOUNDARY = '\ue000';

const OPENING_QUOTE = /((?:^|[\s([—])\ue000*)("|'(?!s\b|\d))/g;
const OPENING_MARKS = { '"': '“', "'": '‘' };

const OPERATOR = '[=<>≤≥≠≈→+−±×÷:◆◇]';
const EXPRESSION = new RegExp(`\\S+(?: ${OPERATOR} \\S+)*`, 'g');

// Loosest first: before a relation, before a sum outside brackets, before any operator outside
// brackets, before any operator, then at any space.
const BREAK_POINTS = [
  / (?=[=<>≤≥≠≈→] )/,
  / (?=[+−±] )(?![^(]*\))/,
  new RegExp(` (?=${OPERATOR} )(?![^(]*\\))`),
  new RegExp(` (?=${OPERATOR} )`),
  / /,
];

// Unicode allows a line to break after these, as in "a/b", "|x|" and "(a)(b)".
const BREAKING_CHARACTER = /[/|](?=.)|\)(?=\()/g;

export function curlQuotes(text) {
  return text
    .replace(OPENING_QUOTE, (_, prefix, mark) => prefix + OPENING_MARKS[mark])
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}

function bindExpression(expression, maxLength, [breakPoint, ...tighterBreakPoints]) {
  if (expression.length <= maxLength) {
    return expression
      .replaceAll(' ', NO_BREAK_SPACE)
      .replace(BREAKING_CHARACTER, `$&${WORD_JOINER}`);
  }
  if (!breakPoint) return expression;
  return expression
    .split(breakPoint)
    .map((part) => bindExpression(part, maxLength, tighterBreakPoints))
    .join(' ');
}

/**
 * Sets the `texts` of one paragraph's spans, across which a quotation or an expression may run.
 * An expression is made unbreakable in pieces of at most `maxLength` characters.
 */
export function typesetSpans(texts, maxLength) {
  return curlQuotes(texts.join(SPAN_BOUNDARY))
    .replace(EXPRESSION, (expression) => bindExpression(expression, maxLength, BREAK_POINTS))
    .split(SPAN_BOUNDARY);
}
