/** Returns a learner's attempts that match `where`, newest first. */
export function listAttempts({ models }, userId, { where, limit, transaction } = {}) {
  return models.Attempt.findAll({
    where: { ...where, userId },
    order: [['answeredAt', 'DESC']],
    limit,
    raw: true,
    transaction,
  });
}
