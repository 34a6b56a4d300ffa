import { SubjectScreen } from '../../screens/common/thread/SubjectScreen.js';
import { ThreadScreen } from '../../screens/common/thread/ThreadScreen.js';
import { MessagesScreen } from '../../screens/learner/messages/MessagesScreen.js';
import { InboxScreen } from '../../screens/tutor/inbox/InboxScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const messagingRoutes = {
  learner: [{ name: 'Messages', component: MessagesScreen }],
  tutor: [{ name: 'Inbox', component: InboxScreen, options: TAB_OPTIONS }],
  common: [
    { name: 'Thread', component: ThreadScreen },
    { name: 'ThreadSubject', component: SubjectScreen },
  ],
};
