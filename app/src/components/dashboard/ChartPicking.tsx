import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { AppText, Icon, RoundButton, Tappable } from '@/components/common';
import { useWords } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';
import { haptics } from '@/utils/haptics';

interface TappableChartProps {
  /** The chart in a sentence, for a screen reader. */
  description: string;
  height: number;
  /** Gets the place as fractions of the width and of the height. */
  onTap: (across: number, down: number) => void;
  draw: (width: number) => ReactNode;
}

/** One target for the whole drawing, whose marks are each too small for a thumb. */
export function TappableChart({ description, height, onTap, draw }: TappableChartProps) {
  const [width, setWidth] = useState(0);
  const fraction = (at: number, size: number) => Math.min(Math.max(at / size, 0), 0.999);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }) => {
      haptics.tap();
      onTap(fraction(x, width), fraction(y, height));
    });
  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} aria-hidden>
            {draw(width)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

/** Which of a chart's values is read out: the largest, until the member picks another. */
export function usePickedMark(values: number[]) {
  const [picked, pick] = useState<number>();
  const most = values.reduce((largest, value) => Math.max(largest, value), 0);
  const busiest = values.indexOf(most);
  const index = picked ?? busiest;
  const step = (by: number) => pick((index + by + values.length) % values.length);
  return { index, busiest, most, pick, step };
}

interface PickedMarkProps {
  chart: string;
  title: string;
  detail: string;
  onStep: (by: number) => void;
  onOpen: () => void;
}

/** The picked mark in words. Its arrows reach every mark without aiming, or without sight. */
export function PickedMark({ chart, title, detail, onStep, onOpen }: PickedMarkProps) {
  const { t } = useWords();
  return (
    <View style={styles.row}>
      <RoundButton
        variant="plain"
        icon="caret-back"
        label={t('dashboard.earlier', { chart })}
        onPress={() => onStep(-1)}
      />
      <Tappable
        role="button"
        label={`${title}: ${detail}`}
        aria-live="polite"
        onPress={onOpen}
        style={styles.reading}
      >
        <AppText variant="caption" tone="muted" center>
          {title}
        </AppText>
        <View style={styles.link}>
          <AppText weight="bold" tone="accent" center style={styles.detail}>
            {detail}
          </AppText>
          <Icon name="chevron-forward" size={14} tone="accent" />
        </View>
      </Tappable>
      <RoundButton
        variant="plain"
        icon="caret-forward"
        label={t('dashboard.later', { chart })}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.between,
    marginBottom: -space.sm,
  },
  reading: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  detail: { flexShrink: 1 },
});
