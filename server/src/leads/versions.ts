import type { Lead } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicReader } from '../db/clinicStore';
import type { Caller } from '../http/route';

/** The state of a lead that an edit was made from. */
export interface Basis {
  version: number;
  anchor?: string;
}

/**
 * The versions after `from`, up to `to`, all came from one device. A change from anywhere else
 * (a merge, a reassignment) ends the run just by taking the lead past `to`.
 */
interface EditRun {
  device: string;
  from: number;
  to: number;
}

/** Two members who share a computer are two devices. */
const deviceOf = ({ memberId, deviceId }: Caller) => deviceId && `${memberId} ${deviceId}`;

/** The oldest version that this caller can have read without missing anyone else's change. */
export function oldestFairVersion(version: number, editRun: string | null, caller: Caller): number {
  const run = editRun === null ? undefined : (JSON.parse(editRun) as EditRun);
  return run && run.device === deviceOf(caller) && run.to === version ? run.from : version;
}

export function editRunOf(caller: Caller, from: number, to: number): string | null {
  const device = deviceOf(caller);
  return device ? JSON.stringify({ device, from, to } satisfies EditRun) : null;
}

export async function checkBasis(
  reader: ClinicReader,
  lead: Lead,
  { version, anchor }: Basis,
  oldestFair: number
): Promise<void> {
  const isFair =
    version >= oldestFair &&
    version <= lead.version &&
    // After a restore, the same version number can stand for another state.
    (!anchor || (await reader.knowsAnchor(anchor)));
  if (!isFair) throw new Refusal(409, 'version_conflict');
}
