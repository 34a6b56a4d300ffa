import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS } from '../../styles/tokens.js';
import { Icon } from './Icon.js';

/** A tinted circle around `icon`, or around `children` such as initials. */
export function IconCircle({ icon, tone = 'brand', size = 44, children }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children ?? <Icon name={icon} color={tone} size={size / 2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
