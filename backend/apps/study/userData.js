export async function exportUserData({ models }, userId) {
  const listRows = (Model, ...order) => Model.findAll({ where: { userId }, order, raw: true });
  return {
    attempts: await listRows(models.Attempt, 'answeredAt'),
    mastery: await listRows(models.Mastery, 'topicId'),
    lessonProgress: await listRows(models.LessonProgress, 'lessonId'),
    flags: await listRows(models.Flag, 'questionId'),
    planTasks: await listRows(models.PlanTask, 'date', 'position'),
  };
}
