import type { Lead } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';

export const PLAIN_FIELDS = ['name', 'phone', 'source', 'examIds', 'ownerId', 'notes'] as const;

export const isSameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export const asksForMove = ({ stage, scheduledAt, lossReason, undoMove }: LeadChanges): boolean =>
  Boolean(stage ?? scheduledAt ?? lossReason ?? undoMove);

/** Leaves out the fields that the member left as they were, so these can overwrite nothing. */
export function changedFields(opened: Lead, changes: LeadChanges): LeadChanges {
  const unchanged = new Set<string>(
    PLAIN_FIELDS.filter(
      field => changes[field] === undefined || isSameValue(changes[field], opened[field])
    )
  );
  return Object.fromEntries(Object.entries(changes).filter(([field]) => !unchanged.has(field)));
}
