import { isOfflineError, RequestError } from '../api/client.js';

const FAILURE = { icon: 'alert-circle-outline', tone: 'wrong' };

/** Returns the `icon`, `tone`, `title` and `message` that tell a user about `error`. */
export function describeError(error) {
  if (isOfflineError(error)) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'notice',
      title: 'Needs a connection',
      message: 'Check your signal and try again.',
    };
  }
  if (error instanceof RequestError) {
    const message = error.fields ? Object.values(error.fields).join(' ') : error.message;
    return { ...FAILURE, title: 'That did not work', message };
  }
  if (/disk is full|no space left|out of space/i.test(error.message)) {
    return {
      ...FAILURE,
      title: 'This phone is out of space',
      message: 'That was not saved. Free some space and try again.',
    };
  }
  return {
    ...FAILURE,
    title: 'Something went wrong',
    message: 'That could not be finished. Please try again.',
  };
}
