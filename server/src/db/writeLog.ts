import { Refusal, type Problem, type RefusalStatus } from '@clinic-crm/core/problems';

import type { ClinicReader } from './clinicReader';
import { precompiled } from './precompiled';

/** Who asked for a write, and for what. */
export interface Author {
  memberId: string;
  /** The request's idempotency key. */
  key?: string;
  /** The request's method and path. */
  action: string;
}

interface LoggedRefusal extends Problem {
  status: RefusalStatus;
  fields?: Record<string, Problem>;
}

export type LoggedOutcome = { receipt?: unknown } | { refusal: LoggedRefusal };

/** Text details can quote what was typed, so only numbers are kept. */
function withoutText({ code, details = {} }: Problem): Problem {
  const numbers = Object.entries(details).filter(([, value]) => typeof value === 'number');
  return numbers.length > 0 ? { code, details: Object.fromEntries(numbers) } : { code };
}

export function refusalOutcome(refusal: Refusal): LoggedOutcome {
  const fields =
    refusal.fields &&
    Object.fromEntries(Object.entries(refusal.fields).map(([name, p]) => [name, withoutText(p)]));
  return { refusal: { ...withoutText(refusal), status: refusal.status, fields } };
}

const writesWithKey = precompiled((db, clinicId: string, memberId: string, key: string) =>
  db
    .selectFrom('writes')
    .select(['action', 'outcome'])
    .where(eb => eb.and({ clinicId, memberId, key }))
);

/** The receipt of the write that already used this key, if one did. Its refusal is thrown again. */
export async function earlierOutcome(
  reader: ClinicReader,
  { memberId, action }: Author,
  key: string
): Promise<{ receipt?: unknown } | undefined> {
  const [earlier] = await reader.run(writesWithKey, memberId, key);
  if (!earlier?.outcome) return undefined;
  if (earlier.action !== action) throw new Refusal(409, 'key_reused');

  const outcome = JSON.parse(earlier.outcome) as LoggedOutcome;
  if (!('refusal' in outcome)) return outcome;
  const { status, code, ...parts } = outcome.refusal;
  throw new Refusal(status, code, parts);
}
