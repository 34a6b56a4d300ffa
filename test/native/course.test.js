import { readFileSync } from 'node:fs';
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Explanation } from '../../frontend/src/components/content/Explanation.js';
import { LessonStep } from '../../frontend/src/components/content/LessonStep.js';
import { QuestionView } from '../../frontend/src/components/content/QuestionView.js';

// Jest resolves a module on every read of a React Native export, and its mocks record every call.
// Over the whole course that takes minutes, so the few primitives in use are plain values here.
jest.mock('react-native', () => {
  const primitives = {
    Pressable: 'Pressable',
    Text: 'Text',
    View: 'View',
    useColorScheme: () => 'light',
    useWindowDimensions: () => ({ width: 390, height: 844, fontScale: 1 }),
  };
  return Object.setPrototypeOf(primitives, jest.requireActual('react-native'));
});

const RAW_MARKUP = /\*\*|<\/?u>|\\[a-z()]|!\[|\|\s*-{3}|\^|\[object|\bNaN\b/;

function readPackFile(name) {
  return readFileSync(`content/dist/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const getId = ({ id }) => id;
const passagesById = indexBy(readPackFile('passages'), getId);
const questions = readPackFile('questions').map((question) => ({
  ...question,
  passage: passagesById.get(question.passageId),
}));
const questionsById = indexBy(questions, getId);

function collectText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(collectText).join('');
}

function renderText(element) {
  const view = render(element);
  const text = collectText(view.toJSON());
  view.unmount();
  return text;
}

function expectCleanText(id, element) {
  expect(`${id}: ${renderText(element)}`).not.toMatch(RAW_MARKUP);
}

test.each([...groupBy(questions, ({ topicId }) => topicId)])(
  'every question of %s renders without raw markup',
  (_topicId, topicQuestions) => {
    for (const question of topicQuestions) {
      expectCleanText(
        question.id,
        <View>
          <QuestionView question={question} />
          <Explanation question={question} />
        </View>,
      );
    }
  },
);

test.each(readPackFile('lessons'))(
  'every step of $id renders without raw markup',
  ({ id, steps }) => {
    for (const step of steps) {
      const question = step.question ?? questionsById.get(step.questionId);
      expect(step.kind === 'check').toBe(Boolean(question));
      expectCleanText(
        id,
        <LessonStep
          step={{ ...step, question }}
          mediaUri={step.mediaId && `file:///${step.mediaId}`}
          VideoPlayer="VideoPlayer"
        />,
      );
      if (step.mediaId) expectCleanText(id, <LessonStep step={step} />);
    }
  },
);
