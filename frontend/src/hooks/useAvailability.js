import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useServerQuery } from './useQueries.js';

const QUERY_KEY = ['availability'];

export const useAvailability = () =>
  useServerQuery(QUERY_KEY, (api) => api.tutoring.getAvailability());

/** Returns the action that publishes `changes` to the `weekly` or `daysOff` of `availability`. */
export function useSaveAvailability({ weekly, daysOff }, onSaved) {
  const { api, notifications } = useAccount();
  const queryClient = useQueryClient();
  return useAction(async (changes) => {
    const saved = await api.tutoring.saveAvailability({ weekly, daysOff, ...changes });
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, saved);
    onSaved?.();
    await notifications.offerPermission();
  });
}
