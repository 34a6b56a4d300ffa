import { CodeScreen } from '../screens/auth/CodeScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { ScreenStack } from './ScreenStack.js';

const ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Code', component: CodeScreen },
];

export const AuthStack = () => <ScreenStack routes={ROUTES} />;
