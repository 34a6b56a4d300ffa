import { Text as NativeText } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { FONTS, MAX_FONT_SCALE, TYPE } from '../../styles/tokens.js';

/** `variant`, `color` and `weight` name tokens. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPE[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}
