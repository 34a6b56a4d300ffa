// The production entry point.
import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { createPhoneAdapters } from './src/adapters/index.js';
import { App } from './src/App.js';
import { createSession } from './src/stores/session.js';

const session = createSession({
  ...createPhoneAdapters(process.env.EXPO_PUBLIC_API_URL),
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
  // docs/production.md explains how to supply these two providers.
  billing: null,
  videoCall: null,
});
session.restore();

registerRootComponent(function Root() {
  return <App session={session} />;
});
