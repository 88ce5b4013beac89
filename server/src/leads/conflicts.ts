import type { Lead } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicReader } from '../db/clinicStore';
import { Conflict } from '../http/errors';

import { findDuplicates, findLead } from './leadStore';

/**
 * Adds to a 409 the leads that caused it. The write log keeps no patient data, so they are read
 * afresh, for a first answer and a repeated one alike.
 */
export const explainConflict =
  (reader: ClinicReader, leadId: string, typed: Partial<Pick<Lead, 'name' | 'phone'>> = {}) =>
  async (error: unknown): Promise<never> => {
    if (!(error instanceof Refusal) || error.status !== 409) throw error;
    const lead = await findLead(reader, leadId);
    if (error.code === 'version_conflict') throw new Conflict(error, { lead });
    if (error.code !== 'duplicate') throw error;

    const { name = lead?.name ?? '', phone = lead?.phone ?? null } = typed;
    const matches = await findDuplicates(reader, { name, phone });
    throw new Conflict(error, { matches: matches.filter(({ id }) => id !== leadId) });
  };
