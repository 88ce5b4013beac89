import type { Day, Stage } from '@clinic-crm/core/model';
import { memo, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Tappable } from '@/components/common';
import type { DragController } from '@/hooks/funnel/dragController';
import { useDrag } from '@/hooks/funnel/useDrag';
import { useChangedByColleague } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { radius } from '@/theme';

import { LeadCard, useCardFacts } from './LeadCard';

const HOLD_MS = 300;

/** With only a mouse there is no scrolling by touch to tell a drag from, so none needs a hold. */
const DRAGS_AT_ONCE = Platform.OS === 'web' && !matchMedia('(any-pointer: coarse)').matches;

/** One stable object for the whole board, so that cards render only when their lead changes. */
export interface CardActions {
  drag: DragController;
  open: (lead: VisibleLead) => void;
  drop: (lead: VisibleLead, stage: Stage) => void;
  chooseStage: (lead: VisibleLead) => void;
}

function dragGesture(lead: VisibleLead, { drag, drop }: CardActions) {
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onStart(({ absoluteX, absoluteY, x, y }) =>
        drag.lift(lead, { x: absoluteX, y: absoluteY }, { x, y })
      )
      .onUpdate(({ absoluteX, absoluteY }) => drag.moveTo({ x: absoluteX, y: absoluteY }))
      .onEnd(({ absoluteX, absoluteY }, completed) => {
        const ended = drag.release({ x: absoluteX, y: absoluteY });
        if (completed && ended?.over) drop(ended.lead, ended.over);
      });
  const hold = pan().activateAfterLongPress(HOLD_MS).withTestId(`drag-${lead.id}`);
  return DRAGS_AT_ONCE ? Gesture.Race(hold, pan().minDistance(8)) : hold;
}

interface DraggableCardProps {
  lead: VisibleLead;
  today: Day;
  actions: CardActions;
}

export const DraggableCard = memo(function DraggableCard(props: DraggableCardProps) {
  const { lead, today, actions } = props;
  const { t } = useWords();
  const facts = useCardFacts(lead, today);
  const isGlowing = useChangedByColleague(lead.id);
  const isLifted = useDrag(actions.drag, drag => drag?.lead.id === lead.id);
  const gesture = useMemo(() => dragGesture(lead, actions), [lead, actions]);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isLifted && styles.leftBehind}>
        <Tappable
          role="button"
          label={facts.label}
          accessibilityActions={[{ name: 'changeStage', label: t('leads.changeStage') }]}
          onAccessibilityAction={() => actions.chooseStage(lead)}
          onPress={() => actions.drag.allowsPress() && actions.open(lead)}
          style={styles.target}
        >
          <LeadCard lead={lead} facts={facts} variant={isGlowing ? 'glowing' : 'resting'} />
        </Tappable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: { borderRadius: radius.panel },
  leftBehind: { opacity: 0.3 },
});
