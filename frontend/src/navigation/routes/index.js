import { accountRoutes } from './account.js';
import { studyRoutes } from './study.js';
import { tutoringRoutes } from './tutoring.js';
import { learningRoutes } from './learning.js';
import { progressRoutes } from './progress.js';
import { messagingRoutes } from './messaging.js';
import { essaysRoutes } from './essays.js';
import { examsRoutes } from './exams.js';

// The features that hold each role's Today come first, because a stack starts on its first route.
const FEATURES = [
  studyRoutes,
  tutoringRoutes,
  learningRoutes,
  progressRoutes,
  messagingRoutes,
  essaysRoutes,
  examsRoutes,
  accountRoutes,
];

export const listRoutes = (role) =>
  FEATURES.flatMap((feature) => [...(feature[role] ?? []), ...(feature.common ?? [])]);
