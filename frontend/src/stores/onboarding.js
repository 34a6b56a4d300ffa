import { createStore } from 'zustand/vanilla';
import {
  inferOnboardingStage,
  readOnboardingStage,
  writeOnboardingStage,
} from '../offline/onboarding.js';

export async function createOnboarding({ database, queue, lifecycle }) {
  const initialStage = await database.read(readOnboardingStage);
  const store = createStore(() => ({ stage: initialStage }));

  async function setStage(stage) {
    await database.write((sql) => writeOnboardingStage(sql, stage));
    store.setState({ stage });
  }

  lifecycle.onCatchUp(async () => {
    const hasHistory = queue.store.getState().lastSyncedAt !== null;
    if (store.getState().stage === 'restoring' && hasHistory)
      await setStage(await database.read(inferOnboardingStage));
  });

  return { store, finish: () => setStage('done') };
}
