import { readFileSync } from 'node:fs';
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Explanation } from '../../frontend/src/components/content/Explanation.js';
import { LessonStep } from '../../frontend/src/components/content/LessonStep.js';
import { QuestionView } from '../../frontend/src/components/content/QuestionView.js';

// Jest resolves a module on every read of a React Native export, and its mocks record every call.
// Over the whole course that takes minutes, so the exports in most use are plain values here.
jest.mock('react-native', () => {
  const actual = jest.requireActual('react-native');
  const plainExports = {
    Platform: actual.Platform,
    processColor: actual.processColor,
    StyleSheet: actual.StyleSheet,
    Pressable: 'Pressable',
    Text: 'Text',
    View: 'View',
    useColorScheme: () => 'light',
    useWindowDimensions: () => ({ width: 390, height: 844, fontScale: 1 }),
  };
  return Object.setPrototypeOf(plainExports, actual);
});

// React's development build captures a stack trace for every element.
Error.stackTraceLimit = 0;

const RAW_MARKUP = /\*\*|<\/?u>|\\[a-z()]|!\[|\|\s*-{3}|\^|\[object|\bNaN\b|['"]/;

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

/** Renders each `{ id, element }` in one tree, since an update costs far less than a mount. */
function expectCleanText(items) {
  const view = render(<View />);
  for (const { id, element } of items) {
    view.rerender(element);
    expect(`${id}: ${collectText(view.toJSON())}`).not.toMatch(RAW_MARKUP);
  }
}

function createQuestionItem(question) {
  const element = (
    <View>
      <QuestionView question={question} />
      <Explanation question={question} />
    </View>
  );
  return { id: question.id, element };
}

/** A step with media is shown both with it and without it. */
function createStepItem(step, index) {
  const question = step.question ?? questionsById.get(step.questionId);
  expect(step.kind === 'check').toBe(Boolean(question));
  const element = (
    <View>
      <LessonStep step={{ ...step, question }} />
      {step.mediaId && (
        <LessonStep step={step} mediaUri={`file:///${step.mediaId}`} VideoPlayer="VideoPlayer" />
      )}
    </View>
  );
  return { id: `step ${index + 1}`, element };
}

test.each([...groupBy(questions, ({ topicId }) => topicId)])(
  'every question of %s renders without raw markup',
  (_topicId, topicQuestions) => expectCleanText(topicQuestions.map(createQuestionItem)),
);

test.each(readPackFile('lessons'))('every step of $id renders without raw markup', ({ steps }) =>
  expectCleanText(steps.map(createStepItem)),
);
