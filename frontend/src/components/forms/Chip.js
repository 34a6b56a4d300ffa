import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Text, Touchable } from '../ui/index.js';

/** A pill to tap. `role` is radio or checkbox when it holds a choice, and button otherwise. */
export function Chip({ label, selected = false, role = 'button', onPress, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      <Text variant="small" weight="semibold" color={selected ? 'onBrand' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
