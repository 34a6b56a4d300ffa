import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Screen } from './components/navigation/Screen.js';
import { EmptyState, ErrorState } from './components/ui/index.js';
import { SessionContext } from './hooks/useSession.js';
import { AccountProvider } from './navigation/AccountProvider.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { CrashBoundary } from './screens/common/CrashBoundary.js';
import { FONT_ASSETS } from './styles/fonts.js';

SplashScreen.preventAutoHideAsync();

function Content({ session, linking }) {
  const { account, restoreError } = useStore(session.store);
  if (!session.adapters.apiUrl) {
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          tone="notice"
          title="This build has no server"
          message="Set EXPO_PUBLIC_API_URL to the server’s address and build the app again."
        />
      </Screen>
    );
  }
  if (restoreError) {
    return (
      <Screen>
        <ErrorState error={restoreError} onRetry={session.restore} />
      </Screen>
    );
  }
  if (!account) return <RootNavigator linking={linking} />;
  return (
    <AccountProvider key={account.userId} account={account}>
      <RootNavigator role={account.role} linking={linking} />
    </AccountProvider>
  );
}

// With useStore, React would run every effect of the first screen before it is drawn.
function useIsRestored({ store }) {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const update = () => setIsRestored(store.getState().isRestored);
    update();
    return store.subscribe(update);
  }, [store]);
  return isRestored;
}

/** The entry point creates `session` from its adapters, and begins restoring it. */
export function App({ session, linking }) {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isReady = useIsRestored(session) && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <SessionContext value={session}>
          <CrashBoundary>
            {isReady && <Content session={session} linking={linking} />}
          </CrashBoundary>
        </SessionContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
