import type { Day, Instant, Language } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import type { ReportQuery, ReportScope } from '@clinic-crm/core/reports';
import { zoneOf, type Period } from '@clinic-crm/core/time';

import type { ClinicReader } from '../db/clinicStore';
import type { Caller, MemberGrant } from '../http/route';

import { isTimeless, type ReportOrder } from './model/cover';

/** Staff get their own summary and nothing else. */
function permittedOwner({ report, ownerId }: ReportScope, { role, memberId }: Caller) {
  if (role === 'admin') return ownerId;
  if (report !== 'summary' || (ownerId ?? memberId) !== memberId) {
    throw new Refusal(403, 'admin_only');
  }
  return memberId;
}

async function earliestTime(store: ClinicReader, { report }: ReportScope) {
  const query =
    report === 'interactions'
      ? store.select('interactions').select('at').where('seq', '<>', 0).orderBy('at').limit(1)
      : store.select('leadLines').select('createdAt as at').orderBy('createdAt').limit(1);
  return (await query.executeTakeFirst())?.at;
}

/** An open start is the day of the first row, and an open end is today. */
function closedPeriod({ from, to }: Partial<Period>, firstDay: Day, today: Day): Period {
  const last = to ?? (from !== undefined && from > today ? from : today);
  return { from: from ?? (firstDay < last ? firstDay : last), to: last };
}

/** Checks that the caller may have this report, and settles what the query leaves open. */
export async function orderOf(
  query: ReportScope & Partial<ReportQuery>,
  { store, caller, language }: MemberGrant & { language: Language },
  now: Instant
): Promise<ReportOrder> {
  const { report, source, examId, imported, segment, outsiders } = query;
  const ownerId = permittedOwner(query, caller);
  const { timeZone } = (await store.directory()).clinic;
  const { dayOf } = zoneOf(timeZone);
  // The file's name and its line in the log must not claim a period that its rows are outside of.
  const asked: Partial<Period> = isTimeless(segment) ? {} : query;
  const isFromStart = asked.from === undefined;
  const earliest = isFromStart ? await earliestTime(store, query) : undefined;
  return {
    report,
    period: closedPeriod(asked, dayOf(earliest ?? now), dayOf(now)),
    isFromStart,
    filters: { ownerId, source, examId, imported },
    segment,
    columns: query.columns?.split(','),
    outsiders,
    language: query.lang ?? language,
    memberId: caller.memberId,
    timeZone,
    now,
  };
}
