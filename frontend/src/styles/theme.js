import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.js';

export const useColors = () => (useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS);

/** Returns a hook for the style sheet that `defineStyles(colors)` gives in the current scheme. */
export function createStyles(defineStyles) {
  const light = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const dark = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}
