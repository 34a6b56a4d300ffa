import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '../../../../components/navigation/Header.js';
import { Screen } from '../../../../components/navigation/Screen.js';
import { Column, IconButton, Text } from '../../../../components/ui/index.js';
import { useAnnouncement } from '../../../../components/ui/useAnnouncement.js';
import { useIsOnline } from '../../../../hooks/useAccount.js';
import { useSecondsLeft } from '../../../../hooks/useSecondsLeft.js';
import { useColors } from '../../../../styles/theme.js';
import { RADIUS, SPACE } from '../../../../styles/tokens.js';
import { formatSeconds } from '../../../../utils/format.js';
import { PauseSheet, QuitSheet } from './LeaveSheets.js';

const WARNING_SECONDS = 5 * 60;
const CLOCK_WIDTH = 60;
const OFFLINE_MESSAGE = 'Needs a connection. The clock is running.';

function SectionClock({ endsAt }) {
  const secondsLeft = useSecondsLeft(endsAt);
  const isLow = secondsLeft <= WARNING_SECONDS;
  const backgroundColor = useColors()[isLow ? 'accent' : 'page'];
  return (
    <Column
      accessible
      role="timer"
      aria-label={`${formatSeconds(secondsLeft)} left`}
      style={[styles.clock, { backgroundColor }]}
    >
      <Text
        variant="small"
        weight="semibold"
        align="center"
        color={isLow ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {formatSeconds(secondsLeft)}
      </Text>
    </Column>
  );
}

function OfflineStrip() {
  const backgroundColor = useColors().noticeTint;
  useAnnouncement(OFFLINE_MESSAGE);
  return (
    <Column accessible role="alert" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Text variant="small" weight="semibold" color="notice" align="center">
        {OFFLINE_MESSAGE}
      </Text>
    </Column>
  );
}

/** The Screen of a running test. Android's Back asks to pause, as the header's button does. */
export function TestFrame({ test, title, hasClock = true, subheader, children, ...screenProps }) {
  const [isLeaving, setIsLeaving] = useState(false);
  const isOnline = useIsOnline();
  usePreventRemove(true, () => setIsLeaving(true));
  const [icon, label, LeaveSheet] = test.pauseUsed
    ? ['close', 'End the test', QuitSheet]
    : ['pause', 'Pause', PauseSheet];

  const header = (
    <>
      <Header
        title={title}
        left={
          <Column style={hasClock && styles.side}>
            <IconButton icon={icon} label={label} onPress={() => setIsLeaving(true)} />
          </Column>
        }
        right={hasClock && <SectionClock endsAt={test.sectionEndsAt} />}
      />
      {subheader}
      {!isOnline && <OfflineStrip />}
    </>
  );
  return (
    <>
      <Screen header={header} {...screenProps}>
        {children}
      </Screen>
      {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  side: { width: CLOCK_WIDTH },
  clock: { minWidth: CLOCK_WIDTH, padding: SPACE.xs, borderRadius: RADIUS.pill },
  digits: { fontVariant: ['tabular-nums'] },
  strip: { padding: SPACE.sm },
});
