import { useReplicaQuery } from '@/hooks/sync';
import type { VisibleLead } from '@/services/replica';
import { searchLeads, type LeadSearch } from '@/services/replica/leadQueries';

import { useGrowingLimit } from './useGrowingLimit';

export interface LeadPages {
  /** Undefined until the first read. */
  leads: VisibleLead[] | undefined;
  failed: boolean;
  retry: () => unknown;
  loadMore: () => void;
}

/** The leads that match, newest first unless told otherwise, read a page at a time. */
export function useLeadSearch(
  text: string,
  { stage = null, sort = 'created' }: Partial<Omit<LeadSearch, 'text'>> = {}
): LeadPages & { total: number | undefined } {
  const search = { text, stage, sort };
  const { limit, growPast } = useGrowingLimit(JSON.stringify(search));
  const { data, isError, refetch } = useReplicaQuery(
    ['leadSearch', search, limit],
    db => searchLeads(db, search, limit),
    { keepPrevious: true }
  );
  return {
    leads: data?.leads,
    total: data?.total,
    failed: isError,
    retry: refetch,
    loadMore: () => growPast(data?.leads.length ?? 0),
  };
}
