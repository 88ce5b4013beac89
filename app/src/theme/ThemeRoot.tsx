import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => use(PaletteContext);

interface ThemeRootProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeRoot({ appearance, children }: ThemeRootProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
