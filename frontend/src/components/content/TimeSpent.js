import { StyleSheet } from 'react-native';
import { formatSeconds } from '../../utils/format.js';
import { Icon, Row, Text } from '../ui/index.js';

export function TimeSpent({ seconds }) {
  return (
    <Row role="timer" gap="xs">
      <Icon name="time-outline" size={16} color="muted" />
      <Text variant="small" color="muted" style={styles.digits}>
        {formatSeconds(seconds)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
