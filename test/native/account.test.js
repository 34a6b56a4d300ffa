import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { removeSharedFiles, shareFile } from '../../frontend/src/adapters/sharedFiles.js';
import { BarChart } from '../../frontend/src/components/charts/BarChart.js';
import { Checkout } from '../../frontend/src/screens/learner/paywall/Checkout.js';
import { createSubscription } from '../../frontend/src/stores/subscription.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('with no billing provider the paywall says so and offers no checkout', async () => {
  render(<Checkout subscription={createSubscription({ adapters: { billing: null } })} />);

  expect(await screen.findByText('Subscribing is not available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a drag past the edge of a chart selects its last bar', () => {
  const onSelect = jest.fn();
  const bars = Array(4).fill({ share: 0.5, color: 'brand' });
  render(
    <BarChart label="Mastery" bars={bars} referenceShare={0.8} height={100} onSelect={onSelect} />,
  );
  const chart = screen.getByLabelText('Mastery');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 260 } });

  expect(onSelect).toHaveBeenLastCalledWith(3);
});

test('a second export shares the new text', async () => {
  const file = { name: 'data.json', mimeType: 'application/json' };
  await shareFile({ ...file, text: '"the first export"' });
  await shareFile({ ...file, text: '"second"' });

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('"second"');
});

test('removeSharedFiles deletes an export from the cache', async () => {
  await shareFile({ name: 'data.json', mimeType: 'application/json', text: '{}' });
  await removeSharedFiles();

  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(false);
});
