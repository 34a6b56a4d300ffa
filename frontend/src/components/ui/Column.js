import { View } from 'react-native';
import { SPACE } from '../../styles/tokens.js';

/** Stacks its children. `gap` names a spacing token; `fill` takes the parent's free space. */
export function Column({ gap, align, fill, style, ...props }) {
  return (
    <View style={[{ gap: SPACE[gap], alignItems: align }, fill && { flex: 1 }, style]} {...props} />
  );
}
