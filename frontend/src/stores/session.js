// Signing in and out. `account` in the store is null while nobody is signed in.
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/index.js';
import { getDatabaseName, openDatabase } from '../offline/database.js';
import { waitAtMost } from '../utils/promises.js';
import { createAccount } from './account.js';
import { createClock } from './clock.js';
import { deleteIdentity, readIdentity } from './identity.js';

const REVOKE_WAIT_MS = 3000;

/** Runs all `steps` in order, even after a failure, and returns whether every one succeeded. */
async function runCleanupSteps(steps) {
  let isComplete = true;
  for (const step of steps) {
    try {
      await step();
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

/** @param {import('../ports/index.js').Adapters} adapters */
export function createSession(adapters) {
  const { tokenStore, databases } = adapters;
  const store = createStore(() => ({
    isRestored: false,
    restoreError: null,
    account: null,
    wasRevoked: false,
    wasDeleted: false,
    wasErasedLocally: false,
  }));
  let closePromise = null;
  const clock = createClock(adapters.clock);
  const { accounts } = createApi({
    ...adapters,
    onServerTime: clock.observeServerTime,
    onReachable() {},
    onUnreachable() {},
  });

  const openUserDatabase = async (userId) =>
    openDatabase(await databases.open(getDatabaseName(userId)));

  function closeAccount({ database, notifications }) {
    return runCleanupSteps([
      tokenStore.clear,
      // Without the identity, a token that could not be cleared does not reopen the account.
      () => deleteIdentity(database),
      database.close,
      notifications.cancelAll,
      adapters.notifier.dismissAll,
      adapters.removeSharedFiles,
    ]);
  }

  /**
   * Forgets the token, and resolves once `account` is closed, whichever call began that. The
   * database stays, so unsent work uploads at the next sign-in.
   */
  function endSession(account, { wasRevoked }) {
    if (store.getState().account === account) {
      account.lifecycle.stop();
      store.setState({ account: null, wasRevoked, wasDeleted: false });
      closePromise = closeAccount(account);
    }
    return closePromise;
  }

  async function openAccount(options) {
    const onUnauthorized = () => endSession(account, { wasRevoked: true });
    const account = await createAccount({ ...options, adapters, clock, onUnauthorized });
    return account;
  }

  async function openStoredAccount() {
    const credentials = JSON.parse(await tokenStore.read());
    if (!credentials) return null;
    const database = await openUserDatabase(credentials.userId);
    const identity = await readIdentity(database);
    // iOS keeps the keychain when an app is deleted, so a token can outlive its database.
    if (!identity) {
      await database.close();
      return null;
    }
    clock.setOffset(identity.clockOffsetMs);
    return openAccount({ ...identity, database, token: credentials.token });
  }

  /** Reopens the last account from local data alone. */
  async function restore() {
    try {
      store.setState({ account: await openStoredAccount(), isRestored: true, restoreError: null });
    } catch (restoreError) {
      store.setState({ isRestored: true, restoreError });
    }
  }

  /** `grant` is the server's `{ token, user, profile }`. */
  async function acceptGrant({ token, user, profile }) {
    const account = await openAccount({
      token,
      user,
      profile,
      database: await openUserDatabase(user.id),
    });
    await account.identity.save({ user, profile });
    await tokenStore.write(JSON.stringify({ token, userId: user.id }));
    store.setState({ account, wasRevoked: false });
  }

  async function signIn(email, code) {
    await acceptGrant(await accounts.verifyCode({ email, code, timezone: clock.getTimeZone() }));
  }

  /** Works offline too: the token is then forgotten here and expires on the server. */
  async function signOut() {
    const { account } = store.getState();
    await endSession(account, { wasRevoked: false });
    await waitAtMost(account.api.accounts.signOut(), REVOKE_WAIT_MS);
  }

  /** Erases the account on the server and then on this phone. Without a connection, erases nothing. */
  async function deleteAccount() {
    const { account } = store.getState();
    await account.api.accounts.deleteMe();
    // A background call may have met a 401 and ended the session already.
    const isClosed = await endSession(account, { wasRevoked: false });
    const isErased = await runCleanupSteps([
      () => databases.remove(getDatabaseName(account.userId)),
      account.downloads.removeAllFiles,
    ]);
    store.setState({ wasRevoked: false, wasDeleted: true, wasErasedLocally: isClosed && isErased });
  }

  return {
    store,
    adapters,
    clock,
    restore,
    requestCode: accounts.requestCode,
    signIn,
    acceptGrant,
    signOut,
    deleteAccount,
  };
}
