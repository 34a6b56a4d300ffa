export default {
  difficulty: -0.7,
  intro:
    'A pottery studio charges each member a fixed monthly fee plus a fixed amount for each class attended. One member paid $78 for a month in which she attended 6 classes and $110 for a month in which she attended 10.',
  stem: 'Select the monthly fee and the charge per class.',
  options: ['$8', '$11', '$13', '$24', '$30', '$32'],
  solution:
    'The monthly fee is in both bills, so the difference of $32 pays for the 4 extra classes alone.',
  parts: [
    {
      text: 'Monthly fee',
      answer: '$30',
      reason: 'Six classes at $8 cost $48, which leaves $30 of the $78.',
    },
    {
      text: 'Per class',
      answer: '$8',
      reason:
        'It is $32/4. Dividing a whole bill by its classes gives $13 or $11, which wrongly includes the fee.',
    },
  ],
  holds: (fee, perClass) => fee + 6 * perClass === 78 && fee + 10 * perClass === 110,
};
