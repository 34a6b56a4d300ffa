import { AccountScreen } from '../../screens/learner/account/AccountScreen.js';
import { EditGoalScreen } from '../../screens/learner/account/EditGoalScreen.js';
import { PaywallScreen } from '../../screens/learner/paywall/PaywallScreen.js';
import { TutorAccountScreen } from '../../screens/tutor/account/TutorAccountScreen.js';

export const accountRoutes = {
  learner: [
    { name: 'Account', component: AccountScreen },
    { name: 'EditGoal', component: EditGoalScreen },
    { name: 'Paywall', component: PaywallScreen },
  ],
  tutor: [{ name: 'Account', component: TutorAccountScreen }],
};
