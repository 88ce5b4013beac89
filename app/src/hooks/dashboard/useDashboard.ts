import {
  periodOf,
  summarize,
  type LeadFilters,
  type PeriodChoice,
} from '@clinic-crm/core/dashboard';
import { useMemo } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/hooks/store';
import { useDirectory, useSyncEngine } from '@/hooks/sync';
import { useToday } from '@/hooks/time/useToday';
import { dashboardChosen } from '@/store/slices/dashboardSlice';

import { useFigureBasis } from './useFigureBasis';

export function useDashboard() {
  const dispatch = useStoreDispatch();
  const { choice, filters } = useStoreSelector(state => state.dashboard);
  const { me } = useDirectory();
  const today = useToday();
  const ownId = me.role === 'admin' ? undefined : me.id;

  const scope = useMemo(
    () => ({ period: periodOf(choice, today), filters: filters ?? { ownerId: ownId } }),
    [choice, today, filters, ownId]
  );
  const { leads, query, failed, retry } = useFigureBasis(scope);
  const summary = useMemo(() => leads && summarize(leads, query), [leads, query]);

  return {
    summary,
    failed,
    retry,
    refresh: useSyncEngine().syncNow,
    today,
    choice,
    scope,
    /** Staff export only their own figures, whoever's they are looking at. */
    exportScope: ownId ? { ...scope, filters: { ...scope.filters, ownerId: ownId } } : scope,
    choosePeriod: (chosen: PeriodChoice) => dispatch(dashboardChosen({ choice: chosen })),
    chooseFilters: (chosen: LeadFilters) => dispatch(dashboardChosen({ filters: chosen })),
  };
}
