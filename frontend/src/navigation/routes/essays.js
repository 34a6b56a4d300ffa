import { EssayPromptsScreen } from '../../screens/learner/essays/EssayPromptsScreen.js';
import { EssayScreen } from '../../screens/learner/essays/EssayScreen.js';
import { EssaysScreen } from '../../screens/learner/essays/EssaysScreen.js';
import { WriteEssayScreen } from '../../screens/learner/essays/WriteEssayScreen.js';
import { GradeEssayScreen } from '../../screens/tutor/grading/GradeEssayScreen.js';
import { GradingScreen } from '../../screens/tutor/grading/GradingScreen.js';
import { TAB_OPTIONS } from '../ScreenStack.js';

export const essaysRoutes = {
  learner: [
    { name: 'Essays', component: EssaysScreen },
    { name: 'EssayPrompts', component: EssayPromptsScreen },
    { name: 'WriteEssay', component: WriteEssayScreen },
    { name: 'Essay', component: EssayScreen },
  ],
  tutor: [
    { name: 'Grading', component: GradingScreen, options: TAB_OPTIONS },
    { name: 'GradeEssay', component: GradeEssayScreen },
  ],
};
