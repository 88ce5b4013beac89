import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { usePalette } from './ThemeRoot';

/** Builds a style sheet once per palette, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T
): () => T {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? dark : light;
  };
}
