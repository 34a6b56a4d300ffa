import { MasteryScreen } from '../../screens/learner/progress/MasteryScreen.js';
import { ProgressScreen } from '../../screens/learner/progress/ProgressScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const progressRoutes = {
  learner: [
    { name: 'Progress', component: ProgressScreen, options: TAB_OPTIONS },
    { name: 'Mastery', component: MasteryScreen },
  ],
};
