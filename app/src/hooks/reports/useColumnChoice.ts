import { LIST_COLUMNS, type ListColumn, type ListKind } from '@clinic-crm/core/reports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { STORED } from '@/constants/storage';

/** Which of a list's columns to export. The device remembers those that were left out. */
export function useColumnChoice(report: ListKind) {
  const queryClient = useQueryClient();
  const storageKey = `${STORED.leftOutColumns}.${report}`;
  const queryKey = [storageKey];
  const { data: stored, isPending } = useQuery({
    queryKey,
    queryFn: () => AsyncStorage.getItem(storageKey),
    staleTime: Infinity,
  });
  const { mutate: remember } = useMutation({
    mutationFn: (text: string) => AsyncStorage.setItem(storageKey, text),
  });

  const all: readonly ListColumn[] = LIST_COLUMNS[report];
  const leftOut = stored?.split(',') ?? [];
  const chosen = all.filter(column => !leftOut.includes(column));

  const toggle = (toggled: ListColumn) => {
    const next = all.filter(column => chosen.includes(column) === (column === toggled));
    // A file needs one column at least.
    if (next.length === all.length) return;
    queryClient.setQueryData(queryKey, next.join(','));
    remember(next.join(','));
  };
  return { all, chosen, toggle, isReady: !isPending };
}

export type ColumnChoice = ReturnType<typeof useColumnChoice>;
