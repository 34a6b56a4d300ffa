import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { turnout: 75, winner: 60, margin: 360 },
    { turnout: 80, winner: 55, margin: 240 },
    { turnout: 60, winner: 65, margin: 540 },
    { turnout: 40, winner: 58, margin: 320 },
    { turnout: 70, winner: 54, margin: 280 },
  ],
  build({ turnout, winner, margin }) {
    const lead = 2 * winner - 100;
    const votes = (100 * margin) / lead;
    const answer = (100 * votes) / turnout;
    return {
      stem: `In a union's vote on a contract, ${turnout} percent of the members voted, and each of them voted either for or against it. The contract received ${winner} percent of the votes and passed by a margin of ${margin} votes. How many members does the union have?`,
      answer,
      solution: `The vote was ${winner}% to ${100 - winner}%, so the margin is ${lead}% of the votes cast. That makes ${formatNumber(votes)} votes. These came from ${turnout}% of the members, so there are ${formatNumber(answer)} members.`,
      distractors: [
        [votes, 'is the number of members who voted.'],
        [
          2 * answer,
          `takes the margin to be the ${winner - 50} points above half instead of the ${lead} points between the sides.`,
        ],
        [
          (votes * (200 - turnout)) / 100,
          `adds ${100 - turnout}% of the voters instead of dividing by ${turnout / 100}.`,
        ],
        [(votes * turnout) / 100, 'multiplies by the turnout instead of dividing.'],
        [(votes * winner) / 100, 'is the number of votes for the contract.'],
      ],
    };
  },
  verify: ({ turnout, winner, margin }) =>
    findRoot(
      (members) => {
        const votes = (members * turnout) / 100;
        const inFavor = (votes * winner) / 100;
        return inFavor - (votes - inFavor) - margin;
      },
      0,
      1e6,
    ),
};
