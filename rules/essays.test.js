import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  countWords,
  findEssayError,
  findScoreError,
  findTipsError,
  parseTips,
  settleClaim,
} from './essays.js';

const repeatWord = (wordCount) => 'word '.repeat(wordCount).trim();

describe('countWords', () => {
  for (const [description, text, expected] of [
    ['blank text', ' \n\t', 0],
    ['curly quotes and apostrophes', '“It’s the council’s plan”', 4],
    ['hyphens and numbers', 'a well-known 1,250.50 rise', 4],
    ['dashes and ellipses between words', 'costs—not fares--rose…again', 5],
    ['punctuation and emoji that stand alone', 'good - very good 👍🏽 👩‍💻 !', 3],
    ['no-break, thin, ideographic and zero-width spaces', 'a\u00a0b\u2009c\u3000d\u200be', 5],
    ['every kind of line end', 'a\r\nb\rc\nd\u0085e\u2028f', 6],
    ['a soft hyphen and a combining accent', 'argu\u00adment cafe\u0301', 2],
    ['Cyrillic, Arabic, Devanagari and Korean', 'довод حجة तर्क 논증', 4],
    ['Chinese, by character', '这个论证，GMAT。', 5],
    ['markup', '<b>bold</b> **claim**', 2],
  ]) {
    test(`counts ${description}`, () => assert.equal(countWords(text), expected));
  }
});

describe('findEssayError', () => {
  test('asks a 40-word essay for at least 50', () => {
    assert.equal(findEssayError(repeatWord(40)), 'Write at least 50 words. You have 40.');
  });

  test('accepts both limits', () => {
    assert.deepEqual([repeatWord(50), repeatWord(1000)].map(findEssayError), [null, null]);
  });

  test('refuses 1,001 words', () => {
    assert.equal(findEssayError(repeatWord(1001)), 'Use at most 1,000 words. You have 1,001.');
  });

  test('refuses too many characters in few words', () => {
    assert.match(findEssayError(repeatWord(50) + 'x'.repeat(20_000)), /20,000 characters/);
  });
});

describe('findScoreError', () => {
  test('accepts half steps from 0 to 6', () => {
    assert.deepEqual([0, 0.5, 4.5, 6].map(findScoreError), [null, null, null, null]);
  });

  for (const score of [-0.5, 6.5, 4.25, NaN, null]) {
    test(`refuses ${score}`, () => assert.match(findScoreError(score), /from 0 to 6/));
  }
});

describe('parseTips', () => {
  test('skips blank lines', () => {
    assert.deepEqual(parseTips('Plan.\n \nCheck.\n'), ['Plan.', 'Check.']);
  });

  test('removes bullets and list numbers', () => {
    assert.deepEqual(parseTips('- Plan.\n • Write.\n3) Check.'), ['Plan.', 'Write.', 'Check.']);
  });

  test('keeps a number that is part of the tip', () => {
    assert.deepEqual(parseTips('2.5 minutes is enough.'), ['2.5 minutes is enough.']);
  });
});

describe('findTipsError', () => {
  test('refuses an eleventh tip', () => {
    assert.match(findTipsError(Array(11).fill('Plan first.')), /at most 10 tips/);
  });

  test('refuses a tip of 501 characters', () => {
    assert.match(findTipsError(['x'.repeat(501)]), /500 characters/);
  });
});

describe('settleClaim', () => {
  const claimed = { status: 'grading', tutorId: 'tutor', claimExpiresAt: 1000 };

  test('keeps a claim at its last instant', () => {
    assert.deepEqual(settleClaim(claimed, 1000), claimed);
  });

  test('releases a claim after it', () => {
    const expected = { status: 'submitted', tutorId: null, claimExpiresAt: null };
    assert.deepEqual(settleClaim(claimed, 1001), expected);
  });
});
