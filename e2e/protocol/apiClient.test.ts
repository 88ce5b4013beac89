import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterEach, expect, onTestFinished, test } from 'vitest';

import { followLocale } from '@/i18n';
import { createApiClient } from '@/services/api/apiClient';
import { describeError } from '@/services/api/apiFailure';

/** A server that misbehaves in ways that ours cannot be made to. */
async function clientOf(handle, options = {}) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const connection = () => ({ serverUrl, token: 'secret', deviceId: 'phone' });
  return createApiClient({ connection, newKey: randomUUID, ...options });
}

afterEach(() => followLocale('en'));

test('a call names its session, device and language, and a write keeps a key that it was given', async () => {
  const client = await clientOf((request, reply) => reply.end(JSON.stringify(request.headers)));
  followLocale('pt-PT');
  const { data } = await client.post('/leads', {}, { headers: { 'Idempotency-Key': 'mine' } });
  expect(data).toMatchObject({
    authorization: 'Bearer secret',
    'device-id': 'phone',
    'accept-language': 'pt-BR',
    'idempotency-key': 'mine',
  });
});

test('a call waits 15 s, and a retry repeats it under the same key', async () => {
  const keys = [];
  let retries = 0;
  const client = await clientOf(
    (request, reply) => {
      keys.push(request.headers['idempotency-key']);
      if (retries > 0 && keys.length > 1) reply.end('{"saved":true}');
    },
    { shouldRetry: async () => ++retries > 0 }
  );
  expect(client.defaults.timeout).toBe(15_000);
  expect((await client.post('/exams', {}, { timeout: 200 })).data).toEqual({ saved: true });
  expect(new Set(keys)).toEqual(new Set([expect.any(String)]));
});

test('a timeout that is not retried fails as one', async () => {
  const client = await clientOf(() => {}, { shouldRetry: async () => false });
  await expect(client.get('/me', { timeout: 50 })).rejects.toMatchObject({ kind: 'timeout' });
});

test.each(['json', 'arraybuffer'])(
  'a refusal is read from a call that expected %s',
  async responseType => {
    const error = { code: 'invalid_input', message: 'Não', fields: { from: 'Obrigatório' } };
    const client = await clientOf((_, reply) =>
      reply.writeHead(400).end(JSON.stringify({ error }))
    );
    await expect(client.get('/reports', { responseType })).rejects.toMatchObject({
      kind: 'refused',
      status: 400,
      ...error,
    });
  }
);

test("a proxy's page has no code, so its 401 cannot end the session", async () => {
  const client = await clientOf((_, reply) =>
    reply.writeHead(401).end('<h1>Log in to the Wi-Fi</h1>')
  );
  const failure = await client.get('/me').catch(error => error);
  expect(failure.code).toBeUndefined();
  expect(describeError(failure)).toContain('unexpected answer (401)');
});

test('a connection that breaks in mid-answer is no answer', async () => {
  const client = await clientOf((_, reply) => {
    reply.writeHead(200, { 'content-length': 100 }).write('{"leads":', () => reply.destroy());
  });
  await expect(client.get('/leads')).rejects.toMatchObject({ kind: 'unreachable' });
});
