import type { Lead } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';

import { asksForMove, isSameValue, PLAIN_FIELDS } from '../changedFields';

export type ComparedField = (typeof PLAIN_FIELDS)[number] | 'stage';
export type Side = 'mine' | 'theirs' | 'both';

/** One field of my edit beside the lead as it now stands. Each side is the change that gives it. */
export interface FieldComparison {
  field: ComparedField;
  mine: LeadChanges;
  theirs: LeadChanges;
  /** For notes and exams, which can hold both. */
  both?: LeadChanges;
  /** Nobody else touched it, so applying mine overwrites nothing. */
  isOnlyMine: boolean;
  suggested: Side;
}

type Stay = Pick<LeadChanges, 'stage' | 'scheduledAt' | 'lossReason'>;

const stayOf = ({ stage, scheduledAt, lossReason }: Stay): Stay => ({
  stage,
  ...(stage === 'scheduled' && { scheduledAt }),
  ...(stage === 'lost' && { lossReason }),
});

const valueOf = (lead: Lead, field: ComparedField): LeadChanges =>
  field === 'stage' ? stayOf(lead) : { [field]: lead[field] ?? undefined };

/** An edit as plain values. An undo becomes the stage that it was meant to bring back. */
export function intendedValues(opened: Lead, changes: LeadChanges): [ComparedField, LeadChanges][] {
  const values = PLAIN_FIELDS.filter(field => changes[field] !== undefined).map(
    (field): [ComparedField, LeadChanges] => [field, { [field]: changes[field] }]
  );
  const stay = changes.undoMove ? opened.trail.at(-2) : { ...stayOf(opened), ...changes };
  return asksForMove(changes) && stay ? [...values, ['stage', stayOf(stay)]] : values;
}

/** Compares my edit of `opened` with `current`: that lead now, or another that took its place. */
export function compareEdit(opened: Lead, changes: LeadChanges, current: Lead): FieldComparison[] {
  const isSameLead = opened.id === current.id;
  return intendedValues(opened, changes).flatMap(([field, mine]) => {
    const theirs = valueOf(current, field);
    if (isSameValue(mine, theirs)) return [];
    const isBlank = field !== 'stage' && !current[field]?.length;
    const isOnlyMine = isSameLead ? isSameValue(theirs, valueOf(opened, field)) : isBlank;
    const both = isOnlyMine ? undefined : keepBoth(isSameLead ? opened : null, mine, current);
    const suggested = both ? 'both' : isOnlyMine || isSameLead ? 'mine' : 'theirs';
    return [{ field, mine, theirs, both, isOnlyMine, suggested }];
  });
}

function keepBoth(base: Lead | null, mine: LeadChanges, current: Lead): LeadChanges | undefined {
  if (mine.notes !== undefined) {
    return { notes: joinNotes(base?.notes ?? '', mine.notes, current.notes) };
  }
  if (!mine.examIds) return undefined;
  // What either of us took off the list stays off.
  const lists = [current.examIds, mine.examIds];
  const isKept = (id: string) =>
    !base?.examIds.includes(id) || lists.every(ids => ids.includes(id));
  return { examIds: [...new Set(lists.flat())].filter(isKept) };
}

/** Theirs and then mine, without repeating the lines that I began with and that theirs holds too. */
function joinNotes(base: string, mine: string, theirs: string): string {
  const baseLines = base.split('\n');
  const myLines = mine.split('\n');
  const theirLines = theirs.split('\n');
  const isShared = (line: string, index: number) =>
    line === baseLines[index] && (line === '' || theirLines.includes(line));
  const firstOwn = myLines.findIndex((line, index) => !isShared(line, index));
  if (firstOwn === -1) return theirs;

  const added = myLines.slice(firstOwn).join('\n');
  const continued = baseLines[firstOwn];
  // Theirs ends on the line that I went on writing, as it does once my previous save is applied.
  if (continued && continued === theirLines.at(-1) && added.startsWith(continued)) {
    return theirs + added.slice(continued.length);
  }
  return [theirs, added.trim()].filter(Boolean).join('\n\n');
}

export function chosenChanges(
  comparisons: FieldComparison[],
  sides: Partial<Record<ComparedField, Side>>
): LeadChanges {
  return comparisons.reduce<LeadChanges>((changes, comparison) => {
    const side = sides[comparison.field] ?? comparison.suggested;
    return side === 'theirs' ? changes : { ...changes, ...comparison[side] };
  }, {});
}
