// A small course, so that tests of lessons and downloads do not depend on the real one.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packTables } from '../../backend/apps/content/schemas.js';
import { importPack } from '../../backend/apps/content/service.js';

const QUESTIONS_PER_TOPIC = 40;

const TOPICS = [
  { id: 'sums', section: 'quant', type: 'PS', name: 'Sums', order: 1 },
  { id: 'verbs', section: 'verbal', type: 'SC', name: 'Verbs', order: 2 },
];

const QUESTION_TEXT = {
  stem: 'What is 1 + 2?',
  choices: ['1', '2', '3', '4', '5'],
  correctIndex: 2,
  explanation: 'Add.',
};

export const QUESTIONS = TOPICS.flatMap(({ id: topicId, type }) =>
  Array.from({ length: QUESTIONS_PER_TOPIC }, (_, index) => ({
    ...QUESTION_TEXT,
    id: `${topicId}.${index}`,
    topicId,
    type,
    difficulty: index / 10 - 1,
  })),
);

export function createMediaFile(id, contentType, content) {
  const bytes = Buffer.from(content);
  return { id, contentType, byteSize: bytes.length, data: bytes.toString('base64') };
}

export const IMAGE = createMediaFile('line.1a.svg', 'image/svg+xml', '<svg/>');
export const VIDEO = createMediaFile('adding.1a.mp4', 'video/mp4', '0123456789');
export const SECOND_VIDEO = createMediaFile('carrying.1a.mp4', 'video/mp4', 'abcdef');

export function createVideoStep({ id }) {
  return {
    kind: 'video',
    title: 'Watch',
    mediaId: id,
    width: 720,
    height: 960,
    seconds: 60,
    transcript: 'Add.',
  };
}

export const LESSON = {
  id: 'sums.adding',
  topicId: 'sums',
  title: 'Adding',
  estMinutes: 10,
  steps: [
    { kind: 'text', title: 'The idea', text: 'Count on.' },
    {
      kind: 'image',
      title: 'Look',
      mediaId: IMAGE.id,
      alt: 'A number line',
      width: 30,
      height: 10,
    },
    createVideoStep(VIDEO),
    createVideoStep(SECOND_VIDEO),
    { kind: 'check', questionId: QUESTIONS[0].id },
  ],
};

export const SKILLS_LESSON = {
  id: 'skills.pacing',
  topicId: null,
  title: 'Pacing',
  estMinutes: 10,
  steps: [
    createVideoStep(VIDEO),
    { kind: 'check', question: { ...QUESTION_TEXT, choices: ['1', '2', '3'] } },
  ],
};

const TABLES = {
  topics: TOPICS,
  passages: [],
  questions: QUESTIONS,
  lessons: [LESSON, SKILLS_LESSON],
  media: [IMAGE, VIDEO, SECOND_VIDEO],
};

/** Replaces the server's course. `overrides` gives other rows for a table, or null to omit its file. */
export async function importSampleCourse(server, overrides) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pack-'));
  try {
    for (const [name, rows] of Object.entries({ ...TABLES, ...overrides })) {
      const lines = rows?.map((row) => JSON.stringify(row));
      if (lines) await writeFile(path.join(directory, `${name}.jsonl`), lines.join('\n'));
    }
    return await importPack(server.context, directory, packTables);
  } finally {
    await rm(directory, { recursive: true });
  }
}
