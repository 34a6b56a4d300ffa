import { View } from 'react-native';
import { SPACE } from '../../styles/tokens.js';

/** Lays its children out side by side. `gap` names a spacing token. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    gap: SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...props} />;
}
