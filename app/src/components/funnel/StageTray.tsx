import { STAGES, type Stage } from '@clinic-crm/core/model';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText, Dot } from '@/components/common';
import type { DragController } from '@/hooks/funnel/dragController';
import { useDrag } from '@/hooks/funnel/useDrag';
import { usePauseReviews } from '@/hooks/sync';
import { useWords } from '@/i18n';
import { radius, space, themedStyles, useIsWide, usePalette } from '@/theme';

/** All six stages within a thumb's reach, so that any move is one gesture on a phone. */
export function StageTray({ drag }: { drag: DragController }) {
  const { t, terms } = useWords();
  const styles = useStyles();
  const palette = usePalette();
  const isWide = useIsWide();
  const over = useDrag(drag, current => current?.over);
  const tray = useRef<View>(null);
  const slots = useRef(new Map<Stage, View | null>());
  useLayoutEffect(() => drag.measureTray(tray.current, slots.current), [drag]);
  usePauseReviews();

  return (
    <View ref={tray} role="group" aria-label={t('funnel.dropOnStage')} style={styles.tray}>
      <AppText variant="caption" tone="muted">
        {t('funnel.dropOnStage')}
      </AppText>
      <View style={styles.slots}>
        {STAGES.map(stage => (
          <View
            key={stage}
            ref={slot => void slots.current.set(stage, slot)}
            style={[styles.slot, isWide && styles.slotInRow, stage === over && styles.target]}
          >
            <Dot color={stage === over ? palette.onButton : palette.stage[stage]} />
            <AppText
              variant="label"
              tone={stage === over ? 'onButton' : 'text'}
              center
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {terms.stage[stage]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    padding: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet,
    boxShadow: `0 -1px 0 ${palette.border}, ${palette.floatingShadow}`,
  },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  slot: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 56,
    padding: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  slotInRow: { flexBasis: '15%' },
  target: { backgroundColor: palette.button, borderColor: palette.button },
  name: { fontSize: 13, lineHeight: 16 },
}));
