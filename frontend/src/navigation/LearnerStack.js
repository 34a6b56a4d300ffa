import { useStore } from 'zustand';
import { useAccount, useIdentity } from '../hooks/useAccount.js';
import { GoalScreen } from '../screens/learner/onboarding/GoalScreen.js';
import { RestoreScreen } from '../screens/learner/onboarding/RestoreScreen.js';
import { listRoutes } from './routes/index.js';
import { ScreenStack } from './ScreenStack.js';

const ROUTES_BY_STAGE = {
  goal: [{ name: 'Goal', component: GoalScreen }],
  restoring: [{ name: 'Restore', component: RestoreScreen }],
  diagnostic: listRoutes('learner').filter(({ name }) => name !== 'Today'),
  done: listRoutes('learner'),
};

export function LearnerStack() {
  const { profile } = useIdentity();
  const stage = useStore(useAccount().onboarding.store, (state) => state.stage);
  return <ScreenStack routes={ROUTES_BY_STAGE[profile.targetScore === null ? 'goal' : stage]} />;
}
