import { App } from '@ascentile/frontend/src/App.js';
import { EmptyState } from '@ascentile/frontend/src/components/ui/index.js';
import { createSession } from '@ascentile/frontend/src/stores/session.js';
import { createStyles } from '@ascentile/frontend/src/styles/theme.js';
import { useEffect, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { acquireTabLock } from './adapters/browserStorage.js';
import { createDevAdapters } from './adapters/index.js';
import { devConfig } from './config.js';
import { devStore } from './devStore.js';
import { DevPanel } from './panel/DevPanel.js';
import { NoticeStrip } from './panel/NoticeStrip.js';
import { LocalStoreSheet } from './panel/LocalStoreSheet.js';

const SIDE_PANEL_MIN_WIDTH = 860;

// Makes the browser's Back button follow the stack. A reload starts afresh, as a phone does.
const BROWSER_LINKING = { prefixes: [], getStateFromPath: () => undefined };

/** Lays the dev panel out beside or above the app, never over it. */
export function DevShell() {
  const styles = useStyles();
  const launchCount = useStore(devStore, (state) => state.launchCount);
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WIDTH;
  const [session, setSession] = useState(null);
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    async function startSession() {
      if (Platform.OS === 'web') await acquireTabLock(() => setIsBlocked(true));
      const newSession = createSession(await createDevAdapters());
      newSession.restore();
      setSession(newSession);
    }
    startSession();
  }, []);

  if (!session) {
    return (
      isBlocked && (
        <EmptyState
          icon="browsers-outline"
          title="Ascentile is open in another tab"
          message="Close that tab and this one will carry on."
        />
      )
    );
  }
  return (
    <View style={[styles.shell, isWide && styles.wideShell]}>
      {devConfig.hasPanel && <DevPanel session={session} isWide={isWide} />}
      <View style={[styles.app, isWide && styles.phoneWidth]}>
        <NoticeStrip />
        <LocalStoreSheet />
        <App
          key={launchCount}
          session={session}
          linking={Platform.OS === 'web' ? BROWSER_LINKING : undefined}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.line },
  wideShell: { flexDirection: 'row-reverse', justifyContent: 'center' },
  app: { flex: 1, overflow: 'hidden' },
  phoneWidth: { maxWidth: 420 },
}));
