import { useEffect } from 'react';
import { useSession } from '../hooks/useSession.js';

// Under another screen, a test's clock and a call's camera would keep running unseen.
const UNINTERRUPTIBLE_ROUTES = ['Test', 'Call'];

/** Opens the target of each tapped notification, including the one that launched the app. */
export function useNoticeTaps(navigationRef) {
  const { notifier } = useSession().adapters;

  useEffect(() => {
    function openTarget({ screen, params }) {
      // The stacks of sign-in and onboarding lack the target.
      const hasRoute = navigationRef.getRootState().routeNames.includes(screen);
      const isBusy = UNINTERRUPTIBLE_ROUTES.includes(navigationRef.getCurrentRoute().name);
      if (hasRoute && !isBusy) navigationRef.navigate(screen, params);
    }
    return notifier.subscribeToTaps(openTarget);
  }, [notifier, navigationRef]);
}
