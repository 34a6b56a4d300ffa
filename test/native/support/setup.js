import { configure } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { FONT_ASSETS } from '../../../frontend/src/styles/fonts.js';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 10_000 });

// With the fonts loaded, App and icons show their content on the first render.
beforeAll(() => loadAsync(FONT_ASSETS));

// These throw on import without their native half.
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock.tsx').default,
);

// Misled by Jest's mock version number, the stack navigator would read this deprecated export.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

// Jest resolves a module on every read of a React Native export, so those in most use are read once.
for (const name of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View', 'useColorScheme']) {
  Object.defineProperty(require('react-native'), name, { value: require('react-native')[name] });
}

// For every element, React's development build reads the clock and captures a stack trace. The
// preset's clock is a mock that records each call, and Jest's limit is 100 frames.
performance.now = Date.now;
Error.stackTraceLimit = 10;
