import { expect } from '@playwright/test';
import { LEARNERS, seedLearner } from '../../../dev/seed/learners.js';

/** Seeds the sample learner with `email`, signs in as them and waits for Today. */
export async function openSampleLearner(device, server, email) {
  await seedLearner(
    server.context,
    LEARNERS.find((learner) => learner.email === email),
  );
  await device.signIn(email);
  await expect(device.getByRole('heading', 'Today')).toBeVisible();
}
