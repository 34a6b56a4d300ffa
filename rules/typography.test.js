import assert from 'node:assert/strict';
import { test } from 'node:test';
import { curlQuotes, typesetSpans } from './typography.js';

/** Returns the pieces of `text` between which a line may break at a space. */
function listPieces(text, maxLength) {
  const [typesetText] = typesetSpans([text], maxLength);
  return typesetText.split(' ').map((piece) => piece.replaceAll('\u00a0', ' '));
}

for (const [text, expected] of [
  ['"And" multiplies, "or" adds', '“And” multiplies, “or” adds'],
  ["the author's and the critics' views", 'the author’s and the critics’ views'],
  ['("more than 8")', '(“more than 8”)'],
  ["a so-called 'rule'", 'a so-called ‘rule’'],
  ["a name with 's, in the '90s", 'a name with ’s, in the ’90s'],
]) {
  test(`${text} gets curly quotes`, () => assert.equal(curlQuotes(text), expected));
}

test('a quote takes its direction from the neighbouring spans', () => {
  assert.deepEqual(typesetSpans(['So "', 'it', '" is ', '"odd"'], 20), [
    'So “',
    'it',
    '” is ',
    '“odd”',
  ]);
});

test('a short expression is one piece', () => {
  assert.deepEqual(listPieces('Then x + 1 = 5, so', 20), ['Then', 'x + 1 = 5,', 'so']);
});

test('a long expression breaks before its relations', () => {
  assert.deepEqual(listPieces('4x + 5x = 180 − 45 = 135', 20), ['4x + 5x', '= 180 − 45', '= 135']);
});

test('a long sum breaks outside its brackets', () => {
  assert.deepEqual(listPieces('3(x + 2) − 4(x − 1)', 12), ['3(x + 2)', '− 4(x − 1)']);
});

test('an operator is not bound to an operand that leaves no room for it', () => {
  assert.deepEqual(listPieces('x = 1,000,000', 9), ['x', '=', '1,000,000']);
});

test('an expression is bound across spans', () => {
  assert.deepEqual(typesetSpans(['x = ', '5'], 20), ['x\u00a0=\u00a0', '5']);
});

test('a fraction cannot break at its slash', () => {
  assert.deepEqual(typesetSpans(['a/b'], 20), ['a/\u2060b']);
});
