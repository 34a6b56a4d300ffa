import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

test('the production entry starts on Welcome', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../frontend/index.js');
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Send me a code' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
