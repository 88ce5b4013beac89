import { DAY_MS, HOUR_MS, zoneOf, type Period, type Zone } from '../time';

import type { LeadFacts } from './facts';
import { weekdayOf } from './periods';

const STALLED_AFTER_MS = 7 * DAY_MS;

/** A period's first millisecond, and the first one after it. */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(period: Period, timeZone: string): Span {
  const { start, end } = zoneOf(timeZone).bounds(period);
  return { start: Date.parse(start), end: Date.parse(end) };
}

export const isWithin = (at: number | null, span: Span): boolean =>
  at !== null && at >= span.start && at < span.end;

export const isConverted = (lead: LeadFacts): boolean => lead.convertedAt !== null;

export const isImported = (lead: LeadFacts): boolean => lead.origin === 'import';

export const cameByWhatsApp = (lead: LeadFacts): boolean => lead.origin === 'whatsapp';

export const isStalled = (lead: LeadFacts, now: number): boolean =>
  lead.quietSince !== null && now - lead.quietSince >= STALLED_AFTER_MS;

export const isPastAppointment = (lead: LeadFacts, now: number): boolean =>
  lead.appointmentAt !== null && lead.appointmentAt < now;

/** Hours since Monday began, on the clinic's clock, when the lead was created. */
export function hourOfWeek(lead: LeadFacts, zone: Zone): number {
  const hours = Math.floor(zone.toWall(lead.createdAt) / HOUR_MS);
  const day = Math.floor(hours / 24);
  return weekdayOf(day) * 24 + hours - day * 24;
}
