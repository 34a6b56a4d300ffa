// Measures how well a guesser scores from a question's surface alone. Chance is 20%.
import { groupBy, mean } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';

const CHANCE = 1 / CHOICE_LETTERS.length;
const ALLOWED_DEVIATION = 0.06;
const LENGTH_RANK_NAMES = [
  'longest',
  'second longest',
  'middle length',
  'second shortest',
  'shortest',
];

/** The credit for picking the choice at length `rank`, shared equally among ties. */
function scoreLengthRank({ choices, correctIndex }, rank) {
  const lengths = choices.map((choice) => choice.length);
  const pickedLength = lengths.toSorted((a, b) => b - a)[rank];
  if (lengths[correctIndex] !== pickedLength) return 0;
  return 1 / lengths.filter((length) => length === pickedLength).length;
}

/** Returns `[strategy name, score]` pairs for `questions`, which share one type. */
export function measureGiveaways(questions) {
  const letterScores = CHOICE_LETTERS.map((letter, index) => [
    letter,
    mean(questions.map(({ correctIndex }) => Number(correctIndex === index))),
  ]);
  // Data Sufficiency choices never change, so their length says no more than their letter.
  if (questions[0].type === 'DS') return letterScores;
  const lengthScores = LENGTH_RANK_NAMES.map((name, rank) => [
    name,
    mean(questions.map((question) => scoreLengthRank(question, rank))),
  ]);
  return [...letterScores, ...lengthScores];
}

/** Returns a fault for each strategy that is further from chance than sampling explains. */
export function findGiveaways(questions) {
  return [...groupBy(questions, ({ type }) => type)].flatMap(([type, group]) => {
    const standardError = Math.sqrt((CHANCE * (1 - CHANCE)) / group.length);
    return measureGiveaways(group)
      .filter(([, score]) => Math.abs(score - CHANCE) > ALLOWED_DEVIATION + 2 * standardError)
      .map(
        ([name, score]) => `${type}: always picking "${name}" scores ${Math.round(100 * score)}%`,
      );
  });
}
