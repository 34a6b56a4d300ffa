import {
  factorial,
  formatCount,
  formatFraction,
  formatNumber,
  listCombinations,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { people: 8, size: 2 },
    { people: 6, size: 2 },
    { people: 9, size: 3 },
    { people: 8, size: 4 },
    { people: 10, size: 5 },
  ],
  build({ people, size }) {
    const teams = people / size;
    const all = factorial(people) / factorial(size) ** teams / factorial(teams);
    const together = (all * (size - 1)) / (people - 1);
    return {
      stem: `An instructor will divide ${people} trainees into ${teams} groups of ${size}. The groups have no names or order. If two of the trainees are siblings and must be in different groups, how many different divisions are possible?`,
      answer: all - together,
      solution: `Filling named groups gives ${formatNumber(all * factorial(teams))} divisions; dividing by the ${teams}! orders of the groups leaves ${all}. One sibling has ${formatCount(size - 1, 'partner')} among the other ${people - 1} trainees, so the siblings are together in ${formatFraction((size - 1) / (people - 1))} of the divisions, or ${together}. That leaves ${all - together}.`,
      distractors: [
        [
          (all - together) * factorial(teams),
          `treats the groups as named, so each division is counted ${factorial(teams)} times.`,
        ],
        [all, 'ignores the rule about the siblings.'],
        [all * factorial(teams), 'treats the groups as named and ignores the siblings.'],
        [all - 1, `removes just one division, although the siblings are together in ${together}.`],
      ],
    };
  },
  verify({ people, size }) {
    const countDivisions = ([first, ...rest]) => {
      if (rest.length === 0) return 1;
      const partnerSets = listCombinations(rest, size - 1).filter(
        (partners) => !(first === 1 && partners.includes(2)),
      );
      return sum(
        partnerSets.map((partners) =>
          countDivisions(rest.filter((person) => !partners.includes(person))),
        ),
      );
    };
    return countDivisions(range(1, people));
  },
};
