import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, MAX_FONT_SCALE } from './tokens.js';

export const useColors = () => (useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS);

/** Returns the factor by which the system's text size enlarges Text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** Returns a hook for the style sheet that `defineStyles(colors)` gives in the current scheme. */
export function createStyles(defineStyles) {
  const light = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const dark = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}

/** Returns, for each name in `tokens`, a style that sets `property` to that token. */
export const mapTokenStyles = (tokens, property) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, { [property]: value }]));
