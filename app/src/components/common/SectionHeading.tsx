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
}

export function SectionHeading({ title, count, dotColor, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      {dotColor && <Dot color={dotColor} />}
      <AppText variant="heading" style={styles.title}>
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
  // A 44 px button must not make the heading taller than its neighbours.
  action: { marginLeft: 'auto', marginVertical: -10 },
});
