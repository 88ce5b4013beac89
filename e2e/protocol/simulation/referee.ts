import { expect } from 'vitest';

import type { OutboxEntry } from '@/services/replica';
import type { SyncReply, SyncRequest } from '@/services/sync/transport';
import type { Lead } from '@clinic-crm/core/model';
import { KEY_HEADER } from '@clinic-crm/core/sync';

import type { ClinicStore } from '../../../server/src/db/clinicStore';
import { findLead } from '../../../server/src/leads/leadStore';
import type { serverRows } from '../support/equality';
import type { TestDevice } from '../support/testDevice';

import { wordsIn } from './patients';

/** Each field that an edit can overwrite, and the value that identifies one write to it. */
const WATCHED = {
  name: 'name',
  notes: 'notes',
  stage: 'lastMoveId',
  undoMove: 'lastMoveId',
} as const;

interface Work {
  device: TestDevice;
  entry: OutboxEntry;
  /** The server's first answer. */
  outcome?: string;
}

/** Watches every command from the moment it is saved, and every write as the server commits it. */
export class Referee {
  private readonly work = new Map<string, Work>();
  /** Keys that their own member discarded, or replaced with others. */
  private readonly withdrawn = new Set<string>();
  private readonly known = new Map<TestDevice, Set<string>>();

  /** For each unique word, the leads that it was ever part of. */
  private readonly homes = new Map<string, Set<string>>();

  constructor(private readonly store: () => ClinicStore) {}

  get outcomes(): string[] {
    return [...this.work.values()].map(({ outcome }) => outcome ?? 'unsent');
  }

  noteWords(leadId: string, value: unknown): void {
    for (const word of wordsIn(value)) {
      this.homes.set(word, (this.homes.get(word) ?? new Set<string>()).add(leadId));
    }
  }

  /** The words that no member carried over to any lead but these. */
  wordsOnlyOf(leads: { id: string }[]): string[] {
    const isAmong = (home: string) => leads.some(({ id }) => id === home);
    return [...this.homes].filter(([, homes]) => [...homes].every(isAmong)).map(([word]) => word);
  }

  /** The member has this lead in front of them. */
  noteSeen(device: TestDevice, lead: Lead, before?: Lead): void {
    const known = this.known.get(device) ?? new Set();
    this.known.set(device, known);
    for (const field of Object.values(WATCHED)) {
      if (!before || before[field] !== lead[field]) known.add(`${lead.id} ${field} ${lead[field]}`);
    }
  }

  /** Runs one of the member's own actions, and notes what it put in the outbox or took out. */
  async witness(device: TestDevice, action: () => Promise<unknown>): Promise<void> {
    const before = await device.unsettled();
    await action();
    const after = await device.unsettled();
    for (const entry of after) {
      this.noteWords(entry.command.leadId, entry);
      this.work.set(entry.key, { ...this.work.get(entry.key), device, entry });
    }
    for (const { key } of before) {
      if (!after.some(entry => entry.key === key)) this.withdrawn.add(key);
    }
  }

  async watchDelivery(request: SyncRequest, deliver: () => Promise<SyncReply>) {
    const work = this.work.get(request.headers?.[KEY_HEADER] ?? '');
    if (!work) {
      expect(request.method, 'every write is a saved command').toBe('GET');
      return deliver();
    }
    const { command } = work.entry;
    const store = this.store();
    const [head, before] = [await store.head(), await findLead(store, command.leadId)];
    const reply = await deliver();
    const outcome = reply.kind === 'refused' ? reply.answer!.error.code : reply.kind;
    expect(reply.kind === 'refused' && reply.status >= 500, `a server error`).toBe(false);

    if (work.outcome) {
      const again = [outcome, (await store.head()).seq];
      expect(again, 'a command is applied exactly once').toEqual([work.outcome, head.seq]);
      return reply;
    }
    work.outcome = outcome;
    if (outcome !== 'accepted') return reply;
    if (command.type === 'editLead') this.checkOverwrites(work.device, command.changes, before!);
    if (command.type === 'deleteLead') this.checkOverwrites(work.device, WATCHED, before!);
    const after = await findLead(store, command.leadId);
    if (after) this.noteSeen(work.device, after, before ?? undefined);
    return reply;
  }

  /** Once all has settled: each command was accepted, or awaits its member, or was erased. */
  async checkNothingLost(server: Awaited<ReturnType<typeof serverRows>>): Promise<void> {
    const fateOf = (leadId: string) => server.removed.find(({ id }) => id === leadId);
    for (const [key, { device, entry, outcome }] of this.work) {
      const { command } = entry;
      const unsettled = await device.unsettled();
      const held = unsettled.find(each => each.key === key);
      const fate = fateOf(command.leadId);

      if (fate?.reason === 'erased') expect(held, 'erased work is dropped').toBeUndefined();
      else if (outcome === 'accepted') {
        expect(held, 'accepted work leaves the outbox').toBeUndefined();
        if (command.type !== 'logInteraction' || fateOf(fate?.into ?? command.leadId)) continue;
        const copies = server.interactions.filter(({ text }) => text === command.fields.text);
        expect(copies, 'a command is applied exactly once').toHaveLength(1);
      } else if (!this.withdrawn.has(key) && !isMoot(entry, outcome)) {
        const waitsOnReview = unsettled.some(
          each => each.state === 'review' && each.command.leadId === command.leadId
        );
        expect(held && waitsOnReview, `unaccepted work is in review: ${command.type}`).toBe(true);
      }
    }
  }

  private checkOverwrites(device: TestDevice, changes: object, before: Lead): void {
    for (const [changed, field] of Object.entries(WATCHED)) {
      if (!(changed in changes) || !before[field]) continue;
      const wasSeen = this.known.get(device)?.has(`${before.id} ${field} ${before[field]}`);
      expect(wasSeen, `nothing is overwritten unseen: ${changed}`).toBe(true);
    }
  }
}

/** Removing what has already gone leaves nothing to review. */
function isMoot({ command }: OutboxEntry, outcome = ''): boolean {
  const removes =
    command.type.startsWith('delete') ||
    (command.type === 'editReminder' && command.changes.status === 'done');
  return removes && outcome.endsWith('_not_found');
}
