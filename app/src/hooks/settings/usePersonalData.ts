import { LIMITS } from '@clinic-crm/core/model';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAction } from '@/hooks/forms/useAction';
import { useLeadSearch } from '@/hooks/leads/useLeadSearch';
import { useReplicaChanges, useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { settingsCalls } from '@/services/accounts/settingsCalls';
import { ApiFailure, describeError, queryClient } from '@/services/api';
import { shareFile } from '@/services/files';
import { findLead } from '@/services/replica';

import { useSaving } from './useSaving';

const HELD = ['heldPeople'];

/** The server's answers name people, so an erasure drops them as it does the device's own rows. */
function useForgetErased(): void {
  useReplicaChanges(({ erased }) => {
    if (erased.length > 0) void queryClient.resetQueries({ queryKey: HELD });
  });
}

/** Searches the device's copy, and the server for the people whom no copy shows. */
export function usePeopleSearch(typed: string) {
  const text = typed.trim().slice(0, LIMITS.name);
  const asksServer = text !== '';
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: [...HELD, 'search', text],
    queryFn: () => settingsCalls.hiddenPeople(text),
    enabled: asksServer,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useForgetErased();
  return {
    pages: useLeadSearch(typed),
    hidden: (asksServer && data?.people) || [],
    isAsking: isLoading,
    failure: error ? describeError(error) : undefined,
    retry: () => void refetch(),
  };
}

/** Undefined while it is being read, and null if nothing is held under this id. */
function usePerson(leadId: string) {
  const { data: lead } = useReplicaQuery(['privacy', leadId], db => findLead(db, leadId), {
    leadId,
  });
  const { data, error, refetch } = useQuery({
    queryKey: [...HELD, leadId],
    queryFn: () => settingsCalls.person(leadId),
    enabled: lead === null,
    gcTime: 0,
  });
  useForgetErased();
  const isUnknown = error instanceof ApiFailure && [400, 404].includes(error.status ?? 0);
  return {
    person: lead ?? (isUnknown ? null : data?.person),
    failure: error && !isUnknown ? describeError(error) : undefined,
    retry: () => void refetch(),
  };
}

export function usePersonalData(leadId: string, onErased: () => void) {
  const engine = useSyncEngine();
  const save = useSaving();

  // Both first send what this device still holds, which may be the lead itself.
  const exportData = useAction(async () => {
    await engine.syncNow();
    const data = await settingsCalls.personalData(leadId);
    await shareFile('personal-data.json', JSON.stringify(data, null, 2));
  });
  const erase = useAction(async () => {
    await engine.syncNow();
    await save(settingsCalls.erase(leadId), 'settings.erased');
    onErased();
  });
  return { ...usePerson(leadId), exportData, erase };
}
