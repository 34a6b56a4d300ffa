import { expect } from '@playwright/test';

/** Picks the choice with `letter` and confirms it. */
export async function answerQuestion(device, letter = 'B') {
  await device.tap(new RegExp(`^${letter}: `), 'radio');
  await device.tap('Confirm');
  await device.expectText(/The answer is [A-E]/);
}

/** Answers up to `limit` questions of the open set, and returns how many it answered. */
export async function answerQuestions(device, limit = Infinity) {
  const advanceButton = device.getByRole('button', /^(Next|See results)$/);
  for (let answeredCount = 1; ; answeredCount++) {
    await answerQuestion(device);
    const isLast = (await advanceButton.textContent()) === 'See results';
    await advanceButton.click();
    await expect(advanceButton).toBeHidden();
    if (isLast || answeredCount === limit) return answeredCount;
  }
}

/** Marks every lesson as finished, so that the learner's plan holds only sets. */
export async function completeAllLessons(learner) {
  const { lessons } = (await learner.get('/topics')).body;
  const updatedAt = new Date().toISOString();
  await learner.post('/sync', {
    progress: lessons.map(({ id }) => ({ lessonId: id, stepIndex: 1, completed: true, updatedAt })),
  });
}

/** Signs in as a `learner` who has no history, and puts the diagnostic off. */
export async function openToday(device, learner) {
  await device.signIn(learner.email);
  await device.tap('Do it later');
  await expect(device.getByRole('heading', 'Today')).toBeVisible();
}
