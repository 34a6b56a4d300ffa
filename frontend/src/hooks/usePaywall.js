import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useServerQuery } from './useQueries.js';

/**
 * `activate.run(operation)` takes `subscription.purchase`, `restore` or `manage`. If that leaves the
 * subscription active, the paywall closes and the gated action resumes; otherwise see `outcome`.
 */
export function usePaywall() {
  const navigation = useNavigation();
  const { subscription, paywall } = useAccount();
  const [outcome, setOutcome] = useState(null);
  const offerQuery = useServerQuery(['offer'], subscription.getOffer, {
    enabled: subscription.isAvailable,
  });

  // The action belongs to this visit alone. Left in the store, it would run after a later checkout.
  const [resume] = useState(() => paywall.getState().resume);
  useEffect(() => paywall.setState({ resume: null }), [paywall]);

  const activate = useAction(async (operation) => {
    setOutcome(null);
    const result = await operation();
    setOutcome(result);
    if (result !== 'active' || !navigation.isFocused()) return;
    navigation.goBack();
    resume?.();
  });

  return { subscription, offerQuery, activate, outcome };
}
