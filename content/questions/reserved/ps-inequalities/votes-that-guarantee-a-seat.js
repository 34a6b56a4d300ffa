import { formatCount, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { voters: 600, candidates: 6, seats: 3 },
    { voters: 840, candidates: 7, seats: 4 },
    { voters: 360, candidates: 5, seats: 2 },
  ],
  build({ voters, candidates, seats }) {
    const tie = voters / (seats + 1);
    return {
      stem: `Each of the ${voters} members of a cooperative will vote for exactly one of ${candidates} candidates, and the ${seats} candidates with the most votes will join the board. What is the least number of votes that guarantees a candidate a place without a tiebreak, however the other votes are cast?`,
      answer: tie + 1,
      solution: `A candidate with v votes is at risk only if ${seats} rivals can each get at least v, which requires ${seats + 1}v ≤ ${voters}. So the candidate is safe when v > ${tie}, that is, with ${tie + 1} votes.`,
      distractors: [
        [tie, `allows a tie among ${seats + 1} candidates for ${seats} places.`],
        [voters / seats, 'shares the votes among the winners only, which is more than is needed.'],
        [voters / candidates + 1, 'is enough only if the other votes are spread evenly.'],
        [
          voters / seats + 1,
          `guards against only ${formatCount(seats - 1, 'rival')}, which secures a higher place than is needed.`,
        ],
        [voters / 2 + 1, 'guarantees first place.'],
        [voters / candidates, 'is merely the average number of votes.'],
      ],
    };
  },
  verify: ({ voters, seats }) =>
    range(1, voters).find((votes) => Math.floor((voters - votes) / seats) < votes),
};
