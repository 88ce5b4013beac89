import { Refusal } from '@clinic-crm/core/problems';

export const codeOf = (error: Error): string => ('code' in error ? String(error.code) : '');

const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC|EDQUOT|EFBIG)$/;
/** PostgreSQL's classes 08 and 57P, the network's errors, and a file that another process holds. */
const UNREACHABLE =
  /^(08...|57P..|53300|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|SQLITE_BUSY\w*)$/;
/** The driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered|timeout exceeded when)/;

/** The answer for a storage failure that is no bug and will pass. */
export function storageRefusal(error: Error): Refusal | undefined {
  if (DISK_FULL.test(codeOf(error))) return new Refusal(507, 'disk_full');
  const isUnreachable = UNREACHABLE.test(codeOf(error)) || CONNECTION_LOST.test(error.message);
  return isUnreachable ? new Refusal(503, 'database_unavailable') : undefined;
}
