import type { Stage } from '@clinic-crm/core/model';
import { useState } from 'react';

import { useStageMove } from '@/hooks/leads/useStageMove';
import { useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import type { VisibleLead } from '@/services/replica';
import { readBoard, withLeadMoved, type BoardColumn } from '@/services/replica/boardQueries';

import { useBoardFilters } from './useBoardFilters';

const FIRST_CARDS = 16;

export function useBoard() {
  const engine = useSyncEngine();
  const { filters } = useBoardFilters();
  // Columns grow as they are scrolled, and start short again under other filters.
  const [grown, setGrown] = useState({ filters, limits: {} });
  const limits: Partial<Record<Stage, number>> = grown.filters === filters ? grown.limits : {};
  const [landing, setLanding] = useState<VisibleLead | null>(null);
  const limitOf = (stage: Stage) => limits[stage] ?? FIRST_CARDS;

  const { data, isError, refetch } = useReplicaQuery<BoardColumn[]>(
    ['board', filters, limits],
    (db, _, earlier) => readBoard(db, filters, limitOf, earlier),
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
      if (leads.length < count)
        setGrown({ filters, limits: { ...limits, [stage]: leads.length * 2 } });
    },
    move,
  };
}
