import { DEFAULT_TIME_ZONE } from '@clinic-crm/core/model';
import { HOUR_MS, shiftDay, shiftInstant, zoneOf } from '@clinic-crm/core/time';

import { addLead, moveLead } from '../../../server/src/testing/leadCalls';
import { cardIn, columnOf, dragToTray } from '../../support/board';
import { press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';

for (const hour of [9, 15]) {
  test(`3. at ${hour}:00, scheduling for tomorrow 10:00 sets a reminder for today 10:00`, async ({
    page,
    server,
    clinic,
  }) => {
    const zone = zoneOf(DEFAULT_TIME_ZONE);
    const today = shiftDay(zone.dayOf(Date.now()), 1);
    const todayAt = (hours: number) => shiftInstant(zone.startOf(today), hours * HOUR_MS);
    server.clock.set(todayAt(hour));
    await moveLead(clinic.admin, await addLead(clinic.admin, { name: 'Ana Teste' }), 'negotiating');
    await signIn(page, clinic.admin);

    await dragToTray(page, cardIn(page, 'Ana Teste'), 'Scheduled');
    await page.getByLabel('Appointment: Date').fill(shiftDay(today, 1));
    await page.getByLabel('Appointment: Time').fill('10:00');
    await checkScreen(page, 'schedule');
    await press(page, 'Schedule');

    await expect
      .poll(async () => (await clinic.admin.get('/leads')).body.reminders)
      .toMatchObject([{ kind: 'appointment', status: 'open', dueAt: todayAt(10) }]);
    await cardIn(columnOf(page, 'Scheduled'), 'Ana Teste').click();
    await expect(page.getByRole('group', { name: 'Stage change' }).first()).toContainText(
      /In negotiation → Scheduled \(.*10:00\)/
    );
  });
}
