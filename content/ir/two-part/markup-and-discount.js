export default {
  difficulty: 0.5,
  intro:
    'A dealer set the list price of a rug at *m* percent above its cost. She later sold the rug at *d* percent below the list price, and her profit was exactly 12 percent of the cost.',
  stem: 'Select values of *m* and *d* that are jointly consistent with this information.',
  options: ['8', '10', '20', '25', '32', '40'],
  solution:
    'One equation has two unknowns, so test the options. The two factors must multiply to 1.12: divide 1.12 by each discount factor and look for a listed markup.',
  parts: [
    {
      text: 'm',
      answer: '40',
      reason:
        'Only 1.12/0.8 = 1.4 gives a listed value. A markup of 25 with a discount of 10 comes close but yields 12.5%.',
    },
    {
      text: 'd',
      answer: '20',
      reason:
        'Pairs that differ by 12, such as 32 and 20, treat the discount as a percent of the cost, when it is a percent of the higher list price.',
    },
  ],
  holds: (markup, discount) => (100 + markup) * (100 - discount) === 11200,
};
