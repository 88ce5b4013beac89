import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { CountBadge, Dot } from './Badges';

interface SectionHeadingProps {
  title: string;
  count?: number;
  dotColor?: string;
  action?: ReactNode;
  /** `small` keeps to one line, for headings that stand side by side. */
  size?: 'regular' | 'small';
}

export function SectionHeading({ title, count, dotColor, action, size }: SectionHeadingProps) {
  const isSmall = size === 'small';
  return (
    <View style={styles.row}>
      {dotColor && <Dot color={dotColor} />}
      <AppText
        variant="heading"
        numberOfLines={isSmall ? 1 : undefined}
        style={[styles.title, isSmall && styles.small]}
      >
        {title}
      </AppText>
      {count !== undefined && <CountBadge count={count} />}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  small: { fontSize: 15 },
  // A 44 px button must not make the heading taller than its neighbours.
  action: { marginLeft: 'auto', marginVertical: -10 },
});
