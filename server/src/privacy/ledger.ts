import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface ErasedLead {
  clinicId: string;
  id: string;
}

/** Outside the database, so that restoring an older one cannot make the server forget an erasure. */
export const ledgerPath = (dataDir: string): string => join(dataDir, 'erased.log');

export function appendToLedger(dataDir: string, erased: readonly ErasedLead[]): void {
  if (erased.length === 0) return;
  const lines = erased.map(({ clinicId, id }) => `${clinicId} ${id}\n`).join('');
  // It starts on a fresh line, in case a crash cut the last one short.
  appendFileSync(ledgerPath(dataDir), `\n${lines}`, { mode: 0o600, flush: true });
}

export function readLedger(dataDir: string): ErasedLead[] {
  const path = ledgerPath(dataDir);
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...text.matchAll(/^([\da-f-]{36}) ([\da-f-]{36})$/gm)].map(
    ([, clinicId = '', id = '']) => ({ clinicId, id })
  );
}
