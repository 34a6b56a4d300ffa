// Compiles the YAML files of Critical Reasoning, Sentence Correction and Reading Comprehension.
import { sortBy } from '@ascentile/rules/collections';
import { z } from 'zod';
import { buildGraphics } from './graphics.js';
import { assembleQuestion, CHOICE_COUNT, formatReasons } from './question.js';
import {
  compileEach,
  difficultySchema,
  hashText,
  parseSource,
  slugSchema,
  textSchema,
} from './sources.js';

const MIN_PASSAGE_WORDS = 220;
const MAX_PASSAGE_WORDS = 360;

const choiceSchema = z.union([
  z.strictObject({ text: textSchema, reason: textSchema }),
  z.strictObject({ original: z.literal(true), reason: textSchema }),
]);

const itemSchema = z.strictObject({
  id: slugSchema,
  topicId: slugSchema.optional(),
  difficulty: difficultySchema,
  stem: textSchema,
  key: choiceSchema,
  distractors: z.array(choiceSchema).length(CHOICE_COUNT - 1),
  solution: textSchema,
});

const passageSchema = z.strictObject({
  id: slugSchema,
  text: textSchema,
  questions: z.array(z.unknown()).min(1),
});

const getSourceId = (item, index) => item?.id ?? `item ${index + 1}`;

/** Shuffles by a stable hash. Sentence Correction's original wording stays first. */
function arrangeChoices(item, questionId, type) {
  const choices = [item.key, ...item.distractors];
  const expectedCount = type === 'SC' ? 1 : 0;
  const underlines = [...item.stem.matchAll(/<u>(.+?)<\/u>/gs)];
  if (underlines.length !== expectedCount) {
    throw new Error(`stem has ${underlines.length} underlined parts, expected ${expectedCount}`);
  }
  if (choices.filter(({ original }) => original).length !== expectedCount) {
    throw new Error(`expected ${expectedCount} choice with "original: true"`);
  }
  const ranked = choices.map(({ original, text, reason }, index) => ({
    text: original ? underlines[0][1] : text,
    reason,
    isKey: index === 0,
    rank: original ? -1 : hashText(`${questionId} ${index}`),
  }));
  return sortBy(ranked, ({ rank }) => rank);
}

function compileItems(sources, { idPrefix, type, passageId = null }) {
  return compileEach(sources, getSourceId, (source) => {
    const item = parseSource(itemSchema, source);
    const id = `${idPrefix}.${item.id}`;
    const choices = arrangeChoices(item, id, type);
    const correctIndex = choices.findIndex(({ isKey }) => isKey);
    return assembleQuestion({
      id,
      topicId: item.topicId,
      familyId: id,
      passageId,
      difficulty: item.difficulty,
      stem: item.stem,
      choices: choices.map(({ text }) => text),
      correctIndex,
      paragraphs: [item.solution, ...formatReasons(choices, correctIndex)],
    });
  });
}

function compilePassage(source, topic) {
  const { id: slug, text, questions } = parseSource(passageSchema, source);
  const wordCount = text.split(/\s+/).length;
  if (wordCount < MIN_PASSAGE_WORDS || wordCount > MAX_PASSAGE_WORDS) {
    throw new Error(
      `passage has ${wordCount} words, expected ${MIN_PASSAGE_WORDS} to ${MAX_PASSAGE_WORDS}`,
    );
  }
  const id = `${topic.id}.${slug}`;
  return {
    passage: { id, text, graphics: buildGraphics([text]) },
    questions: compileItems(questions, { idPrefix: id, type: topic.type, passageId: id }),
  };
}

/** Returns the `questions` and `passages` of one parsed YAML file. */
export function compileVerbal(document, topic) {
  const sources = parseSource(z.array(z.unknown()).min(1), document);
  if (topic.type !== 'RC') {
    return {
      questions: compileItems(sources, { idPrefix: topic.id, type: topic.type }),
      passages: [],
    };
  }
  const results = compileEach(sources, getSourceId, (source) => compilePassage(source, topic));
  return {
    questions: results.flatMap(({ questions }) => questions),
    passages: results.map(({ passage }) => passage),
  };
}
