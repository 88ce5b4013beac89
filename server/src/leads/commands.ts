import {
  applyCommand,
  type LeadCommand,
  type Outcome,
  type RuleContext,
} from '@clinic-crm/core/leads';
import type { Instant, Interaction, Lead, Reminder } from '@clinic-crm/core/model';
import { isDuplicate } from '@clinic-crm/core/phones';
import { Refusal } from '@clinic-crm/core/problems';
import type { Removal } from '@clinic-crm/core/sync';
import { earlierOf } from '@clinic-crm/core/time';

import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import { precompiled } from '../db/precompiled';
import type { MemberGrant } from '../http/route';

import { retireLead } from './deletion';
import {
  announceOutcome,
  findDuplicates,
  interactionsWithIds,
  loadLeadRows,
  loadStoredLead,
  saveOutcomes,
} from './leadStore';
import { checkBasis, editRunOf, oldestFairVersion, type Basis } from './versions';

export interface CommandRequest {
  command: LeadCommand;
  /** When the member did it. */
  at?: Instant;
  basis?: Basis;
}

/** What a command wrote. On a repeated key these are the rows as they stand now, if they still do. */
export interface Written {
  lead: Lead | null;
  interactions: Interaction[];
  reminders: Reminder[];
}

interface Receipt {
  leadId: string;
  interactionIds: string[];
  reminderIds: string[];
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const withReceipt = (outcome: Outcome): { answer: Written; receipt: Receipt } => ({
  answer: outcome,
  receipt: {
    leadId: outcome.lead.id,
    interactionIds: idsOf(outcome.interactions),
    reminderIds: idsOf(outcome.reminders),
  },
});

export async function readReceipt(reader: ClinicReader, receipt: Receipt): Promise<Written> {
  const rows = await loadLeadRows(reader, receipt.leadId);
  if (!rows) return { lead: null, interactions: [], reminders: [] };
  return {
    lead: rows.lead,
    interactions: await interactionsWithIds(reader, receipt.interactionIds),
    reminders: rows.reminders.filter(({ id }) => receipt.reminderIds.includes(id)),
  };
}

export async function ruleContext(
  tx: ClinicWrite,
  { caller: { memberId }, key }: MemberGrant,
  at?: Instant
): Promise<RuleContext> {
  const { clinic, members, exams } = await tx.directory();
  return {
    clinic,
    members,
    exams,
    memberId,
    key: key ?? tx.anchor,
    at: earlierOf(at ?? null, tx.now),
  };
}

const rowWithId = (table: 'interactions' | 'reminders') =>
  precompiled((db, clinicId: string, id: string) =>
    db
      .selectFrom(table)
      .select('id')
      .where(eb => eb.and({ clinicId, id }))
  );
const interactionWithId = rowWithId('interactions');
const reminderWithId = rowWithId('reminders');
const removalOf = precompiled((db, clinicId: string, type: Removal['type'], id: string) =>
  db
    .selectFrom('removals')
    .select('id')
    .where(eb => eb.and({ clinicId, type, id }))
);

/** Clients choose the ids of new rows, which must never land on another row or a removed one. */
async function checkNewIds(tx: ClinicWrite, command: LeadCommand): Promise<void> {
  if (command.type === 'createLead') {
    const [removal] = await tx.run(removalOf, 'lead', command.leadId);
    if (removal) throw new Refusal(404, 'lead_not_found');
  }
  const uses =
    command.type === 'logInteraction'
      ? await tx.run(interactionWithId, command.interactionId)
      : command.type === 'addReminder'
        ? [
            ...(await tx.run(reminderWithId, command.reminderId)),
            ...(await tx.run(removalOf, 'reminder', command.reminderId)),
          ]
        : [];
  if (uses.length > 0) throw new Refusal(409, 'id_taken');
}

/** Only a new likeness counts, so that a lead once saved anyway stays editable. */
async function checkDuplicates(tx: ClinicWrite, lead: Lead, before?: Lead): Promise<void> {
  if (before?.name === lead.name && before.phone === lead.phone) return;
  const matches = await findDuplicates(tx, lead);
  if (matches.some(match => match.id !== lead.id && !(before && isDuplicate(match, before)))) {
    throw new Refusal(409, 'duplicate');
  }
}

/** Runs a member's command through the shared rules, with the checks that only the server can make. */
async function executeCommand(
  tx: ClinicWrite,
  grant: MemberGrant,
  { command, at, basis }: CommandRequest
): Promise<Outcome> {
  const stored = await loadStoredLead(tx, command.leadId);
  const before = stored?.lead;
  const oldestFair = oldestFairVersion(before?.version ?? 0, stored?.editRun ?? null, grant.caller);
  if (basis && before && !before.deleted) await checkBasis(tx, before, basis, oldestFair);
  await checkNewIds(tx, command);

  const outcome = applyCommand(stored, command, await ruleContext(tx, grant, at));
  const { lead } = outcome;
  if ((command.type === 'createLead' || command.type === 'editLead') && !command.allowDuplicate) {
    await checkDuplicates(tx, lead, before);
  }

  const isEdit = lead.version !== before?.version;
  const editRun = isEdit ? editRunOf(grant.caller, oldestFair, lead.version) : undefined;
  await saveOutcomes(tx, [outcome], { before, editRun });
  if (lead.deleted) await retireLead(tx, lead.id);
  announceOutcome(tx, outcome, before ? 'lead:changed' : 'lead:created');
  return outcome;
}

/** Commits a command once per key. One that has to look something up first comes as a function. */
export function submitCommand(
  grant: MemberGrant,
  request: CommandRequest | ((tx: ClinicWrite) => Promise<CommandRequest>)
): Promise<Written> {
  return grant.store.writeOnce({
    isRepeatable: true,
    async run(tx) {
      const ready = typeof request === 'function' ? await request(tx) : request;
      return withReceipt(await executeCommand(tx, grant, ready));
    },
    replay: readReceipt,
  });
}
