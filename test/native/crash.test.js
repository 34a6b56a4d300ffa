import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  closePhone,
  createSignedInPhone,
  expectScreen,
  pressText,
  renderApp,
  tapNotice,
} from './support/app.js';

jest.mock('../../frontend/src/screens/learner/messages/MessagesScreen.js', () => ({
  MessagesScreen() {
    throw new Error('render failed');
  },
}));

let phone;
beforeAll(async () => {
  phone = await createSignedInPhone('trial@example.com');
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterAll(() => closePhone(phone));

async function crashAndGoBack() {
  tapNotice(phone, 'Messages');
  await expectScreen('This screen stopped working');
  await pressText('Back to the start');
}

test('a crashed screen leads back to Today', async () => {
  renderApp(phone);

  await crashAndGoBack();

  await expectScreen(/Today’s plan|Rest day/);
});

test('text typed just before a crash is kept', async () => {
  const prompt = { id: 'sample', title: 'Sample', text: 'An argument.' };
  renderApp(phone);
  tapNotice(phone, 'WriteEssay', { prompt });
  fireEvent.changeText(await screen.findByLabelText('Your essay'), 'My first sentence.');

  await crashAndGoBack();

  tapNotice(phone, 'WriteEssay', { prompt });
  expect(await screen.findByLabelText('Your essay')).toHaveDisplayValue('My first sentence.');
});

test('an answer that was unsent at a crash is uploaded afterwards', async () => {
  const listUnsentAnswers = () => phone.query('SELECT id FROM attempts WHERE synced = 0');
  await phone.practise('ps-rates', 1);
  phone.setOffline(true);
  renderApp(phone);

  await crashAndGoBack();

  expect(await listUnsentAnswers()).toHaveLength(1);
  phone.setOffline(false);
  await waitFor(async () => expect(await listUnsentAnswers()).toEqual([]));
});
