import { Icon, Notice, Text, Touchable } from '@ascentile/frontend/src/components/ui/index.js';
import { SPACE } from '@ascentile/frontend/src/styles/tokens.js';
import { joinDetails } from '@ascentile/frontend/src/utils/format.js';
import { MINUTE_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { devStore } from '../devStore.js';
import { DevControls } from './DevControls.js';
import { useControlState } from './useControlState.js';

/** A column beside the app, or on a narrow screen a bar above it that unfolds. */
export function DevPanel({ session, isWide }) {
  const state = useControlState(session);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isOffline = useStore(devStore, (devState) => devState.isOffline);
  const latestCode = state?.messages[0]?.code;
  const barLabel = joinDetails(
    'Dev panel',
    isOffline && 'offline',
    state?.clockOffsetMs > MINUTE_MS && 'clock ahead',
    latestCode && `latest code ${latestCode}`,
  );
  return (
    <View role="complementary" aria-label="Dev panel" style={isWide ? styles.side : styles.top}>
      {!isWide && (
        <Touchable
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.bar}
        >
          <Text variant="caption" weight="semibold" style={styles.barLabel}>
            {barLabel}
          </Text>
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
      )}
      {(isWide || isUnfolded) && (
        <ScrollView contentContainerStyle={styles.content}>
          {isWide && <Text variant="heading">Dev panel</Text>}
          {state ? (
            <DevControls session={session} state={state} onSignedIn={() => setIsUnfolded(false)} />
          ) : (
            <Notice message="Waiting for the dev server." />
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: 400 },
  top: { maxHeight: '55%', paddingTop: initialWindowMetrics?.insets.top },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
  },
  barLabel: { flexShrink: 1 },
  content: { padding: SPACE.lg, gap: SPACE.md },
});
