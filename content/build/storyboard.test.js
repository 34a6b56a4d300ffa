import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { chromium } from '@playwright/test';
import { captureFrames, openFramePage } from '../renderer/capture.js';
import { getLaunchOptions } from '../renderer/chromium.js';
import { buildStoryboard } from './storyboard.js';

const repeatWord = (count) => Array(count).fill('word').join(' ');

const PADDING_SCENES = Array(6).fill({ caption: repeatWord(15) });

/** Appends scenes that bring the video to a valid duration. */
function buildWithScenes(scenes, fields) {
  const step = {
    title: 'Title',
    problem: 'Is 3 odd, or is 3 even?',
    answer: 'A',
    takeaway: 'Halve it.',
    ...fields,
  };
  return buildStoryboard({ ...step, scenes: [...scenes, ...PADDING_SCENES] }, null);
}

const createLineScene = (line, fields) => ({ caption: 'Next.', line, ...fields });

describe('buildStoryboard', () => {
  test('lines accumulate', () => {
    const { frames } = buildWithScenes([createLineScene('one'), createLineScene('two')]);
    assert.deepEqual(frames[2].lines, ['one', 'two']);
  });

  test('clear removes the earlier lines', () => {
    const { frames } = buildWithScenes([
      createLineScene('one'),
      createLineScene('two', { clear: true }),
    ]);
    assert.deepEqual(frames[2].lines, ['two']);
  });

  test('choices appear before the first is judged', () => {
    const { frames } = buildWithScenes([{ caption: 'No.', choice: 'B' }], {
      choices: ['Odd', 'Even'],
    });
    const choiceFrames = frames.filter(({ showsChoices }) => showsChoices);
    assert.deepEqual(
      choiceFrames.map(({ judgedLetters }) => judgedLetters),
      [[], ['B']],
    );
  });

  test('rejects an ambiguous highlight', () => {
    assert.throws(
      () => buildWithScenes([{ caption: 'Look.', highlight: ['3'] }]),
      /matches problem 2 times/,
    );
  });

  test('rejects a video over 90 seconds', () => {
    assert.throws(() => buildWithScenes([{ caption: repeatWord(200) }]), /expected 45 to 90/);
  });
});

describe('captureFrames', () => {
  let browser;
  let page;

  before(async () => {
    browser = await chromium.launch(getLaunchOptions());
    page = await openFramePage(browser);
  });
  after(() => browser.close());

  const OVERFLOWING_SCENES = [
    ['a long caption', { caption: repeatWord(40) }, /caption overflows/],
    ['tall working', createLineScene(Array(20).fill('line').join('\n\n')), /working overflows/],
    ['a wide line', createLineScene('x'.repeat(80)), /working overflows/],
  ];

  for (const [description, scene, expectedError] of OVERFLOWING_SCENES) {
    test(`rejects ${description}`, async () => {
      await assert.rejects(captureFrames(page, buildWithScenes([scene])), expectedError);
    });
  }
});
