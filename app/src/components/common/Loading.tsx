import { View, type DimensionValue } from 'react-native';

import { useWords } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

export function Skeleton({ height, width }: { height: number; width?: DimensionValue }) {
  return <View style={[useStyles().skeleton, { height, width }]} />;
}

export function SkeletonList({ count = 4, height = 84 }: { count?: number; height?: number }) {
  const { t } = useWords();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={useStyles().list}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  skeleton: { borderRadius: radius.panel, backgroundColor: palette.track, opacity: 0.55 },
  list: { gap: space.between },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: palette.track },
  progress: { height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
