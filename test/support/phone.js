import { readQuestions } from '../../frontend/src/offline/content.js';
import { createSession } from '../../frontend/src/stores/session.js';
import { createNodeAdapters } from './phoneAdapters.js';
import { getWrongIndex } from './study.js';

/**
 * The app without its screens. Background work is off, so that tests decide when to sync, until
 * `phone.account.lifecycle.start()`. Call `phone.close()` at the end of the test.
 */
export function createPhone(server, adapterOverrides) {
  const conditions = { isOffline: false, clockErrorMs: 0, interceptRequest: null };
  const adapters = { ...createNodeAdapters(server, conditions), ...adapterOverrides };

  const phone = {
    adapters,
    conditions,
    session: createSession(adapters),
    get account() {
      return phone.session.store.getState().account;
    },
    /** Signs in as a caller from `server.createLearner` or `createTutor`, and catches up once. */
    async signIn(caller) {
      const { token, get } = await server.createCaller(caller);
      await phone.session.acceptGrant({ token, ...(await get('/me')).body });
      await phone.account.queue.catchUp();
    },
    setOffline(isOffline) {
      conditions.isOffline = isOffline;
      if (isOffline) phone.account?.realtime.socket.disconnect();
      adapters.network.emit(!isOffline);
    },
    query: (statement, params) => phone.account.database.read((sql) => sql.all(statement, params)),
    /** Answers the current question of `run` and returns the advanced run. */
    async answer(run, { correct = true } = {}) {
      const { questionId } = run.current;
      const question = (
        await phone.account.database.read((sql) => readQuestions(sql, [questionId]))
      ).get(questionId);
      const chosenIndex = correct ? question.correctIndex : getWrongIndex(question);
      return phone.account.practice.answer(run.id, {
        ...run.current,
        chosenIndex,
        elapsedMs: 60_000,
      });
    },
    /** Answers a set of `questionCount` questions in a topic and returns the attempts. */
    async practise(topicId, questionCount, options) {
      const { practice } = phone.account;
      let run = await practice.startRun(adapters.createId(), () =>
        practice.loadTopicSet({ topicId, allowRepeats: true }, questionCount),
      );
      while (run.current) run = await phone.answer(run, options);
      return run.answers;
    },
    async close() {
      phone.account?.lifecycle.stop();
      await phone.account?.database.close();
    },
    async restart() {
      await phone.close();
      phone.session = createSession(adapters);
      await phone.session.restore();
    },
  };
  return phone;
}

/** Returns a phone that is signed in as `caller` and closes when `testContext` ends. */
export async function openPhone(testContext, server, caller, adapterOverrides) {
  const phone = createPhone(server, adapterOverrides);
  testContext.after(phone.close);
  await phone.signIn(caller);
  return phone;
}
