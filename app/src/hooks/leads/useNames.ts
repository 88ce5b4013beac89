import { useDirectory } from '@/hooks/sync';

const nameIn = (rows: readonly { id: string; name: string }[]) => (wanted?: string | null) =>
  rows.find(({ id }) => id === wanted)?.name ?? '';

/** Names for the ids on a lead; empty for one that is unknown. */
export function useNames() {
  const { members, exams } = useDirectory();
  return { memberName: nameIn(members), examName: nameIn(exams) };
}
