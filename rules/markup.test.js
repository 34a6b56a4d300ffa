import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToPlainText, convertToPreview, parseMarkup } from './markup.js';

for (const text of [
  'If x<y and y>z',
  '$5 and $6',
  '# of units',
  'R&D "costs"',
  'so ______.',
  'about ~5 or ~6',
]) {
  test(`"${text}" stays literal`, () => assert.equal(convertToPlainText(text), text));
}

test('underlines, emphasis and formulas become spans', () => {
  assert.deepEqual(parseMarkup('<u>a **b**</u>\\( x_1^2 \\)')[0].spans, [
    {
      type: 'underline',
      spans: [
        { type: 'text', text: 'a ' },
        { type: 'strong', spans: [{ type: 'text', text: 'b' }] },
      ],
    },
    { type: 'formula', tex: 'x_1^2' },
  ]);
});

test('figures, lists and tables become blocks, with either line end', () => {
  const source = '![A square](figure)\n\n- one\n- two\n\n| a | b |\n| - | - |\n| 1 | 2 |';
  assert.deepEqual(
    parseMarkup(source).map(({ type }) => type),
    ['figure', 'list', 'table'],
  );
  assert.deepEqual(parseMarkup(source.replaceAll('\n', '\r\n')), parseMarkup(source));
});

test('a preview leaves out figures and tables', () => {
  const stem = '![A right triangle](triangle)\n\n| a | b |\n|---|---|\n| 3 | 4 |\n\nWhat is **c**?';
  assert.equal(convertToPreview(stem), 'What is c?');
});
