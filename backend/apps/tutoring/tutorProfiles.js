/**
 * Returns a tutor's row, which is created on first use. Inside `transaction` it stays locked, which
 * serializes the bookings of that tutor and the edits to their hours.
 */
export async function loadTutorProfile({ models: { TutorProfile } }, userId, transaction) {
  await TutorProfile.bulkCreate([{ userId }], { ignoreDuplicates: true, transaction });
  return TutorProfile.findByPk(userId, { transaction, lock: Boolean(transaction) });
}
