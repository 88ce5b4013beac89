import { STAGES } from '@clinic-crm/core/model';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDrag, useDragController } from '@/hooks/funnel/useDrag';
import { useToday } from '@/hooks/time/useToday';
import type { BoardColumn } from '@/services/replica/boardQueries';
import { space, useIsWide } from '@/theme';

import { LiftedCard } from './LiftedCard';
import { COLUMN_INSET, StageColumn, type ColumnActions } from './StageColumn';
import { StageTray } from './StageTray';

const MARGIN = space.gutter - COLUMN_INSET;

type Handlers = Omit<ColumnActions, 'drag'>;

interface BoardProps extends Handlers {
  columns: BoardColumn[];
  /** Floats over the columns, except during a drag. */
  children: ReactNode;
}

/** A phone shows one column and the start of the next; a wide screen shows them side by side. */
function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const shared = Math.floor((width - 2 * MARGIN) / STAGES.length);
  return useIsWide() ? Math.max(shared, 204) : Math.min(width - 83, 320);
}

function useStableActions(handlers: Handlers): ColumnActions {
  const drag = useDragController();
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  return useMemo(
    () => ({
      drag,
      open: lead => latest.current.open(lead),
      drop: (lead, stage) => latest.current.drop(lead, stage),
      chooseStage: lead => latest.current.chooseStage(lead),
      loadMore: column => latest.current.loadMore(column),
      refresh: () => latest.current.refresh(),
    }),
    [drag]
  );
}

export function Board({ columns, children, ...handlers }: BoardProps) {
  const actions = useStableActions(handlers);
  const { drag } = actions;
  const { attachBoard, attachScroller, measureBoard } = drag;
  const today = useToday();
  const width = useColumnWidth();
  const columnsInView = useWindowDimensions().width / width;
  const isWide = useIsWide();
  const lifted = useDrag(drag, current => current?.lead);
  useEffect(() => drag.layOutColumns(MARGIN, width), [drag, width]);

  // Colleagues' changes wait for the drop: one could take the card from under the finger.
  const [shown, setShown] = useState(columns);
  if (!lifted && shown !== columns) setShown(columns);

  return (
    <View ref={attachBoard} onLayout={measureBoard} style={styles.board}>
      <ScrollView
        ref={attachScroller}
        horizontal
        snapToInterval={lifted || isWide ? undefined : width}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={isWide}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => drag.scrolledTo(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.columns}
      >
        {shown.map((column, index) => (
          <StageColumn
            key={column.stage}
            column={column}
            width={width}
            startsInView={index < columnsInView}
            today={today}
            actions={actions}
          />
        ))}
      </ScrollView>
      {lifted ? (
        <>
          <StageTray drag={drag} />
          <LiftedCard drag={drag} lead={lifted} today={today} width={width - 2 * COLUMN_INSET} />
        </>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { paddingHorizontal: MARGIN },
});
