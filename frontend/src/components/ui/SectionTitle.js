import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function SectionTitle({ title, actionLabel, onAction }) {
  return (
    <Row style={styles.row}>
      <Text role="heading" aria-level={2} weight="bold" style={styles.title}>
        {title}
      </Text>
      {actionLabel && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <Text variant="small" weight="semibold" color="brand">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a full-size touch target from spreading the layout.
  row: { minHeight: SIZE.touch, marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  title: { flex: 1 },
  action: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
