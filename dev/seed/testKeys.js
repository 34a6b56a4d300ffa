async function listParts(models, questionId) {
  const reasoningItem = await models.ReasoningItem.findByPk(questionId, { raw: true });
  return reasoningItem?.parts ?? [await models.Question.findByPk(questionId, { raw: true })];
}

/** Reads the key of a test's open question from the database, since the API never sends it. */
export async function readOpenKey(models, testId, sectionId) {
  const { questionId, difficulty } = await models.TestItem.findOne({
    where: { testId, sectionId, answeredAt: null },
    raw: true,
  });
  const rightResponses = (await listParts(models, questionId)).map(
    ({ correctIndex }) => correctIndex,
  );
  return {
    questionId,
    difficulty,
    rightResponses,
    wrongResponses: rightResponses.map((index) => (index === 0 ? 1 : 0)),
  };
}
