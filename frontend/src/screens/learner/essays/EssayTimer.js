import { ESSAY_DURATION_MS } from '@ascentile/rules/essays';
import { MINUTE_MS, SECOND_MS } from '@ascentile/rules/time';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACE } from '../../../styles/tokens.js';
import { formatSeconds } from '../../../utils/format.js';

const WARNING_MS = 5 * MINUTE_MS;

/** Ticks on its own, so that the editor is not re-rendered. Reaching zero only changes its text. */
export function EssayTimer({ stopwatch }) {
  useNow(SECOND_MS / 2);
  const remainingMs = ESSAY_DURATION_MS - stopwatch.getElapsedMs();
  const color = remainingMs <= WARNING_MS ? 'wrong' : 'muted';
  return (
    <Row role="timer" gap="xs" style={styles.timer}>
      <Icon name="time-outline" size={16} color={color} />
      <Text variant="small" weight="semibold" color={color} style={styles.digits}>
        {remainingMs > 0 ? formatSeconds(Math.ceil(remainingMs / SECOND_MS)) : 'Time’s up'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { paddingRight: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
