import { TutorTodayScreen } from '../../screens/tutor/today/TutorTodayScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const tutoringRoutes = {
  tutor: [{ name: 'Today', component: TutorTodayScreen, options: TAB_OPTIONS }],
};
