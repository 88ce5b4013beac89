import { linkWhatsApp } from '../../../server/src/whatsapp/__tests__/support';
import { textDelivery } from '../../../server/src/whatsapp/testDelivery';
import { cardIn, columnOf } from '../../support/board';
import { expect, signIn, test } from '../../support/fixtures';

test('7. a WhatsApp message from an unknown number puts a New lead on the board', async ({
  page,
  clinic,
  server,
}) => {
  const whatsApp = await linkWhatsApp(server, clinic);
  await signIn(page, await clinic.addMember());

  await whatsApp.deliver(
    textDelivery([{ from: '553188887777', name: 'Inês Araújo', text: 'Quanto custa?' }])
  );

  const card = cardIn(columnOf(page, 'New'), 'Inês Araújo');
  await expect(card).toContainText('(31) 98888-7777', { timeout: 30_000 });
  await expect(card).toHaveAccessibleName(/WhatsApp/);
  await card.click();
  await expect(page.getByText('Quanto custa?')).toBeVisible();
});
