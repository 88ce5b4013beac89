import type { Day, Lead } from '@clinic-crm/core/model';
import { dayNumber, zoneOf } from '@clinic-crm/core/time';

/** Midnights that the clinic has passed since the lead entered its stage. */
export function daysInStage(
  lead: Pick<Lead, 'stageChangedAt'>,
  timeZone: string,
  today: Day
): number {
  return Math.max(0, dayNumber(today) - dayNumber(zoneOf(timeZone).dayOf(lead.stageChangedAt)));
}
