import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';

/** Returns the action that leads to Today: it ends onboarding, or else returns down the stack. */
export function useLeaveDiagnostic() {
  const navigation = useNavigation();
  const { onboarding } = useAccount();
  return useAction(() =>
    onboarding.store.getState().stage === 'done' ? navigation.popToTop() : onboarding.finish(),
  );
}
