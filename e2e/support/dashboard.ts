import type { Page } from '@playwright/test';

import { generateLeads } from '../../bench/generator';
import type { ClinicStore } from '../../server/src/db/clinicStore';
import { saveOutcomes } from '../../server/src/leads/leadStore';

/** A headline card, by the start of its name. */
export const cardOf = (page: Page, figure: string) =>
  page.getByRole('button', { name: new RegExp(`^${figure}: `) }).first();

export const panelOf = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Fills a clinic with invented leads from its last `days`, for its own members and exams. */
export async function addHistory(store: ClinicStore, leads: number, days: number, now: number) {
  const history = [...generateLeads(await store.directory(), { leads, days, seed: 4, now })];
  const outcomes = history.map(({ lead }) => ({
    lead,
    interactions: [],
    reminders: [],
    removedReminderIds: [],
  }));
  await store.write(tx => saveOutcomes(tx, outcomes));
  return history.map(({ lead }) => lead);
}
