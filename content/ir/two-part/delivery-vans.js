export default {
  difficulty: -0.9,
  intro:
    'A wholesaler shipped 119 crates in 11 vans, each of which was either large or small. Each large van carried exactly 14 crates, and each small van carried exactly 9.',
  stem: 'Select the number of large vans and the number of small vans.',
  options: ['3', '4', '5', '6', '7', '8'],
  solution:
    'If all 11 vans were small, they would carry 99 crates. Each large van carries 5 more than a small one.',
  parts: [
    {
      text: 'Large vans',
      answer: '4',
      reason: 'The other 119 − 99 = 20 crates need 20/5 = 4 large vans.',
    },
    {
      text: 'Small vans',
      answer: '7',
      reason:
        'That leaves 11 − 4 = 7, and 56 + 63 = 119. The pairs 3 and 8, and 5 and 6, also make 11 vans but carry 114 and 124 crates.',
    },
  ],
  holds: (large, small) => large + small === 11 && 14 * large + 9 * small === 119,
};
