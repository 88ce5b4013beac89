import { formatPeriod, type HeadlineFigure } from '@clinic-crm/core/dashboard';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Panel } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, useIsWide, usePalette } from '@/theme';

import { ChangeMark, useSpokenFigure } from './ChangeMark';
import { HowCounted } from './HowCounted';
import type { SectionProps } from './sectionProps';

const RING_STROKE = 12;

interface ConversionCardProps extends SectionProps {
  figures: [HeadlineFigure, ...HeadlineFigure[]];
}

export function ConversionCard({ summary, figures, onOpen }: ConversionCardProps) {
  const { t, words, language } = useFigureWords();
  const [conversion] = figures;
  const notes = Object.fromEntries(
    figures.map(({ key, value, previous }) => [
      key,
      t('dashboard.nowAndBefore', { value, previous }),
    ])
  );
  return (
    <View style={styles.holder}>
      <Panel
        label={useSpokenFigure(conversion)}
        onPress={() => onOpen(conversion.segment)}
        style={styles.card}
      >
        <RateRing rate={summary.conversionRate ?? 0} />
        <View style={styles.texts}>
          <AppText tone="muted" style={styles.name}>
            {words.figure.conversionRate}
          </AppText>
          <AppText variant="hero" maxFontSizeMultiplier={1.4}>
            {conversion.value}
          </AppText>
          <View style={styles.detail}>
            <AppText variant="caption" tone="muted">
              {conversion.detail}
            </AppText>
            {conversion.change && <ChangeMark change={conversion.change} />}
          </View>
        </View>
      </Panel>
      <View style={styles.corner}>
        <HowCounted
          title={words.figure.conversionRate}
          figures={[...figures.map(({ key }) => key), 'previous']}
          notes={{ ...notes, previous: formatPeriod(summary.previous.period, language) }}
        />
      </View>
    </View>
  );
}

function RateRing({ rate }: { rate: number }) {
  const palette = usePalette();
  const isNarrow = useWindowDimensions().width < 360;
  const phoneSize = isNarrow ? 72 : 90;
  const size = useIsWide() ? 140 : phoneSize;
  const middle = size / 2;
  const radius = middle - RING_STROKE / 2;
  const length = 2 * Math.PI * radius;
  const ring = { cx: middle, cy: middle, r: radius, strokeWidth: RING_STROKE, fill: 'none' };
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...ring} stroke={palette.track} />
      {rate > 0 && (
        <Circle
          {...ring}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[(length * rate) / 100, length]}
          transform={`rotate(-90 ${middle} ${middle})`}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  holder: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  name: { marginRight: space.lg },
  detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  corner: { position: 'absolute', top: space.xs, right: space.md },
});
