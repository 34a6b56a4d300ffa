import { useServerQuery } from './useQueries.js';

/** Queries the signed-in tutor's public profile. */
export const useTutorProfile = () =>
  useServerQuery(['tutorProfile'], async (api) => (await api.tutoring.getProfile()).tutor);
