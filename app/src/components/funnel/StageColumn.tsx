import type { Day } from '@clinic-crm/core/model';
import { memo, useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';

import { AppText, KEEP_PLACE, SectionHeading, usePullToRefresh } from '@/components/common';
import { useDrag } from '@/hooks/funnel/useDrag';
import { useWords } from '@/i18n';
import type { BoardColumn } from '@/services/replica/boardQueries';
import { radius, space, themedStyles, usePalette } from '@/theme';

import { DraggableCard, type CardActions } from './DraggableCard';

/** Half the gap between two columns, kept inside each so that shadows are not clipped. */
export const COLUMN_INSET = 6;

/** Under this width, "Pós-atendimento" fits on one line only in a small heading. */
const NARROW = 240;
/** In cards. A list draws more only as it scrolls, which a shorter column cannot. */
const SCREENFUL = 7;

export interface ColumnActions extends CardActions {
  loadMore: (column: BoardColumn) => void;
  refresh: () => Promise<void>;
}

interface StageColumnProps {
  column: BoardColumn;
  width: number;
  /** A column beyond the screen's edge fills in after the board's first paint. */
  startsInView: boolean;
  today: Day;
  actions: ColumnActions;
}

export const StageColumn = memo(function StageColumn(props: StageColumnProps) {
  const { column, width, startsInView, today, actions } = props;
  const { stage, count, leads } = column;
  const { t, terms } = useWords();
  const styles = useStyles();
  const palette = usePalette();
  const alwaysDrawn = useDeferredValue(SCREENFUL, startsInView ? SCREENFUL : 1);
  return (
    <View role="region" aria-label={terms.stage[stage]} style={{ width }}>
      <DropHighlight column={column} actions={actions} />
      <View style={styles.heading}>
        <SectionHeading
          size={width < NARROW ? 'small' : 'regular'}
          title={terms.stage[stage]}
          count={count}
          dotColor={palette.stage[stage]}
        />
      </View>
      <FlatList
        data={leads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DraggableCard lead={item} today={today} actions={actions} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <AppText tone="muted" center>
              {t('funnel.emptyStage')}
            </AppText>
          </View>
        }
        initialNumToRender={alwaysDrawn}
        windowSize={3}
        onEndReached={() => actions.loadMore(column)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_PLACE}
        refreshControl={usePullToRefresh(actions.refresh)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
});

function DropHighlight({ column, actions }: Pick<StageColumnProps, 'column' | 'actions'>) {
  const styles = useStyles();
  const isTarget = useDrag(
    actions.drag,
    drag => drag?.over === column.stage && drag.lead.stage !== column.stage
  );
  return isTarget ? <View style={styles.highlight} /> : null;
}

const useStyles = themedStyles(palette => ({
  heading: { paddingHorizontal: COLUMN_INSET, paddingTop: space.sm, paddingBottom: space.xs },
  // The last card scrolls clear of the floating button.
  cards: {
    gap: space.between,
    paddingHorizontal: COLUMN_INSET,
    paddingTop: space.sm,
    paddingBottom: 96,
  },
  empty: {
    minHeight: 88,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.softInfo,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.panel,
    backgroundColor: palette.button,
    opacity: 0.18,
  },
}));
