import { useReplicaQuery } from '@/hooks/sync';
import { readLeadsById } from '@/services/replica/leadQueries';

import { useGrowingLimit } from './useGrowingLimit';
import type { LeadPages } from './useLeadSearch';

export function useLeadsById(ids: readonly string[]): LeadPages {
  const { limit, growPast } = useGrowingLimit();
  const wanted = ids.slice(0, limit);
  const { data, isError, refetch } = useReplicaQuery(
    ['leadsById', wanted],
    db => readLeadsById(db, wanted),
    { keepPrevious: true }
  );
  return { leads: data, failed: isError, retry: refetch, loadMore: () => growPast(wanted.length) };
}
