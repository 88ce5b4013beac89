import type { SocialProvider, SocialStartInput } from '@clinic-crm/core/accounts';
import type { Instant } from '@clinic-crm/core/model';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@clinic-crm/core/time';

import type { AccountsDb } from '../db/schema';

import { hashToken, newToken } from './sessions';

/** A ticket is a single-use code. Each kind stands for these facts. */
interface Tickets {
  setup: true;
  /** `issuedBy` is an admin's account id, or null for the operator. */
  reset: { accountId: string; issuedBy: string | null };
  /** A browser is at the provider. The code is the flow's `state`. */
  providerVisit: SocialStartInput & { nonce: string; pkceVerifier: string };
  /** The provider vouched for this identity, to whoever holds the challenge's verifier. */
  identity: {
    provider: SocialProvider;
    subject: string;
    refreshToken: string | null;
    challenge: string;
  };
}

type Kind = keyof Tickets;
export type Ticket<K extends Kind> = Tickets[K];

const LIFETIMES: Record<Kind, number> = {
  setup: DAY_MS,
  reset: DAY_MS,
  providerVisit: 10 * MINUTE_MS,
  identity: 10 * MINUTE_MS,
};

export function ticketsIn(db: AccountsDb, now: Instant) {
  async function read<K extends Kind>(kind: K, code: string): Promise<Ticket<K> | undefined> {
    const row = await db
      .selectFrom('tickets')
      .select('facts')
      .where('codeHash', '=', hashToken(code))
      .where('kind', '=', kind)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    return row && (JSON.parse(row.facts) as Ticket<K>);
  }

  /** Reads a ticket and uses it up. Of two callers at once, only one gets it. */
  async function take<K extends Kind>(kind: K, code: string): Promise<Ticket<K> | undefined> {
    const facts = await read(kind, code);
    if (facts === undefined) return undefined;
    const { numDeletedRows } = await db
      .deleteFrom('tickets')
      .where('codeHash', '=', hashToken(code))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0 ? facts : undefined;
  }

  /** With a `slot`, it replaces the ticket that was there. */
  async function issue<K extends Kind>(kind: K, facts: Ticket<K>, slot?: string) {
    const code = newToken();
    const codeHash = hashToken(code);
    const expiresAt = shiftInstant(now, LIFETIMES[kind]);
    const row = { codeHash, kind, facts: JSON.stringify(facts), expiresAt };
    await db.deleteFrom('tickets').where('expiresAt', '<=', now).execute();
    await db
      .insertInto('tickets')
      .values({ ...row, slot: slot ?? codeHash })
      .onConflict(conflict => conflict.column('slot').doUpdateSet(row))
      .execute();
    return { code, expiresAt };
  }

  return { read, take, issue };
}
