// The signed-in user and their profile, cached so that the app opens with no connection.
import { createStore } from 'zustand/vanilla';
import { deleteDocument, readDocument, writeDocument } from '../offline/documents.js';

const IDENTITY_KEY = 'identity';

/** Returns `{ user, profile, clockOffsetMs }`, or null unless the user is signed in on this phone. */
export const readIdentity = (database) => database.read((sql) => readDocument(sql, IDENTITY_KEY));

export const deleteIdentity = (database) =>
  database.write((sql) => deleteDocument(sql, IDENTITY_KEY));

export function createIdentity({ api, database, clock, lifecycle }, { user, profile }) {
  const store = createStore(() => ({ user, profile }));
  let saveCount = 0;

  /** Stores a `user` or `profile` that the server returned. */
  async function save(changes) {
    saveCount++;
    await database.write((sql) => {
      store.setState(changes);
      return writeDocument(sql, IDENTITY_KEY, {
        ...store.getState(),
        clockOffsetMs: clock.getOffset(),
      });
    });
  }

  const updateUser = async (changes) => save(await api.accounts.updateMe(changes));

  const updateGoal = async (goal) => save(await api.accounts.updateGoal(goal));

  async function refresh() {
    const saveCountAtStart = saveCount;
    const fetched = await api.accounts.getMe();
    // A change that was saved during the request may be newer than this reply.
    await (saveCount === saveCountAtStart ? save(fetched) : refresh());
  }

  // A tutor's zone is set by hand, because their weekly hours are kept in it.
  async function reportTimeZone() {
    const { role, timezone } = store.getState().user;
    if (role === 'learner' && timezone !== clock.getTimeZone())
      await updateUser({ timezone: clock.getTimeZone() });
  }

  lifecycle.onCatchUp(refresh);
  lifecycle.onCatchUp(reportTimeZone);

  return {
    store,
    save,
    refresh,
    updateUser,
    updateGoal,
    getProfile: () => store.getState().profile,
  };
}
