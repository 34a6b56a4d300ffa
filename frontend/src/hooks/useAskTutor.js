import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Returns the gated action whose `run(subject)` opens a thread. With none, it is a general one. */
export function useAskTutor() {
  const navigation = useNavigation();
  const { messaging } = useAccount();
  return useGatedAction('study', async (subject) => {
    const thread = await messaging.prepareThread(subject);
    navigation.navigate('Thread', { threadId: thread.id, preparedThread: thread });
  });
}
