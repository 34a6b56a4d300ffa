// Ability within one test section, as a posterior over a grid, under a model that allows for guessing.
import { sum } from './collections.js';
import { getCorrectProbability, GUESS_PROBABILITY } from './estimate.js';

const ABILITY_GRID = Array.from({ length: 61 }, (_, index) => (index - 30) / 5);

const getPriorDensity = (ability) => Math.exp(-(ability ** 2) / 2);

function getLikelihood(ability, answers) {
  return answers.reduce((likelihood, { difficulty, correct }) => {
    const probability = getCorrectProbability(ability, difficulty);
    return likelihood * (correct ? probability : 1 - probability);
  }, 1);
}

/** Returns the posterior mean `ability` and its standard `deviation`, from a standard normal prior. */
export function estimateAbility(answers) {
  const weights = ABILITY_GRID.map(
    (point) => getPriorDensity(point) * getLikelihood(point, answers),
  );
  const getExpectation = (getValue) =>
    sum(ABILITY_GRID.map((point, index) => getValue(point) * weights[index])) / sum(weights);
  const ability = getExpectation((point) => point);
  return { ability, deviation: Math.sqrt(getExpectation((point) => (point - ability) ** 2)) };
}

/** The Fisher information that a question of `difficulty` gives about `ability`. */
export function getInformation(ability, difficulty) {
  const probability = getCorrectProbability(ability, difficulty);
  const knowingProbability = (probability - GUESS_PROBABILITY) / (1 - GUESS_PROBABILITY);
  return (knowingProbability ** 2 * (1 - probability)) / probability;
}
