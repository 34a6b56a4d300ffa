import { formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { length: 1000, firstLead: 100, secondLead: 150 },
    { length: 400, firstLead: 40, secondLead: 50 },
    { length: 800, firstLead: 160, secondLead: 100 },
    { length: 500, firstLead: 50, secondLead: 100 },
    { length: 600, firstLead: 120, secondLead: 150 },
  ],
  build({ length, firstLead, secondLead }) {
    const answer = firstLead + secondLead - (firstLead * secondLead) / length;
    return {
      stem: `Over a ${formatNumber(length)}-meter course, rower P finishes ${firstLead} meters ahead of rower Q, and rower Q finishes ${secondLead} meters ahead of rower R. If each always rows at his own constant speed, by how many meters does P finish ahead of R over this course?`,
      answer,
      solution: `R covers ${formatFraction(1 - secondLead / length)} of whatever distance Q covers. When P finishes, Q has rowed ${length - firstLead} meters, so R has rowed ${formatFraction(1 - secondLead / length)} × ${length - firstLead} = ${length - answer}. That leaves R ${answer} meters behind.`,
      distractors: [
        [
          firstLead + secondLead,
          `adds the leads, but Q has not gained the full ${secondLead} meters when P finishes.`,
        ],
        [answer - firstLead, 'is the gap between Q and R when P finishes.'],
        [
          firstLead + secondLead + (firstLead * secondLead) / length,
          'compounds the two leads as increases instead of decreases.',
        ],
        [length - answer, 'is the distance that R has rowed when P finishes.'],
      ],
    };
  },
  verify({ length, firstLead, secondLead }) {
    const qTime = length / (length - firstLead);
    const rSpeed = (length - secondLead) / qTime;
    return length - rSpeed;
  },
};
