export default {
  difficulty: 0.3,
  intro:
    'On Monday a launch traveled 36 kilometers down a river in 2 hours. After heavy rain, the current on Tuesday was twice as fast as on Monday, and the launch took 3 hours to travel the same 36 kilometers upstream. The launch’s speed in still water was the same on both days, and each day’s current was constant.',
  stem: 'Select the launch’s speed in still water and the speed of Monday’s current, both in kilometers per hour.',
  options: ['2', '3', '4', '14', '15', '16'],
  solution:
    'The launch made 18 kilometers per hour with one current behind it and 12 against two. The difference of 6 is therefore three times Monday’s current.',
  parts: [
    {
      text: 'Launch',
      answer: '16',
      reason:
        'It is 18 − 2. Averaging 18 and 12 to get 15 works only when the current is the same both ways.',
    },
    { text: 'Current', answer: '2', reason: 'It is 6/3. Tuesday’s current was 4.' },
  ],
  holds: (launch, current) => 2 * (launch + current) === 36 && 3 * (launch - 2 * current) === 36,
};
