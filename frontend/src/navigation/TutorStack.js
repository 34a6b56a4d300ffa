import { listRoutes } from './routes/index.js';
import { ScreenStack } from './ScreenStack.js';

export const TutorStack = () => <ScreenStack routes={listRoutes('tutor')} />;
