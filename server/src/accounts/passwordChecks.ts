import type { SignInInput } from '@clinic-crm/core/accounts';
import type { Instant } from '@clinic-crm/core/model';
import { Refusal, refuseField } from '@clinic-crm/core/problems';
import { MINUTE_MS, shiftInstant } from '@clinic-crm/core/time';
import type { FastifyRequest } from 'fastify';

import type { Db } from '../db/schema';

import { findAccount, type Account } from './accountRows';
import { verifyPassword } from './passwords';
import { hashToken } from './sessions';

const WINDOW_MS = 15 * MINUTE_MS;

/** Where a password is being tried from, and when. */
export interface Attempt {
  db: Db;
  request: FastifyRequest;
  now: Instant;
}

/** The misses that each counter allows. The first is lowest, so one guesser locks out only itself. */
const limitsFor = (email: string, address: string) =>
  new Map([
    [hashToken(`both ${address} ${email}`), 10],
    [hashToken(`account ${email}`), 30],
    [hashToken(`address ${address}`), 50],
  ]);

type Limits = ReturnType<typeof limitsFor>;

function refuseIfSpent(
  counters: { key: string; misses: number; expiresAt: Instant }[],
  limits: Limits,
  now: Instant
): void {
  const spent = counters.filter(({ key, misses }) => misses >= (limits.get(key) ?? 0));
  if (spent.length === 0) return;
  const waitMs = Math.max(...spent.map(({ expiresAt }) => Date.parse(expiresAt))) - Date.parse(now);
  throw new Refusal(429, 'too_many_sign_ins', {
    details: { minutes: Math.ceil(waitMs / MINUTE_MS) },
  });
}

async function checkCounters({ db, now }: Attempt, limits: Limits): Promise<void> {
  const counters = await db
    .selectFrom('passwordMisses')
    .selectAll()
    .where('key', 'in', [...limits.keys()])
    .where('expiresAt', '>', now)
    .execute();
  refuseIfSpent(counters, limits, now);
}

async function countMiss({ db, now }: Attempt, limits: Limits): Promise<void> {
  await db.deleteFrom('passwordMisses').where('expiresAt', '<=', now).execute();
  const expiresAt = shiftInstant(now, WINDOW_MS);
  const counters = await db
    .insertInto('passwordMisses')
    .values([...limits.keys()].map(key => ({ key, misses: 1, expiresAt })))
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(eb => ({ misses: eb('passwordMisses.misses', '+', 1) }))
    )
    .returningAll()
    .execute();
  const before = counters.map(counter => ({ ...counter, misses: counter.misses - 1 }));
  refuseIfSpent(before, limits, now);
}

/** The account, if this is its password. Throws a 429 once too many have been wrong. */
export async function accountByPassword(
  attempt: Attempt,
  { email, password }: SignInInput
): Promise<Account | undefined> {
  const limits = limitsFor(email, attempt.request.ip);
  await checkCounters(attempt, limits);
  const account = await findAccount(attempt.db, 'email', email);
  const matches = await verifyPassword(account?.passwordHash ?? null, password);
  // Guesses sent all at once pass the first check together, so the answer waits on a second.
  await (matches ? checkCounters(attempt, limits) : countMiss(attempt, limits));
  return matches ? account : undefined;
}

export async function requireCredentials(attempt: Attempt, input: SignInInput): Promise<Account> {
  const account = await accountByPassword(attempt, input);
  if (!account) throw new Refusal(401, 'wrong_credentials');
  return account;
}

/** Before a signed-in person changes their account. One with no password has only its session. */
export async function confirmPassword(
  attempt: Attempt,
  { email, passwordHash }: Account,
  password = ''
): Promise<void> {
  if (passwordHash !== null && !(await accountByPassword(attempt, { email, password }))) {
    throw refuseField('currentPassword', 'wrong_password');
  }
}
