import { startTaker } from './exams.js';
import { createPhone } from './phone.js';
import { waitUntil } from './waitUntil.js';

/** Returns a phone that shows a test in `sectionId`, and a taker that reads the server's copy. */
export async function openSitting(testContext, server, sectionId = 'essay') {
  const learner = await server.createLearner();
  const taker = await startTaker(server, learner);
  if (sectionId !== 'essay') await taker.reachSection(sectionId);
  const phone = createPhone(server);
  await phone.signIn(learner);
  const getLiveTest = () => phone.account.exams.liveTest;
  let closeScreen;

  async function openScreen() {
    closeScreen = getLiveTest().openTest(taker.test.id);
    await waitUntil(() => getLiveTest().store.getState().test);
    await getLiveTest().refreshTest();
  }

  testContext.after(async () => {
    closeScreen();
    await phone.account.queue.catchUp();
    await phone.close();
  });
  await openScreen();

  return {
    phone,
    taker,
    getLiveTest,
    closeScreen: () => closeScreen(),
    async emitAppStates(...states) {
      for (const state of states) phone.adapters.appState.emit(state);
      await getLiveTest().refreshTest();
    },
    /** Restarts the app `delayMs` after it was killed. */
    async restartAfter(delayMs) {
      closeScreen();
      server.clock.advance(delayMs);
      await server.sweep();
      await phone.restart();
      phone.setOffline(false);
      await phone.account.queue.catchUp();
    },
    openScreen,
  };
}
