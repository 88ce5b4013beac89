import type { SyncReply } from '@/services/sync/transport';

import type { Random } from '../../../bench/generator/random';
import { ONLINE, type Network, type TestDevice } from '../support/testDevice';
import { inPagesOf } from '../support/world';

import type { Referee } from './referee';

const NO_ANSWER = { kind: 'timeout' } as const;

/** Holds every request and reply until the simulation's dice say what becomes of it. */
export class Wire {
  readonly cutOff = new Set<TestDevice>();
  isFaulty = true;
  private readonly inFlight: (() => Promise<unknown> | void)[] = [];
  /** Requests that their device has given up on, or that were sent twice. */
  private readonly strays: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly random: Random,
    private readonly referee: Referee,
    /** A deliberate fault in the protocol, to show that the simulation notices. */
    private readonly sabotage: Network = ONLINE
  ) {}

  get isBusy(): boolean {
    return this.inFlight.length > 0;
  }

  networkFor(device: TestDevice): Network {
    return (request, deliver) =>
      new Promise(answer => {
        if (this.cutOff.has(device)) return answer({ kind: 'unreachable' });
        const paged = inPagesOf(this.isFaulty ? this.random.pick([1, 3, 100, 100]) : 1000);
        const arrive = () =>
          this.referee.watchDelivery(request, () =>
            this.sabotage(request, each => paged(each, deliver))
          );
        this.inFlight.push(() => this.carry(arrive, answer));
      });
  }

  /** Moves one request or reply on. */
  step(): Promise<unknown> | void {
    return this.takeFrom(this.inFlight)?.();
  }

  deliverStray(): Promise<unknown> | void {
    return this.takeFrom(this.strays)?.();
  }

  async deliverAllStrays(): Promise<void> {
    while (this.strays.length > 0) await this.deliverStray();
  }

  private async carry(arrive: () => Promise<SyncReply>, answer: (reply: SyncReply) => void) {
    const fate = this.random.weighted([
      ['delivered', this.isFaulty ? 16 : Number.MAX_SAFE_INTEGER],
      ['lost', 1],
      ['late', 1],
      ['repeated', 1],
      ['replyLost', 2],
      ['replyLate', 3],
    ]);
    if (fate === 'late' || fate === 'repeated') this.strays.push(arrive);
    if (fate === 'lost' || fate === 'late') return answer(NO_ANSWER);
    const reply = await arrive();
    if (fate === 'replyLate') this.inFlight.push(() => answer(reply));
    else answer(fate === 'replyLost' ? NO_ANSWER : reply);
  }

  private takeFrom<T>(items: T[]): T | undefined {
    return items.splice(this.random.below(items.length), 1)[0];
  }
}
