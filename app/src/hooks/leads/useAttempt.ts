import { useRef, useState } from 'react';

import { describeError } from '@/services/api';

/** Runs one save at a time, so that a double tap saves once, and keeps its failure in words. */
export function useAttempt() {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  const running = useRef(false);

  const run = async (save: () => unknown): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await save();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: describeError(error) });
    }
    running.current = false;
  };
  return { ...state, run };
}
