import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { stringify } from 'yaml';
import { compileLessonFiles } from './lessons.js';
import { getVideoFileName } from './media.js';
import { buildStoryboard } from './storyboard.js';

const directory = mkdtempSync(path.join(tmpdir(), 'ascentile-lessons-'));
after(() => rmSync(directory, { recursive: true }));

const repeatWord = (count) => Array(count).fill('word').join(' ');

const TOPIC = { id: 'ps-rates', type: 'PS', section: 'quant' };
const QUESTIONS = [
  ...['first', 'second', 'third'].map((id) => ({ id, topicId: TOPIC.id, reserved: false })),
  { id: 'reserved', topicId: TOPIC.id, reserved: true },
  { id: 'other-topic', topicId: 'ps-ratios', reserved: false },
];
const TEXT = { kind: 'text', title: 'Idea', text: repeatWord(90) };
const CHECKS = ['first', 'second', 'third'].map((questionId) => ({ kind: 'check', questionId }));
const DIAGRAM = { alt: 'A dot', size: [100, 60], shapes: [{ shape: 'dot', at: [50, 30] }] };
const EXAMPLE = {
  kind: 'example',
  title: 'Example',
  problem: 'What is 2 + 3?',
  working: ['Start at 2.', 'Add 3.'],
  answer: 5,
};
const VIDEO = {
  kind: 'video',
  title: 'Video',
  problem: repeatWord(30),
  scenes: Array(5).fill({ caption: repeatWord(18) }),
  answer: '5',
  takeaway: 'Add.',
};
const VIDEO_DATA = Buffer.from('video data');
writeFileSync(
  path.join(directory, getVideoFileName('ps-rates.basics', buildStoryboard(VIDEO, TOPIC))),
  VIDEO_DATA,
);

function compileSteps(steps, fileName = 'ps-rates/2-basics.yaml') {
  const filePath = path.join(directory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, stringify({ title: 'Basics', level: -0.5, steps }));
  const context = {
    topics: [TOPIC],
    questions: QUESTIONS,
    passages: [],
    videoDirectory: directory,
  };
  const { lessons, media, faults } = compileLessonFiles([filePath], context);
  return { lesson: lessons[0], media, fault: faults[0] };
}

/** Compiles a lesson that is valid apart from `step`. */
const compileWithFirstStep = (step) => compileSteps([step, TEXT, VIDEO, TEXT, ...CHECKS, TEXT]);

test('the file path gives a lesson its id, topic and order', () => {
  const { id, topicId, order } = compileWithFirstStep(TEXT).lesson;
  assert.deepEqual(
    { id, topicId, order },
    { id: 'ps-rates.basics', topicId: 'ps-rates', order: 2 },
  );
});

test('the version is repeatable', () => {
  assert.equal(
    compileWithFirstStep(TEXT).lesson.version,
    compileWithFirstStep(TEXT).lesson.version,
  );
});

test('an edit changes the version', () => {
  const edited = compileWithFirstStep({ ...TEXT, title: 'Edited' });
  assert.notEqual(edited.lesson.version, compileWithFirstStep(TEXT).lesson.version);
});

test('an example becomes text with its problem, working and answer', () => {
  assert.equal(
    compileWithFirstStep(EXAMPLE).lesson.steps[0].text,
    'What is 2 + 3?\n\n**Working**\n\nStart at 2.\n\nAdd 3.\n\n**Answer:** 5',
  );
});

test("an example's figure is referenced by its text and stored in its graphics", () => {
  const [step] = compileWithFirstStep({ ...EXAMPLE, figure: DIAGRAM }).lesson.steps;
  assert.match(step.text, /^!\[A dot\]\(figure\)/);
  assert.match(step.graphics.figures.figure.svg, /<circle/);
});

test('an image step references an SVG media row', () => {
  const { lesson, media } = compileWithFirstStep({ ...TEXT, kind: 'image', image: DIAGRAM });
  const row = media.find(({ id }) => id === lesson.steps[0].mediaId);
  assert.match(row.id, /^ps-rates\.basics\.[0-9a-f]{12}\.svg$/);
  assert.equal(row.contentType, 'image/svg+xml');
});

test("a video step references the rendered file's bytes", () => {
  const { lesson, media } = compileWithFirstStep(VIDEO);
  const row = media.find(({ id }) => id === lesson.steps[0].mediaId);
  assert.deepEqual(Buffer.from(row.data, 'base64'), VIDEO_DATA);
});

test('a skills lesson embeds its questions', () => {
  const question = {
    kind: 'question',
    problem: 'Which is odd?',
    choices: [2, 3],
    answer: 'B',
    explanation: 'Halve each.',
  };
  const steps = [
    ...Array(4).fill(question),
    EXAMPLE,
    ...Array(9).fill({ ...TEXT, text: repeatWord(120) }),
  ];
  assert.deepEqual(compileSteps(steps, 'skills/1-pacing.yaml').lesson.steps[0], {
    kind: 'check',
    question: {
      stem: 'Which is odd?',
      choices: ['2', '3'],
      correctIndex: 1,
      explanation: 'Halve each.',
      graphics: null,
    },
  });
});

test('a fault names the file, the lesson, the step and the cause', () => {
  assert.match(
    compileWithFirstStep({ ...TEXT, text: repeatWord(131) }).fault,
    /2-basics\.yaml: ps-rates\.basics: step 1 \(text\): has 131 words, expected at most 130$/,
  );
});

const INVALID_STEPS = [
  ['an unknown question', { kind: 'check', questionId: 'unknown' }, /not a practice question/],
  ['a reserved question', { kind: 'check', questionId: 'reserved' }, /not a practice question/],
  [
    "another topic's question",
    { kind: 'check', questionId: 'other-topic' },
    /not a practice question/,
  ],
  ['a repeated check', CHECKS[0], /check "first" is already used/],
  ['a video edited after rendering', { ...VIDEO, answer: '6' }, /missing or stale/],
  [
    'an answer that is not a choice',
    { ...EXAMPLE, choices: [4, 5], answer: 'C' },
    /letter of a choice/,
  ],
  ['unclosed markup', { ...TEXT, text: 'Some **bold' }, /raw markup/],
  ['a five-column table', { ...TEXT, text: '|a|b|c|d|e|\n|-|-|-|-|-|\n|1|2|3|4|5|' }, /5 columns/],
  ['a wide formula', { ...TEXT, text: `\\(${'x + '.repeat(12)}x\\)` }, /wider than a phone/],
];

for (const [description, step, expectedFault] of INVALID_STEPS) {
  test(`rejects ${description}`, () => {
    assert.match(compileWithFirstStep(step).fault, expectedFault);
  });
}

const INVALID_LESSONS = [
  ['7 steps', [VIDEO, ...CHECKS, ...Array(3).fill(TEXT)], /has 7 steps/],
  ['15 steps', [VIDEO, ...CHECKS, ...Array(11).fill(TEXT)], /has 15 steps/],
  ['2 checks', [VIDEO, ...CHECKS.slice(1), ...Array(9).fill(TEXT)], /has 2 checks/],
  ['no worked example', [...CHECKS, ...Array(6).fill(TEXT)], /no example or video/],
  ['no recap', [VIDEO, ...Array(4).fill(TEXT), ...CHECKS], /recap/],
  [
    'no video in its topic',
    [EXAMPLE, ...CHECKS, ...Array(5).fill(TEXT)],
    /no lesson of ps-rates has a video/,
  ],
  [
    '9 minutes of content',
    [VIDEO, ...CHECKS, ...Array(4).fill({ ...TEXT, text: repeatWord(30) })],
    /has 9 estimated minutes/,
  ],
  [
    '16 minutes of content',
    [VIDEO, ...CHECKS, ...Array(10).fill({ ...TEXT, text: repeatWord(130) })],
    /has 16 estimated minutes/,
  ],
];

for (const [description, steps, expectedFault] of INVALID_LESSONS) {
  test(`rejects a lesson with ${description}`, () => {
    assert.match(compileSteps(steps).fault, expectedFault);
  });
}
