import { formatBucket, formatPeriod } from '@clinic-crm/core/dashboard';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { AppText, Dot } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, usePalette } from '@/theme';

import { PickedMark, TappableChart, usePickedMark } from './ChartPicking';
import { FigurePanel } from './HowCounted';
import type { SectionProps } from './sectionProps';

const HEIGHT = 112;
const INSET = 4;
const WIDEST_BAR = 28;

/** One outline for all of a series' rounded bars, which draws faster than a shape for each. */
function barsPath(values: number[], most: number, slot: number, barWidth: number): string {
  return values
    .map((value, index) => {
      if (value === 0) return '';
      const height = Math.max((value / most) * (HEIGHT - 2 * INSET), 2);
      const r = Math.min(barWidth / 2, height / 2, 6);
      const [across, down] = [barWidth - 2 * r, height - 2 * r];
      const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
      return (
        `M${(index + 0.5) * slot - across / 2} ${HEIGHT - INSET - height}` +
        `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
        `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
      );
    })
    .join('');
}

export function TrendPanel({ summary, onOpen }: SectionProps) {
  const { t, words, language, plural } = useFigureWords();
  const palette = usePalette();
  const { series, seriesUnit } = summary;
  const created = series.map(bar => bar.created);
  const converted = series.map(bar => bar.converted);
  const { index, busiest, most, pick, step } = usePickedMark(created);
  const [first, last, picked, peak] = [series[0], series.at(-1), series[index], series[busiest]];
  if (!first || !last || !picked || !peak) return null;

  const chart = words.trendTitle[seriesUnit];
  const draw = (width: number) => {
    const slot = width / series.length;
    const barWidth = Math.min(slot * 0.68, WIDEST_BAR);
    const markWidth = Math.min(slot, barWidth + 2 * INSET);
    return (
      <>
        <Rect
          transform={`translate(${(index + 0.5) * slot - markWidth / 2} 0)`}
          width={markWidth}
          height={HEIGHT}
          rx={Math.min(markWidth / 2, 9)}
          fill={palette.track}
        />
        <Path d={barsPath(created, most, slot, barWidth)} fill={palette.softInfo} />
        <Path d={barsPath(converted, most, slot, barWidth)} fill={palette.accent} />
      </>
    );
  };

  return (
    <FigurePanel figure="trend" title={chart}>
      <TappableChart
        description={t('dashboard.chartSummary', {
          chart,
          leads: words.leads(summary.created),
          when: formatPeriod(peak, language),
          most,
        })}
        height={HEIGHT}
        onTap={across => pick(Math.floor(across * series.length))}
        draw={draw}
      />
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" tone="muted">
          {formatBucket(first, seriesUnit, language)}
        </AppText>
        <View style={styles.legend}>
          <LegendKey color={palette.softInfo} label={words.term.created} />
          <LegendKey color={palette.accent} label={words.term.converted} />
        </View>
        <AppText variant="caption" tone="muted">
          {formatBucket(last, seriesUnit, language)}
        </AppText>
      </View>
      <PickedMark
        chart={chart}
        title={
          formatPeriod(picked, language) + (index === busiest ? ` · ${t('dashboard.busiest')}` : '')
        }
        detail={`${words.leads(picked.created)} · ${t('dashboard.converted', plural(picked.converted))}`}
        onStep={step}
        onOpen={() => onOpen(`created:days:${picked.from}:${picked.to}`)}
      />
    </FigurePanel>
  );
}

function LegendKey({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.key}>
      <Dot color={color} />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: space.xs, marginTop: -space.xs },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
