export default {
  difficulty: 0.5,
  variants: [
    { slope: 2, shift: 1, x: 4, weight: 3 },
    { slope: 3, shift: 2, x: 3, weight: 4 },
    { slope: 2, shift: 5, x: 3, weight: 2 },
    { slope: 4, shift: 3, x: 2, weight: 5 },
    { slope: 3, shift: 1, x: 4, weight: 2 },
  ],
  build({ slope, shift, x, weight }) {
    const input = slope * x + shift;
    const evaluateRule = (value) => value ** 2 + weight * value;
    return {
      stem: `The function h has the property that h(${slope}x + ${shift}) = x² + ${weight}x for every number x. What is the value of h(${input})?`,
      answer: evaluateRule(x),
      solution: `The number ${input} is the whole input, not x. Solve ${slope}x + ${shift} = ${input} to get x = ${x}, and put that value into the right side: ${x ** 2} + ${weight * x} = ${evaluateRule(x)}.`,
      distractors: [
        [evaluateRule(input), `substitutes ${input} for x on the right side.`],
        [
          evaluateRule(input - shift),
          `subtracts ${shift} from the input but does not divide by ${slope}.`,
        ],
        [
          slope * evaluateRule(x) + shift,
          `finds the right value and then applies ${slope}x + ${shift} to it.`,
        ],
        [x ** 2 + weight * input, `uses ${x} in the first term but ${input} in the second.`],
        [x, 'stops at the value of x.'],
      ],
    };
  },
  verify({ slope, shift, x, weight }) {
    const evaluateH = (t) => ((t - shift) * (t - shift + weight * slope)) / slope ** 2;
    return evaluateH(slope * x + shift);
  },
};
