import { sql } from 'kysely';

import type { Connection } from './db/connection';
import { codeOf } from './db/faults';
import { SettingError, type Settings } from './settings';

export function messageOf(error: unknown): string {
  // A refused connection to a name with several addresses is an AggregateError with no message.
  const [cause] = error instanceof AggregateError ? (error.errors as unknown[]) : [error];
  return cause instanceof Error ? cause.message : String(cause);
}

export function openingFault({ database }: Settings, cause: unknown): SettingError {
  if (cause instanceof SettingError) return cause;
  // The address itself may hold a password.
  const place = database.kind === 'file' ? database.path : 'DATABASE_URL';
  return new SettingError(`The database at ${place} cannot be opened: ${messageOf(cause)}`, {
    cause,
  });
}

/** In another encoding, each write with a character that it lacks would fail. */
export async function checkEncoding({ engine, db }: Connection): Promise<void> {
  if (engine !== 'postgres') return;
  const { rows } = await sql`select 1 where getdatabaseencoding() = 'UTF8'`.execute(db);
  if (rows.length === 0) {
    throw new SettingError('DATABASE_URL must name a database whose encoding is UTF8.');
  }
}

export function listeningFault({ port }: Settings, cause: unknown): SettingError {
  const message =
    cause instanceof Error && codeOf(cause) === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the program that holds it, or set PORT.`
      : `The server cannot listen at this HOST and PORT: ${messageOf(cause)}`;
  return new SettingError(message, { cause });
}
