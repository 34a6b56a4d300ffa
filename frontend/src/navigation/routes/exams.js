import { ExamScreen } from '../../screens/learner/exam/ExamScreen.js';
import { TestAnswerScreen } from '../../screens/learner/exam/review/TestAnswerScreen.js';
import { TestReviewScreen } from '../../screens/learner/exam/review/TestReviewScreen.js';
import { TestScreen } from '../../screens/learner/exam/taking/TestScreen.js';
import { TestIntroScreen } from '../../screens/learner/exam/TestIntroScreen.js';
import { TestListScreen } from '../../screens/learner/exam/TestListScreen.js';
import { TestResultScreen } from '../../screens/learner/exam/TestResultScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const examsRoutes = {
  learner: [
    { name: 'Exam', component: ExamScreen, options: TAB_OPTIONS },
    { name: 'TestIntro', component: TestIntroScreen },
    { name: 'Test', component: TestScreen, options: { gestureEnabled: false } },
    { name: 'TestList', component: TestListScreen },
    { name: 'TestResult', component: TestResultScreen },
    { name: 'TestReview', component: TestReviewScreen },
    { name: 'TestAnswer', component: TestAnswerScreen },
  ],
};
