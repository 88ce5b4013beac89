import type { Day } from '@clinic-crm/core/model';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { DragController } from '@/hooks/funnel/dragController';
import type { VisibleLead } from '@/services/replica';
import { space } from '@/theme';

import { LeadCard, useCardFacts } from './LeadCard';

/** The card's top stays this far above the tray, so that it never hides a stage. */
const TRAY_CLEARANCE = 104;

function placeOf({ current, point, geometry: { board, tray } }: DragController, width: number) {
  const left = point.x - (current?.grip.x ?? 0) - board.x;
  const top = point.y - (current?.grip.y ?? 0);
  return {
    x: Math.max(space.sm, Math.min(left, board.width - width - space.sm)),
    y: Math.min(top, (tray?.y ?? Infinity) - TRAY_CLEARANCE) - board.y,
  };
}

interface LiftedCardProps {
  drag: DragController;
  lead: VisibleLead;
  today: Day;
  width: number;
}

/** The copy of a card that follows the finger. */
export function LiftedCard({ drag, lead, today, width }: LiftedCardProps) {
  const facts = useCardFacts(lead, today);
  const place = useSharedValue(placeOf(drag, width));
  useEffect(
    () => drag.subscribe(() => drag.current && place.set(placeOf(drag, width))),
    [drag, place, width]
  );
  const following = useAnimatedStyle(() => {
    const { x, y } = place.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '-3deg' }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.card, { width }, following]}>
      <LeadCard lead={lead} facts={facts} variant="lifted" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
