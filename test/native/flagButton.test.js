import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext } from '../../frontend/src/hooks/useAccount.js';
import { FlagButton } from '../../frontend/src/screens/learner/practice/FlagButton.js';

test('a flag that cannot be stored shows a message', async () => {
  const practice = { setFlag: () => Promise.reject(new Error('database or disk is full')) };
  render(
    <SafeAreaProvider>
      <AccountContext value={{ practice }}>
        <FlagButton question={{ id: 'sums.1', flagged: false }} />
      </AccountContext>
    </SafeAreaProvider>,
  );

  fireEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByText('The flag did not change')).toBeOnTheScreen();
});
