import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { Card } from './Card.js';
import { IconCircle } from './IconCircle.js';
import { Text } from './Text.js';

/** Goes in a `<Row align="stretch">` with two others. */
export function StatTile({ icon, tone, value, caption }) {
  return (
    <Card accessible style={styles.tile}>
      <IconCircle icon={icon} tone={tone} size={36} />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  value: { marginTop: SPACE.xs },
});
