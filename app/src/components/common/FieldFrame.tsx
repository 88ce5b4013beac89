import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, themedStyles, typeface } from '@/theme';

import { AppText } from './AppText';

export interface FieldLabels {
  label: string;
  error?: string;
  hint?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldLabels & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box that every kind of input shares. */
export const useInputStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  focused: { borderColor: palette.accent, borderWidth: 2, paddingHorizontal: 13 },
  invalid: { borderColor: palette.danger },
  // The box draws the focus ring, so the browser's own is turned off.
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 11,
    fontFamily: typeface.regular,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
