// Runs the real App, with real stores, against the seeded server.
import { Agent } from 'node:http';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../../frontend/src/App.js';
import { createPhone } from '../../support/phone.js';
import { listNativeFaults } from './nativeFaults.js';

const SERVER = { url: process.env.API_URL, clock: Date };

// The query cache's five-minute timers would keep Jest running after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// While Jest blocks on loading a file, it misses the server closing an idle connection.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

// Real stores update at any time, so React must not expect each update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const controlApi = axios.create({ baseURL: process.env.CONTROL_URL, proxy: false });

export const createSignedOutPhone = (adapterOverrides) =>
  createPhone(SERVER, { VideoPlayer: 'VideoPlayer', ...adapterOverrides });

/** Waits for background requests first: one that outlives its file keeps Jest's worker running. */
export async function closePhone(phone) {
  await phone.account.queue.catchUp();
  await phone.close();
}

/** `email` is one of the test logins. */
export async function signIn({ session }, email) {
  await session.restore();
  await session.acceptGrant((await controlApi.post('/sign-in', { email })).data);
}

/** Returns a phone that already holds the history of `email`. */
export async function createSignedInPhone(email, adapterOverrides) {
  const phone = createSignedOutPhone(adapterOverrides);
  await signIn(phone, email);
  await phone.account.queue.catchUp();
  return phone;
}

export function renderApp({ session }) {
  if (!session.store.getState().isRestored) session.restore();
  render(<App session={session} />);
}

export function tapNotice(phone, routeName, params) {
  act(() => phone.adapters.notifier.tap({ screen: routeName, params }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

/** Waits until the top screen has loaded and shows `text`, then checks its native views. */
export async function expectScreen(text) {
  await screen.findAllByText(text);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  expect(listNativeFaults(screen.toJSON())).toEqual([]);
}

/** Fails each test of the calling file that logs an error or a warning. */
export function failOnConsoleOutput() {
  let spies;
  beforeEach(() => {
    spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  });
  afterEach(() => {
    const calls = spies.flatMap((spy) => spy.mock.calls);
    spies.forEach((spy) => spy.mockRestore());
    expect(calls).toEqual([]);
  });
}
