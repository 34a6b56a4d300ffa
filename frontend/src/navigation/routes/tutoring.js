import { CallScreen } from '../../screens/common/call/CallScreen.js';
import { LearnerSessionScreen } from '../../screens/learner/tutors/LearnerSessionScreen.js';
import { MySessionsScreen } from '../../screens/learner/tutors/MySessionsScreen.js';
import { RescheduleScreen } from '../../screens/learner/tutors/RescheduleScreen.js';
import { TutorDetailsScreen } from '../../screens/learner/tutors/TutorDetailsScreen.js';
import { TutorsScreen } from '../../screens/learner/tutors/TutorsScreen.js';
import { AvailabilityScreen } from '../../screens/tutor/availability/AvailabilityScreen.js';
import { TutorProfileScreen } from '../../screens/tutor/profile/TutorProfileScreen.js';
import { AgendaScreen } from '../../screens/tutor/sessions/AgendaScreen.js';
import { FollowUpScreen } from '../../screens/tutor/sessions/FollowUpScreen.js';
import { TutorSessionScreen } from '../../screens/tutor/sessions/TutorSessionScreen.js';
import { TutorTodayScreen } from '../../screens/tutor/today/TutorTodayScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const tutoringRoutes = {
  learner: [
    { name: 'Tutors', component: TutorsScreen, options: TAB_OPTIONS },
    { name: 'TutorDetails', component: TutorDetailsScreen },
    { name: 'Sessions', component: MySessionsScreen },
    { name: 'Session', component: LearnerSessionScreen },
    { name: 'Reschedule', component: RescheduleScreen },
  ],
  tutor: [
    { name: 'Today', component: TutorTodayScreen, options: TAB_OPTIONS },
    { name: 'Availability', component: AvailabilityScreen, options: TAB_OPTIONS },
    { name: 'Sessions', component: AgendaScreen },
    { name: 'Session', component: TutorSessionScreen },
    { name: 'FollowUp', component: FollowUpScreen },
    { name: 'TutorProfile', component: TutorProfileScreen },
  ],
  // An accidental swipe must not end a call.
  common: [{ name: 'Call', component: CallScreen, options: { gestureEnabled: false } }],
};
