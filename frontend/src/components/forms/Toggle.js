import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE } from '../../styles/tokens.js';
import { Icon, Touchable } from '../ui/index.js';

const THUMB_SIZE = 22;

/** A switch. `label` is for screen readers. Unlike the platform's, its thumb can hold an `icon`. */
export function Toggle({ label, value, onChange, icon, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>
          {icon && <Icon name={icon} size={14} color={value ? 'brand' : 'muted'} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.fieldLine },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
