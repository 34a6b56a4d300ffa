import { DiagnosticResultScreen } from '../../screens/learner/onboarding/DiagnosticResultScreen.js';
import { DiagnosticScreen } from '../../screens/learner/onboarding/DiagnosticScreen.js';
import { PracticeScreen } from '../../screens/learner/practice/PracticeScreen.js';
import { QuestionScreen } from '../../screens/learner/practice/QuestionScreen.js';
import { SummaryScreen } from '../../screens/learner/practice/SummaryScreen.js';
import { TodayScreen } from '../../screens/learner/today/TodayScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const studyRoutes = {
  learner: [
    { name: 'Today', component: TodayScreen, options: TAB_OPTIONS },
    { name: 'Diagnostic', component: DiagnosticScreen },
    { name: 'DiagnosticResult', component: DiagnosticResultScreen },
    { name: 'Practice', component: PracticeScreen },
    { name: 'Summary', component: SummaryScreen },
    { name: 'Question', component: QuestionScreen },
  ],
};
