// How essays are scored, in the words that tutors and learners both see.

export const CRITERIA = [
  { name: 'Analysis', description: 'Finds the flaws that matter most, and explains why.' },
  {
    name: 'Organisation',
    description: 'One point a paragraph, in an order that is easy to follow.',
  },
  { name: 'Support', description: 'Backs each point with an example, an alternative or a test.' },
  { name: 'Control of language', description: 'Precise words and varied sentences.' },
  { name: 'Conventions', description: 'Grammar, spelling and punctuation that do not distract.' },
];

/** Indexed by whole score. */
export const SCORE_BANDS = [
  { name: 'Off topic', description: 'Does not address the argument, or only copies it.' },
  { name: 'Very weak', description: 'Shows little grasp of the argument and is hard to follow.' },
  { name: 'Weak', description: 'Gives opinions on the subject in place of a critique.' },
  {
    name: 'Developing',
    description: 'Makes some fair points, but misses or barely supports the main ones.',
  },
  { name: 'Competent', description: 'Finds the main flaws and explains them clearly enough.' },
  { name: 'Strong', description: 'A well-ordered, well-supported critique with only minor slips.' },
  {
    name: 'Excellent',
    description: 'A searching critique, fully supported and precisely written.',
  },
];

export const getScoreBand = (score) => SCORE_BANDS[Math.floor(score)];

export const formatEssayScore = (score) => score.toFixed(1);
