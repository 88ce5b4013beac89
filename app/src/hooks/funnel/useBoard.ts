import type { Stage } from '@clinic-crm/core/model';
import { useState } from 'react';

import { useStageMove } from '@/hooks/leads/useStageMove';
import { useStoreDispatch, useStoreSelector } from '@/hooks/store';
import { useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import type { VisibleLead } from '@/services/replica';
import {
  readBoard,
  withLeadMoved,
  type BoardColumn,
  type BoardFilters,
} from '@/services/replica/boardQueries';
import { boardFiltered, boardFiltersCleared } from '@/store/slices/boardFiltersSlice';

const FIRST_CARDS = 16;

export function useBoard() {
  const engine = useSyncEngine();
  const dispatch = useStoreDispatch();
  const filters = useStoreSelector(state => state.boardFilters);
  const [limits, setLimits] = useState<Partial<Record<Stage, number>>>({});
  const [landing, setLanding] = useState<VisibleLead | null>(null);
  const limitOf = (stage: Stage) => limits[stage] ?? FIRST_CARDS;

  const { data, isError, refetch } = useReplicaQuery(
    ['board', filters, limits],
    db => readBoard(db, filters, limitOf),
    { keepPrevious: true, ignoresHistory: true }
  );

  // The card shows in its new column at once, and until the stored move has been read back.
  const move = useStageMove(async (lead, changes) => {
    setLanding({ ...lead, stage: changes.stage, stageChangedAt: engine.now(), pending: true });
    try {
      const moved = await engine.edit(lead, changes);
      // The edit has already started this read.
      await refetch({ cancelRefetch: false });
      return moved;
    } finally {
      setLanding(null);
    }
  });

  return {
    columns: data && landing ? withLeadMoved(data, landing) : data,
    failed: isError,
    retry: refetch,
    refresh: () => engine.syncNow(),
    loadMore: ({ stage, leads, count }: BoardColumn) => {
      if (leads.length < count) setLimits(others => ({ ...others, [stage]: leads.length * 2 }));
    },
    filters,
    isFiltered: Object.values(filters).some(value => value !== null),
    filter: (change: Partial<BoardFilters>) => {
      setLimits({});
      dispatch(boardFiltered(change));
    },
    clearFilters: () => dispatch(boardFiltersCleared()),
    move,
  };
}
