import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { createExpoNotifier } from '../../frontend/src/adapters/expoNotifier.js';
import {
  closePhone,
  createSignedInPhone,
  expectScreen,
  failOnConsoleOutput,
  pressText,
  renderApp,
  tapNotice,
} from './support/app.js';

failOnConsoleOutput();

let phone;
beforeAll(async () => {
  phone = await createSignedInPhone('subscriber@example.com', {
    mediaPermissions: { request: async () => ({ camera: true, microphone: true }) },
    videoCall: { connect: async () => ({ LocalVideo: View, RemoteVideo: View, leave() {} }) },
  });
});
afterAll(() => closePhone(phone));

async function openTest() {
  const { test } = await phone.account.api.exams.startTest();
  renderApp(phone);
  tapNotice(phone, 'Test', { testId: test.id });
  await screen.findByLabelText('Your essay');
}

describe('a tapped notification', () => {
  test('opens its target when it launched the app', async () => {
    const data = { target: { screen: 'Account' } };
    getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data } } },
    });
    jest
      .spyOn(phone.adapters.notifier, 'subscribeToTaps')
      .mockImplementationOnce(createExpoNotifier().subscribeToTaps);

    renderApp(phone);

    await expectScreen('Export my data');
  });

  test('hides the sheet of the screen that it covers', async () => {
    renderApp(phone);
    tapNotice(phone, 'Account');
    await pressText('Delete account');
    await screen.findByText('Delete for good');

    tapNotice(phone, 'Messages');

    // On a phone, a Modal shows even inside a hidden screen.
    expect(
      screen.queryByText('Delete for good', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('does not cover a running test', async () => {
    await openTest();

    tapNotice(phone, 'Messages');

    expect(screen.getByLabelText('Your essay')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('leads from any tab to Today', async () => {
      renderApp(phone);
      await pressText('Learn');
      await pressText('Progress');

      pressBack();

      expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    });

    test('asks before it discards a changed form', async () => {
      renderApp(phone);
      tapNotice(phone, 'EditGoal');
      fireEvent.changeText(await screen.findByLabelText('Your name'), 'Dan');

      pressBack();

      await expectScreen('Discard your changes?');
    });

    test('asks before it leaves a test', async () => {
      await openTest();

      pressBack();

      await expectScreen('Use your one pause?');
    });

    test('asks before it ends a call', async () => {
      const { api, tutoring } = phone.account;
      const { bookings } = await api.tutoring.getAgenda();
      // The sample booking is too far ahead for the server to open its room.
      jest.spyOn(tutoring, 'joinCall').mockResolvedValueOnce({ roomName: 'room', token: 'token' });
      renderApp(phone);
      tapNotice(phone, 'Call', { bookingId: bookings[0].id });
      await screen.findByText('Mute');

      pressBack();

      await expectScreen('Leave the call?');
    });
  });
}
