import { randomUUID } from 'node:crypto';

import type { Clinic, Exam, Interaction, Lead, Member, Reminder } from '@clinic-crm/core/model';

import { ReplicaDatabase } from '@/services/replica/database';
import { SyncEngine } from '@/services/sync/engine';
import type { SyncTransport } from '@/services/sync/transport';

import { openNodeSqlite } from './nodeSqlite';

interface Seed {
  clinic: Clinic;
  members: Member[];
  memberId: string;
  exams?: Exam[];
  leads?: Lead[];
  reminders?: Reminder[];
  interactions?: Interaction[];
  /** Answers every request after the first sync. Without it, the device is offline from then on. */
  transport?: SyncTransport;
}

/** The real engine on real SQLite, after a first sync that brought these rows. It sets no timers. */
export async function seededEngine({ memberId, transport, ...rows }: Seed): Promise<SyncEngine> {
  const page = {
    ...{ exams: [], leads: [], reminders: [], interactions: [], ...rows },
    ...{ removed: [], cursor: 'seeded', more: false, remaining: 0, anchor: 'seeded' },
    serverTime: new Date().toISOString(),
  };
  let answer: SyncTransport = () => Promise.resolve({ kind: 'accepted', body: page });
  const engine = await SyncEngine.open({
    database: await ReplicaDatabase.open(openNodeSqlite()),
    member: { serverUrl: 'https://clinic.test', memberId },
    transport: request => answer(request),
    clock: { now: () => Date.now(), after: () => () => undefined },
    randomId: randomUUID,
  });
  await engine.syncNow();
  answer = transport ?? (() => Promise.resolve({ kind: 'unreachable' }));
  return engine;
}
