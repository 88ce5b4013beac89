import { storedLeads } from '../../imports/__tests__/support';
import type { TestServer } from '../../testing/testServer';
import { postSigned } from '../testDelivery';

export const APP_SECRET = 'the-app-secret';

type TestClinic = Awaited<ReturnType<TestServer['addClinic']>>;

/** Links the clinic's number, and gives the means to deliver to it and see what was stored. */
export async function linkWhatsApp(
  server: Pick<TestServer, 'url'>,
  clinic: TestClinic,
  number = '(11) 3333-0000'
) {
  const { body } = await clinic.admin.put<{ webhookPath: string; verifyToken: string }>(
    '/clinic/whatsapp',
    { number, appSecret: APP_SECRET }
  );
  return {
    ...clinic,
    ...body,
    deliver: async (delivery: unknown) =>
      (await postSigned(server.url + body.webhookPath, APP_SECRET, delivery)).status,
    leads: () => storedLeads(clinic.store),
    history: () => clinic.store.select('interactions').selectAll().orderBy('at').execute(),
  };
}
