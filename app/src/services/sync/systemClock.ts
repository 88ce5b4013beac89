import type { SyncClock } from './syncLoop';

export const systemClock: SyncClock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};
