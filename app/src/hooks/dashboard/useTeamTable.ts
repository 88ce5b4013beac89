import type { MemberRow, Segment } from '@clinic-crm/core/dashboard';
import { foldText } from '@clinic-crm/core/text';
import { useState } from 'react';

import { useFigureWords, useRowNames } from './useFigureWords';

interface TeamColumn {
  title: string;
  figureIn: (row: MemberRow) => number | null;
  textOf: (row: MemberRow) => string;
  segmentOf: (row: MemberRow) => Segment;
  isRate?: true;
}

function useTeamColumns(): TeamColumn[] {
  const { words, count, rate, duration } = useFigureWords();
  const counting = (title: string, key: 'created' | 'converted' | 'doneInPeriod'): TeamColumn => ({
    title,
    figureIn: row => row[key],
    textOf: row => count(row[key]),
    segmentOf: row => `${key}:member:${row.memberId}`,
  });
  return [
    counting(words.term.leads, 'created'),
    counting(words.term.done, 'converted'),
    {
      title: words.term.conversion,
      figureIn: row => row.conversionRate,
      textOf: row => rate(row.conversionRate),
      segmentOf: row => `converted:member:${row.memberId}`,
      isRate: true,
    },
    counting(words.figure.doneInPeriod, 'doneInPeriod'),
    {
      title: words.figure.firstResponse,
      figureIn: row => row.firstResponse.medianMs,
      textOf: row => duration(row.firstResponse.medianMs),
      segmentOf: row => `answered:member:${row.memberId}`,
    },
  ];
}

/** The team's rows in the chosen order. `by` is a column's index, or null for the name. */
export function useTeamTable(members: MemberRow[]) {
  const names = useRowNames();
  const columns = useTeamColumns();
  const [order, setOrder] = useState<{ by: number | null; descending: boolean }>({
    by: 0,
    descending: true,
  });

  const column = order.by === null ? undefined : columns[order.by];
  const direction = order.descending ? -1 : 1;
  const rows = members
    .map(row => {
      const name = names.member(row.memberId);
      return { ...row, name, rank: column ? column.figureIn(row) : foldText(name) };
    })
    .sort((one, other) => {
      if (one.rank === other.rank) return 0;
      // A member without the figure goes last, whichever way the column is sorted.
      if (one.rank === null || other.rank === null) return one.rank === null ? 1 : -1;
      return one.rank < other.rank ? -direction : direction;
    });

  const sortBy = (by: number | null) =>
    setOrder({ by, descending: by === order.by ? !order.descending : by !== null });
  return { columns, rows, order, sortBy };
}
