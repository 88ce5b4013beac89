import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme';

const START = { x: 0.35, y: 0 };
const END = { x: 0.65, y: 1 };
const STOPS = [0.08, 0.5, 0.95] as const;

export function Backdrop({ children }: { children?: ReactNode }) {
  const { gradient } = usePalette();
  return (
    <LinearGradient colors={gradient} locations={STOPS} start={START} end={END} style={styles.fill}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
