// Converts the fields of a source step into course markup.
import { convertToPlainText } from '@ascentile/rules/markup';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';

export const FIGURE_ID = 'figure';

const joinParagraphs = (paragraphs) => paragraphs.filter(Boolean).join('\n\n');

/** Counts words and numbers. Operators and punctuation do not count. */
export function countWords(markup) {
  return convertToPlainText(markup)
    .split(' ')
    .filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

const formatChoice = (choices, letter) =>
  `**(${letter})** ${choices[CHOICE_LETTERS.indexOf(letter)]}`;

export const formatAnswer = ({ choices, answer }) =>
  choices ? formatChoice(choices, answer) : answer;

export function formatStem({ figure, problem }) {
  return joinParagraphs([figure && `![${figure.alt}](${FIGURE_ID})`, problem]);
}

export function formatProblem(step) {
  const { choices = [] } = step;
  const choiceLines = choices.map((_, index) => formatChoice(choices, CHOICE_LETTERS[index]));
  return joinParagraphs([formatStem(step), ...choiceLines]);
}

export function formatExample(step) {
  return joinParagraphs([
    formatProblem(step),
    '**Working**',
    ...step.working,
    `**Answer:** ${formatAnswer(step)}`,
    step.takeaway,
  ]);
}

export function formatTranscript(step) {
  const working = step.scenes.flatMap(({ choice, caption, line }) => [
    choice ? `**(${choice})** ${caption}` : caption,
    line,
  ]);
  return formatExample({ ...step, working });
}
