import type { Lead } from '@clinic-crm/core/model';
import { useState } from 'react';

import { useScreenNavigation } from '@/hooks/navigation';
import { useLeadViewers, useOnLeadErased, useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import { openContact, type ContactChannel } from '@/services/leads/contactLinks';
import type { VisibleLead } from '@/services/replica';
import { readLeadRecord } from '@/services/replica/leadQueries';
import { showToast } from '@/utils/toast';

import { showFailure } from './showFailure';
import { useGrowingLimit } from './useGrowingLimit';
import { useMerge } from './useMerge';
import { useStageMove } from './useStageMove';

/** An open sheet keeps the lead as it was, so it outlives a change or a deletion under it. */
type DetailSheet =
  | { kind: 'log' | 'reminder' | 'take' | 'delete'; lead: VisibleLead }
  | { kind: 'merge'; lead: VisibleLead; other: Lead };

/** Opens the dialler or the chat, and then offers to log that contact. */
function useContact(leadId: string) {
  const engine = useSyncEngine();
  const { t } = useWords();
  const [unlogged, setUnlogged] = useState<ContactChannel | null>(null);

  const start = (channel: ContactChannel, phone: string) =>
    openContact(channel, phone).then(
      () => setUnlogged(channel),
      () => showToast({ tone: 'error', message: t('leads.contactFailed') })
    );
  const log = (type: ContactChannel) => {
    setUnlogged(null);
    const interactionId = engine.newId();
    return engine
      .submit({ type: 'logInteraction', leadId, interactionId, fields: { type, text: '' } })
      .catch(showFailure);
  };
  return { unlogged, start, log };
}

export function useLeadDetail(leadId: string) {
  const engine = useSyncEngine();
  const navigation = useScreenNavigation();
  const merge = useMerge();
  const { limit, growPast } = useGrowingLimit();
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const closeSheet = () => setSheet(null);
  useOnLeadErased(leadId, closeSheet);

  const { data, isError, refetch } = useReplicaQuery(
    ['leadRecord', leadId, limit],
    db => readLeadRecord(db, leadId, limit),
    { keepPrevious: true }
  );

  return {
    record: data,
    failed: isError,
    retry: refetch,
    refresh: () => engine.syncNow(),
    loadMoreHistory: () => growPast(data?.history?.length ?? 0),
    viewers: useLeadViewers(leadId),
    contact: useContact(leadId),
    move: useStageMove(),
    sheet,
    openSheet: setSheet,
    closeSheet,
    absorb: async (other: Lead) => {
      await merge(leadId, other.id);
      closeSheet();
    },
    remove: async (opened: VisibleLead) => {
      await engine.submit({ type: 'deleteLead', leadId }, { opened });
      closeSheet();
      navigation.goBack();
    },
  };
}

export type LeadDetail = ReturnType<typeof useLeadDetail>;
