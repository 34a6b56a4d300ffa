import { sortBy } from './collections.js';
import { QUESTION_TYPES } from './questionTypes.js';
import { findLengthError } from './text.js';

export const SPECIALITIES = { ...QUESTION_TYPES, AWA: { section: 'verbal', name: 'Essays' } };
export const MAX_YEARS_TEACHING = 60;

const MAX_CREDENTIALS_LENGTH = 120;
const MAX_BIO_LENGTH = 1000;

export const findCredentialsError = (credentials) =>
  findLengthError(credentials, MAX_CREDENTIALS_LENGTH);

export const findBioError = (bio) => findLengthError(bio, MAX_BIO_LENGTH);

/**
 * Orders `tutors` by the weakest of `weakTopics` (weakest first) that each teaches, then by rating.
 * Adds `weakTopicName`, which is null for a tutor who teaches none of them.
 */
export function rankTutors(tutors, weakTopics) {
  function getWeakTopicIndex({ specialities }) {
    const index = weakTopics.findIndex(({ type }) => specialities.includes(type));
    return index === -1 ? weakTopics.length : index;
  }
  const ranked = sortBy(
    tutors,
    getWeakTopicIndex,
    ({ rating }) => -(rating ?? 0),
    ({ displayName }) => displayName,
  );
  return ranked.map((tutor) => ({
    ...tutor,
    weakTopicName: weakTopics[getWeakTopicIndex(tutor)]?.name ?? null,
  }));
}
