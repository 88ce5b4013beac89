import type { SyncClock } from '@/services/sync/syncLoop';

/** A device's clock, which may be wrong, and whose timers fire only when told to. */
export class ManualClock implements SyncClock {
  skewMs = 0;
  private readonly timers = new Set<{ ms: number; call: () => void }>();

  now = () => Date.now() + this.skewMs;

  after = (ms: number, call: () => void) => {
    const timer = { ms, call };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  get delays(): number[] {
    return [...this.timers].map(({ ms }) => ms);
  }

  fire(): void {
    const due = [...this.timers];
    this.timers.clear();
    due.forEach(({ call }) => call());
  }
}
