import { LearnScreen } from '../../screens/learner/learn/LearnScreen.js';
import { LessonScreen } from '../../screens/learner/learn/lesson/LessonScreen.js';
import { MistakesScreen } from '../../screens/learner/learn/MistakesScreen.js';
import { StorageScreen } from '../../screens/learner/learn/StorageScreen.js';
import { TopicScreen } from '../../screens/learner/learn/TopicScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const learningRoutes = {
  learner: [
    { name: 'Learn', component: LearnScreen, options: TAB_OPTIONS },
    { name: 'Topic', component: TopicScreen },
    { name: 'Lesson', component: LessonScreen },
    { name: 'Mistakes', component: MistakesScreen },
    { name: 'Storage', component: StorageScreen },
  ],
};
