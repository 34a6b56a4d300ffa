// Everything that belongs to one signed-in user. Each account has its own database and its own API
// client, so one user's rows can never be sent with, or stored under, another's token.
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/index.js';
import { createCourse } from './course.js';
import { createIdentity } from './identity.js';
import { createLifecycle } from './lifecycle.js';
import { createOnboarding } from './onboarding.js';
import { createPlan } from './plan.js';
import { createPractice } from './practice.js';
import { createQueryClient } from './queryCache.js';
import { createQueue } from './queue.js';
import { createRealtime } from './realtime.js';
import { createTutoring } from './tutoring.js';
import { createMessaging } from './messaging.js';
import { createEssays } from './essays.js';
import { createExams } from './exams.js';
import { createLessons } from './lessons.js';
import { createDownloads } from './downloads.js';
import { createSubscription } from './subscription.js';
import { createNotifications } from './notifications.js';

/** Background work begins with `account.lifecycle.start()`. Catch-up jobs run in creation order. */
export async function createAccount({
  adapters,
  clock,
  database,
  token,
  user,
  profile,
  onUnauthorized,
}) {
  const connection = createStore(() => ({ isOnline: true }));
  const api = createApi({
    ...adapters,
    token,
    onUnauthorized,
    onUnreachable: () => connection.setState({ isOnline: false }),
    onReachable: () => connection.setState({ isOnline: true }),
    onServerTime: clock.observeServerTime,
  });
  const account = {
    userId: user.id,
    role: user.role,
    createId: adapters.createId,
    adapters,
    api,
    clock,
    connection,
    database,
  };

  account.lifecycle = createLifecycle();
  account.queryClient = createQueryClient(account);
  account.queue = createQueue(account);
  account.identity = createIdentity(account, { user, profile });
  account.course = createCourse(account);
  account.realtime = createRealtime(account, token);
  account.notifications = createNotifications(account);
  account.tutoring = createTutoring(account);
  account.messaging = createMessaging(account);
  account.essays = createEssays(account);
  if (account.role === 'learner') {
    account.paywall = createStore(() => ({ resume: null }));
    account.onboarding = await createOnboarding(account);
    account.practice = createPractice(account);
    account.plan = createPlan(account);
    await account.plan.preloadToday();
    account.exams = createExams(account);
    account.lessons = createLessons(account);
    account.downloads = createDownloads(account);
    account.subscription = createSubscription(account);
  }
  return account;
}
