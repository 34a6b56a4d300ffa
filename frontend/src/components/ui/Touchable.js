import { Platform, Pressable, StyleSheet } from 'react-native';

// iOS has no trait for `tab`, so VoiceOver would read one as plain text.
const getPlatformRole = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={getPlatformRole(role)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
