import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { SPECIALITIES } from '@ascentile/rules/tutors';
import { formatCount, joinDetails } from '../../../utils/format.js';

const KIND_PURPOSES = {
  strategy: 'to plan what to study, your pacing and test day',
  academic: 'to work through a hard topic, question by question',
};

export const describeKind = (kind) =>
  `${SESSION_KINDS[kind].minutes} minutes ${KIND_PURPOSES[kind]}.`;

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
