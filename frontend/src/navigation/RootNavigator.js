import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useColors } from '../styles/theme.js';
import { AuthStack } from './AuthStack.js';
import { LearnerStack } from './LearnerStack.js';
import { TutorStack } from './TutorStack.js';
import { useNoticeTaps } from './useNoticeTaps.js';

const STACKS = { learner: LearnerStack, tutor: TutorStack };
const DOCUMENT_TITLE = { formatter: () => 'Ascentile' };

/** Shows the stack for `role`, or sign-in without one. */
export function RootNavigator({ role, linking }) {
  const navigationRef = useNavigationContainerRef();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().page },
  };
  const Stack = STACKS[role] ?? AuthStack;
  useNoticeTaps(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack />
    </NavigationContainer>
  );
}
