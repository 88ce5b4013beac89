import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { membershipOf, PASSWORD } from '../../accounts/__tests__/support';
import { startTestServer } from '../../testing/testServer';
import { addClinicCommands } from '../clinicCommands';

import { runCommand } from './support';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => {
  const env = { ...server.env, HOST: '127.0.0.1', OPERATOR_TOKEN: '' };
  Object.entries(env).forEach(([name, value]) => vi.stubEnv(name, value));
});
afterEach(() => void vi.unstubAllEnvs());

const run = line => runCommand(addClinicCommands, line.split(' '));

const CREATE = 'create-clinic --name Aurora --admin-name Marta --admin-email';

test('the operator creates a clinic, hands it over by a link, and switches it off', async () => {
  const printed = await run(`${CREATE} marta@example.com`);
  const [id] = printed.split('\t');
  const link = { code: printed, password: PASSWORD };
  const { body } = await server.anonymous.post('/auth/reset-password', link);

  await run(`set-subscription ${id} inactive`);

  expect(await run('list-clinics')).toBe(`${id}\tinactive\tAurora\n`);
  expect(await membershipOf(server, body)).toMatchObject({ clinicId: id, role: 'admin' });
});

test('a failure says what to put right', async () => {
  await expect(run(`${CREATE} marta`)).rejects.toThrow('admin.email: This is not a valid email');
  await expect(run('reset-password nobody@example.com')).rejects.toThrow('No account has');
  vi.stubEnv('OPERATOR_TOKEN', 'another-token');
  await expect(run('list-clinics')).rejects.toThrow('refused the operator token');
});
