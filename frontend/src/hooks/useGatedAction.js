import { findAccessDenial } from '@ascentile/rules/access';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';

/**
 * Like useAction, for a task that needs access to `accessAction` (see findAccessDenial). A denial,
 * local or by a 403, opens the paywall, which calls `paywall.resume` after checkout.
 */
export function useGatedAction(accessAction, task) {
  const navigation = useNavigation();
  const { identity, clock, queue, paywall } = useAccount();

  const action = useAction(async (...args) => {
    function openPaywall(reason) {
      paywall.setState({ resume: () => action.run(...args) });
      navigation.navigate('Paywall', { reason });
    }

    const profile = identity.getProfile();
    const denial = profile && findAccessDenial(profile, accessAction, clock.now());
    if (denial) return openPaywall(denial);
    try {
      await task(...args);
    } catch (error) {
      if (error.code !== 'subscription_required') throw error;
      queue.catchUp();
      openPaywall(error.reason);
    }
  });

  return action;
}
