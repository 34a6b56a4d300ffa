import { AccountScreen } from '../../screens/common/AccountScreen.js';
import { PaywallScreen } from '../../screens/learner/PaywallScreen.js';

export const accountRoutes = {
  common: [{ name: 'Account', component: AccountScreen }],
  learner: [{ name: 'Paywall', component: PaywallScreen }],
};
