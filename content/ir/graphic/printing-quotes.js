const getCharge = ([at100, at200], count) => at100 + ((at200 - at100) * (count - 100)) / 100;

export default {
  difficulty: 0.2,
  intro:
    'Each of two print shops charges a fixed setup fee plus a constant amount per brochure. The graph shows each shop’s total charge for orders of five sizes.',
  chart: {
    type: 'line',
    xLabel: 'Brochures ordered',
    yLabel: 'Total charge ($)',
    yTicks: [50, 100, 150, 200, 250, 300, 350, 400],
    categories: ['100', '200', '300', '400', '500'],
    series: [
      { name: 'Inkwell', values: [150, 200, 250, 300, 350] },
      { name: 'Presto', values: [100, 175, 250, 325, 400] },
    ],
  },
  solution: 'Each further 100 brochures adds $50 at Inkwell and $75 at Presto.',
  parts: [
    {
      text: 'Inkwell’s setup fee is ___.',
      options: ['$25', '$50', '$100', '$150'],
      answer: '$100',
      reason: 'The graph starts at 100 brochures, not at zero. Step back once more: $150 − $50.',
      compute: ([inkwell]) => getCharge(inkwell, 0),
    },
    {
      text: 'For an order of 900 brochures, Presto would charge ___ more than Inkwell.',
      options: ['$50', '$90', '$100', '$150', '$225'],
      answer: '$150',
      reason:
        'The charges are equal at 300, and the gap then grows by $25 per hundred, six times. Ignoring the setup fees gives $225, and scaling up the gap at 500 gives $90.',
      compute: ([inkwell, presto]) => getCharge(presto, 900) - getCharge(inkwell, 900),
    },
  ],
};
