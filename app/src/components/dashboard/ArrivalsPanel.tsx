import { formatHour } from '@clinic-crm/core/dashboard';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, usePalette } from '@/theme';

import { PickedMark, TappableChart, usePickedMark } from './ChartPicking';
import { FigurePanel } from './HowCounted';
import type { SectionProps } from './sectionProps';

const HOURS = 24;
const ROW_HEIGHT = 22;
const LABELLED_HOURS = [0, 6, 12, 18];

const weekdayAt = (cell: number) => Math.floor(cell / HOURS);

/** Each hour of the week is a dot whose area is its count, so it reads without colour. */
export function ArrivalsPanel({ summary, onOpen }: SectionProps) {
  const { t, words } = useFigureWords();
  const palette = usePalette();
  const rowHeight = ROW_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const cells = summary.arrivals.flat();
  const { index, busiest, most, pick, step } = usePickedMark(cells);
  if (most === 0) return null;

  const chart = words.figure.arrivals;
  const nameOf = (cell: number) =>
    `${words.weekdays[weekdayAt(cell)] ?? ''}, ${formatHour(cell % HOURS)}`;

  const draw = (width: number) => {
    const column = width / HOURS;
    const largest = Math.min(column, rowHeight) / 2 - 0.5;
    const dots = (radiusOf: (count: number) => number) =>
      cells
        .map((count, cell) => {
          const r = radiusOf(count);
          const [x, y] = [((cell % HOURS) + 0.5) * column, (weekdayAt(cell) + 0.5) * rowHeight];
          const half = (way: number) => `a${r} ${r} 0 1 0 ${way * 2 * r} 0`;
          return r === 0 ? '' : `M${x - r} ${y}${half(1)}${half(-1)}`;
        })
        .join('');
    return (
      <>
        <Rect
          transform={`translate(${(index % HOURS) * column} ${weekdayAt(index) * rowHeight + 0.5})`}
          width={column}
          height={rowHeight - 1}
          rx={4}
          fill={palette.track}
          stroke={palette.muted}
        />
        <Path d={dots(count => (count === 0 ? 1 : 0))} fill={palette.track} />
        <Path
          d={dots(count => count && Math.max(largest * Math.sqrt(count / most), 1.25))}
          fill={palette.info}
        />
      </>
    );
  };

  return (
    <FigurePanel figure="arrivals">
      <View style={styles.chart}>
        <View aria-hidden>
          {words.weekdays.map(weekday => (
            <View key={weekday} style={[styles.weekday, { height: rowHeight }]}>
              <AppText variant="caption" tone="muted">
                {weekday.slice(0, 3)}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.fill}>
          <TappableChart
            description={t('dashboard.chartSummary', {
              chart,
              leads: words.leads(summary.created - summary.imported),
              when: nameOf(busiest),
              most,
            })}
            height={7 * rowHeight}
            onTap={(across, down) =>
              pick(Math.floor(down * 7) * HOURS + Math.floor(across * HOURS))
            }
            draw={draw}
          />
          <View aria-hidden style={styles.hours}>
            {LABELLED_HOURS.map(hour => (
              <AppText key={hour} variant="caption" tone="muted" style={styles.fill}>
                {`${hour}h`}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <PickedMark
        chart={chart}
        title={nameOf(index) + (index === busiest ? ` · ${t('dashboard.busiest')}` : '')}
        detail={words.leads(cells[index] ?? 0)}
        onStep={step}
        onOpen={() => onOpen(`created:arrival:${weekdayAt(index)}:${index % HOURS}`)}
      />
    </FigurePanel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  weekday: { justifyContent: 'center' },
  fill: { flex: 1, minWidth: 0 },
  hours: { flexDirection: 'row' },
});
