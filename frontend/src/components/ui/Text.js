import { Text as NativeText, StyleSheet } from 'react-native';
import { createStyles, mapTokenStyles } from '../../styles/theme.js';
import { FONTS, MAX_FONT_SCALE, TYPE } from '../../styles/tokens.js';

/** `variant`, `color` and `weight` name tokens. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typeStyles[variant],
        useColorStyles()[color],
        weightStyles[weight],
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const typeStyles = StyleSheet.create(TYPE);
const weightStyles = StyleSheet.create(mapTokenStyles(FONTS, 'fontFamily'));
const useColorStyles = createStyles((colors) => mapTokenStyles(colors, 'color'));
