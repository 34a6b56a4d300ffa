// Compiles question source files, which are laid out as questions/{practice,reserved}/<topic id>/.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { compileDataSufficiency } from './dataSufficiency.js';
import { compileProblemSolving } from './problemSolving.js';
import { CONTENT_DIRECTORY, listFiles, readYaml } from './sources.js';
import { compileVerbal } from './verbal.js';

const FAMILY_COMPILERS = { PS: compileProblemSolving, DS: compileDataSufficiency };

export const listBankFiles = () => listFiles(path.join(CONTENT_DIRECTORY, 'questions'));

async function compileSource(filePath, topic) {
  if (topic.section === 'verbal') return compileVerbal(readYaml(filePath), topic);
  const family = await import(pathToFileURL(filePath));
  const familyId = `${topic.id}.${path.basename(filePath, '.js')}`;
  return { questions: FAMILY_COMPILERS[topic.type](family.default, familyId), passages: [] };
}

/** Returns the question's own `topicId`, or the id of `directoryTopic` if it has none. */
function resolveTopicId(question, directoryTopic, topicsById) {
  const topicId = question.topicId ?? directoryTopic.id;
  if (topicsById.get(topicId)?.type !== directoryTopic.type) {
    throw new Error(
      `${question.id}: topicId "${topicId}" is not a topic of type ${directoryTopic.type}`,
    );
  }
  return topicId;
}

async function compileFile(filePath, topicsById) {
  const [pool, topicId] = path.dirname(path.resolve(filePath)).split(path.sep).slice(-2);
  const topic = topicsById.get(topicId);
  if (!topic) throw new Error(`directory "${topicId}" is not a topic id`);
  const { questions, passages } = await compileSource(filePath, topic);
  return {
    questions: questions.map((question) => ({
      ...question,
      topicId: resolveTopicId(question, topic, topicsById),
      type: topic.type,
      reserved: pool === 'reserved',
    })),
    passages,
  };
}

function findDuplicates(questions, filePaths) {
  const keyGetters = {
    id: ({ id }) => id,
    text: ({ passageId, stem, choices }) => [passageId, stem, ...choices.toSorted()].join('\n'),
  };
  return Object.entries(keyGetters).flatMap(([field, getKey]) =>
    [...groupBy(questions, getKey).values()]
      .filter((group) => group.length > 1)
      .map(
        ([first, second]) =>
          `${filePaths.get(second)}: ${second.id}: same ${field} as ${first.id} in ${filePaths.get(first)}`,
      ),
  );
}

/** Returns `{ questions, passages, faults }`. Each fault names its file, id and cause. */
export async function compileBank(filePaths, topics) {
  const topicsById = indexBy(topics, ({ id }) => id);
  const filePathByQuestion = new Map();
  const passages = [];
  const faults = [];
  for (const filePath of filePaths) {
    try {
      const compiled = await compileFile(filePath, topicsById);
      for (const question of compiled.questions) filePathByQuestion.set(question, filePath);
      passages.push(...compiled.passages);
    } catch (error) {
      faults.push(`${filePath}: ${error.message}`);
    }
  }
  const questions = [...filePathByQuestion.keys()];
  return {
    questions,
    passages,
    faults: [...faults, ...findDuplicates(questions, filePathByQuestion)],
  };
}
