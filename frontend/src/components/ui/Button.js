import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'brand', border: 'brand', color: 'onBrand' },
  outline: { border: 'brand', color: 'brand' },
  quiet: { color: 'brand' },
  danger: { background: 'wrong', border: 'wrong', color: 'onBrand' },
  quietDanger: { color: 'wrong' },
  hero: { background: 'onHero', border: 'onHero', color: 'hero' },
  heroOutline: { border: 'onHero', color: 'onHero' },
};

/** `fill` shares a Row's width equally. A `busy` button ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  fill,
  ...props
}) {
  const colors = useColors();
  const { background, border, color } = VARIANTS[variant];
  const variantStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, variantStyle, fill && styles.fill, disabled && styles.disabled]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  fill: { flex: 1 },
  disabled: { opacity: 0.45 },
});
