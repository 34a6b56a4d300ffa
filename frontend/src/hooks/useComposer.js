import { findMessageError } from '@ascentile/rules/messages';
import { normalizeText } from '@ascentile/rules/text';
import { useAccount } from './useAccount.js';
import { useDraft } from './useDraft.js';
import { useGatedAction } from './useGatedAction.js';

// A draft can outlive its thread, so it holds nothing about the other person.
const pickSubject = ({ id, title, lessonId, stepIndex, questionId }) => ({
  id,
  title,
  lessonId,
  stepIndex,
  questionId,
});

/** Holds the message being typed in `thread`, which is kept if the user leaves. */
export function useComposer(thread) {
  const { messaging, notifications } = useAccount();
  const draft = useDraft('message', thread.id, { text: '' });
  const text = draft.data?.text ?? '';
  const body = normalizeText(text);
  const inputError = findMessageError(body);

  const setText = (value) =>
    draft.save(value === '' ? null : { thread: pickSubject(thread), text: value });

  // The field empties at once, so that the next message can be typed during the write.
  const send = useGatedAction('study', async () => {
    const queued = messaging.sendMessage(thread, body);
    setText('');
    try {
      await queued;
    } catch (error) {
      setText(text);
      throw error;
    }
    await notifications.offerPermission();
  });

  return { text, setText, send, canSend: inputError === null, lengthError: body && inputError };
}
