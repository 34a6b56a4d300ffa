import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column, IconButton, LiveRegion, Row, Text } from '../ui/index.js';
import { FieldError } from './FieldError.js';

export function Stepper({ label, hint, error, value, min, max, step, onChange }) {
  const styles = useStyles();
  const buttonProps = { color: 'brand', style: styles.button };
  return (
    <Column style={styles.container}>
      <Row gap="xs">
        <Column fill>
          <Text weight="semibold">{label}</Text>
          {hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Column>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
          {...buttonProps}
        />
        <LiveRegion text={String(value)} style={styles.value}>
          <Text variant="heading" align="center">
            {value}
          </Text>
        </LiveRegion>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
          {...buttonProps}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingVertical: SPACE.md },
  button: { borderRadius: RADIUS.pill, backgroundColor: colors.brandTint },
  value: { minWidth: 44 },
}));
