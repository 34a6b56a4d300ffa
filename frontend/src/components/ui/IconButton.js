import { StyleSheet } from 'react-native';
import { SIZE } from '../../styles/tokens.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  count = 0,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      {count > 0 && <CountBadge count={count} style={styles.count} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 3, right: 2 },
});
