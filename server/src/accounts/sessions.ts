import { hash, randomBytes, randomUUID } from 'node:crypto';

import type { Instant, Membership } from '@clinic-crm/core/model';
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftInstant } from '@clinic-crm/core/time';

import { precompiled } from '../db/precompiled';
import type { AccountsDb, Db, Row } from '../db/schema';

const SESSION_IDLE_MS = 30 * DAY_MS;

export interface Session extends Pick<
  Row<'sessions'>,
  'id' | 'accountId' | 'lastSyncAt' | 'unsent'
> {
  membership: Membership | null;
}

export const hashToken = (token: string): string => hash('sha256', token);

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Sessions last used before this have expired. */
export const idleSince = (now: Instant): Instant => shiftInstant(now, -SESSION_IDLE_MS);

/** Returns the token, of which only a hash is stored. */
export async function openSession(
  db: Db,
  accountId: string,
  now: Instant,
  device: { id?: string; name?: string } = {}
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: hashToken(token),
      accountId,
      deviceId: device.id ?? null,
      deviceName: device.name ?? '',
      createdAt: now,
      lastUsedAt: now,
      lastSyncAt: null,
      unsent: 0,
    })
    .execute();
  return token;
}

const sessionsWithHash = precompiled((db, tokenHash: string) =>
  db
    .selectFrom('sessions as s')
    .leftJoin('members as m', join =>
      join.onRef('m.accountId', '=', 's.accountId').on('m.active', '=', 1)
    )
    .leftJoin('clinics as c', 'c.clinicId', 'm.clinicId')
    .select(['s.id', 's.accountId', 's.lastUsedAt', 's.lastSyncAt', 's.unsent'])
    .select(['m.clinicId', 'm.id as memberId', 'm.role', 'c.subscriptionStatus'])
    .where('s.tokenHash', '=', tokenHash)
);

/** Runs on every request: one query, and a write at most once an hour. */
export async function findSession(
  db: Db,
  token: string,
  now: Instant
): Promise<Session | undefined> {
  const [row] = await sessionsWithHash(db, hashToken(token));
  if (!row || row.lastUsedAt < idleSince(now)) return undefined;

  const { id, accountId, lastSyncAt, unsent, clinicId, memberId, role, subscriptionStatus } = row;
  if (row.lastUsedAt < shiftInstant(now, -HOUR_MS)) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id).execute();
  }
  const isMember = clinicId && memberId && role && subscriptionStatus;
  return {
    id,
    accountId,
    lastSyncAt,
    unsent,
    membership: isMember ? { clinicId, memberId, role, active: true, subscriptionStatus } : null,
  };
}

/** Records a pull for the list of devices. Most pulls change nothing worth a flush to disk. */
export async function noteSync(
  db: AccountsDb,
  session: Session,
  unsent: number,
  now: Instant
): Promise<void> {
  const isRecent =
    session.lastSyncAt !== null && session.lastSyncAt > shiftInstant(now, -MINUTE_MS);
  if (isRecent && unsent === session.unsent) return;
  await db
    .updateTable('sessions')
    .set({ lastSyncAt: now, unsent })
    .where('id', '=', session.id)
    .execute();
}

export async function deleteExpiredSessions(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', idleSince(now)).execute();
}
