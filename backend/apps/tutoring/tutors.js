// Tutors as learners see them.
import { listGoalTopics } from '@ascentile/rules/goal';
import { rankMasteries } from '@ascentile/rules/projection';
import { rankTutors } from '@ascentile/rules/tutors';
import { selectRows } from '../../server/database.js';
import { getProfile, updateUser } from '../accounts/service.js';
import { listTopicMasteries } from '../study/service.js';
import { regenerateSlots } from './availability.js';
import { listOpenSlots } from './slots.js';
import { loadTutorProfile } from './tutorProfiles.js';

const SELECT_TUTORS = `
  SELECT id, display_name AS "displayName", timezone, credentials, bio, specialities,
    years_teaching AS "yearsTeaching", ratings.*
  FROM tutor_profiles JOIN users ON id = user_id, LATERAL (
    SELECT round(avg(rating), 1)::float AS rating, count(*)::integer AS "ratingCount"
    FROM bookings WHERE tutor_id = user_id AND rating IS NOT NULL
  ) ratings
  WHERE user_id = ANY($tutorIds)`;

const listTutors = ({ database }, tutorIds) => selectRows(database, SELECT_TUTORS, { tutorIds });

async function listWeakestTopics(context, userId) {
  const profile = await getProfile(context, userId);
  if (!profile) return [];
  return rankMasteries(listGoalTopics(await listTopicMasteries(context, userId), profile)).weakest;
}

/** Returns the open `slots`, and their `tutors` in the order that suits `user`. */
export async function getTutorDirectory(context, user) {
  const slots = await listOpenSlots(context);
  const tutors = await listTutors(context, [...new Set(slots.map(({ tutorId }) => tutorId))]);
  return {
    tutors: rankTutors(tutors, await listWeakestTopics(context, user.id)),
    slots,
    hasVideo: Boolean(context.videoCall),
  };
}

export async function getTutorProfile(context, user) {
  const { userId } = await loadTutorProfile(context, user.id);
  const [tutor] = await listTutors(context, [userId]);
  return tutor;
}

export async function saveTutorProfile(context, user, { displayName, timezone, ...fields }) {
  const profile = await loadTutorProfile(context, user.id);
  await profile.update(fields);
  await updateUser(context, user, { displayName, timezone });
  if (timezone !== user.timezone) await regenerateSlots(context, { id: user.id, timezone });
  return getTutorProfile(context, user);
}
