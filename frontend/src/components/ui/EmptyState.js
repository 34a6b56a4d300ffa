import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { IconCircle } from './IconCircle.js';
import { Text } from './Text.js';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction, busy }) {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {actionLabel && (
        <Column style={styles.action}>
          <Button label={actionLabel} onPress={onAction} busy={busy} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
  },
  action: { minWidth: 200, marginTop: SPACE.sm },
});
