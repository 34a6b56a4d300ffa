import { listPermutations, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [{ members: 7 }, { members: 8 }, { members: 6 }, { members: 10 }, { members: 9 }],
  build({ members }) {
    const answer = members * (members - 1) * (members - 2);
    return {
      stem: `A garden society will fill the offices of president, secretary, and treasurer from among its ${members} members. If no member may hold more than one office, in how many different ways can the offices be filled?`,
      answer,
      solution: `The offices differ, so order matters. There are ${members} choices for president, then ${members - 1} for secretary, then ${members - 2} for treasurer. Multiply the stages: ${members} × ${members - 1} × ${members - 2} = ${answer}.`,
      distractors: [
        [answer / 6, 'chooses three people without assigning them to offices.'],
        [3 * members - 3, 'adds the choices at each stage instead of multiplying.'],
        [members * (members - 1), 'fills only two of the offices.'],
        [3 * members, 'multiplies the number of members by the number of offices.'],
        [members ** 3, 'lets one member hold several offices.'],
      ],
    };
  },
  verify: ({ members }) => listPermutations(range(1, members), 3).length,
};
