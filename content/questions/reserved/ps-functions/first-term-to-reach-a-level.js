export default {
  difficulty: 0.7,
  variants: [
    { up: 7, down: 4, target: 61 },
    { up: 9, down: 6, target: 75 },
    { up: 8, down: 6, target: 50 },
  ],
  build({ up, down, target }) {
    const net = up - down;
    const rounds = (target - up) / net;
    return {
      stem: `The sequence 0, ${up}, ${net}, ${net + up}, ${2 * net}, … is formed by alternately adding ${up} and subtracting ${down}. If the nth term is the first term that is at least ${target}, what is the value of n?`,
      answer: 2 * rounds + 2,
      solution: `The level is first reached just after an addition, so follow the peaks. The first peak is term 2, equal to ${up}, and each later peak is ${net} higher and two terms on. Reaching ${target} takes ${rounds} more peaks, so n = 2 + ${2 * rounds} = ${2 * rounds + 2}.`,
      distractors: [
        [2 * rounds + 1, 'counts the operations rather than the terms.'],
        [2 * Math.ceil(target / net) + 1, 'waits until a low point reaches the level.'],
        [rounds + 1, 'counts only the peaks.'],
        [Math.ceil(target / net), `has the sequence gain ${net} with every term.`],
        [2 * rounds + 4, `waits for a term greater than ${target}.`],
      ],
    };
  },
  verify({ up, down, target }) {
    const terms = [0];
    while (terms.at(-1) < target) terms.push(terms.at(-1) + (terms.length % 2 ? up : -down));
    return terms.length;
  },
};
