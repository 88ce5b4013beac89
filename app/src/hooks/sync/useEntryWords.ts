import type { Instant, Lead } from '@clinic-crm/core/model';
import { formatPhone, readPhone } from '@clinic-crm/core/phones';
import { describeProblem, isProblemCode } from '@clinic-crm/core/problems';
import type { LeadChanges } from '@clinic-crm/core/schemas';
import { DAY_MS, formatMoment, HOUR_MS, MINUTE_MS } from '@clinic-crm/core/time';

import { useWords } from '@/i18n';
import type { OutboxEntry } from '@/services/replica';
import { PLAIN_FIELDS } from '@/services/sync/changedFields';
import { SERVER_FAILED } from '@/services/sync/exchange';
import { intendedValues, type ComparedField } from '@/services/sync/review/comparison';
import { LEFT_UNSAVED, NOTES_RETYPED, TYPED_FOR_DUPLICATE } from '@/services/sync/review/decisions';

import { useNames } from '../leads/useNames';
import { useThisMinute } from '../time/useToday';

import { useSyncEngine } from './context';
import { useDirectory } from './useDirectory';

const FIELD_NAMES = {
  name: 'leads.name',
  phone: 'leads.phone',
  source: 'leads.source',
  examIds: 'leads.exams',
  ownerId: 'leads.owner',
  notes: 'leads.notes',
  stage: 'leads.stage',
} as const;

/** The device's own, and those whose usual words would mislead away from the form. */
const REWORDED_CAUSES = [
  SERVER_FAILED,
  TYPED_FOR_DUPLICATE,
  NOTES_RETYPED,
  LEFT_UNSAVED,
  'lead_not_found',
  'member_unavailable',
] as const;

export const patientOf = ({ command, opened }: OutboxEntry): string =>
  command.type === 'createLead' ? command.fields.name : (opened?.name ?? '');

/** Commands, their values and their times, in plain words. */
export function useEntryWords() {
  const { t, terms, language } = useWords();
  const engine = useSyncEngine();
  const { clinic, me } = useDirectory();
  const { memberName, examName } = useNames();
  // Keeps "just now" from staying on a screen that is left open.
  useThisMinute();
  const moment = (at: Instant) => formatMoment(at, clinic.timeZone, language);
  const fieldName = (field: ComparedField) => t(FIELD_NAMES[field]);

  function ago(at: Instant): string {
    const ms = Date.parse(engine.now()) - Date.parse(at);
    if (ms < MINUTE_MS) return t('sync.justNow');
    if (ms < HOUR_MS) return t('sync.minutesAgo', { count: Math.floor(ms / MINUTE_MS) });
    if (ms < DAY_MS) return t('sync.hoursAgo', { count: Math.floor(ms / HOUR_MS) });
    return t('sync.onMoment', { moment: moment(at) });
  }

  /** The value of a change to one field. */
  function valueWords(value: LeadChanges): string {
    const { name, phone, source, examIds, ownerId, notes, stage, scheduledAt, lossReason } = value;
    const detail = scheduledAt ? moment(scheduledAt) : lossReason;
    const words = [
      name,
      phone && (readPhone(phone).problem ? phone : formatPhone(phone)),
      source && terms.source[source],
      examIds?.map(id => examName(id) || t('sync.removedExam')).join(' + '),
      memberName(ownerId),
      notes,
      stage && `${terms.stage[stage]}${detail ? ` (${detail})` : ''}`,
    ];
    return words.find(Boolean) ?? t('sync.nothing');
  }

  /** All that the member entered, a line for each field. */
  function typedLines({ command, opened }: OutboxEntry): string[] {
    const line = (field: ComparedField, value: LeadChanges) =>
      `${fieldName(field)}: ${valueWords(value)}`;
    switch (command.type) {
      case 'createLead':
        return PLAIN_FIELDS.filter(field => field !== 'name' && command.fields[field]?.length).map(
          field => line(field, { [field]: command.fields[field] })
        );
      case 'editLead':
        return (opened ? intendedValues(opened, command.changes) : []).map(each => line(...each));
      case 'logInteraction':
        return [
          [terms.interaction[command.fields.type], command.fields.text].filter(Boolean).join(': '),
        ];
      case 'addReminder':
        return [moment(command.fields.dueAt)];
      case 'editReminder':
        return [
          command.changes.dueAt
            ? moment(command.changes.dueAt)
            : t(`sync.marked_${command.changes.status ?? 'open'}`),
        ];
      default:
        return [];
    }
  }

  function reason({ cause }: OutboxEntry): string {
    const code = cause?.code ?? SERVER_FAILED;
    const reworded = REWORDED_CAUSES.find(each => each === code);
    if (reworded) return t(`sync.cause_${reworded}`);
    // Those with blanks to fill, and those of a newer server, are shown in the server's words.
    const isOurs = isProblemCode(code) && code !== 'invalid_input';
    return isOurs ? describeProblem({ code }, language) : (cause?.message ?? code);
  }

  /** Who made the change that a command ran into, and when. */
  function whoChanged({ cause }: OutboxEntry, { name, updatedAt }: Lead): string {
    const told = {
      who: memberName(cause?.changedBy),
      name,
      when: ago(cause?.changedAt ?? updatedAt),
    };
    if (cause?.changedBy === me.id) return t('sync.changedByMe', told);
    return t(told.who ? 'sync.changedBy' : 'sync.changedMeanwhile', told);
  }

  const title = (entry: OutboxEntry) =>
    t(`sync.command_${entry.command.type}`, { name: patientOf(entry) || t('leads.lead') });

  return { ago, fieldName, valueWords, typedLines, reason, whoChanged, title };
}
