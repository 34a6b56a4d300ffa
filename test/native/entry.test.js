import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createSignedOutPhone, renderApp } from './support/app.js';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

test('the production entry starts on Welcome', async () => {
  process.env.EXPO_PUBLIC_API_URL = process.env.API_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../frontend/index.js');
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Send me a code' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

test('a build without a server address names the missing setting', async () => {
  renderApp(createSignedOutPhone({ apiUrl: undefined }));

  expect(await screen.findByText(/Set EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
});
