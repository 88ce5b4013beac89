import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Backdrop } from '@/components/common';
import { space } from '@/theme';

/** A whole screen with one message in its middle. */
export function GateMessage({ children }: { children: ReactNode }) {
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={styles.middle}>{children}</ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: space.gutter,
  },
});
