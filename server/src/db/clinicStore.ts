import { toInstant } from '@clinic-crm/core/time';

import { ClinicReader } from './clinicReader';
import type { ClinicWrite } from './clinicWrite';
import { readSnapshot, type Connection } from './connection';
import type { ReadTicket } from './workerReads';
import type { Author } from './writeLog';
import { WriteQueue, type QueueOptions, type WriteJob } from './writeQueue';

export type { ClinicReader, ClinicWrite };

interface KeyedWrite<Receipt, Answer> extends Pick<WriteJob, 'isRepeatable'> {
  /** The receipt is logged for good, so it holds ids and counts only. */
  run: (tx: ClinicWrite) => Promise<{ receipt: Receipt; answer: Answer }>;
  replay: (reader: ClinicReader, receipt: Receipt) => Promise<Answer>;
}

/**
 * One clinic's data. Inside `snapshot` and the writes, use only the handle that they pass: SQLite
 * has one connection, which they hold.
 */
export class ClinicStore extends ClinicReader {
  constructor(
    private readonly connection: Connection,
    private readonly queue: WriteQueue,
    clinicId: string,
    private readonly author?: Author
  ) {
    super(connection.db, clinicId);
  }

  snapshot<T>(read: (reader: ClinicReader) => Promise<T>): Promise<T> {
    return readSnapshot(this.db, snapshot => read(new ClinicReader(snapshot, this.clinicId)));
  }

  /** Resolves once the write is on disk. A throw undoes all of it. */
  write<T>(work: (tx: ClinicWrite) => Promise<T>): Promise<T> {
    return this.queue.submit(this.clinicId, {
      author: this.author,
      run: async tx => ({ answer: await work(tx) }),
    });
  }

  /** A write that the author's idempotency key applies at most once, always with one outcome. */
  writeOnce<Receipt, Answer>(write: KeyedWrite<Receipt, Answer>): Promise<Answer> {
    return this.queue.submit(this.clinicId, { author: this.author, ...write });
  }

  async workerTicket(): Promise<ReadTicket> {
    return { address: await this.connection.address(), clinicId: this.clinicId };
  }
}

export type StoreOf = (clinicId: string, author?: Author) => ClinicStore;

export function clinicStores(connection: Connection, options?: Partial<QueueOptions>): StoreOf {
  const queue = new WriteQueue(connection, {
    now: () => toInstant(Date.now()),
    announce: () => undefined,
    ...options,
  });
  return (clinicId, author) => new ClinicStore(connection, queue, clinicId, author);
}
