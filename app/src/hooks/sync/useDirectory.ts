import { useCallback, useSyncExternalStore } from 'react';

import type { ClinicDirectory } from '@/services/replica';

import { useSyncEngine } from './context';

/** The clinic, its members and exams (both sorted by name), and the signed-in member. */
export function useDirectory(): ClinicDirectory {
  const engine = useSyncEngine();
  const subscribe = useCallback((notify: () => void) => engine.on('standing', notify), [engine]);
  const directory = useSyncExternalStore(subscribe, () => engine.directory);
  if (!directory) throw new Error('The first sync has not finished.');
  return directory;
}
