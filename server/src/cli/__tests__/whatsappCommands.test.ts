import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/testServer';
import { APP_SECRET, linkWhatsApp } from '../../whatsapp/__tests__/support';
import { addWhatsAppCommands } from '../whatsappCommands';

import { runCommand } from './support';

const server = await startTestServer();
afterAll(() => server.close());

test('whatsapp-test delivers a signed message, and says why when it cannot', async () => {
  const clinic = await linkWhatsApp(server, await server.addClinic());
  const run = (...options) =>
    runCommand(addWhatsAppCommands, ['whatsapp-test', server.url + clinic.webhookPath, ...options]);

  await expect(run('--secret', 'wrong')).rejects.toThrow(/403.*app secret/);
  await expect(run('--secret', APP_SECRET, '--from', '91234-5678')).rejects.toThrow('area code');
  await run('--secret', APP_SECRET, '--name', 'Inês');

  expect(await clinic.leads()).toMatchObject([{ name: 'Inês', source: 'whatsapp' }]);
});
