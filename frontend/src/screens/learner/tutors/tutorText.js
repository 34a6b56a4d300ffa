import { SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { SPECIALITIES } from '@ascentile/rules/tutors';
import { formatCount, joinDetails } from '../../../utils/format.js';

export const KIND_DESCRIPTIONS = {
  strategy: 'Plan your way to your target: what to study, pacing and test day.',
  academic: 'Work through a hard topic with a tutor, question by question.',
};

/** Gives, for example, "Quant · 8 years teaching". */
export function describeExperience({ specialities, yearsTeaching }) {
  const sections = new Set(specialities.map((key) => SECTION_NAMES[SPECIALITIES[key].section]));
  return joinDetails(
    [...sections].sort().join(', '),
    yearsTeaching > 0 && `${formatCount(yearsTeaching, 'year')} teaching`,
  );
}

export const formatSpecialities = ({ specialities }) =>
  specialities.map((key) => SPECIALITIES[key].name).join(', ');
