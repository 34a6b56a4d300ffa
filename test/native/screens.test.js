import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listRoutes } from '../../frontend/src/navigation/routes/index.js';
import {
  closePhone,
  controlApi,
  createSignedInPhone,
  createSignedOutPhone,
  expectScreen,
  failOnConsoleOutput,
  pressText,
  renderApp,
  signIn,
  tapNotice,
} from './support/app.js';
import { ROUTE_CASES } from './support/routeCases.js';

failOnConsoleOutput();

describe.each([
  ['learner', 'weeks-in@example.com'],
  ['tutor', 'tutor@example.com'],
])('a %s', (role, email) => {
  let phone;
  beforeAll(async () => {
    phone = await createSignedInPhone(email);
  });
  afterAll(() => closePhone(phone));

  test.each(listRoutes(role).map(({ name }) => name))('opens %s', async (routeName) => {
    const { text, getParams } = ROUTE_CASES[role][routeName];
    const params = await getParams?.(phone);
    renderApp(phone);

    tapNotice(phone, routeName, params);

    await expectScreen(text);
  });
});

describe('a tutor who has claimed an essay', () => {
  const phone = createSignedOutPhone();
  afterAll(() => closePhone(phone));

  test('opens the grade form', async () => {
    await signIn(phone, 'tutor@example.com');
    const params = await ROUTE_CASES.tutor.GradeEssay.getParams(phone);
    const { essays } = phone.account.api;
    const { essay } = await essays.getEssay(params.essayId);
    // A real claim would take the essay from the other platform's tests, which share the server.
    jest.spyOn(essays, 'getEssay').mockResolvedValue({ essay: { ...essay, status: 'grading' } });
    renderApp(phone);
    tapNotice(phone, 'GradeEssay', params);

    await pressText('Grade it');

    await expectScreen('Put each tip on its own line.');
  });
});

describe('a new learner', () => {
  const email = `new-${Platform.OS}@example.com`;
  const phone = createSignedOutPhone();
  afterAll(() => closePhone(phone));

  async function readMailedCode() {
    const { messages } = (await controlApi.get('/state')).data;
    return messages.find(({ to }) => to === email).code;
  }

  test('goes through sign-in and onboarding to Today', async () => {
    renderApp(phone);
    await expectScreen('A plan for every day');
    fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
    await pressText('Send me a code');

    await expectScreen('Check your e-mail');
    fireEvent.changeText(screen.getByLabelText('Code'), await readMailedCode());

    await expectScreen('Set your goal');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada');
    await pressText('Continue');

    await expectScreen('Find your starting point');
    await pressText('Do it later');

    await expectScreen('Today’s plan');
  });
});

describe('a learner on a new phone', () => {
  const phone = createSignedOutPhone();
  afterAll(() => closePhone(phone));

  test('waits on Restore until their history has arrived', async () => {
    await signIn(phone, 'trial@example.com');

    renderApp(phone);

    expect(screen.getByText('Setting up your course on this phone…')).toBeOnTheScreen();
    await expectScreen(/Today’s plan|Rest day/);
  });
});
